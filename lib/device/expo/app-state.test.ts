import { emitAppState } from "@/tests/support/jest/app-state";

import { appStateService } from "./app-state";

it("is not in the foreground after a background launch", () => {
  emitAppState("background");

  expect(appStateService.isForeground()).toBe(false);
});

it("reports one change for the two steps of leaving the foreground", () => {
  const listener = jest.fn();
  emitAppState("active");
  appStateService.onForegroundChange(listener);

  emitAppState("inactive");
  emitAppState("background");
  emitAppState("active");

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
