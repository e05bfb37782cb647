import AsyncStorage from "@react-native-async-storage/async-storage";

import { SECOND_MS } from "@/constants/time";
import { createFakeDevice } from "@/dev/device-fake";
import { joinAndStartDelivery, signInDriver } from "@/dev/driver-actions";
import { SimulatedTruck } from "@/dev/simulated-truck";
import { WEATHER_PRESETS, type WeatherPreset } from "@/dev/weather-conditions";
import { createAppServices } from "@/lib/create-app-services";
import type { NetworkService } from "@/lib/device/network";
import type { TokenStorage } from "@/lib/device/storage";

import type { PreviewHandle } from "../preview-handle";
import { createBrowserFileService } from "./browser-files";
import { browserPhotoService } from "./browser-photos";
import { cameraStore, createDrawnPicture, qrCodes } from "./preview-camera";

const TOKEN_KEY = "preview.tokens";

const browserTokenStorage: TokenStorage = {
  readTokens: () => AsyncStorage.getItem(TOKEN_KEY),
  writeTokens: (serializedTokens) => AsyncStorage.setItem(TOKEN_KEY, serializedTokens),
  deleteTokens: () => AsyncStorage.removeItem(TOKEN_KEY),
};

function overrideWeather(
  network: Required<NetworkService>,
  getPreset: () => WeatherPreset | null,
): NetworkService {
  return {
    onConnectivityChange: (listener) => network.onConnectivityChange(listener),
    async httpAdapter(request) {
      const response = await network.httpAdapter(request);
      const preset = getPreset();
      if (!preset || response.status !== 200 || !request.url?.includes("/weather")) return response;
      return { ...response, data: { ...JSON.parse(response.data), ...WEATHER_PRESETS[preset] } };
    },
  };
}

export function createPreview(serverUrl: string): PreviewHandle {
  let weatherPreset: WeatherPreset | null = null;
  const device = createFakeDevice({ serverUrl, locales: [...navigator.languages] });
  const services = createAppServices(
    {
      ...device,
      files: createBrowserFileService(device.network),
      network: overrideWeather(device.network, () => weatherPreset),
      photos: browserPhotoService,
      storage: AsyncStorage,
      tokenStorage: browserTokenStorage,
    },
    { serverUrl },
  );
  const truck = new SimulatedTruck(device, services.store);
  setInterval(() => void truck.reportLocation(), SECOND_MS);

  return {
    device,
    services,
    truck,
    signIn: (credentials) => signInDriver(services, credentials),
    startDelivery: (code) => joinAndStartDelivery(services, code, createDrawnPicture("cargo")),
    setGrants(changes) {
      device.appState.setForeground(false);
      device.permissions.setGrants(changes);
      device.appState.setForeground(true);
    },
    setWeather(preset) {
      weatherPreset = preset;
      return services.sync.sendNow();
    },
    setCamera: (changes) => cameraStore.setState(changes),
    scanQrCode: qrCodes.emit,
    createPicture: createDrawnPicture,
  };
}
