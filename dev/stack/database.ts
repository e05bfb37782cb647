import { Client, escapeIdentifier, type QueryResult } from "pg";

const CONNECT_TIMEOUT_MS = 10_000;

export async function runQuery(databaseUrl: string, sql: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(maintenanceUrl: string, name: string): Promise<boolean> {
  const result = await runQuery(maintenanceUrl, "SELECT 1 FROM pg_database WHERE datname = $1", [name]);
  return result.rowCount === 1;
}

export async function createDatabase(
  maintenanceUrl: string,
  name: string,
  template = "template0",
): Promise<void> {
  await runQuery(
    maintenanceUrl,
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)}`,
  );
}

export async function dropDatabase(maintenanceUrl: string, name: string): Promise<void> {
  await runQuery(maintenanceUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
