import { registerRootComponent } from "expo";
import { defineTask } from "expo-task-manager";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-background-task", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-maps", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
// Storage that never answers shows that the task does not wait for it.
jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: () => new Promise(() => undefined),
  getAllKeys: () => new Promise(() => undefined),
}));
jest.mock("@/app/app-root", () => ({}));
jest.mock("@/lib/device/expo/build-settings", () => ({
  getBuildSettings: () => ({ serverUrl: "https://kilopost.test", hasMapKey: false }),
}));

it("defines the background tasks while the entry module loads, before any screen mounts", () => {
  jest.requireActual("./index");

  expect(defineTask).toHaveBeenCalledWith("kilopost-location", expect.any(Function));
  expect(defineTask).toHaveBeenCalledWith("kilopost-sync", expect.any(Function));
  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});
