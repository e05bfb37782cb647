import { startFleetTraffic } from "./support/fleet-traffic";
import { startTestInstallation } from "./support/test-installation";

it.each([
  { cause: "a shutdown", signal: "SIGINT" },
  { cause: "a crash", signal: "SIGQUIT" },
] as const)("loses and doubles nothing when PostgreSQL restarts after $cause", async ({ signal }) => {
  const installation = await startTestInstallation();
  const replica = await installation.startReplica();
  const traffic = await startFleetTraffic(installation, replica.url);

  await installation.postgres.stop(signal);
  await installation.postgres.start();

  await traffic.expectExactlyOnceDelivery();
  expect(traffic.failedRequestCount).toBeGreaterThan(0);
});
