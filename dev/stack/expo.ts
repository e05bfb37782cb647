import path from "node:path";

import { ROOT_DIRECTORY } from "./settings";

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/preview");

/** Keeps Expo's command line from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
