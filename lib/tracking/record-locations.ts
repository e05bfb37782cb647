import { Mutex } from "async-mutex";

import type { Delivery, PositionFix } from "@/common/api";
import { orientBorderTransitions } from "@/lib/alerts/border-direction";
import { evaluateGeofences } from "@/lib/alerts/evaluate-geofences";
import { createTransitionPayloads } from "@/lib/alerts/geofence-commands";
import { selectTrackedDelivery } from "@/lib/delivery/delivery-selectors";
import { restrictToDelivery } from "@/lib/delivery/delivery-state";
import type { DeviceLocation, LocationHandler } from "@/lib/device/location";
import { createCommand } from "@/lib/outbox/create-command";
import { selectLocationOffset } from "@/lib/runtime/clock-offset";
import type { Runtime } from "@/lib/runtime/runtime";
import type { AppState, PersistedState } from "@/lib/state/app-state";

import { createFix, isValidLocation } from "./create-fix";
import { type AcceptedFix, filterFixes, isInFuture } from "./filter-fixes";
import { applyClockOffset, extendRecording } from "./recording";

/** Location tasks can overlap, so the returned function records one task's locations at a time. */
export function createLocationRecorder(runtime: Runtime): LocationHandler {
  const mutex = new Mutex();
  return (locations) => mutex.runExclusive(() => recordLocations(runtime, locations));
}

async function recordLocations(runtime: Runtime, locations: DeviceLocation[]): Promise<void> {
  await runtime.clock.compensateRollback();
  const state = runtime.store.getState();
  const delivery = selectTrackedDelivery(state);
  if (!delivery || !state.user) return;

  const recording = applyClockOffset(state.recording, state.clockOffsetMs);
  const result = filterFixes(
    recording.filter,
    createFixes(runtime, delivery, locations),
    runtime.clock.getNowMs(),
  );
  const fixes = result.acceptedFixes.map((fix) => fix.reported);
  if (fixes.length === 0 && result.filter.candidate === recording.filter.candidate) return;

  // The queue is written first: after a crash in between, the filter only compares with an older fix.
  await runtime.fixQueue.appendFixes({ accountId: state.user.id, deliveryId: delivery.id, fixes });
  await runtime.store.applyChange(
    restrictToDelivery(delivery.id, (currentState) => ({
      ...applyGeofences(runtime, currentState, recording.filter.lastAccepted, result.acceptedFixes),
      recording: extendRecording(recording, result),
    })),
  );
}

function createFixes(runtime: Runtime, delivery: Delivery, locations: DeviceLocation[]): PositionFix[] {
  const { device, store } = runtime;
  const validLocations = locations
    .filter(isValidLocation)
    .sort((first, second) => first.timestampMs - second.timestampMs);
  const newestLocation = validLocations.at(-1);
  if (!newestLocation) return [];

  const { clockOffsetMs } = store.getState();
  const offsetMs = selectLocationOffset(newestLocation.timestampMs, device.clock.getNowMs(), clockOffsetMs);
  const earliestTimeMs = getEarliestFixTimeMs(runtime, delivery);
  return validLocations
    .filter((location) => location.timestampMs + offsetMs >= earliestTimeMs)
    .map((location) => createFix(location, device.generateId(), offsetMs));
}

/**
 * The system can deliver a cached location from before Start. After a clock correction, a fix dated before the last
 * one would interleave with the server's track and add distance.
 */
function getEarliestFixTimeMs({ clock, store }: Runtime, delivery: Delivery): number {
  const { lastFix } = store.getState().recording;
  const isLastFixValid = lastFix !== null && !isInFuture(lastFix, clock.getNowMs());
  return Date.parse(isLastFixValid ? lastFix.at : (delivery.startedAt ?? delivery.statusSince));
}

function applyGeofences(
  runtime: Runtime,
  state: AppState,
  previousFix: AcceptedFix | null,
  fixes: AcceptedFix[],
): Partial<PersistedState> {
  const result = evaluateGeofences({
    points: selectTrackedDelivery(state)?.points ?? [],
    enteredPointIds: state.enteredPointIds,
    previousPosition: previousFix?.measured ?? null,
    positions: fixes.map((fix) => fix.measured),
  });
  if (result.transitions.length === 0) return {};
  const { transitions, firstBorderEntries } = orientBorderTransitions(
    result.transitions,
    state.firstBorderEntries,
  );
  const commands = transitions.flatMap((transition) =>
    createTransitionPayloads(transition).map((payload) =>
      createCommand(runtime, payload, transition.position.at),
    ),
  );
  return {
    enteredPointIds: result.enteredPointIds,
    firstBorderEntries,
    outbox: [...state.outbox, ...commands],
  };
}
