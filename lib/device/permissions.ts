export type PermissionKind =
  | "foregroundLocation"
  | "backgroundLocation"
  | "preciseLocation"
  | "locationServices"
  | "notifications"
  /** Exemption from Android's battery optimisation; always granted on iOS. */
  | "batteryExemption";

export type PermissionGrants = Record<PermissionKind, boolean>;

export interface PermissionService {
  getGrants(): Promise<PermissionGrants>;
  /** Shows the system prompt, or opens the matching settings page when no prompt can appear. */
  requestPermission(kind: PermissionKind): Promise<void>;
}
