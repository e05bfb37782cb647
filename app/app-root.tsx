import "@/global.css";

import type { ComponentProps, ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { InterruptedDraftOverlay } from "@/components/notices/interrupted-draft-notice";
import { RejectionNotice } from "@/components/notices/rejection-notice";
import { SystemThemeProvider } from "@/components/ui/theme-provider";
import { ToastProvider } from "@/components/ui/toast-provider";
import { AppServicesProvider } from "@/hooks/app-context";

import { AppNavigation } from "./navigation/app-navigation";
import { CrashScreen } from "./system/crash-screen";

type AppRootProps = Omit<ComponentProps<typeof AppServicesProvider>, "children">;

/** The services live outside React, so tracking continues while the error boundary shows its fallback. */
export function AppRoot({ services, components }: AppRootProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppServicesProvider services={services} components={components}>
            <SystemThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <ToastProvider>
                  <AppNavigation />
                  <RejectionNotice />
                  <InterruptedDraftOverlay />
                </ToastProvider>
              </ErrorBoundary>
            </SystemThemeProvider>
          </AppServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
