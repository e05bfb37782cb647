import { readFile } from "node:fs/promises";

import { createDeliveryInput, SAMPLE_DELIVERIES } from "@/dev/seed/sample-deliveries";
import { WEATHER_PRESETS } from "@/dev/weather-conditions";
import { createTestDelivery } from "@/tests/support/api";

import { expect, PHONE_VIEWPORT, test } from "./fixtures";

const SAMPLE = SAMPLE_DELIVERIES.krakowLviv;
/** Past the border. */
const DRIVEN_DISTANCE_KM = 250;

/** One alert of each type. */
const ALERT_TEXTS = [
  { polish: "Ryzyko oblodzenia", german: "Glättegefahr" },
  { polish: /Rzeszów za 20\skm/, german: /Rzeszów in 20\skm/ },
  { polish: "Polska → Ukraina", german: "Polen → Ukraine" },
  { polish: "Ważne miejsce w pobliżu", german: "Wichtiger Ort in der Nähe" },
  { polish: "Osiągnięto przystanek", german: "Stopp erreicht" },
  { polish: "Nowy status: Na granicy", german: "An der Grenze" },
  { polish: "Słaba bateria", german: "Akku schwach" },
];

test.use({ locale: "de-DE", phoneLocale: "pl-PL" });

test("a Polish driver, a German dispatcher and a Ukrainian customer each read their own language", async ({
  browser,
  desk,
  phone,
  driver,
  operator,
  server,
}, testInfo) => {
  const deskDetail = desk.page.getByLabel("Lieferungsdetails");
  const customerPage = await browser.newPage({ viewport: PHONE_VIEWPORT, locale: "uk-UA" });
  const delivery = await createTestDelivery(operator, createDeliveryInput(SAMPLE));
  server.setWeather(WEATHER_PRESETS.ice_risk);
  await phone.rewindClockFor(DRIVEN_DISTANCE_KM);
  await phone.startDelivery(driver.account, delivery.code);
  await phone.driveDistance(DRIVEN_DISTANCE_KM);
  await desk.openPath(`/deliveries/${delivery.id}`);

  async function changeStatusOnDesk(status: string): Promise<void> {
    await desk.getButton("Status ändern").click();
    await desk.page.getByRole("dialog").getByText(status, { exact: true }).click();
    await desk.getButton(`Bestätigen: ${status}`).click();
  }

  await test.step("both read every type of alert", async () => {
    await changeStatusOnDesk("An der Grenze");
    await phone.preview.evaluate(async ({ device, services }) => {
      device.battery.setState({ batteryPercent: 9, charging: false });
      await services.sync.sendNow();
    });
    await phone.openTab("Alerty");
    for (const { polish, german } of ALERT_TEXTS) {
      await expect(phone.getText(polish)).toBeVisible();
      await expect(deskDetail).toContainText(german);
    }
  });

  await test.step("both read the other's phrases", async () => {
    await phone.openTab("Czat");
    await desk.page.getByRole("tab", { name: "Chat" }).click();
    await phone.tapButton("Kolejka na granicy");
    await expect(deskDetail).toContainText("Schlange an der Grenze");
    await desk.chooseMenuItem("Weitere Kurzantworten", "Der Kunde ist informiert");
    await expect(phone.getText("Klient został poinformowany")).toBeVisible();
  });

  await test.step("the customer link shows status and arrival time, but neither code nor driver", async () => {
    await desk.getButton("Teilen").click();
    await desk.getButton("Link erstellen").click();
    await customerPage.goto(await desk.page.getByRole("dialog").getByRole("link").innerText());
    await desk.page.keyboard.press("Escape");
    await expect(customerPage.getByText("На кордоні")).toBeVisible();
    await expect(customerPage.getByText("Очікуване прибуття")).toBeVisible();
    await expect(customerPage.locator("body")).not.toContainText(
      new RegExp(`${delivery.code}|${driver.user.displayName}`),
    );
  });

  await test.step("all three see the dispatcher end the delivery", async () => {
    await changeStatusOnDesk("Entladen");
    await desk.confirmQuestion("Lieferung beenden");
    await expect(phone.getText("Dostarczono")).toBeVisible();
    await customerPage.reload();
    await expect(customerPage.getByText("Розвантажено").first()).toBeVisible();
    await customerPage.close();
  });

  await test.step("the dispatcher and the driver each get the trip report", async () => {
    const downloads = { de: desk.page.waitForEvent("download"), pl: phone.page.waitForEvent("download") };
    await desk.getButton("Fahrtbericht (PDF)").click();
    await phone.tapButton("Udostępnij raport");
    for (const [language, download] of Object.entries(downloads)) {
      const path = testInfo.outputPath(`report-${language}.pdf`);
      await (await download).saveAs(path);
      await testInfo.attach(`trip report (${language})`, { path });
      expect((await readFile(path)).toString("latin1", 0, 5)).toBe("%PDF-");
    }
  });
});
