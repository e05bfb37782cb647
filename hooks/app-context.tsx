import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from "react";
import { I18nextProvider } from "react-i18next";

import type { AppServices } from "@/lib/create-app-services";
import type { CameraProps } from "@/lib/device/camera";
import type { MapProps } from "@/lib/device/map";

/** The views that need native code. An entry point supplies them with its DeviceServices. */
export interface DeviceComponents {
  Map: ComponentType<MapProps>;
  Camera: ComponentType<CameraProps>;
}

interface AppContextValue {
  services: AppServices;
  components: DeviceComponents;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppServicesProvider({
  services,
  components,
  children,
}: AppContextValue & { children: ReactNode }): ReactElement {
  const value = useMemo(() => ({ services, components }), [services, components]);
  const [queryClient] = useState(createQueryClient);

  // The next account on this phone must not see cached responses of the previous one.
  useEffect(
    () =>
      services.store.subscribe(
        (state) => state.user?.id,
        () => queryClient.removeQueries(),
      ),
    [services, queryClient],
  );

  return (
    <AppContext value={value}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
      </QueryClientProvider>
    </AppContext>
  );
}

export function useAppServices(): AppServices {
  return useAppContext().services;
}

export function useDeviceComponents(): DeviceComponents {
  return useAppContext().components;
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error("AppContext is missing: render this component inside AppServicesProvider");
  return value;
}

/** Actions work offline and a failed query shows its own retry, so nothing waits for a connection. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: 0 },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
