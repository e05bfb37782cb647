import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask, type TaskManagerTaskBody } from "expo-task-manager";

import { backgroundSyncService } from "./background-sync";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

it("reports success after the handler has run", async () => {
  const handler = jest.fn().mockResolvedValue(undefined);
  backgroundSyncService.setSyncHandler(handler);
  const runTask = jest.mocked(defineTask).mock.calls[0]![1];

  const result = await runTask({} as TaskManagerTaskBody);

  expect(handler).toHaveBeenCalledTimes(1);
  expect(result).toBe(BackgroundTaskResult.Success);
});

it("registers the task at the shortest interval", async () => {
  await backgroundSyncService.setEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith("kilopost-sync", { minimumInterval: 15 });
});

it("unregisters the task when disabled", async () => {
  await backgroundSyncService.setEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith("kilopost-sync");
});
