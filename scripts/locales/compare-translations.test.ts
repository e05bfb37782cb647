import { compareTranslations } from "./compare-translations";

it("accepts a complete translation", () => {
  expect(
    compareTranslations({ trip: { due: "Due {{time}}" } }, { trip: { due: "Bis {{time}}" } }, "de"),
  ).toEqual([]);
});

it("reports a missing nested key", () => {
  expect(compareTranslations({ trip: { title: "Trip" } }, { trip: {} }, "de")).toEqual([
    "missing key trip.title",
  ]);
});

it("reports a key that English lacks", () => {
  expect(compareTranslations({}, { title: "Fahrt" }, "de")).toEqual(["unknown key title"]);
});

it("requires every plural form of the language", () => {
  const english = { stops_one: "1 stop", stops_other: "{{count}} stops" };
  const polish = {
    stops_one: "1 przystanek",
    stops_few: "{{count}} przystanki",
    stops_other: "{{count}} przystanku",
  };

  expect(compareTranslations(english, polish, "pl")).toEqual(["missing key stops_many"]);
});

it("reports a renamed placeholder", () => {
  expect(compareTranslations({ due: "Due {{time}}" }, { due: "Bis {{zeit}}" }, "de")).toEqual([
    "key due has placeholders [zeit], expected [time]",
  ]);
});
