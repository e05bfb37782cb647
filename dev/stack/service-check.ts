import { once } from "node:events";
import { connect } from "node:net";

import { runQuery } from "./database";
import type { ServiceUrls } from "./settings";

const DEFAULT_REDIS_PORT = 6379;
const REDIS_CONNECT_TIMEOUT_MS = 5_000;

/** Rejects with a one-line message that names the first service that does not answer. */
export async function checkServices({ databaseUrl, redisUrl }: ServiceUrls): Promise<void> {
  await runQuery(databaseUrl, "SELECT 1").catch((cause) => {
    throw createServiceError("PostgreSQL", "DATABASE_URL", databaseUrl, cause);
  });
  await connectToRedis(redisUrl).catch((cause) => {
    throw createServiceError("Redis", "REDIS_URL", redisUrl, cause);
  });
}

async function connectToRedis(redisUrl: string): Promise<void> {
  const { hostname, port } = new URL(redisUrl);
  const socket = connect(Number(port || DEFAULT_REDIS_PORT), hostname);
  try {
    await once(socket, "connect", { signal: AbortSignal.timeout(REDIS_CONNECT_TIMEOUT_MS) });
  } finally {
    socket.destroy();
  }
}

function createServiceError(
  service: string,
  variable: string,
  url: string,
  cause: NodeJS.ErrnoException,
): Error {
  const reason = cause.message || cause.code;
  return new Error(
    `${service} does not answer at ${new URL(url).host} (${reason}). Start it, or set ${variable} in .env.`,
  );
}
