import { FOREGROUND_CYCLE_INTERVAL_MS } from "@/constants/sync";
import { signInToFakeApi } from "@/tests/fixtures/fake-api-trip";

it("creates new date formatters when the phone enters another time zone", async () => {
  const { phone } = await signInToFakeApi();
  const { dateFormats } = phone.services.selectFormatContext(phone.state);

  jest.spyOn(phone.device.localization, "getTimeZone").mockReturnValue("Atlantic/Canary");
  phone.device.clock.advanceTime(FOREGROUND_CYCLE_INTERVAL_MS);

  expect(phone.services.selectFormatContext(phone.state).dateFormats).not.toBe(dateFormats);
});

it("reuses the formatters while the phone's regional settings are unchanged", async () => {
  const { phone } = await signInToFakeApi();
  const context = phone.services.selectFormatContext(phone.state);

  jest.spyOn(phone.device.localization, "getLocales").mockImplementation(() => ["en-GB"]);
  phone.device.clock.advanceTime(FOREGROUND_CYCLE_INTERVAL_MS);

  expect(phone.services.selectFormatContext(phone.state)).toBe(context);
});
