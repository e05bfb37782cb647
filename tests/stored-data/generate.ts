/** Records what the current release stores, as the fixture of the version in package.json. */
import { rm } from "node:fs/promises";

import { DRIVER_ACCOUNT } from "@/dev/seed/accounts";
import { SimulatedDriver } from "@/dev/simulator/simulated-driver";
import { runProgram } from "@/dev/stack/run-program";
import { loadSettings, replaceDatabaseName } from "@/dev/stack/settings";
import { version } from "@/package.json";
import { createTestDriver, logInOperator } from "@/tests/support/api";
import { setUpTestRun } from "@/tests/support/test-run";
import { startTestServer, type TestServer } from "@/tests/support/test-server";

import { capturePhone, getPhotoDirectory, type ReleaseData, writeReleaseData } from "./release-data";
import { completeDelivery, driveOffline } from "./scenario";

const PHONE_START_TIME_MS = Date.parse("2025-01-06T08:00:00Z");
/** Differs from the tests' secret, so that the stored access token needs a refresh, like an expired one. */
const JWT_SECRET = "stored-data-secret-of-at-least-thirty-two-bytes";

async function recordReleaseData(server: TestServer): Promise<ReleaseData> {
  const operator = await logInOperator(server.url);
  await createTestDriver(server.url, DRIVER_ACCOUNT);
  const driver = new SimulatedDriver({ serverUrl: server.url, startTimeMs: PHONE_START_TIME_MS });
  await driver.signIn(DRIVER_ACCOUNT);
  const paths = await completeDelivery(operator, driver);
  await driveOffline(operator, driver);
  await driver.dispose();

  const responses: ReleaseData["responses"] = {};
  for (const path of paths) responses[path] = (await operator.client.instance.get(path)).data;
  return { databaseDump: await dumpDatabase(server), phone: await capturePhone(driver.device), responses };
}

/** Returns plain SQL without psql's backslash commands, so that restoring it needs no client program. */
async function dumpDatabase(server: TestServer): Promise<string> {
  const [database] = await server.runSql("SELECT current_database() AS name");
  const databaseUrl = replaceDatabaseName(loadSettings().test.databaseUrl, String(database?.name));
  const dump = await runProgram("pg_dump", [
    "--inserts",
    "--no-owner",
    "--no-privileges",
    "--no-comments",
    databaseUrl,
  ]);
  return dump.replace(/^(\\.*|--.*|)\n/gm, "");
}

async function main(): Promise<void> {
  const tearDownTestRun = await setUpTestRun();
  try {
    await rm(getPhotoDirectory(version), { recursive: true, force: true });
    const server = await startTestServer({ JWT_SECRET, PHOTO_DIRECTORY: getPhotoDirectory(version) });
    await writeReleaseData(version, await recordReleaseData(server).finally(server.stop));
  } finally {
    await tearDownTestRun();
  }
}

void main();
