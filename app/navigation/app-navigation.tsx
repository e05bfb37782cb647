import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";

import { LoadFailedScreen } from "@/app/system/load-failed-screen";
import { LoadingScreen } from "@/app/system/loading-screen";
import { useAppStage } from "@/hooks/use-app-stage";
import { type Theme, useTheme } from "@/hooks/use-theme";

import type { StackParamList } from "./routes";
import { StackNavigator } from "./stack-navigator";
import { useJoinLinkRefusal } from "./use-join-link-refusal";
import { useNotificationRouting } from "./use-notification-routing";

export function AppNavigation(): ReactElement {
  const stage = useAppStage();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationRouting(isReady ? navigationRef : null);
  useJoinLinkRefusal();

  if (stage === "loading") return <LoadingScreen />;
  if (stage === "loadFailed") return <LoadFailedScreen />;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}

function createNavigationTheme({ scheme, palette }: Theme): NavigationTheme {
  return {
    dark: scheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.brandText,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.brand,
    },
  };
}
