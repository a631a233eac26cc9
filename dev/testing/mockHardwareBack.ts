import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Replaces `BackHandler`, which does nothing under the iOS preset. Call it before rendering. The
 * returned function presses Android's back button: listeners run newest first, until one consumes it.
 */
export function mockHardwareBack(): () => Promise<void> {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const event = { type: "hardwareBackPress", timeStamp: 0 };
  return () => act(async () => void [...listeners].reverse().some((listener) => listener(event)));
}
