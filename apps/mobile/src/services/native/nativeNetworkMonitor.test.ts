import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { createNativeNetworkMonitor } from "./nativeNetworkMonitor";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const monitor = createNativeNetworkMonitor();

it.each([
  [true, true],
  [false, false],
  [undefined, true],
])("reports the state %s as %s", async (isConnected, expected) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected });
  expect(await monitor.isConnected()).toBe(expected);
});

it("passes a change to the listener", () => {
  const listener = jest.fn();
  monitor.subscribe(listener);
  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  expect(listener).toHaveBeenCalledWith(false);
});

it("removes the subscription", () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = monitor.subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
