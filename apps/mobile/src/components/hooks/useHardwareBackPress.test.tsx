import { renderHook } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { useHardwareBackPress } from "./useHardwareBackPress";

const remove = jest.fn();
const addEventListener = jest.spyOn(BackHandler, "addEventListener");

function renderBackHook(isEnabled, onPress = jest.fn()) {
  return renderHook((props) => useHardwareBackPress(props.isEnabled, props.onPress), {
    initialProps: { isEnabled, onPress },
  });
}

const pressBackButton = () => addEventListener.mock.lastCall[1]();

beforeEach(() => {
  jest.clearAllMocks();
  addEventListener.mockReturnValue({ remove });
});

it("consumes the press", () => {
  renderBackHook(true);
  expect(pressBackButton()).toBe(true);
});

it("calls the callback of the latest render", () => {
  const onPress = jest.fn();
  renderBackHook(true).rerender({ isEnabled: true, onPress });
  pressBackButton();
  expect(onPress).toHaveBeenCalledTimes(1);
});

it("keeps its subscription when the callback changes", () => {
  renderBackHook(true).rerender({ isEnabled: true, onPress: jest.fn() });
  expect(addEventListener).toHaveBeenCalledTimes(1);
});

it("unsubscribes when it is disabled", () => {
  renderBackHook(true).rerender({ isEnabled: false, onPress: jest.fn() });
  expect(remove).toHaveBeenCalledTimes(1);
});
