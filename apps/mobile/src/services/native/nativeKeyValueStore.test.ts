import { createMMKV } from "react-native-mmkv";

import { createNativeKeyValueStore } from "./nativeKeyValueStore";

const mockMmkv = {
  set: jest.fn(),
  remove: jest.fn(),
  getString: (key: string) => `value of ${key}`,
  getAllKeys: () => ["first", "second"],
};

jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn(() => mockMmkv) }));

it("asks MMKV to recover from a checksum error", () => {
  createNativeKeyValueStore();
  expect(createMMKV).toHaveBeenCalledWith({ id: "kerf", recoveryStrategy: "recover-on-error" });
});

it("forwards a write", () => {
  createNativeKeyValueStore().setString("key", "value");
  expect(mockMmkv.set).toHaveBeenCalledWith("key", "value");
});

it("forwards a removal", () => {
  createNativeKeyValueStore().removeKey("key");
  expect(mockMmkv.remove).toHaveBeenCalledWith("key");
});

it("returns a stored string", () => {
  expect(createNativeKeyValueStore().getString("key")).toBe("value of key");
});

it("lists the keys", () => {
  expect(createNativeKeyValueStore().listKeys()).toEqual(["first", "second"]);
});
