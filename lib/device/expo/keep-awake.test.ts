import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { keepAwakeService } from "./keep-awake";

jest.mock("expo-keep-awake");

it("releases the lock that it took", () => {
  jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  jest.mocked(deactivateKeepAwake).mockResolvedValue();

  keepAwakeService.setKeepAwake(true);
  keepAwakeService.setKeepAwake(false);

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([["trip"]]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([["trip"]]);
});
