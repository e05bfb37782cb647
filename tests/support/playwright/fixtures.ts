import { test as baseTest, type JSHandle, type Page } from "@playwright/test";
import sirv from "sirv";

import type { PreviewHandle } from "@/dev/preview/preview-handle";
import { startHttpServer } from "@/dev/stack/http-server";

import { logInOperator, type SignedInUser } from "../api";
import { getBuildPath } from "../test-run";
import { startTestServer, type TestServer } from "../test-server";

/** A project serves only what its dependencies build. */
export interface ProjectOptions {
  servesDesk: boolean;
  servesPreview: boolean;
}

interface TestFixtures extends ProjectOptions {
  /** Server settings for `test.use`, such as `{ SMTP_URL: "" }`. */
  serverEnvironment: Record<string, string>;
  /** A server with an empty database for each test. `baseURL` is its address. */
  server: TestServer;
  operator: SignedInUser;
  previewUrl: string;
  /** Opens the phone app alone in `page`, filling its viewport. */
  openPreview(page: Page): Promise<JSHandle<PreviewHandle>>;
}

export const test = baseTest.extend<TestFixtures>({
  servesDesk: [true, { option: true }],
  servesPreview: [false, { option: true }],
  serverEnvironment: [{}, { option: true }],

  async previewUrl({ servesPreview }, provide) {
    if (!servesPreview) return provide("");
    const fileServer = await startHttpServer(sirv(getBuildPath("preview")));
    await provide(fileServer.url);
    await fileServer.stop();
  },

  async server({ servesDesk, serverEnvironment, previewUrl }, provide, testInfo) {
    const server = await startTestServer({
      DESK_DIRECTORY: servesDesk ? getBuildPath("desk") : "",
      ALLOWED_ORIGINS: previewUrl,
      ...serverEnvironment,
    });
    await provide(server);
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach("server.log", { body: server.logLines.join("\n") });
    }
  },

  baseURL: ({ server }, provide) => provide(server.url),

  operator: async ({ server }, provide) => provide(await logInOperator(server.url)),

  openPreview: ({ previewUrl, server }, provide) =>
    provide(async (page) => {
      await page.goto(`${previewUrl}/?app&server=${server.url}`);
      await page.waitForFunction(() => window.kilopostPreview !== undefined);
      return page.evaluateHandle(() => window.kilopostPreview!);
    }),
});

export { expect } from "@playwright/test";
