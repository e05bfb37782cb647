import type { Coordinate, Delivery, Position } from "@/common/api";
import { isOperatorPoint } from "@/common/delivery/points";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import type { AppServices } from "@/lib/create-app-services";
import { selectTrackedDelivery } from "@/lib/delivery/delivery-selectors";
import type { DeviceLocation } from "@/lib/device/location";
import { findPositionAtOffset, type MeasuredRoute, measureRoute, projectOntoRoute } from "@/lib/geo/route";
import { selectPosition } from "@/lib/tracking/tracking-selectors";

import type { FakeDevice } from "./device-fake";
import { ROUTES } from "./seed/routes";
import { generateDrive, offsetPosition } from "./simulator/generate-trace";

export const TRUCK_SPEED_KMH = 80;

const SKIP_LOCATION_INTERVAL_MS = 10 * SECOND_MS;
const SKIP_TASK_INTERVAL_MS = 5 * MINUTE_MS;
const APPROACH_DISTANCE_M = 1_500;
const HEADING_BASELINE_KM = 0.05;

interface Journey {
  deliveryId: string;
  route: MeasuredRoute;
  offsetKm: number;
  /** When the truck was at `offsetKm`. */
  timeMs: number;
}

/** Without a route line, the truck approaches the first point and then goes straight from point to point. */
function selectDrivenLine({ routeLine, points }: Delivery): Coordinate[] {
  if (routeLine.length > 0) return routeLine;
  const operatorPoints = points.filter(isOperatorPoint);
  if (!operatorPoints[0]) return ROUTES.durenAntwerp;
  const start = offsetPosition(operatorPoints[0], { eastM: operatorPoints[0].radiusM + APPROACH_DISTANCE_M });
  return [start, ...operatorPoints].map(({ lon, lat }) => [lon, lat]);
}

/** A delivery that already has a position, as after a reload or a replayed trace, continues from there. */
function planJourney(delivery: Delivery, position: Position | null): Pick<Journey, "route" | "offsetKm"> {
  const line = selectDrivenLine(delivery);
  const route = measureRoute(line);
  if (!position) return { route, offsetKm: 0 };
  const projection = projectOntoRoute(route, position, { fromKm: 0, toKm: route.lengthKm });
  if (projection) return { route, offsetKm: projection.offsetKm };
  return { route: measureRoute([[position.lon, position.lat], ...line]), offsetKm: 0 };
}

/** The end of a short drive to `offsetKm`, which gives the location its heading. */
function createLocationAtOffset(route: MeasuredRoute, offsetKm: number): DeviceLocation | null {
  const line = [offsetKm - HEADING_BASELINE_KM, offsetKm]
    .flatMap((vertexOffsetKm) => findPositionAtOffset(route, vertexOffsetKm) ?? [])
    .map(({ lon, lat }): Coordinate => [lon, lat]);
  return generateDrive({ route: line, speedKmh: TRUCK_SPEED_KMH, startTimeMs: 0 }).at(-1) ?? null;
}

/**
 * Carries a fake phone along its delivery's route. App and server refuse fixes that imply over 200 km/h or lie in
 * the future, so the truck outruns real time only by catching up after `rewindClock`.
 */
export class SimulatedTruck {
  private journey: Journey | null = null;
  private currentSpeedKmh = 0;

  constructor(
    private readonly device: Pick<FakeDevice, "clock" | "location" | "permissions">,
    private readonly store: Pick<AppServices["store"], "getState">,
  ) {}

  get speedKmh(): number {
    return this.currentSpeedKmh;
  }

  get hasArrived(): boolean {
    return this.journey !== null && this.journey.offsetKm >= this.journey.route.lengthKm;
  }

  /** How far the phone's clock is behind the present. */
  get clockLagMs(): number {
    return Math.max(0, Date.now() - this.device.clock.getTrueTimeMs());
  }

  setSpeed(speedKmh: number): void {
    this.moveUntil(this.device.clock.getNowMs());
    this.currentSpeedKmh = speedKmh;
  }

  /** Sets the clock `lagMs` behind the present. Call it before Start, since a fix must not predate the last one. */
  rewindClock(lagMs: number): void {
    this.device.clock.advanceTime(this.clockLagMs - Math.ceil(lagMs));
  }

  /** Runs one location task at the current time. */
  reportLocation(): Promise<void> {
    return this.emitLocations([this.moveUntil(this.device.clock.getNowMs())]);
  }

  /** Drives at once, as far as `clockLagMs` allows. */
  skipDistance(distanceKm: number, speedKmh = TRUCK_SPEED_KMH): Promise<void> {
    return this.skipTime((distanceKm / speedKmh) * HOUR_MS, speedKmh);
  }

  /** Lets time pass at once, as far as `clockLagMs` allows; parked, unless `speedKmh` is given. */
  async skipTime(durationMs: number, speedKmh = 0): Promise<void> {
    let remainingMs = Math.floor(Math.min(durationMs, this.clockLagMs));
    while (remainingMs > 0) {
      const stepMs = Math.min(remainingMs, SKIP_TASK_INTERVAL_MS);
      await this.emitLocations(this.advanceClock(stepMs, speedKmh));
      remainingMs -= stepMs;
    }
  }

  /** Returns the locations of the skipped period. */
  private advanceClock(durationMs: number, speedKmh: number): (DeviceLocation | null)[] {
    const startMs = this.device.clock.getNowMs();
    this.moveUntil(startMs);
    const locations = Array.from(
      { length: Math.ceil(durationMs / SKIP_LOCATION_INTERVAL_MS) + 1 },
      (_item, index) =>
        this.moveUntil(startMs + Math.min(index * SKIP_LOCATION_INTERVAL_MS, durationMs), speedKmh),
    );
    this.device.clock.advanceTime(durationMs);
    return locations;
  }

  private async emitLocations(candidates: (DeviceLocation | null)[]): Promise<void> {
    const locations = candidates.filter((location) => location !== null);
    const { foregroundLocation, locationServices } = this.device.permissions.grants;
    if (locations.length === 0 || !foregroundLocation || !locationServices) return;
    await this.device.location.emitLocations(locations);
  }

  /** Returns null while no delivery is tracked. */
  private moveUntil(timestampMs: number, speedKmh = this.speedKmh): DeviceLocation | null {
    const journey = this.getJourney(timestampMs);
    if (!journey) return null;
    const { route } = journey;
    const drivenKm = (speedKmh * (timestampMs - journey.timeMs)) / HOUR_MS;
    journey.offsetKm = Math.min(journey.offsetKm + drivenKm, route.lengthKm);
    journey.timeMs = timestampMs;

    const location = createLocationAtOffset(route, journey.offsetKm);
    return location && { ...location, speedKmh: this.hasArrived ? 0 : speedKmh, timestampMs };
  }

  private getJourney(timeMs: number): Journey | null {
    const state = this.store.getState();
    const delivery = selectTrackedDelivery(state);
    if (!delivery) return null;
    if (this.journey?.deliveryId !== delivery.id) {
      this.journey = { deliveryId: delivery.id, timeMs, ...planJourney(delivery, selectPosition(state)) };
    }
    return this.journey;
  }
}
