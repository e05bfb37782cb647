import { addBatteryStateListener, BatteryState, getPowerStateAsync } from "expo-battery";

import { batteryService } from "./battery";

jest.mock("expo-battery");

function setPowerState(batteryLevel: number, batteryState: BatteryState): void {
  jest.mocked(getPowerStateAsync).mockResolvedValue({ batteryLevel, batteryState, lowPowerMode: false });
}

it.each([
  ["CHARGING", true],
  ["FULL", true],
  ["NOT_CHARGING", true],
  ["UNPLUGGED", false],
  ["UNKNOWN", null],
] as const)("maps the state %s to charging %s", async (stateName, charging) => {
  setPowerState(0.5, BatteryState[stateName]);

  expect(await batteryService.getState()).toMatchObject({ charging });
});

it.each([
  [0.15000000596, 15],
  [-1, null],
])("maps the level %d to %s percent", async (batteryLevel, batteryPercent) => {
  setPowerState(batteryLevel, BatteryState.UNPLUGGED);

  expect(await batteryService.getState()).toMatchObject({ batteryPercent });
});

it("reports a removed charger", () => {
  const listener = jest.fn();
  batteryService.onChange(listener);

  jest.mocked(addBatteryStateListener).mock.lastCall![0]({ batteryState: BatteryState.UNPLUGGED });

  expect(listener).toHaveBeenCalledTimes(1);
});
