import { parseArgs } from "node:util";

import { requireActiveDelivery } from "@/lib/delivery/delivery-selectors";
import { selectQueueCounts } from "@/lib/tracking/tracking-health";

import { readTrace, shiftTrace } from "./read-trace";
import { createSimulatedDriver, type SimulatedDriver } from "./simulated-driver";

const USAGE = `Usage: npm run simulate -- FILE --server URL --email E --password P --code C [--speed N] [--unload]

Joins and starts a delivery, then replays a CSV or GPX trace through the app's own code, shifted to end now.
A CSV file has the columns at, lat, lon and optionally speedKmh, heading, accuracyM.

  --speed N   replay live, N times faster than recorded
  --unload    set UNLOADED at the end of the trace`;

interface SimulationOptions {
  filePath: string;
  serverUrl: string;
  email: string;
  password: string;
  code: string;
  speedFactor: number | undefined;
  shouldUnload: boolean;
}

function parseOptions(): SimulationOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      server: { type: "string" },
      email: { type: "string" },
      password: { type: "string" },
      code: { type: "string" },
      speed: { type: "string" },
      unload: { type: "boolean", default: false },
      help: { type: "boolean" },
    },
  });
  const { server, email, password, code, speed, unload, help } = values;
  const [filePath, ...extraArguments] = positionals;
  if (help || !filePath || extraArguments.length > 0 || !server || !email || !password || !code)
    throw new Error(USAGE);
  if (!/^https?:\/\//.test(server)) throw new Error(`--server is "${server}", expected an http or https URL`);

  const speedFactor = speed === undefined ? undefined : Number(speed);
  if (speedFactor !== undefined && !(speedFactor > 0)) {
    throw new Error(`--speed is "${speed}", expected a positive number`);
  }
  return {
    filePath,
    serverUrl: server.replace(/\/+$/, ""),
    email,
    password,
    code,
    speedFactor,
    shouldUnload: unload,
  };
}

async function runSimulation(): Promise<void> {
  const { filePath, serverUrl, email, password, code, speedFactor, shouldUnload } = parseOptions();
  const locations = shiftTrace(await readTrace(filePath), Date.now(), speedFactor);
  const driver = createSimulatedDriver({ serverUrl, startTimeMs: locations[0]?.timestampMs });
  try {
    await driver.signIn({ email, password });
    await driver.startDelivery(code);
    const delivery = requireActiveDelivery(driver.services.store.getState());
    console.log(`Replaying ${locations.length} locations for delivery ${delivery.code}.`);

    driver.device.appState.setForeground(false);
    await driver.replayTrace(locations, { speedFactor });
    if (shouldUnload) await driver.services.delivery.changeStatus({ to: "UNLOADED" });
    await flushQueues(driver);
    const { distanceKm } = await driver.services.reports.fetchTripSummary(delivery.id);
    console.log(`The server has recorded ${distanceKm.toFixed(2)} km.`);
  } finally {
    await driver.dispose();
  }
}

async function flushQueues({ services }: SimulatedDriver): Promise<void> {
  await services.sync.sendNow();
  const { queuedFixCount, queuedCommandCount, queuedCount } = selectQueueCounts(services.store.getState());
  if (queuedCount > 0)
    throw new Error(`${queuedFixCount} fixes and ${queuedCommandCount} commands could not be sent`);
}

runSimulation().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
