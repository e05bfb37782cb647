import * as SecureStore from "expo-secure-store";

import { tokenStorage } from "./token-storage";

const mockValues = new Map<string, string>();

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(async (key: string) => mockValues.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => mockValues.set(key, value)),
  deleteItemAsync: jest.fn(async (key: string) => mockValues.delete(key)),
}));

it("writes tokens so that a locked iPhone can read them", async () => {
  await tokenStorage.writeTokens("tokens");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), "tokens", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

it("reads the tokens that it wrote", async () => {
  await tokenStorage.writeTokens("tokens");

  expect(await tokenStorage.readTokens()).toBe("tokens");
});

it("reads null after deletion", async () => {
  await tokenStorage.writeTokens("tokens");

  await tokenStorage.deleteTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});

it("rejects on a keychain error, so that it is not mistaken for a sign-out", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("interaction not allowed"));

  await expect(tokenStorage.readTokens()).rejects.toThrow("interaction not allowed");
});
