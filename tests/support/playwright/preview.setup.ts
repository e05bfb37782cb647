import { test as setUp } from "@playwright/test";

import { EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from "@/dev/stack/expo";
import { runProgram } from "@/dev/stack/run-program";

import { getBuildPath } from "../test-run";

setUp("export the preview", async () => {
  const args = [
    "expo",
    "export",
    "--platform",
    "web",
    "--no-minify",
    "--output-dir",
    getBuildPath("preview"),
  ];
  await runProgram("npx", args, { directory: PREVIEW_DIRECTORY, environment: EXPO_ENVIRONMENT });
});
