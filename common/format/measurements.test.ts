import { createTestFormatContext } from "@/tests/support/format-context";

import { formatDistanceParts, formatSpeed, formatTemperature } from "./measurements";

it.each([
  [0, "0", "km"],
  [0.184, "180", "m"],
  [0.998, "1", "km"],
  [4.26, "4.3", "km"],
  [1196.4, "1,196", "km"],
])("formats %d km as %s %s", (distanceKm, value, unit) => {
  expect(formatDistanceParts(createTestFormatContext(), distanceKm)).toEqual({ value, unit });
});

it.each([
  [0.1, "330", "ft"],
  [160.9344, "100", "mi"],
])("converts %d km to %s %s", (distanceKm, value, unit) => {
  expect(formatDistanceParts(createTestFormatContext({ units: "mi" }), distanceKm)).toEqual({ value, unit });
});

it("uses the language's decimal separator and unit", () => {
  expect(formatDistanceParts(createTestFormatContext({ language: "uk" }), 4.26)).toEqual({
    value: "4,3",
    unit: "км",
  });
});

it("converts a speed to miles per hour", () => {
  expect(formatSpeed(createTestFormatContext({ units: "mi" }), 80.5)).toBe("50\u00A0mph");
});

it.each([
  [-2.2, "−2\u00A0°C"],
  [-0.3, "0\u00A0°C"],
])("formats %d °C as %s", (temperatureC, expected) => {
  expect(formatTemperature(temperatureC)).toBe(expected);
});
