import { randomBytes } from "node:crypto";

import { createDatabase, runQuery } from "@/dev/stack/database";
import { prepareDevelopmentDatabase } from "@/dev/stack/development-database";
import { parseSettings, replaceDatabaseName } from "@/dev/stack/settings";
import { getTestRunName } from "@/tests/support/test-run";

const maintenanceUrl = parseSettings(process.env).test.databaseUrl;
let databaseName: string;
let databaseUrl: string;

async function createTable(): Promise<void> {
  await runQuery(databaseUrl, "CREATE TABLE invoices ()");
}

async function hasTable(): Promise<boolean> {
  return (await runQuery(databaseUrl, "SELECT FROM pg_tables WHERE tablename = 'invoices'")).rowCount === 1;
}

beforeEach(() => {
  // The run's teardown drops every database with this prefix.
  databaseName = `${getTestRunName()}_${randomBytes(4).toString("hex")}`;
  databaseUrl = replaceDatabaseName(maintenanceUrl, databaseName);
});

it("keeps the data of an earlier run", async () => {
  await prepareDevelopmentDatabase(databaseUrl);
  await createTable();

  await prepareDevelopmentDatabase(databaseUrl);

  expect(await hasTable()).toBe(true);
});

it("empties its own database on reset", async () => {
  await prepareDevelopmentDatabase(databaseUrl);
  await createTable();

  await prepareDevelopmentDatabase(databaseUrl, { shouldReset: true });

  expect(await hasTable()).toBe(false);
});

it("refuses to reset a database with other data", async () => {
  await createDatabase(maintenanceUrl, databaseName);
  await createTable();

  await expect(prepareDevelopmentDatabase(databaseUrl, { shouldReset: true })).rejects.toThrow(
    "did not create",
  );

  expect(await hasTable()).toBe(true);
});
