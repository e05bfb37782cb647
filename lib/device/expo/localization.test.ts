import { getCalendars } from "expo-localization";

import { localizationService } from "./localization";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "pl-PL" }, { languageTag: "de-AT" }],
  getCalendars: jest.fn(),
}));

it("lists the language tags in order of preference", () => {
  expect(localizationService.getLocales()).toEqual(["pl-PL", "de-AT"]);
});

it.each([
  ["Europe/Warsaw", "Europe/Warsaw"],
  [null, "UTC"],
])("maps the time zone %s to %s", (timeZone, expectedTimeZone) => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone, calendar: null, uses24hourClock: true, firstWeekday: null }]);

  expect(localizationService.getTimeZone()).toBe(expectedTimeZone);
});
