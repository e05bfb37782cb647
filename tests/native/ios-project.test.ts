import plist from "@expo/plist";
import sharp from "sharp";

import { LANGUAGES } from "@/common/i18n/languages";
import englishTexts from "@/common/locales/en/native.json";
import packageJson from "@/package.json";

import { prebuildProject } from "./prebuild-project";

const project = prebuildProject("ios");

async function readPropertyList(fileName: string) {
  return plist.parse(await project.readText(`Kilopost/${fileName}`));
}

it("gives a reason for each permission that the app uses, and for no other", async () => {
  const entries = Object.entries(await readPropertyList("Info.plist"));
  // A build phase of expo-dev-client removes its local network entry from a release.
  const usageEntries = entries.filter(
    ([key]) => key.endsWith("UsageDescription") && !key.includes("LocalNetwork"),
  );

  expect(Object.fromEntries(usageEntries)).toEqual(englishTexts.ios);
});

it.each(LANGUAGES)("has the permission texts in %s", async (language) => {
  const strings = await project.readText(`Kilopost/Supporting/${language}.lproj/InfoPlist.strings`);

  expect(strings.match(/NS\w+UsageDescription/g)).toEqual(Object.keys(englishTexts.ios));
});

it("runs in the background only for location and for sending queued data", async () => {
  expect((await readPropertyList("Info.plist")).UIBackgroundModes).toEqual(["location", "processing"]);
});

it("needs no entitlement", async () => {
  expect(await readPropertyList("Kilopost.entitlements")).toEqual({});
});

it("sets the name, version and link scheme", async () => {
  expect(await readPropertyList("Info.plist")).toMatchObject({
    CFBundleDisplayName: "Kilopost",
    CFBundleShortVersionString: packageJson.version,
    CFBundleURLTypes: [{ CFBundleURLSchemes: ["kilopost", "com.kilopost.driver"] }],
  });
});

it("allows no cleartext traffic outside the local network", async () => {
  expect((await readPropertyList("Info.plist")).NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it("keeps queued data out of backups", async () => {
  expect((await readPropertyList("Info.plist")).RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(await project.readText("Kilopost/AppDelegate.swift")).toContain("isExcludedFromBackup = true");
});

it("writes a release's source map to a file", async () => {
  expect(await project.readText("Kilopost.xcodeproj/project.pbxproj")).toContain(
    'SOURCEMAP_FILE = "$(PROJECT_DIR)/main.jsbundle.map"',
  );
});

it("passes the iOS Maps key to Google's library", async () => {
  expect(await project.readText("Kilopost/AppDelegate.swift")).toContain('provideAPIKey("ios-maps-key")');
});

it("declares precise location, and no advertising tracking, in the privacy manifest", async () => {
  expect(await readPropertyList("PrivacyInfo.xcprivacy")).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: expect.arrayContaining([
      expect.objectContaining({ NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypePreciseLocation" }),
    ]),
  });
});

it("has an opaque app icon, as the App Store requires", async () => {
  const iconPath = project.resolvePath(
    "Kilopost/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png",
  );

  expect((await sharp(iconPath).stats()).isOpaque).toBe(true);
});
