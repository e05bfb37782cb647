import { existsSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { ROOT_DIRECTORY } from "@/dev/stack/settings";
import packageJson from "@/package.json";

import { prebuildProject } from "./prebuild-project";

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;
const project = prebuildProject("android");
let appManifest: AndroidConfig.Manifest.AndroidManifest;

beforeAll(async () => {
  appManifest = await readAndroidManifestAsync(project.resolvePath("app/src/main/AndroidManifest.xml"));
});

/** Merges the permissions of the app and of its npm dependencies, as Gradle does. */
async function listMergedPermissions(): Promise<string[]> {
  const libraryPaths = Object.keys(packageJson.dependencies)
    .map((name) => path.join(ROOT_DIRECTORY, "node_modules", name, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath));
  const libraryManifests = await Promise.all(libraryPaths.map(readAndroidManifestAsync));
  const permissions = new Set<string>();
  for (const { manifest } of [...libraryManifests, appManifest]) {
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }
  }
  return [...permissions].map((name) => name.replace("android.permission.", "")).sort();
}

it("requests exactly the permissions that the app uses", async () => {
  expect(await listMergedPermissions()).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
  ]);
});

it("sets the identifier and version", async () => {
  const buildScript = await project.readText("app/build.gradle");

  expect(buildScript).toContain("applicationId 'com.kilopost.driver'");
  expect(buildScript).toContain(`versionName "${packageJson.version}"`);
});

it("opens only kilopost:// links", () => {
  expect(AndroidConfig.Scheme.getSchemesFromManifest(appManifest)).toEqual(["kilopost"]);
});

it("keeps queued data out of backups and device transfers", () => {
  expect(getMainApplicationOrThrow(appManifest).$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
  });
});

it("allows no cleartext traffic in a release", () => {
  expect(getMainApplicationOrThrow(appManifest).$["android:usesCleartextTraffic"]).toBeUndefined();
});

it("contains the Android Maps key", () => {
  expect(getMainApplicationMetaDataValue(appManifest, "com.google.android.geo.API_KEY")).toBe(
    "android-maps-key",
  );
});

it.each([
  "mipmap-xxxhdpi/ic_launcher_foreground.webp",
  "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
  "drawable-xxxhdpi/notification_icon.png",
  "drawable-xxxhdpi/splashscreen_logo.png",
])("contains %s", (resourcePath) => {
  expect(existsSync(project.resolvePath(`app/src/main/res/${resourcePath}`))).toBe(true);
});
