import { decreaseStopDuration, increaseStopDuration } from "./stop-duration";

it.each([
  { shorterMinutes: undefined, longerMinutes: 15 },
  { shorterMinutes: 45, longerMinutes: 60 },
  { shorterMinutes: 105, longerMinutes: 120 },
  { shorterMinutes: 120, longerMinutes: 180 },
  { shorterMinutes: 600, longerMinutes: 660 },
])("steps between $shorterMinutes and $longerMinutes minutes", ({ shorterMinutes, longerMinutes }) => {
  expect(increaseStopDuration(shorterMinutes)).toBe(longerMinutes);
  expect(decreaseStopDuration(longerMinutes)).toBe(shorterMinutes);
});
