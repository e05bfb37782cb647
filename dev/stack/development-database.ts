import { escapeIdentifier, escapeLiteral } from "pg";

import { createDatabase, dropDatabase, hasDatabase, runQuery } from "./database";
import { getMaintenanceUrl } from "./settings";

/** Marks the databases that may be filled with sample logins, or dropped by a reset. */
const DATABASE_COMMENT = "Kilopost development data";

async function canUseDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runQuery(
    databaseUrl,
    `SELECT 1 FROM pg_database
     WHERE datname = current_database()
       AND (shobj_description(oid, 'pg_database') = $1 OR NOT EXISTS (SELECT FROM pg_stat_user_tables))`,
    [DATABASE_COMMENT],
  );
  return rowCount === 1;
}

/** Creates the database if it is missing, and refuses one that holds other data. */
export async function prepareDevelopmentDatabase(
  databaseUrl: string,
  { shouldReset = false } = {},
): Promise<void> {
  const maintenanceUrl = getMaintenanceUrl(databaseUrl);
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const isExisting = await hasDatabase(maintenanceUrl, name);
  if (isExisting && !(await canUseDatabase(databaseUrl))) {
    throw new Error(
      `Database "${name}" has tables that npm run dev did not create. Name a new database in DATABASE_URL.`,
    );
  }
  if (shouldReset) await dropDatabase(maintenanceUrl, name);
  if (shouldReset || !isExisting) await createDatabase(maintenanceUrl, name);
  await runQuery(
    databaseUrl,
    `COMMENT ON DATABASE ${escapeIdentifier(name)} IS ${escapeLiteral(DATABASE_COMMENT)}`,
  );
}
