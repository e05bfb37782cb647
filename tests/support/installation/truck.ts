import { randomUUID } from "node:crypto";

import type { DeliveryEvent, FixBatch, FixBatchResult, PositionFix } from "@/common/api";
import { offsetPosition } from "@/dev/simulator/generate-trace";
import { type LatLon, roundToDecimals } from "@/lib/geo/geometry";

import type { LoadClient, RoomSocket } from "./load-client";

export interface TruckState extends LatLon {
  deliveryId: string;
  heading: number;
  at: Date;
}

interface GeneratedBatch extends FixBatch {
  fixes: PositionFix[];
}

const FIX_DISTANCE_M = 215;
const MAX_TURN_DEGREES = 10;
const DEVICE_REPORT = { batteryPercent: 80, charging: true, locationEnabled: true };

/** The requests of one driver's phone, without the cost of running the app. */
export class Truck {
  readonly deliveryId: string;
  readonly deliveryPath: string;

  constructor(
    readonly client: LoadClient,
    private readonly state: TruckState,
  ) {
    this.deliveryId = state.deliveryId;
    this.deliveryPath = `/deliveries/${state.deliveryId}`;
  }

  /** Continues the drive. The fixes are spread over the time since the previous one, at least 1 ms apart. */
  generateBatch(fixCount: number): GeneratedBatch {
    const intervalMs = Math.max(1, (Date.now() - this.state.at.getTime()) / fixCount);
    return {
      fixes: Array.from({ length: fixCount }, () => this.generateFix(intervalMs)),
      device: DEVICE_REPORT,
    };
  }

  sendBatch(batch: GeneratedBatch | Buffer): Promise<FixBatchResult> {
    return this.client.postJson(`${this.deliveryPath}/fixes`, batch);
  }

  openSocket(onEvent: (event: DeliveryEvent) => void): RoomSocket {
    return this.client.openSocket(`delivery:${this.deliveryId}`, onEvent);
  }

  private generateFix(intervalMs: number): PositionFix {
    const heading = (this.state.heading + (2 * Math.random() - 1) * MAX_TURN_DEGREES + 360) % 360;
    const radians = (heading * Math.PI) / 180;
    const step = { eastM: FIX_DISTANCE_M * Math.sin(radians), northM: FIX_DISTANCE_M * Math.cos(radians) };
    const at = new Date(this.state.at.getTime() + intervalMs);
    Object.assign(this.state, offsetPosition(this.state, step), { heading, at });
    return {
      clientId: randomUUID(),
      lat: roundToDecimals(this.state.lat, 6),
      lon: roundToDecimals(this.state.lon, 6),
      speedKmh: roundToDecimals(70 + Math.random() * 20, 1),
      heading: Math.floor(heading),
      accuracyM: Math.ceil(Math.random() * 25),
      at: at.toISOString(),
    };
  }
}
