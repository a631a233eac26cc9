import { fireEvent, screen } from "@testing-library/react-native";

import {
  CALIBRATED_IMAGE,
  dragOnImage,
  pressButton,
  renderEditor,
} from "../../../../../dev/testing/renderEditor";

async function enterCalibration(lineLengthPx, lengthText) {
  const editor = await renderEditor("/calibrate?next=planner");
  await dragOnImage({ x: 100, y: 100 }, { x: 100 + lineLengthPx, y: 100 });
  fireEvent.changeText(screen.getByLabelText("Real length of the line"), lengthText);
  return editor;
}

it.each(["25.4", "25,4", " 25.4 mm"])("stores the scale for a length of %j", async (lengthText) => {
  const { readStoredPlan } = await enterCalibration(200, lengthText);
  await pressButton("Set scale");
  expect((await readStoredPlan()).image.mmPerPx).toBeCloseTo(0.127, 9);
});

it("shows the image height that the length implies", async () => {
  await enterCalibration(200, "25");
  expect(screen.getByLabelText("Height of the image: 6.3 cm")).toBeOnTheScreen();
});

it("warns when no radiograph is that size", async () => {
  await enterCalibration(40, "100");
  expect(screen.getByText(/No radiograph is this size/)).toBeOnTheScreen();
});

it.each([
  [15, "25", /at least 20 px/],
  [200, "", /Enter the marker’s length/],
  [200, "2.5 cm", /number of millimetres/],
  [200, "501", /between 1 and 500 mm/],
])("names the cause for a %d px line and a length of %j", async (lineLengthPx, text, message) => {
  await enterCalibration(lineLengthPx, text);
  await pressButton("Set scale");
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it("opens the planner uncalibrated on Skip", async () => {
  await renderEditor("/calibrate?next=planner");
  await pressButton("Skip");
  expect(screen.getByText("Not calibrated · Saved")).toBeOnTheScreen();
});

it("starts a recalibration from the stored length", async () => {
  await renderEditor("/calibrate", CALIBRATED_IMAGE);
  expect(screen.getByLabelText("Real length of the line")).toHaveDisplayValue("20");
});
