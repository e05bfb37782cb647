import { mkdtempSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { EXPO_ENVIRONMENT } from "@/dev/stack/expo";
import { runProgram } from "@/dev/stack/run-program";

export const EXPO_TIMEOUT_MS = 900_000;

/** Call it at the top level of a test file; the directory is removed after the file's tests. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "kilopost-native-"));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs Expo's command line with the settings of a release build, ignoring `.env`. */
export async function runExpoForRelease(args: string[], directory?: string): Promise<void> {
  const environment = {
    ...EXPO_ENVIRONMENT,
    EXPO_NO_DOTENV: "1",
    NODE_ENV: "production",
    KILOPOST_SERVER_URL: "https://kilopost.test",
    GOOGLE_MAPS_ANDROID_KEY: "android-maps-key",
    GOOGLE_MAPS_IOS_KEY: "ios-maps-key",
  };
  await runProgram("npx", ["expo", ...args], { directory, environment });
}
