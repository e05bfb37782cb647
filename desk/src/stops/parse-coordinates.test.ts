import fc from "fast-check";

import { formatCoordinates, parseCoordinates } from "./parse-coordinates";

describe("parseCoordinates", () => {
  it.each([
    "52.23, 21.01",
    "52.23,21.01",
    "52.23 21.01",
    "52,23 21,01",
    "52,23, 21,01",
    "52,23; 21,01",
    "52,23,21,01",
    " (52.23,\u00A021.01)\n",
    "52.23\t21.01",
    "52.23N 21.01E",
    "52.23° n, 21.01° e",
    "N 52.23 E 21.01",
    "21.01E, 52.23N",
    "52°13.8'N 21°0.6'E",
    "N 52° 13,800 E 021° 00,600",
    "52 13.8 N 21 00.6 E",
    `52°13'48"N 21°00'36"E`,
    `52°13'48.0"N21°00'36.0"E`,
    "52°13′48″N, 21°0′36″E",
    "52º13’48’’N 21º00’36’’E",
  ])("reads the text %j", (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 52.23, lon: 21.01 });
  });

  it.each([
    "https://www.google.com/maps/@52.23,21.01,15z",
    "https://www.google.com/maps/place/Depot/@50.1,19.9,17z/data=!4m6!3m5!8m2!3d52.23!4d21.01",
    "https://www.google.com/maps/search/?api=1&query=52.23%2C21.01",
    "https://www.google.com/maps/search/52.23,+21.01",
    "https://www.openstreetmap.org/#map=15/52.23/21.01",
    "https://www.openstreetmap.org/?mlat=52.23&mlon=21.01#map=12/50.1/19.9",
    "https://maps.apple.com/?ll=52.23,21.01&q=100%",
    "https://www.bing.com/maps?cp=52.23~21.01",
    "https://www.google.com/maps/dir/?api=1&destination=52.23,21.01",
    "https://yandex.com/maps/?ll=21.01%2C52.23&z=15",
    "https://yandex.com/maps/?ll=19.9,50.1&pt=21.01,52.23",
    "geo:52.23,21.01?z=12",
    "geo:0,0?q=52.23,21.01(Depot)",
  ])("reads the link %s", (link) => {
    expect(parseCoordinates(link)).toEqual({ lat: 52.23, lon: 21.01 });
  });

  it.each(["-0.5, -0.25", "−0.5, −0.25", "0.5S 0.25W", "-0°30' -0°15'"])("keeps the sign of %j", (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -0.5, lon: -0.25 });
  });

  it.each([
    ["an empty text", ""],
    ["one number", "52,23"],
    ["an address", "Gate 4, 21 Dock Road"],
    ["a latitude over 90", "152.23, 21.01"],
    ["a longitude over 180", "52.23, 221.01"],
    ["60 minutes", "52°60'N 21°00'E"],
    ["two latitudes", "52.23N 21.01S"],
    ["a sign with a hemisphere", "-52.23S 21.01E"],
    ["the view of Google directions", "https://www.google.com/maps/dir/Warsaw/Berlin/@52.3,17.2,7z"],
    ["the view of OpenStreetMap directions", "https://www.openstreetmap.org/directions#map=7/52.3/17.2"],
    ["a geo link with only an address", "geo:0,0?q=Dock+Road"],
    ["a short link", "https://maps.app.goo.gl/a1B2c3"],
  ])("refuses %s", (_description, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it("reads every position that formatCoordinates writes", () => {
    const createDegrees = (limit: number) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);
    const property = fc.property(createDegrees(90), createDegrees(180), (lat, lon) => {
      expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({ lat, lon });
    });

    fc.assert(property, { seed: 1 });
  });
});
