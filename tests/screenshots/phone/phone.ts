import type { JSHandle, Locator, Page } from "@playwright/test";

import type { Language } from "@/common/api";
import type { PreviewHandle } from "@/dev/preview/preview-handle";
import type { PermissionGrants } from "@/lib/device/permissions";
import type { AppState } from "@/lib/state/app-state";
import type { AppStore } from "@/lib/state/app-store";

const OUTPUT_DIRECTORY = "screenshots/phone";
const LARGE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 360, height: 640 };

/** German has the longest words, so it shows where a layout breaks. The last variant is the default. */
const VARIANTS = [
  { language: "de", viewport: SMALL_VIEWPORT, colorScheme: "dark", hasLargeText: true },
  { language: "de", viewport: SMALL_VIEWPORT, colorScheme: "light", hasLargeText: false },
  { language: "de", viewport: LARGE_VIEWPORT, colorScheme: "dark", hasLargeText: false },
  { language: "en", viewport: SMALL_VIEWPORT, colorScheme: "light", hasLargeText: false },
  { language: "en", viewport: SMALL_VIEWPORT, colorScheme: "dark", hasLargeText: false },
  { language: "en", viewport: LARGE_VIEWPORT, colorScheme: "dark", hasLargeText: false },
  { language: "en", viewport: LARGE_VIEWPORT, colorScheme: "light", hasLargeText: false },
] as const;

/** A browser has no system text size, so this scales the type classes by 130%. A phone fits the rest to its box. */
const LARGE_TEXT_CSS = [
  ...[13, 15, 17, 20, 28].map(
    (size) => `.large-text [class~="text-[${size}px]"]:not([role=tab] *) { font-size: ${size * 1.3}px }`,
  ),
  ...[18, 20, 22, 23, 26, 34].map(
    (size) => `.large-text [class~="leading-[${size}px]"]:not([role=tab] *) { line-height: ${size * 1.3}px }`,
  ),
].join("");

// Transitions, safe-area insets and the map's camera have no completion event.
const SETTLE_DELAY_MS = 350;
const MAP_SETTLE_DELAY_MS = 900;

type Role = Parameters<Page["getByRole"]>[0];

/** The app's preview page. Controls are addressed by translation key, so a step works in each language. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly preview: JSHandle<PreviewHandle>,
  ) {}

  static async create(
    page: Page,
    openPreview: (page: Page) => Promise<JSHandle<PreviewHandle>>,
  ): Promise<Phone> {
    await page.setViewportSize(LARGE_VIEWPORT);
    const preview = await openPreview(page);
    await page.addStyleTag({ content: LARGE_TEXT_CSS });
    return new Phone(page, preview);
  }

  /** `showState` runs after each language change, for text that is translated once, such as an error or toast. */
  async captureState(name: string, showState?: () => Promise<unknown>): Promise<void> {
    const { page } = this;
    for (const [index, { language, viewport, colorScheme, hasLargeText }] of VARIANTS.entries()) {
      await page.emulateMedia({ colorScheme });
      // react-native-web misses a scheme change that arrives in the same frame as a resize.
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.setViewportSize(viewport);
      await page.evaluate((isOn) => document.body.classList.toggle("large-text", isOn), hasLargeText);
      if (language !== VARIANTS[index - 1]?.language) {
        await this.setLanguage(language);
        await showState?.();
      }
      await page.locator("[role=group][aria-busy=true]:visible").waitFor({ state: "detached" });
      const hasMap = (await page.locator("canvas:visible").count()) > 0;
      await page.waitForTimeout(hasMap ? MAP_SETTLE_DELAY_MS : SETTLE_DELAY_MS);
      const variantName = `${language}-${viewport.width}-${colorScheme}${hasLargeText ? "-large-text" : ""}`;
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
    }
  }

  async findControl(key: string, role: Role = "button"): Promise<Locator> {
    return this.page.getByRole(role, { name: await this.translateKey(key) }).last();
  }

  async tapControl(key: string, role?: Role): Promise<void> {
    await (await this.findControl(key, role)).click();
  }

  openTab(name: "trip" | "tasks" | "chat" | "alerts" | "settings"): Promise<void> {
    return this.tapControl(`tab.${name}`, "tab");
  }

  async fillField(key: string, value: string): Promise<void> {
    await (await this.findControl(key, "textbox")).fill(value);
  }

  async waitForText(key: string): Promise<void> {
    await this.page
      .getByText(await this.translateKey(key))
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  async takePhoto(acceptKey = "camera.accept"): Promise<void> {
    await this.tapControl("camera.shutter");
    await this.tapControl(acceptKey);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.preview.evaluate(({ device }, value) => device.network.setOnline(value), isOnline);
  }

  setGrants(changes: Partial<PermissionGrants>): Promise<void> {
    return this.preview.evaluate((preview, value) => preview.setGrants(value), changes);
  }

  /** For a state that is too brief to capture, or too slow to reach through the server. */
  overrideState(changes: Partial<Pick<AppState, "loadState" | "hasOlderMessages">>): Promise<void> {
    return this.preview.evaluate(
      ({ services }, value) => (services.store as AppStore).setState(value),
      changes,
    );
  }

  sendNow(): Promise<void> {
    return this.preview.evaluate(({ services }) => services.sync.sendNow());
  }

  /** Leaves each request whose URL contains `urlPart` unanswered, with any upload at 60%. */
  blockRequests(urlPart: string): Promise<void> {
    return this.preview.evaluate(({ device }, part) => {
      device.network.setInterceptor((request, forwardRequest) => {
        if (!request.url?.includes(part)) return forwardRequest();
        request.onUploadProgress?.({ loaded: 6, total: 10, bytes: 6, progress: 0.6, lengthComputable: true });
        return new Promise(() => undefined);
      });
    }, urlPart);
  }

  /** Returns the text before the first placeholder. */
  private translateKey(key: string): Promise<string> {
    const [namespace, path] = key.includes(":") ? key.split(":") : ["app", key];
    return this.preview.evaluate(
      ({ services: { i18n } }, resource) =>
        i18n.getResource(i18n.language, resource.namespace!, resource.path!).split("{{")[0],
      { namespace, path },
    );
  }

  private setLanguage(language: Language): Promise<void> {
    return this.preview.evaluate(async ({ services }, value) => {
      if (services.store.getState().loadState === "loaded")
        await services.settings.updateSettings({ language: value });
      await services.i18n.changeLanguage(value);
    }, language);
  }
}
