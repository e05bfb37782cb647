import { expect, test as baseTest } from "@/tests/support/playwright/fixtures";

import { DeskPage } from "./desk-page";
import { createTrip, type Trip, type TripOptions } from "./samples";

interface DeskFixtures {
  /** Software WebGL is slow, so a test has it only when it uses the map. */
  hasWebGl: boolean;
  /** The origins that a page may contact besides the server's. */
  mapOrigins: string[];
  desk: DeskPage;
  startTrip(options?: TripOptions): Promise<Trip>;
}

export const test = baseTest.extend<DeskFixtures>({
  hasWebGl: [false, { option: true }],
  mapOrigins: [[], { option: true }],

  /** Fails any test in which a page throws, violates the content security policy or contacts another host. */
  async context({ context, server, hasWebGl, mapOrigins }, provide) {
    const faults: string[] = [];
    context.on("weberror", (webError) => faults.push(String(webError.error().stack)));
    context.on("request", (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol.startsWith("http") && ![server.url, ...mapOrigins].includes(origin)) faults.push(href);
    });
    context.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) faults.push(message.text());
    });
    if (!hasWebGl) await context.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
    await provide(context);
    expect(faults).toEqual([]);
  },

  desk: ({ page }, provide) => provide(new DeskPage(page)),

  startTrip: ({ server, operator }, provide) => provide((options) => createTrip(server, operator, options)),
});

export { expect };
