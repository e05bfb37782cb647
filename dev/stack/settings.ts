import { existsSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

export interface ServiceUrls {
  databaseUrl: string;
  redisUrl: string;
}

export interface Settings {
  development: ServiceUrls;
  /** `databaseUrl` names an existing database, through which tests create their own. */
  test: ServiceUrls;
  ports: Record<"server" | "desk" | "metro" | "preview", number>;
  /** This computer's address on the phone's network; detected when null. */
  networkHost: string | null;
}

const DEFAULT_DATABASE_URL = "postgres://postgres@127.0.0.1:5432/kilopost_dev?sslmode=disable";
const DEFAULT_REDIS_URL = "redis://127.0.0.1:6379";
const MAX_PORT = 65_535;

/** Reads the environment, then `.env` for the variables that are still unset. */
export function loadSettings(): Settings {
  const envFilePath = path.join(ROOT_DIRECTORY, ".env");
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
  return parseSettings(process.env);
}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  function parsePort(name: string, defaultPort: number): number {
    const port = Number(environment[name] || defaultPort);
    if (Number.isInteger(port) && port > 0 && port <= MAX_PORT) return port;
    throw new Error(`${name} must be a port from 1 to ${MAX_PORT}, but is "${environment[name]}".`);
  }

  function parseUrl(name: string, defaultUrl: string): string {
    const url = environment[name] || defaultUrl;
    if (URL.canParse(url)) return url;
    throw new Error(`${name} must be a URL like the one in .env.example.`);
  }

  const databaseUrl = parseUrl("DATABASE_URL", DEFAULT_DATABASE_URL);
  const redisUrl = parseUrl("REDIS_URL", DEFAULT_REDIS_URL);
  return {
    development: { databaseUrl, redisUrl },
    test: {
      databaseUrl: parseUrl("TEST_DATABASE_URL", getMaintenanceUrl(databaseUrl)),
      redisUrl: parseUrl("TEST_REDIS_URL", redisUrl),
    },
    networkHost: environment.NETWORK_HOST || null,
    ports: {
      server: parsePort("SERVER_PORT", 8080),
      desk: parsePort("DESK_PORT", 5173),
      metro: parsePort("METRO_PORT", 8081),
      preview: parsePort("PREVIEW_PORT", 8082),
    },
  };
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** The `postgres` database exists on every server, so other databases are created through it. */
export function getMaintenanceUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, "postgres");
}
