import { defineConfig } from "@playwright/test";

import { loadSettings } from "@/dev/stack/settings";
import { findChromiumPath } from "@/tests/support/playwright/chromium-path";
import type { ProjectOptions } from "@/tests/support/playwright/fixtures";

const BUILD_TIMEOUT_MS = 600_000;

loadSettings();
// Playwright empties its output directory at start, so concurrent runs need one each. Workers inherit the value.
process.env.TEST_OUTPUT_DIRECTORY ??= `test-results/${process.pid}`;

const buildProject = { testDir: "tests/support/playwright", timeout: BUILD_TIMEOUT_MS };

export default defineConfig<ProjectOptions>({
  globalSetup: "./tests/support/playwright/global-setup.ts",
  outputDir: process.env.TEST_OUTPUT_DIRECTORY,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 1440, height: 900 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-quic",
        "--disable-sync",
        // MapLibre needs WebGL, which SwiftShader provides without a GPU.
        "--use-angle=swiftshader",
        "--enable-unsafe-swiftshader",
      ],
    },
  },
  projects: [
    { name: "desk-build", ...buildProject, testMatch: "desk.setup.ts" },
    { name: "preview-build", ...buildProject, testMatch: "preview.setup.ts" },
    { name: "desk", testDir: "tests/browser/desk", dependencies: ["desk-build"] },
    {
      name: "journeys",
      testDir: "tests/browser/journeys",
      dependencies: ["desk-build", "preview-build"],
      use: { servesPreview: true },
    },
    { name: "screenshots-desk", testDir: "tests/screenshots/desk", dependencies: ["desk-build"] },
    {
      name: "screenshots-phone",
      testDir: "tests/screenshots/phone",
      dependencies: ["preview-build"],
      use: { servesDesk: false, servesPreview: true },
    },
  ],
});
