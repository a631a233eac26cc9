import { fireEvent, render, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";

import "../../i18n";
import { Stepper } from "./Stepper";

function renderStepper(value: number) {
  const onChange = jest.fn();
  const formatValue = (angleDeg: number) => `${angleDeg.toFixed(1)}°`;
  render(
    <Stepper label="Rotation" {...{ value, formatValue, onChange }} step={1} min={0} max={90} />,
    { wrapper: PaperProvider },
  );
  return onChange;
}

function enterText(text: string) {
  fireEvent.press(screen.getByLabelText(/Type a value/));
  fireEvent.changeText(screen.getByLabelText("New value"), text);
  fireEvent.press(screen.getByLabelText("Set"));
}

it("clamps a step to the maximum", () => {
  const onChange = renderStepper(89.5);

  fireEvent.press(screen.getByLabelText("Increase Rotation"));

  expect(onChange.mock.calls).toEqual([[90]]);
});

it("accepts a typed value with a decimal comma and a unit", () => {
  const onChange = renderStepper(5);

  enterText("10,5°");

  expect(onChange.mock.calls).toEqual([[10.5]]);
});

it("rejects a typed value outside the range", () => {
  const onChange = renderStepper(5);

  enterText("91");

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByText("Enter a number between 0.0° and 90.0°")).toBeOnTheScreen();
});
