import type { LocationOffReason } from "@/common/api";
import type { PermissionGrants, PermissionKind } from "@/lib/device/permissions";
import { findUnmetLocationRequirement } from "@/lib/tracking/location-access";

import { useAppState } from "./use-app-state";

interface PermissionState {
  grants: PermissionGrants;
  /** Null when location access is sufficient for tracking. */
  locationOffReason: LocationOffReason | null;
  /** The permission that resolves `locationOffReason`. */
  missingLocationPermission: PermissionKind | null;
}

export function useIsOnline(): boolean {
  return useAppState((state) => state.isOnline);
}

export function useIsUnplugged(): boolean {
  return useAppState((state) => state.isUnplugged);
}

export function usePermissions(): PermissionState {
  const grants = useAppState((state) => state.grants);
  const requirement = findUnmetLocationRequirement(grants);
  return {
    grants,
    locationOffReason: requirement?.offReason ?? null,
    missingLocationPermission: requirement?.permission ?? null,
  };
}
