import type { Route } from "@playwright/test";

import type { Language } from "@/common/api";
import { createLocalization, type Localization } from "@/desk/src/preferences/localization";
import { DeskPage } from "@/tests/browser/desk/desk-page";
import { expect, test as baseTest } from "@/tests/support/playwright/fixtures";

const VARIANTS = [
  { locale: "en-GB", viewport: { width: 1440, height: 900 } },
  { locale: "en-GB", viewport: { width: 768, height: 900 } },
  { locale: "de-DE", viewport: { width: 768, height: 900 } },
  { locale: "es-ES", viewport: { width: 768, height: 900 } },
  { locale: "pl-PL", viewport: { width: 1366, height: 660 } },
  { locale: "uk-UA", viewport: { width: 768, height: 900 } },
];

interface ScreenshotFixtures {
  desk: DeskPage;
  localization: Localization;
  /** Saves the page in both colour schemes. */
  captureView(name: string): Promise<void>;
  /** Captures a view while its requests to `apiPath` are pending, and again after they have failed. */
  captureRequestStates(name: string, deskPath: string, apiPath: string): Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  desk: ({ page }, provide) => provide(new DeskPage(page)),

  localization: ({ locale }, provide) =>
    provide(
      createLocalization({ language: locale!.slice(0, 2) as Language, units: "km", deviceLocales: [] }),
    ),

  captureView: ({ page, desk, localization }, provide) =>
    provide(async (name) => {
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
        await page.evaluate(
          () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
        );
        await desk.waitUntilIdle();
        const variant = `${localization.format.language}-${page.viewportSize()!.width}-${colorScheme}`;
        await page.screenshot({ path: `screenshots/desk/${variant}/${name}.png`, animations: "disabled" });
      }
    }),

  captureRequestStates: ({ page, desk, captureView }, provide) =>
    provide(async (name, deskPath, apiPath) => {
      const pendingRoutes: Route[] = [];
      const matchesPath = (url: URL) => url.pathname === apiPath;
      await page.route(matchesPath, (route) => pendingRoutes.push(route));
      await desk.openPath(deskPath);
      await expect(page.getByRole("status").first()).toBeVisible();
      await captureView(`${name}-loading`);

      await page.route(matchesPath, (route) => route.abort());
      await Promise.allSettled(pendingRoutes.map((route) => route.abort()));
      await expect(page.getByRole("alert")).toBeVisible();
      await captureView(`${name}-error`);
      await page.unrouteAll();
    }),
});

export function describeEachVariant(defineTests: () => void): void {
  for (const variant of VARIANTS) {
    test.describe(`${variant.locale} at ${variant.viewport.width} px`, () => {
      test.describe.configure({ timeout: 600_000 });
      test.use(variant);
      defineTests();
    });
  }
}

export { expect };
