import { setTimeout as sleep } from "node:timers/promises";

import { isOpenTask } from "@/common/delivery/points";
import { LOCATION_INTERVAL_MS } from "@/constants/tracking";
import { SimulatedTruck } from "@/dev/simulated-truck";
import { createSimulatedDriver } from "@/dev/simulator/simulated-driver";
import type { AppServices } from "@/lib/create-app-services";
import { selectIsTracking, selectTrackedDelivery } from "@/lib/delivery/delivery-selectors";

import { SAMPLE_TRIPS, type SampleTrip } from "./sample-trips";

/** Keeps each sample driver's phone reporting in real time, from its last position, until its delivery ends. */
export function startLiveTrucks(serverUrl: string): void {
  for (const trip of SAMPLE_TRIPS) {
    runLiveTruck(serverUrl, trip).catch((error: Error) => {
      console.warn(`[trucks] ${trip.delivery.code} stopped: ${error.message}`);
    });
  }
}

async function runLiveTruck(serverUrl: string, trip: SampleTrip): Promise<void> {
  const driver = createSimulatedDriver({ serverUrl });
  const { device, services } = driver;
  const truck = new SimulatedTruck(device, services.store);
  truck.setSpeed(trip.liveSpeedKmh);
  device.battery.setState(trip.battery ?? {});
  try {
    await driver.signIn(trip.driver);
    await services.sync.sendNow();
    while (selectIsTracking(services.store.getState())) {
      await truck.reportLocation();
      await completeArrivedTasks(services);
      if (truck.hasArrived) await services.delivery.changeStatus({ to: "UNLOADED" });
      await sleep(LOCATION_INTERVAL_MS);
    }
    await services.sync.sendNow();
  } finally {
    await driver.dispose();
  }
}

async function completeArrivedTasks({ store, delivery }: AppServices): Promise<void> {
  for (const point of selectTrackedDelivery(store.getState())?.points ?? []) {
    if (isOpenTask(point) && point.state === "arrived") await delivery.setPointDone(point.id, true);
  }
}
