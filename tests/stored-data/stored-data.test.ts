import { randomBytes } from "node:crypto";
import { readdirSync } from "node:fs";
import { cp } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { createDatabase, runQuery } from "@/dev/stack/database";
import { loadSettings, replaceDatabaseName } from "@/dev/stack/settings";
import { selectThread } from "@/lib/chat/chat-selectors";
import { TestPhone } from "@/tests/fixtures/test-phone";
import { logInOperator, type SignedInUser } from "@/tests/support/api";
import { getTestRunDirectory, getTestRunName } from "@/tests/support/test-run";
import { startTestServer, type TestServer } from "@/tests/support/test-server";
import { reconnectPhone, TestDesk } from "@/tests/sync/support/test-trip";

import {
  getPhotoDirectory,
  readReleaseData,
  type ReleaseData,
  RELEASES_DIRECTORY,
  restorePhone,
} from "./release-data";

/** The server applies the migrations that the dump lacks. The test run's teardown drops the database. */
async function startRestoredServer(version: string, { databaseDump }: ReleaseData): Promise<TestServer> {
  const maintenanceUrl = loadSettings().test.databaseUrl;
  const databaseName = `${getTestRunName()}_${randomBytes(4).toString("hex")}`;
  const DATABASE_URL = replaceDatabaseName(maintenanceUrl, databaseName);
  const PHOTO_DIRECTORY = path.join(getTestRunDirectory(), databaseName);
  await createDatabase(maintenanceUrl, databaseName);
  await runQuery(DATABASE_URL, databaseDump);
  await cp(getPhotoDirectory(version), PHOTO_DIRECTORY, { recursive: true });
  return startTestServer({ DATABASE_URL, PHOTO_DIRECTORY });
}

async function launchRestoredPhoneOffline(server: TestServer, release: ReleaseData): Promise<TestPhone> {
  const phone = new TestPhone({ serverUrl: server.url, startTimeMs: release.phone.timeMs });
  await phone.services.ready;
  phone.device.network.setOnline(false);
  phone.process.killProcess();
  await restorePhone(phone.device, release.phone);
  await phone.restartApp();
  return phone;
}

describe.each(readdirSync(RELEASES_DIRECTORY))("the data that release %s stored", (version) => {
  let release: ReleaseData;
  let server: TestServer;
  let operator: SignedInUser;

  beforeAll(async () => {
    release = await readReleaseData(version);
    server = await startRestoredServer(version, release);
    operator = await logInOperator(server.url);
  });
  afterAll(() => server.stop());

  it("gives the dispatcher every field that the release gave", async () => {
    for (const [url, expectedResponse] of Object.entries(release.responses)) {
      expect((await operator.client.instance.get(url)).data).toMatchObject(expectedResponse);
    }
  });

  it("serves each stored photo", async () => {
    const photoUrls = JSON.stringify(release.responses).match(/\/deliveries\/[\w-]+\/photos\/[\w-]+/g) ?? [];

    expect(photoUrls).not.toEqual([]);
    for (const url of new Set(photoUrls)) {
      const { data } = await operator.client.instance.get(url, { responseType: "arraybuffer" });
      expect(await sharp(data).metadata()).toMatchObject({ format: "jpeg" });
    }
  });

  it("resumes the trip on the phone without a connection", async () => {
    const phone = await launchRestoredPhoneOffline(server, release);

    expect(phone.stage).toBe("trip");
    expect(phone.delivery).toMatchObject({ title: "Düren → Antwerp", status: "STOPPED" });
    expect(phone.state).toMatchObject({ draft: "Arriving at", settings: { units: "mi" } });
    expect(selectThread(phone.state)).toMatchObject([{ text: "Use gate 4" }, { text: "Written offline" }]);
  });

  it("sends the phone's queued fixes, commands and photo", async () => {
    const phone = await launchRestoredPhoneOffline(server, release);
    const desk = new TestDesk(operator, phone.delivery!);
    const { queuedFixCount } = phone.health;

    await reconnectPhone(phone);

    const delivery = await desk.fetchDelivery();
    expect(queuedFixCount).toBeGreaterThan(0);
    expect(await desk.fetchFixes()).toHaveLength(queuedFixCount);
    expect(delivery).toMatchObject({ status: "STOPPED", stopReason: "rest" });
    expect(delivery.points).toContainEqual(expect.objectContaining({ name: "Depot Düren", state: "done" }));
    expect((await desk.fetchMessages()).at(-1)).toMatchObject({
      text: "Written offline",
      imageUrl: expect.any(String),
    });
    expect(phone.state).toMatchObject({ outbox: [], rejections: [] });
  });
});
