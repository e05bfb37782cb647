import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppServices } from "@/hooks/app-context";
import { useAppStage } from "@/hooks/use-app-stage";
import { useNotificationTarget } from "@/hooks/use-navigation-requests";
import type { NotificationTarget } from "@/lib/device/notifications";

import type { StackParamList } from "./routes";

type Navigation = NavigationContainerRef<StackParamList>;

/** Opens the subject of a tapped notification. On a cold start, the tap waits until `navigation` is not null. */
export function useNotificationRouting(navigation: Navigation | null): void {
  const services = useAppServices();
  const stage = useAppStage();
  const target = useNotificationTarget();

  useEffect(() => {
    if (!navigation || !target) return;
    if (stage === "trip") openTargetEnRoute(navigation, target);
    if (stage === "preparation" || stage === "summary") openTargetWithoutTabs(navigation, target);
    services.navigation.clearNotificationTarget();
  }, [navigation, services, stage, target]);
}

function openTargetEnRoute(navigation: Navigation, target: NotificationTarget): void {
  switch (target.subject) {
    case "alert":
      return navigation.navigate("AlertDetail", { clientId: target.alertClientId });
    case "chat":
      return navigation.navigate("Tabs", { screen: "Chat" }, { pop: true });
    case "trip":
      return navigation.navigate("Tabs", { screen: "Trip" }, { pop: true });
    case "break":
      return navigation.navigate("ChangeStatus", { isBreak: true });
  }
}

function openTargetWithoutTabs(navigation: Navigation, target: NotificationTarget): void {
  if (target.subject === "alert") navigation.navigate("AlertDetail", { clientId: target.alertClientId });
  if (target.subject === "chat") navigation.navigate("StandaloneChat");
}
