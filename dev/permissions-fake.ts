import type { PermissionGrants, PermissionKind, PermissionService } from "@/lib/device/permissions";

export class FakePermissionService implements PermissionService {
  readonly requestedKinds: PermissionKind[] = [];
  grants: PermissionGrants = {
    foregroundLocation: true,
    backgroundLocation: true,
    preciseLocation: true,
    locationServices: true,
    notifications: true,
    batteryExemption: true,
  };

  async getGrants(): Promise<PermissionGrants> {
    return this.grants;
  }

  async requestPermission(kind: PermissionKind): Promise<void> {
    this.requestedKinds.push(kind);
    this.setGrants({ [kind]: true });
  }

  /** As on a phone, the app notices the change at its next cycle or foreground. */
  setGrants(changes: Partial<PermissionGrants>): void {
    this.grants = { ...this.grants, ...changes };
  }
}
