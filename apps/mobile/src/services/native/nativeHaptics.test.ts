import { selectionAsync } from "expo-haptics";

import { createNativeHaptics } from "./nativeHaptics";

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(() => Promise.resolve()) }));

it("plays the system's selection feedback once", () => {
  createNativeHaptics().triggerSelectionFeedback();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
