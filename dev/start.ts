import path from "node:path";
import { parseArgs } from "node:util";

import { DRIVER_ACCOUNT, OPERATOR_ACCOUNT, SAMPLE_PASSWORD } from "./seed/accounts";
import { startLiveTrucks } from "./seed/live-trucks";
import { getSampleWeather } from "./seed/sample-weather";
import { seedDeliveries } from "./seed/seed-deliveries";
import { type ReceivedMail, startSmtpFake } from "./smtp-fake";
import { type Addresses, checkPortsAreFree, createAddresses } from "./stack/addresses";
import { startBundlers } from "./stack/bundlers";
import { prepareDevelopmentDatabase } from "./stack/development-database";
import { startDevelopmentServer } from "./stack/development-server";
import { PREVIEW_DIRECTORY, writePreviewMapAssets } from "./stack/expo";
import { isUrlAnswering, type ServerProcess } from "./stack/server-process";
import { checkServices } from "./stack/service-check";
import { getMaintenanceUrl, loadSettings, type Settings } from "./stack/settings";
import { waitUntil } from "./stack/wait-until";
import { startWeatherFake } from "./weather-fake";

const BUNDLER_START_TIMEOUT_MS = 300_000;

const childProcesses: ServerProcess[] = [];
let isSeeded = false;
let isShuttingDown = false;

/** The fakes and the simulated trucks run in this process and end with it. */
async function shutDown(error?: Error): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  if (error) console.error(error.message);
  await Promise.all(childProcesses.map((child) => child.stop()));
  process.exit(error ? 1 : 0);
}

function superviseProcess(name: string, child: ServerProcess): void {
  childProcesses.push(child);
  void child.exited.then(() => shutDown(new Error(`${name} exited unexpectedly.`)));
}

/** The seed's welcome messages get one line each, so that they do not fill the terminal. */
function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`[mail] To ${to}: ${subject}`);
  if (isSeeded) console.log(text.trim().replace(/^/gm, "[mail]   "));
}

function printSummary(addresses: Addresses, unusedCode: string): void {
  console.log(`
Kilopost is running. Press Ctrl-C to stop it.

  Desk            ${addresses.deskOrigin}/desk/
  Phone preview   ${addresses.previewUrl}  (blank until its first bundle is built)
  Server          ${addresses.phoneServerUrl}
  Metro           ${addresses.phoneMetroUrl}  (for a development build on a phone)

  Dispatcher      ${OPERATOR_ACCOUNT.email}
  Driver          ${DRIVER_ACCOUNT.email}
  Password        ${SAMPLE_PASSWORD}
  Delivery code   ${unusedCode}
`);
}

async function startServerWithFakes(settings: Settings, addresses: Addresses): Promise<ServerProcess> {
  const smtpFake = await startSmtpFake(printMail);
  const weatherFake = await startWeatherFake();
  weatherFake.setWeather(getSampleWeather);
  return startDevelopmentServer(addresses.serverUrl, {
    DATABASE_URL: settings.development.databaseUrl,
    REDIS_URL: settings.development.redisUrl,
    // Every interface, so that a phone on the same network can connect.
    HTTP_ADDRESS: `:${settings.ports.server}`,
    PUBLIC_URL: addresses.deskOrigin,
    ALLOWED_ORIGINS: `${addresses.previewUrl},http://127.0.0.1:${settings.ports.preview}`,
    SMTP_URL: smtpFake.url,
    WEATHER_URL: weatherFake.url,
  });
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({ options: { reset: { type: "boolean" } } });
  const settings = loadSettings();
  const addresses = createAddresses(settings);
  const { databaseUrl, redisUrl } = settings.development;
  await checkServices({ databaseUrl: getMaintenanceUrl(databaseUrl), redisUrl });
  await checkPortsAreFree(settings.ports);

  console.log("Building and starting the server…");
  await prepareDevelopmentDatabase(databaseUrl, { shouldReset: flags.reset });
  superviseProcess("The server", await startServerWithFakes(settings, addresses));
  await writePreviewMapAssets(path.join(PREVIEW_DIRECTORY, "public"));
  superviseProcess("A bundler", startBundlers(settings, addresses));

  console.log("Preparing the sample deliveries…");
  const { unusedCode } = await seedDeliveries(addresses.serverUrl);
  startLiveTrucks(addresses.serverUrl);

  for (const url of [`${addresses.deskOrigin}/desk/`, addresses.previewUrl]) {
    await waitUntil(`${url} answers`, () => isUrlAnswering(url), BUNDLER_START_TIMEOUT_MS);
  }
  isSeeded = true;
  printSummary(addresses, unusedCode);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => void shutDown());
main().catch(shutDown);
