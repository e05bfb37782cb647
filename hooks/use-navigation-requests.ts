import type { NotificationTarget } from "@/lib/device/notifications";

import { useAppState } from "./use-app-state";

/** The subject of a tapped notification, until `navigation.clearNotificationTarget`. */
export function useNotificationTarget(): NotificationTarget | null {
  return useAppState((state) => state.notificationTarget);
}

/** The code of an opened join link, until `navigation.clearJoinCode`. */
export function useJoinCode(): string | null {
  return useAppState((state) => state.joinCode);
}
