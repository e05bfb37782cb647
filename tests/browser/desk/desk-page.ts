import { expect, type Locator, type Page } from "@playwright/test";

import { OPERATOR_ACCOUNT } from "@/dev/seed/accounts";

/** Finds the desk's controls by role and accessible name, as a user or screen reader does. */
export class DeskPage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Opens a path under /desk with a signed-in session. */
  async openPath(path: string): Promise<void> {
    const { email, password } = OPERATOR_ACCOUNT;
    await expect(await this.page.request.post("/auth/desk/login", { data: { email, password } })).toBeOK();
    await this.page.goto(`/desk${path}`);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true });
  }

  /** The links of the delivery list, in display order. */
  getRows(): Locator {
    return this.page.locator("li[data-index]").getByRole("link");
  }

  getMap(): Locator {
    return this.page.locator(".maplibregl-canvas").last();
  }

  /** Points at the map's centre until a truck, cluster or point has been drawn there. */
  async hoverMapTarget(): Promise<void> {
    await expect(async () => {
      await this.page.mouse.move(0, 0);
      await this.getMap().hover();
      await expect(this.getMap()).toHaveCSS("cursor", "pointer", { timeout: 500 });
    }).toPass();
  }

  async chooseMenuItem(menuName: string, itemName: string): Promise<void> {
    await this.getButton(menuName).click();
    await this.page.getByRole("menuitem", { name: itemName }).click();
  }

  async confirmQuestion(buttonName: string): Promise<void> {
    await this.page.getByRole("alertdialog").getByRole("button", { name: buttonName, exact: true }).click();
  }

  async pickFile(name: string, content: string | Uint8Array): Promise<void> {
    const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
    await this.page.locator("input[type=file]").setInputFiles(file);
  }

  /** Dispatches the events of a file that is dragged from the desktop onto `target`. */
  async dragFile(
    target: Locator,
    name: string,
    content: string | Uint8Array,
    events = ["dragenter", "drop"],
  ): Promise<void> {
    const dataTransfer = await this.page.evaluateHandle(
      (file) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(file.bytes)], file.name));
        return transfer;
      },
      { name, bytes: [...Buffer.from(content)] },
    );
    for (const event of events) await target.dispatchEvent(event, { dataTransfer });
  }

  /** Waits until the view has rendered and each of its maps has drawn its data. */
  async waitUntilIdle(): Promise<void> {
    await expect(this.page.getByRole("heading").first()).toBeAttached();
    await expect(this.page.locator("div[aria-busy=true]")).toHaveCount(0);
  }
}
