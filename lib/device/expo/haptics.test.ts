import { notificationAsync, selectionAsync } from "expo-haptics";

import { hapticsService } from "./haptics";

jest.mock("expo-haptics");

beforeEach(() => {
  jest.mocked(selectionAsync).mockResolvedValue();
  jest.mocked(notificationAsync).mockResolvedValue();
});

it("plays the selection feedback", () => {
  hapticsService.playFeedback("selection");

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it.each(["success", "warning", "error"] as const)("plays the %s feedback", (feedback) => {
  hapticsService.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenCalledWith(feedback);
});
