import { DeskPage } from "@/tests/browser/desk/desk-page";
import { createTestDriver, type SignedInUser } from "@/tests/support/api";
import { test as baseTest } from "@/tests/support/playwright/fixtures";

import { PhonePage } from "./phone-page";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

interface JourneyFixtures {
  /** `locale` is the desk's. */
  phoneLocale: string;
  desk: DeskPage;
  phone: PhonePage;
  driver: SignedInUser;
}

export const test = baseTest.extend<JourneyFixtures>({
  phoneLocale: ["en-GB", { option: true }],

  desk: ({ page }, provide) => provide(new DeskPage(page)),

  async phone({ browser, openPreview, phoneLocale }, provide, testInfo) {
    testInfo.slow();
    const page = await browser.newPage({ viewport: PHONE_VIEWPORT, locale: phoneLocale });
    await provide(new PhonePage(page, await openPreview(page)));
    await page.close();
  },

  driver: async ({ server }, provide) =>
    provide(await createTestDriver(server.url, { displayName: "Łukasz Wójcik" })),
});

export { expect } from "@playwright/test";
