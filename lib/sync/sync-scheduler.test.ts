import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { NOW_MS } from "@/tests/fixtures/api-fixtures";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import type { TestPhone } from "@/tests/fixtures/test-phone";

/** Collects the second, counted from Start, of each request whose URL contains `path`. */
function recordRequestTimes({ device }: TestPhone, path: string): number[] {
  const seconds: number[] = [];
  device.network.setInterceptor((request, forwardRequest) => {
    if (request.url?.includes(path)) seconds.push((device.clock.getTrueTimeMs() - NOW_MS) / SECOND_MS);
    return forwardRequest();
  });
  device.appState.setForeground(false);
  return seconds;
}

it("retries a failed command after 5 s, 30 s, 2 min, then every 10 min", async () => {
  const { phone } = await startFakeTrip();
  const requestTimes = recordRequestTimes(phone, "/status");

  await phone.parkFor(25 * MINUTE_MS);

  expect(requestTimes).toEqual([5, 35, 155, 755, 1_355]);
});

it("keeps the backoff across a background restart", async () => {
  const { phone } = await startFakeTrip();
  const requestTimes = recordRequestTimes(phone, "/status");
  await phone.parkFor(MINUTE_MS);

  await phone.restartApp();
  await phone.parkFor(2 * MINUTE_MS);

  expect(requestTimes).toEqual([5, 35, 155]);
});

it("cancels the backoff when connectivity returns", async () => {
  const { phone } = await startFakeTrip();
  const requestTimes = recordRequestTimes(phone, "/status");
  phone.device.network.setOnline(false);
  await phone.parkFor(5 * MINUTE_MS);

  phone.device.network.setOnline(true);
  await phone.flushPromises();

  expect(requestTimes).toEqual([305]);
});

it("retries at once after the clock is set back", async () => {
  const { phone } = await startFakeTrip();
  await phone.parkFor(5 * MINUTE_MS);
  const requestTimes = recordRequestTimes(phone, "/status");

  phone.device.clock.skewMs = -60 * MINUTE_MS;
  await phone.parkFor(0);

  expect(requestTimes).toEqual([310]);
});

it("polls every 30 s without a socket", async () => {
  const { phone } = await startFakeTrip();
  const requestTimes = recordRequestTimes(phone, "/updates");

  await phone.parkFor(2 * MINUTE_MS);

  expect(requestTimes).toEqual([30, 60, 90, 120]);
});
