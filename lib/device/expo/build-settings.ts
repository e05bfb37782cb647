import Constants from "expo-constants";
import { Platform } from "react-native";

/** The `extra` of app.config.ts. */
export interface ConfigExtra {
  serverUrl: string;
  hasAndroidMapKey: boolean;
  hasIosMapKey: boolean;
}

export function getBuildSettings(): { serverUrl: string; hasMapKey: boolean } {
  const { serverUrl, hasAndroidMapKey, hasIosMapKey } = Constants.expoConfig?.extra as ConfigExtra;
  return { serverUrl, hasMapKey: Platform.OS === "ios" ? hasIosMapKey : hasAndroidMapKey };
}
