import Constants from "expo-constants";

import { createNativeServices } from "./createNativeServices";

const mockTransport = { fetch: jest.fn(async () => ({ status: 200, text: async () => "" })) };

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));
jest.mock("react-native-zip-archive", () => ({}));
jest.mock("expo-network", () => ({ getNetworkStateAsync: async () => ({ isConnected: true }) }));
jest.mock("./nativeHttpTransport", () => ({ createNativeHttpTransport: () => mockTransport }));

function createServicesWithSettings(extra) {
  Constants.expoConfig.extra = extra;
  return createNativeServices();
}

it("sends requests to the build's apiUrl", async () => {
  const { downloadClient } = createServicesWithSettings({ apiUrl: "https://api.example.com" });

  await downloadClient.listBackups("key", new AbortController().signal);

  expect(mockTransport.fetch.mock.lastCall[0]).toBe("https://api.example.com/backup");
});

it("counts as offline in a build without an apiUrl", async () => {
  const { networkMonitor } = createServicesWithSettings({});
  expect(await networkMonitor.isConnected()).toBe(false);
});

it("passes on the build's supportChannel", () => {
  const services = createServicesWithSettings({ supportChannel: "help@example.com" });
  expect(services.supportChannel).toBe("help@example.com");
});
