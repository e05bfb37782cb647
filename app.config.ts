import type { ExpoConfig } from "expo/config";

import englishTexts from "./common/locales/en/native.json";
import type { ConfigExtra } from "./lib/device/expo/build-settings";
import packageJson from "./package.json";
import privacyManifest from "./plugins/privacy-manifest.json";
import { colorTokens } from "./theme.config";

const LANGUAGES = ["en", "de", "pl", "es", "uk"];
const DEFAULT_APP_ID = "com.kilopost.driver";
const DEVELOPMENT_SERVER_URL = "http://localhost:8080";

/** Libraries and Expo's template declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

/** Expo sets NODE_ENV to "production" whenever it makes a release bundle. */
function readServerUrl(): string {
  const isRelease = process.env.NODE_ENV === "production";
  const text = process.env.KILOPOST_SERVER_URL || (isRelease ? "" : DEVELOPMENT_SERVER_URL);
  const url = URL.canParse(text) ? new URL(text) : null;
  const isProtocolAllowed = url?.protocol === "https:" || (!isRelease && url?.protocol === "http:");
  if (!url || !isProtocolAllowed || url.href !== `${url.origin}/`) {
    throw new Error(
      `KILOPOST_SERVER_URL must be the server's ${isRelease ? "HTTPS" : "HTTP or HTTPS"} address without a path, ` +
        `such as https://kilopost.example.com, but is "${text}".`,
    );
  }
  return url.origin;
}

function readBuildNumber(): number {
  const text = process.env.KILOPOST_BUILD_NUMBER || "1";
  if (!/^[1-9]\d*$/.test(text))
    throw new Error(`KILOPOST_BUILD_NUMBER must be a positive integer, but is "${text}".`);
  return Number(text);
}

export default function createAppConfig(): ExpoConfig {
  const appId = process.env.KILOPOST_APP_ID || DEFAULT_APP_ID;
  const buildNumber = readBuildNumber();
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
  const extra: ConfigExtra = {
    serverUrl: readServerUrl(),
    hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
    hasIosMapKey: Boolean(iosGoogleMapsApiKey),
  };

  return {
    name: "Kilopost",
    slug: "kilopost",
    scheme: "kilopost",
    version: packageJson.version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: colorTokens.brand.light,
    icon: "./assets/icon.png",
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, `./common/locales/${language}/native.json`]),
    ),
    extra,
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...englishTexts.ios,
        CFBundleAllowMixedLocalizations: true,
        RCTAsyncStorageExcludeFromBackup: true,
      },
      privacyManifests: privacyManifest,
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      // A restored backup would send a stale copy of the queues from a second phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: colorTokens.brand.light,
      },
      // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
      permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Changes to a native file apply in reverse plugin order, so this one stays first.
      "./plugins/without-unused-capabilities",
      "./plugins/with-backup-exclusion",
      "./plugins/with-release-source-map",
      "expo-background-task",
      ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
      ["expo-dev-client", { addGeneratedScheme: false }],
      ["expo-image-picker", { microphonePermission: false }],
      ["expo-localization", { supportedLocales: LANGUAGES }],
      [
        "expo-location",
        {
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          isIosBackgroundLocationEnabled: true,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ["expo-notifications", { icon: "./assets/notification-icon.png", color: colorTokens.brand.light }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: "./assets/splash-icon.png",
          imageWidth: 120,
          backgroundColor: colorTokens.background.light,
          dark: { image: "./assets/splash-icon.png", backgroundColor: colorTokens.background.dark },
        },
      ],
      ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
  };
}
