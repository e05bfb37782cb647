// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { AppRoot } from "@/app/app-root";
import { BlankMap } from "@/components/device/blank-map";
import { DeviceCamera } from "@/components/device/device-camera";
import { GoogleMap } from "@/components/device/google-map";
import { createAppServices } from "@/lib/create-app-services";
import { getBuildSettings } from "@/lib/device/expo/build-settings";
import { createExpoDevice } from "@/lib/device/expo/expo-device";

const { serverUrl, hasMapKey } = getBuildSettings();

// This defines the location task. It runs at module scope because a background launch mounts no component.
const services = createAppServices(createExpoDevice(serverUrl), { serverUrl });

// Google's map view crashes the app in a build without a Maps key.
const components = { Map: hasMapKey ? GoogleMap : BlankMap, Camera: DeviceCamera };

function App(): ReactElement {
  return <AppRoot services={services} components={components} />;
}

registerRootComponent(App);
