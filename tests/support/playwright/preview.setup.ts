import { test as setUp } from "@playwright/test";

import { EXPO_ENVIRONMENT, PREVIEW_DIRECTORY, writePreviewMapAssets } from "@/dev/stack/expo";
import { runProgram } from "@/dev/stack/run-program";

import { getBuildPath } from "../test-run";

setUp("export the preview", async () => {
  const outputDirectory = getBuildPath("preview");
  const args = ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory];
  await runProgram("npx", args, { directory: PREVIEW_DIRECTORY, environment: EXPO_ENVIRONMENT });
  await writePreviewMapAssets(outputDirectory);
});
