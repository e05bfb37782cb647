import { randomBytes } from "node:crypto";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { OPERATOR_ACCOUNT } from "@/dev/seed/accounts";
import { createDatabase, dropDatabase, runQuery } from "@/dev/stack/database";
import { buildServer, createOperator, type ServerCommand } from "@/dev/stack/server-process";
import { checkServices } from "@/dev/stack/service-check";
import { loadSettings, replaceDatabaseName } from "@/dev/stack/settings";

const JWT_SECRET = "test-secret-of-at-least-thirty-two-bytes";
/** Small, so that parallel servers fit in PostgreSQL's default of 100 connections. */
const DATABASE_POOL_SIZE = "4";
const MIN_PASSWORD_HASH_COST = "4";

/** Builds the server and a template database once per Jest or Playwright run. Returns the teardown. */
export async function setUpTestRun(): Promise<() => Promise<void>> {
  // Worker processes inherit the environment.
  process.env.TEST_RUN_NAME = `kilopost_test_${randomBytes(4).toString("hex")}`;
  const services = loadSettings().test;
  await checkServices(services);

  const command = createServerCommand(getTestRunName());
  try {
    await buildServer(command.binaryPath);
    await createDatabase(services.databaseUrl, getTestRunName());
    await createOperator(command, OPERATOR_ACCOUNT);
  } catch (error) {
    await tearDownTestRun();
    throw error;
  }
  return tearDownTestRun;
}

/** Also drops the databases of tests that were interrupted before their own teardown. */
async function tearDownTestRun(): Promise<void> {
  const { databaseUrl } = loadSettings().test;
  const { rows } = await runQuery(
    databaseUrl,
    "SELECT datname FROM pg_database WHERE starts_with(datname, $1)",
    [getTestRunName()],
  );
  for (const row of rows) await dropDatabase(databaseUrl, row.datname);
  await rm(getTestRunDirectory(), { recursive: true, force: true });
}

/** The name of the template database, and the prefix of every other database of this run. */
export function getTestRunName(): string {
  const name = process.env.TEST_RUN_NAME;
  if (!name) throw new Error("TEST_RUN_NAME is unset: setUpTestRun has not run");
  return name;
}

export function getTestRunDirectory(): string {
  return path.join(tmpdir(), getTestRunName());
}

/** TEST_BUILD_DIRECTORY keeps the builds between runs. */
export function getBuildPath(artifact: "kilopost" | "desk" | "preview"): string {
  return path.resolve(process.env.TEST_BUILD_DIRECTORY || getTestRunDirectory(), artifact);
}

export function createServerCommand(
  databaseName: string,
  environment: Record<string, string> = {},
): ServerCommand {
  const { databaseUrl, redisUrl } = loadSettings().test;
  return {
    binaryPath: getBuildPath("kilopost"),
    environment: {
      DATABASE_URL: replaceDatabaseName(databaseUrl, databaseName),
      REDIS_URL: redisUrl,
      JWT_SECRET,
      DATABASE_POOL_SIZE,
      PASSWORD_HASH_COST: MIN_PASSWORD_HASH_COST,
      ...environment,
    },
  };
}
