import { cp } from "node:fs/promises";
import path from "node:path";

import { MAP_ASSET_PATHS } from "@/dev/preview/map-asset-paths";

import { runProgram } from "./run-program";
import { ROOT_DIRECTORY } from "./settings";

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/preview");

/** Keeps Expo's command line from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Writes the files that the preview's map loads by URL into the directory that is served as `/`. */
export async function writePreviewMapAssets(webRootDirectory: string): Promise<void> {
  const workerPath = path.join(ROOT_DIRECTORY, "node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs");
  await cp(workerPath, path.join(webRootDirectory, MAP_ASSET_PATHS.worker));
  await runProgram("npx", [
    "tsx",
    "scripts/base-map/build.mts",
    path.join(webRootDirectory, MAP_ASSET_PATHS.tiles),
  ]);
}
