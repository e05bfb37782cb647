import type { JSHandle, Locator, Page } from "@playwright/test";

import { HOUR_MS } from "@/constants/time";
import type { PreviewHandle } from "@/dev/preview/preview-handle";
import type { Account } from "@/dev/seed/accounts";
import { TRUCK_SPEED_KMH } from "@/dev/simulated-truck";

/** The phone app in the preview. Screens below the current one stay mounted, so locators take the last match. */
export class PhonePage {
  constructor(
    readonly page: Page,
    readonly preview: JSHandle<PreviewHandle>,
  ) {}

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole("button", { name, exact: true }).last().click();
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole("tab", { name }).click();
  }

  fillField(label: string, value: string): Promise<void> {
    return this.page.getByLabel(label, { exact: true }).last().fill(value);
  }

  /** Signs in and starts without the screens. */
  startDelivery(account: Account, code: string): Promise<void> {
    return this.preview.evaluate(
      async (preview, args) => {
        await preview.signIn(args.account);
        await preview.startDelivery(args.code);
      },
      { account, code },
    );
  }

  /** Call it before Start, so that driving `distanceKm` in all ends at the present. */
  rewindClockFor(distanceKm: number): Promise<void> {
    return this.preview.evaluate(
      ({ truck }, lagMs) => truck.rewindClock(lagMs),
      (distanceKm / TRUCK_SPEED_KMH) * HOUR_MS,
    );
  }

  driveDistance(distanceKm: number): Promise<void> {
    return this.preview.evaluate(async ({ truck, services }, skippedKm) => {
      await truck.skipDistance(skippedKm);
      await services.sync.sendNow();
    }, distanceKm);
  }
}
