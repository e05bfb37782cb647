import { Platform } from "react-native";

import { getBuildSettings } from "./build-settings";

jest.mock("expo-constants", () => ({
  expoConfig: { extra: { serverUrl: "https://kilopost.test", hasAndroidMapKey: true, hasIosMapKey: false } },
}));

it("reports a Maps key only on the platform that has one", () => {
  expect(getBuildSettings().hasMapKey).toBe(Platform.OS === "android");
});
