import { parseCsvTrace } from "./parse-csv-trace";

const AT = "2027-01-04T08:00:00Z";
const LOCATION = {
  timestampMs: Date.parse(AT),
  lat: 52.5,
  lon: -1.25,
  speedKmh: 80,
  heading: null,
  accuracyM: null,
};

it.each([
  ["empty cells as unknown", `at,lat,lon,speedKmh,heading,accuracyM\n${AT},52.5,-1.25,80,,\n`],
  ["columns in any order and case", `Lon,LAT,speed_kmh,At,note\n-1.25,52.5,80,${AT},depot`],
  ["semicolons with decimal commas", `at;lat;lon;speedKmh\r\n${AT};52,5;-1,25;80\r\n`],
  ["a title and empty rows", `Trip export\n\nat,lat,lon,speedKmh\n,,,\n${AT}, 52.5 ,-1.25,80\n\n`],
  ["a time with an offset", "at,lat,lon,speedKmh\n2027-01-04 09:00:00+01:00,52.5,-1.25,80"],
])("reads %s", (_description, text) => {
  expect(parseCsvTrace(text)).toEqual([LOCATION]);
});

it.each([
  ["time,lat,lon\n", "no header line has the columns at, lat, lon"],
  ["at,lat,lon\n01/02/2027 08:00,52,1", 'line 2: at is "01/02/2027 08:00", expected an ISO 8601 time'],
  [`at,lat,lon\n${AT},95,1`, 'line 2: lat is "95", expected -90 to 90'],
  [`at,lat,lon\n${AT},52,`, 'line 2: lon is "", expected -180 to 180'],
  [`at,lat,lon,speedKmh\n${AT},52,1,fast`, 'line 2: speedKmh is "fast", expected a number'],
])("rejects %j", (text, expectedMessage) => {
  expect(() => parseCsvTrace(text)).toThrow(expectedMessage);
});
