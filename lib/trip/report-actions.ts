import * as api from "@/common/api";
import { ConnectionError } from "@/common/api/api-error";
import { downloadAuthorizedFile } from "@/lib/files/download-file";
import { selectUnsentCommands } from "@/lib/outbox/outbox-selectors";
import type { Runtime } from "@/lib/runtime/runtime";
import type { SyncScheduler } from "@/lib/sync/sync-scheduler";

import type { TripSummary } from "./trip-summary";

export interface ReportActions {
  fetchTripSummary(deliveryId: string): Promise<TripSummary>;
  fetchPastDeliveries(cursor: string | undefined): Promise<api.DeliveryHeaderPage>;
  shareReport(delivery: Pick<api.DeliveryHeader, "id" | "code">): Promise<void>;
}

export function createReportActions(runtime: Runtime, scheduler: SyncScheduler): ReportActions {
  const { device, session, store } = runtime;

  function hasUnsentData(deliveryId: string): boolean {
    const hasFixes = runtime.fixQueue.peekBatch(session.getConnection().accountId)?.deliveryId === deliveryId;
    return (
      hasFixes || selectUnsentCommands(store.getState()).some((command) => command.deliveryId === deliveryId)
    );
  }

  return {
    async fetchTripSummary(deliveryId) {
      const options = { client: session.getConnection().client, path: { id: deliveryId } };
      const [track, progress] = await Promise.all([api.getTrack(options), api.getProgress(options)]);
      return { track: track.data.segments, distanceKm: progress.data.distanceKm };
    },
    async fetchPastDeliveries(cursor) {
      const { data } = await api.listPastDeliveries({
        client: session.getConnection().client,
        query: { cursor },
      });
      return data;
    },
    async shareReport({ id, code }) {
      // A report is evidence of times and distance, so it must not lack what is still on the phone.
      if (hasUnsentData(id)) await scheduler.forceJobs(["outbox", "fixes"]);
      if (hasUnsentData(id)) throw new ConnectionError(`share report: delivery ${id} has unsent data`);

      const { language, units } = runtime.selectFormatContext(store.getState());
      const timeZone = encodeURIComponent(device.localization.getTimeZone());
      const path = `/deliveries/${id}/report.pdf?language=${language}&units=${units}&timeZone=${timeZone}`;
      const uri = await downloadAuthorizedFile(runtime, path, `kilopost-${code}.pdf`);
      await device.files.shareFile(uri, "application/pdf");
    },
  };
}
