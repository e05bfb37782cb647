import fc from "fast-check";

import { listUpdates, type PositionFix } from "@/common/api";
import { SAMPLE_PICTURE } from "@/dev/photos-fake";
import type { TestPhone } from "@/tests/fixtures/test-phone";

import { respondAsCaptivePortal, respondWithError, dropResponse } from "./support/interceptors";
import { reconnectPhone, startTrip, type TestTrip } from "./support/test-trip";

const INTERCEPTORS = {
  online: null,
  offline: null,
  captivePortal: respondAsCaptivePortal,
  lostResponses: dropResponse,
  serverOutage: respondWithError(503, "service_unavailable"),
};
const NETWORK_CONDITIONS = Object.keys(INTERCEPTORS) as (keyof typeof INTERCEPTORS)[];

const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constant("drive" as const), distanceM: fc.integer({ min: 300, max: 15_000 }) }),
  fc.record({ type: fc.constant("network" as const), condition: fc.constantFrom(...NETWORK_CONDITIONS) }),
  fc.record({ type: fc.constantFrom("message" as const, "status" as const), hasPhoto: fc.boolean() }),
  fc.record({ type: fc.constantFrom("restart" as const, "operatorMessage" as const) }),
  fc.record({ type: fc.constant("crashWhileSending" as const), writeCount: fc.nat({ max: 6 }) }),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** `label` identifies the step's message or status change on the server. */
async function runStep({ phone, desk }: TestTrip, step: Step, label: string): Promise<void> {
  const picture = "hasPhoto" in step && step.hasPhoto ? SAMPLE_PICTURE : undefined;
  switch (step.type) {
    case "drive":
      return phone.driveTo(phone.eastM + step.distanceM);
    case "network":
      phone.device.network.setInterceptor(INTERCEPTORS[step.condition]);
      return phone.device.network.setOnline(step.condition !== "offline");
    case "message":
      return phone.services.chat.sendMessage({ text: label, picture });
    case "status": {
      const to = phone.delivery?.status === "IN_TRANSIT" ? "DELAYED" : "IN_TRANSIT";
      return phone.services.delivery.changeStatus({ to, note: label, picture });
    }
    case "operatorMessage":
      return desk.sendMessage({ text: label });
    case "crashWhileSending":
      await Promise.race([phone.process.killAfterWrites(step.writeCount), reconnectPhone(phone)]);
      return phone.restartApp();
    case "restart":
      return phone.restartApp();
  }
}

/** Collects the ID of each fix that the app accepts, in order, from the queue rows that it writes. */
function collectAcceptedFixIds({ device }: TestPhone): Set<string> {
  const fixIds = new Set<string>();
  const setItem = device.storage.setItem.bind(device.storage);
  device.storage.setItem = (key, row) => {
    const fixes: PositionFix[] = key.startsWith("fixes:") ? JSON.parse(row).value.fixes : [];
    for (const fix of fixes) fixIds.add(fix.clientId);
    return setItem(key, row);
  };
  return fixIds;
}

async function fetchDriverCommands({
  desk,
}: TestTrip): Promise<{ label: string | null; hasPhoto: boolean }[]> {
  const { data } = await listUpdates(desk.request);
  return data.events.flatMap(({ message, statusChange }) => {
    if (message?.senderRole === "driver") return { label: message.text, hasPhoto: message.imageUrl !== null };
    return statusChange?.note ? { label: statusChange.note, hasPhoto: statusChange.photoUrl !== null } : [];
  });
}

it("delivers every accepted fix and command exactly once and in order", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }),
    async (steps) => {
      const trip = await startTrip();
      const { phone, desk } = trip;
      const acceptedFixIds = collectAcceptedFixIds(phone);

      for (const [index, step] of steps.entries()) await runStep(trip, step, `step ${index}`);
      await reconnectPhone(phone);

      const expectedCommands = steps.flatMap((step, index) =>
        "hasPhoto" in step ? { label: `step ${index}`, hasPhoto: step.hasPhoto } : [],
      );
      expect(await fetchDriverCommands(trip)).toEqual(expectedCommands);
      expect((await desk.fetchFixes()).map((fix) => fix.clientId)).toEqual([...acceptedFixIds]);
      expect(phone.state.messages).toEqual(await desk.fetchMessages());
      expect([phone.state.outbox, await phone.device.photos.listPhotos()]).toEqual([[], []]);
    },
  );

  await fc.assert(property, { seed: 20_270_104, numRuns: 15, endOnFailure: true });
}, 180_000);
