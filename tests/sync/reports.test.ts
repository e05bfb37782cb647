import { ConnectionError } from "@/common/api/api-error";

import { respondWithError, interceptPath } from "./support/interceptors";
import { startTrip } from "./support/test-trip";

it("shares the trip report as a PDF", async () => {
  const { phone, desk } = await startTrip();
  await phone.driveTo(2_000);
  await phone.services.delivery.changeStatus({ to: "UNLOADED" });

  await phone.services.reports.shareReport(desk.delivery);

  const { shared, contentsByUri } = phone.device.files;
  expect(new TextDecoder().decode(contentsByUri.get(shared[0]!.uri))).toMatch(/^%PDF-/);
});

it("shares no report while part of the trip is unsent", async () => {
  const { phone, desk } = await startTrip();
  phone.device.network.setInterceptor(interceptPath("/fixes", respondWithError(503, "service_unavailable")));
  await phone.driveTo(2_000);
  await phone.services.delivery.changeStatus({ to: "UNLOADED" });

  await expect(phone.services.reports.shareReport(desk.delivery)).rejects.toBeInstanceOf(ConnectionError);
});

it("lists an unloaded delivery among the past ones", async () => {
  const { phone, desk } = await startTrip();
  await desk.setStatus("UNLOADED");

  const { items } = await phone.services.reports.fetchPastDeliveries(undefined);

  expect(items).toMatchObject([{ code: desk.delivery.code }]);
});
