import { FakeApi } from "@/dev/api-fake";
import { FakePushGateway } from "@/dev/push-fake";
import { selectAlerts } from "@/lib/alerts/alert-selectors";
import { selectThread } from "@/lib/chat/chat-selectors";
import { buildPoint, NOW_MS } from "@/tests/fixtures/api-fixtures";
import { buildRouteLine } from "@/tests/fixtures/build-fix";
import { joinFakeDelivery } from "@/tests/fixtures/fake-api-trip";
import versionOneRows from "@/tests/fixtures/phone-storage-v1.json";
import { TestPhone } from "@/tests/fixtures/test-phone";

// The fixture is what version 1 left on drivers' phones. A later release migrates it and never regenerates it.
it("opens the stored data of version 1 in the middle of a trip", async () => {
  const { transport } = new FakeApi();
  const phone = new TestPhone({
    serverUrl: "http://api.test",
    transport,
    push: new FakePushGateway(),
    startTimeMs: NOW_MS,
  });
  await phone.services.ready;
  for (const [key, row] of Object.entries(versionOneRows))
    phone.device.storage.rows.set(key, JSON.stringify(row));
  const accountId = versionOneRows.account.value.user.id;
  await phone.device.tokenStorage.writeTokens(
    JSON.stringify({ accountId, accessToken: "a", refreshToken: "r" }),
  );
  phone.device.network.setOnline(false);

  await phone.restartApp();
  await phone.services.sync.sendNow();

  expect([phone.stage, phone.state.settings.units, phone.state.draft]).toEqual(["trip", "mi", "Arriving at"]);
  expect(phone.delivery).toMatchObject({
    status: "STOPPED",
    checklist: [{ done: true }],
    points: [{ state: "done" }],
  });
  expect(phone.health).toMatchObject({ queuedFixCount: 3, queuedPhotoCount: 1 });
  expect(selectThread(phone.state)).toMatchObject([{ text: "Use gate 4" }, { text: "Signed" }]);
  expect(selectAlerts(phone.state)).toHaveLength(2);
});

it("keeps each row of the largest delivery within Android's limit of 2 MB", async () => {
  const { phone } = await joinFakeDelivery({
    routeLine: buildRouteLine(...Array.from({ length: 20_000 }, (_item, index) => index * 100)),
    points: Array.from({ length: 500 }, () => buildPoint({ name: "ї".repeat(120), note: "ї".repeat(1_000) })),
  });

  const rowSizes = [...phone.device.storage.rows.values()].map((row) => Buffer.byteLength(row));

  expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
});
