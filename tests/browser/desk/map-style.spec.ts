import { startHttpServer } from "@/dev/stack/http-server";
import { sendTestFixes } from "@/tests/support/api";

import { expect, test as deskTest } from "./fixtures";

interface MapHosts {
  styleOrigin: string;
  assetOrigin: string;
  requestedAssetPaths: string[];
}

const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };

/** Its source and layer have IDs that the desk could plausibly use too. */
function createStyle(assetOrigin: string): object {
  return {
    version: 8,
    sprite: `${assetOrigin}/sprite`,
    glyphs: `${assetOrigin}/fonts/{fontstack}/{range}.pbf`,
    sources: {
      points: {
        type: "vector",
        tiles: [`${assetOrigin}/tiles/{z}/{x}/{y}.pbf`],
        attribution: "Company streets",
      },
    },
    layers: [{ id: "trucks", type: "circle", source: "points", "source-layer": "parking" }],
  };
}

const test = deskTest.extend<{ mapHosts: MapHosts; styleStatus: number }>({
  styleStatus: [200, { option: true }],

  async mapHosts({ styleStatus }, provide) {
    const requestedAssetPaths: string[] = [];
    const assetHost = await startHttpServer((request, response) => {
      requestedAssetPaths.push(request.url!);
      response.writeHead(404, CORS_HEADERS).end();
    });
    const styleHost = await startHttpServer((_request, response) => {
      response.writeHead(styleStatus, CORS_HEADERS).end(JSON.stringify(createStyle(assetHost.url)));
    });
    await provide({ styleOrigin: styleHost.url, assetOrigin: assetHost.url, requestedAssetPaths });
    await Promise.all([assetHost.stop(), styleHost.stop()]);
  },

  mapOrigins: ({ mapHosts }, provide) => provide([mapHosts.styleOrigin, mapHosts.assetOrigin]),

  serverEnvironment: ({ mapHosts }, provide) =>
    provide({ MAP_STYLE_URL: `${mapHosts.styleOrigin}/style.json`, MAP_ORIGINS: mapHosts.assetOrigin }),
});

test.use({ hasWebGl: true, viewport: { width: 800, height: 600 } });

test("a configured style loads its tiles, sprite and fonts from a second host", async ({
  desk,
  startTrip,
  mapHosts,
}) => {
  const points = [51, 52].map((lat) => ({ name: "Depot", type: "task" as const, lat, lon: 12 }));

  await desk.openPath(`/deliveries/${(await startTrip({ points })).delivery.id}`);

  for (const prefix of ["/tiles/", "/sprite", "/fonts/"]) {
    await expect.poll(() => mapHosts.requestedAssetPaths).toContainEqual(expect.stringContaining(prefix));
  }
});

test("trucks are drawn on a configured style", async ({ page, desk, startTrip }) => {
  const { driver, delivery } = await startTrip();
  await sendTestFixes(driver, delivery.id, [{ lat: 51.34, lon: 12.37 }]);
  await desk.openPath("/deliveries");
  await expect(page.getByText("Company streets")).toBeVisible();

  await desk.hoverMapTarget();

  await expect(page.locator(".maplibregl-popup")).toContainText(delivery.title);
});

test.describe("when the style's host fails", () => {
  test.use({ styleStatus: 503 });

  test("the built-in base map is shown", async ({ page, desk }) => {
    await desk.openPath("/deliveries");

    await expect(page.getByText("Natural Earth · GeoNames")).toBeVisible();
  });
});
