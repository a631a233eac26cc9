import { getItemAsync, setItemAsync } from "expo-secure-store";

import { createNativeSecureStore } from "./nativeSecureStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it("stores a secret for this device only", async () => {
  await createNativeSecureStore().setItem("name", "secret");
  expect(setItemAsync).toHaveBeenCalledWith("name", "secret", {
    keychainAccessible: "thisDeviceOnly",
  });
});

it("returns a stored secret", async () => {
  getItemAsync.mockResolvedValue("secret");
  expect(await createNativeSecureStore().getItem("name")).toBe("secret");
});
