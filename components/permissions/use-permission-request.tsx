import { type ReactNode, useState } from "react";

import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { usePermissions } from "@/hooks/use-device-status";
import type { PermissionKind } from "@/lib/device/permissions";

import { LocationDisclosureSheet } from "./location-disclosure-sheet";

const LOCATION_PERMISSIONS: readonly PermissionKind[] = [
  "foregroundLocation",
  "backgroundLocation",
  "preciseLocation",
];

interface PermissionRequest {
  requestPermission: (kind: PermissionKind) => void;
  /** The caller renders it. */
  disclosureSheet: ReactNode;
}

/** Google Play requires the app's own disclosure before each system prompt that leads to background location. */
export function usePermissionRequest(): PermissionRequest {
  const { permissions } = useAppServices();
  const { grants } = usePermissions();
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const systemPrompt = useAction((kind: PermissionKind) => permissions.requestPermission(kind));

  return {
    requestPermission: (kind) => {
      if (LOCATION_PERMISSIONS.includes(kind) && !grants.backgroundLocation) setIsDisclosureOpen(true);
      else systemPrompt.mutate(kind);
    },
    disclosureSheet: isDisclosureOpen && (
      <LocationDisclosureSheet
        onClose={() => setIsDisclosureOpen(false)}
        onAccept={() => {
          setIsDisclosureOpen(false);
          // This also asks for foreground location where it is missing, so one consent covers both prompts.
          systemPrompt.mutate("backgroundLocation");
        }}
      />
    ),
  };
}
