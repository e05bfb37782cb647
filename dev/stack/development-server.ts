import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { OPERATOR_ACCOUNT } from "@/dev/seed/accounts";

import { runQuery } from "./database";
import {
  buildServer,
  createOperator,
  type ServerCommand,
  type ServerProcess,
  startServer,
} from "./server-process";
import { ROOT_DIRECTORY } from "./settings";

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache/dev");

/** Random, because the server listens on the local network; stored, so that sessions survive a restart. */
async function loadJwtSecret(): Promise<string> {
  const secretPath = path.join(DATA_DIRECTORY, "jwt-secret");
  if (!existsSync(secretPath)) await writeFile(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  return readFile(secretPath, "utf8");
}

async function hasSampleOperator(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runQuery(databaseUrl, "SELECT 1 FROM users WHERE email = $1", [
    OPERATOR_ACCOUNT.email,
  ]);
  return rowCount === 1;
}

/** Builds and starts the server, which migrates the database, and creates OPERATOR_ACCOUNT on the first run. */
export async function startDevelopmentServer(
  url: string,
  environment: ServerCommand["environment"],
): Promise<ServerProcess> {
  const binaryPath = path.join(DATA_DIRECTORY, "kilopost");
  await buildServer(binaryPath);
  const command = {
    binaryPath,
    environment: {
      JWT_SECRET: await loadJwtSecret(),
      PHOTO_DIRECTORY: path.join(DATA_DIRECTORY, "photos"),
      LOG_LEVEL: process.env.LOG_LEVEL || "warn",
      ...environment,
    },
  };
  const server = await startServer(command, url, (line) => console.log(`[server] ${line}`));
  if (!(await hasSampleOperator(environment.DATABASE_URL))) await createOperator(command, OPERATOR_ACCOUNT);
  return server;
}
