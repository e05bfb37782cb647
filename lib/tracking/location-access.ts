import type { LocationOffReason } from "@/common/api";
import type { PermissionGrants, PermissionKind } from "@/lib/device/permissions";

interface LocationRequirement {
  permission: PermissionKind;
  offReason: LocationOffReason;
}

/** In the order in which they can be fixed: iOS reports no permission while location services are off. */
const LOCATION_REQUIREMENTS: LocationRequirement[] = [
  { permission: "locationServices", offReason: "services_off" },
  { permission: "foregroundLocation", offReason: "permission_revoked" },
  { permission: "backgroundLocation", offReason: "foreground_only" },
  { permission: "preciseLocation", offReason: "approximate" },
];

export function findUnmetLocationRequirement(grants: PermissionGrants): LocationRequirement | undefined {
  return LOCATION_REQUIREMENTS.find(({ permission }) => !grants[permission]);
}

export function findLocationOffReason(grants: PermissionGrants): LocationOffReason | null {
  return findUnmetLocationRequirement(grants)?.offReason ?? null;
}
