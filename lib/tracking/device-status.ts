import { shallow } from "zustand/vanilla/shallow";

import { selectIsTracking } from "@/lib/delivery/delivery-selectors";
import type { PermissionKind } from "@/lib/device/permissions";
import { createCommand } from "@/lib/outbox/create-command";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";

import { findLocationOffReason } from "./location-access";

/** The system announces no permission change, so each cycle reads them. */
export async function refreshDeviceStatus(runtime: Runtime): Promise<void> {
  await Promise.all([
    refreshPermissions(runtime).catch(logFailure("read permissions")),
    refreshPower(runtime).catch(logFailure("read battery state")),
  ]);
}

export async function requestPermission(runtime: Runtime, kind: PermissionKind): Promise<void> {
  const { permissions } = runtime.device;
  const extendsForegroundLocation = kind === "backgroundLocation" || kind === "preciseLocation";
  if (extendsForegroundLocation && !runtime.store.getState().grants.foregroundLocation) {
    await permissions.requestPermission("foregroundLocation");
    const grants = await permissions.getGrants();
    if (grants.foregroundLocation && !grants[kind]) await permissions.requestPermission(kind);
  } else {
    await permissions.requestPermission(kind);
  }
  await refreshPermissions(runtime);
}

async function refreshPower({ device, store }: Runtime): Promise<void> {
  const { charging } = await device.battery.getState();
  store.setState({ isUnplugged: charging === false });
}

async function refreshPermissions(runtime: Runtime): Promise<void> {
  const { device, store } = runtime;
  const grants = await device.permissions.getGrants();
  if (!shallow(grants, store.getState().grants)) store.setState({ grants });

  // A queued report reaches the dispatcher with its time, even if location is back on before there is a signal.
  const offReason = findLocationOffReason(grants);
  await store.applyChange((state) => {
    if (!selectIsTracking(state) || offReason === state.reportedLocationOffReason) return {};
    const report = createCommand(runtime, { kind: "locationReport", offReason });
    return { reportedLocationOffReason: offReason, outbox: [...state.outbox, report] };
  });
}
