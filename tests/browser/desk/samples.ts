import { subMinutes } from "date-fns/subMinutes";
import sharp from "sharp";

import {
  type Delivery,
  type DeliveryInput,
  type MessageCommand,
  type RouteLine,
  sendMessage,
} from "@/common/api";
import type { Account } from "@/dev/seed/accounts";
import {
  createTestDelivery,
  createTestDriver,
  sendTestFixes,
  type SignedInUser,
  startTestDelivery,
} from "@/tests/support/api";
import type { TestServer } from "@/tests/support/test-server";

export interface Trip {
  delivery: Delivery;
  driver: SignedInUser;
}

export interface TripOptions extends Partial<DeliveryInput> {
  driver?: Partial<Account>;
}

export const MARKUP = "<mark>R&amp;D</mark> {{name}} $t(cancelled)";

/** A negative age gives a future time. */
export function getPastTime(ageMinutes: number): string {
  return subMinutes(Date.now(), ageMinutes).toISOString();
}

/** Creates a delivery that a new driver started two hours ago. */
export async function createTrip(
  server: TestServer,
  operator: SignedInUser,
  { driver: account, ...input }: TripOptions = {},
): Promise<Trip> {
  const delivery = await createTestDelivery(operator, input);
  const driver = await createTestDriver(server.url, account);
  await startTestDelivery(driver, delivery, getPastTime(120));
  return { delivery, driver };
}

export async function sendDriverMessage(
  { driver, delivery }: Trip,
  content: Partial<MessageCommand>,
): Promise<void> {
  await sendMessage({
    client: driver.client,
    path: { id: delivery.id },
    body: { clientId: crypto.randomUUID(), ...content },
  });
}

/** Dates the phone's last fix 22 minutes back, at 4% battery. The server's next detection pass opens the problem. */
export async function simulateSignalLoss(server: TestServer, { driver, delivery }: Trip): Promise<void> {
  const at = getPastTime(22);
  await sendTestFixes(driver, delivery.id, [{ lat: 53.2, lon: 14.3, at }]);
  await server.runSql(
    `UPDATE deliveries SET last_signal_at = $2, resumed_at = $2, device_reported_at = $2, battery_percent = 4, charging = false
     WHERE id = $1`,
    [delivery.id, at],
  );
}

export function createGpx(
  routeLine: RouteLine,
  waypoints: { name: string; lat: number; lon: number }[] = [],
): string {
  const waypointElements = waypoints.map(
    ({ name, lat, lon }) => `<wpt lat="${lat}" lon="${lon}"><name>${name}</name></wpt>`,
  );
  const trackPointElements = routeLine.map(([lon, lat]) => `<trkpt lat="${lat}" lon="${lon}"/>`);
  return `<gpx>${waypointElements.join("")}<trk><trkseg>${trackPointElements.join("")}</trkseg></trk></gpx>`;
}

export function createJpeg(width: number, height: number, orientation = 1): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: "tan" } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}
