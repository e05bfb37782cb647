import { readFile } from "node:fs/promises";
import path from "node:path";

import pMap from "p-map";

import type { Session } from "@/common/api";

import type { Installation } from "./installation";
import { LoadClient } from "./load-client";
import { Truck, type TruckState } from "./truck";

interface SeededTruck extends TruckState {
  refreshToken: string;
}

const SIGN_IN_CONCURRENCY = 8;

const SEED_TRUCKS_SQL = `
  SELECT id AS "deliveryId", driver_id AS "refreshToken",
    last_lat AS lat, last_lon AS lon, last_heading AS heading, last_position_at AS at
  FROM seed_deliveries(seed_drivers($1), $2, false)`;

const SEED_HISTORY_SQL = `
  SELECT count(*) FROM seed_deliveries(
    ARRAY(SELECT id FROM users, generate_series(1, $1) WHERE role = 'driver'), $2, true)`;

/** Adds deliveries IN_TRANSIT with `fixCount` fixes each, and signs their drivers in at `serverUrl`. */
export async function seedTrucks(
  installation: Installation,
  serverUrl: string,
  { truckCount, fixCount }: { truckCount: number; fixCount: number },
): Promise<Truck[]> {
  await installation.runSql(await readFile(path.join(__dirname, "seed-fleet.sql"), "utf8"));
  const rows = await installation.runSql<SeededTruck>(SEED_TRUCKS_SQL, [truckCount, fixCount]);
  const publicClient = new LoadClient(serverUrl);

  async function signInTruck({ refreshToken, ...state }: SeededTruck): Promise<Truck> {
    const { accessToken } = await publicClient.postJson<Session>("/auth/refresh", { refreshToken });
    return new Truck(new LoadClient(serverUrl, accessToken), state);
  }
  return pMap(rows, signInTruck, { concurrency: SIGN_IN_CONCURRENCY });
}

/** Adds unloaded deliveries, spread over two years, for the drivers that `seedTrucks` added. */
export async function seedHistory(
  installation: Installation,
  { deliveriesPerDriver, fixCount }: { deliveriesPerDriver: number; fixCount: number },
): Promise<void> {
  await installation.runSql(SEED_HISTORY_SQL, [deliveriesPerDriver, fixCount]);
}
