import { createTestFormatContext } from "@/tests/support/format-context";

import { formatAge, formatDateTime, formatDayHeading, formatDuration } from "./times";

const context = createTestFormatContext();
const NOW_MS = Date.parse("2027-01-09T14:32");

it.each([
  [45, "45 min"],
  [59.7, "1 h"],
  [80, "1 h 20 min"],
  [4560, "3 d 4 h"],
])("formats %d minutes as %s", (minutes, expected) => {
  expect(formatDuration(context, minutes)).toBe(expected);
});

it.each([
  ["2027-01-09T14:33", "just now"],
  ["2027-01-09T14:31:10", "just now"],
  ["2027-01-09T14:23", "9 min ago"],
])("formats the age of %s as %s", (timestamp, expected) => {
  expect(formatAge(context, timestamp, NOW_MS)).toBe(expected);
});

it.each([
  ["2027-01-09T07:04", "07:04"],
  ["2027-01-12T14:00", "Tue 14:00"],
  ["2027-01-20T14:00", "20 Jan 14:00"],
  ["2026-12-20T14:00", "20 Dec 2026 14:00"],
])("formats the time %s as %s", (timestamp, expected) => {
  expect(formatDateTime(context, timestamp, NOW_MS)).toBe(expected);
});

it("uses the 12-hour clock of an American device", () => {
  const americanContext = createTestFormatContext({ deviceLocales: ["en-US"] });

  expect(formatDateTime(americanContext, NOW_MS, NOW_MS)).toMatch(/^02:32\sPM$/);
});

it("names the previous calendar day Yesterday", () => {
  expect(formatDayHeading(context, "2027-01-08T23:59", NOW_MS)).toBe("Yesterday");
});
