import { type DeliveryHeader, exportDeliveries, exportTrack, getTripReport } from "@/common/api";
import type { FormatContext } from "@/common/format/format-context";

import type { DeliveryFilter } from "./fleet-queries";
import { FILE_TRANSFER_TIMEOUT_MS } from "./public-client";
import { client } from "./session";

// A blob keeps the CSV's byte-order mark, which decoding it as text would remove.
const FILE_REQUEST = { client, responseType: "blob", timeout: FILE_TRANSFER_TIMEOUT_MS } as const;
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

export async function downloadTripReport(
  { id, code }: DeliveryHeader,
  { language, units }: FormatContext,
): Promise<void> {
  const response = await getTripReport({
    ...FILE_REQUEST,
    path: { id },
    query: { language, units, timeZone },
  });
  saveFile(response.data, `kilopost-${code}.pdf`);
}

export async function downloadTrack({ id, code }: DeliveryHeader): Promise<void> {
  const response = await exportTrack({ ...FILE_REQUEST, path: { id } });
  saveFile(response.data, `kilopost-${code}.gpx`);
}

export async function downloadDeliveryList(
  filter: DeliveryFilter,
  { language }: FormatContext,
): Promise<void> {
  const response = await exportDeliveries({ ...FILE_REQUEST, query: { ...filter, language, timeZone } });
  saveFile(response.data, "kilopost-deliveries.csv");
}

export function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
