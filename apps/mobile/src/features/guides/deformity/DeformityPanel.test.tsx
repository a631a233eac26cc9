import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  CALIBRATED_IMAGE,
  dragOnImage,
  pressButton,
  pressGuideAction,
  renderEditor,
} from "../../../../../../dev/testing/renderEditor";

// A bone 10 mm wide that bends at (200, 250) by 36.9°. Lateral is on the left.
const PROXIMAL_SHAFT = [
  [200, 50],
  [200, 150],
];
const DISTAL_SHAFT = [
  [260, 330],
  [320, 410],
];
const LATERAL_POINT = [80, 100];
const CORTEX_POINTS = [
  [152, 266],
  [248, 234],
];

async function tapPoints(...points) {
  for (const [x, y] of points) await dragOnImage({ x, y }, { x, y });
}

function pressRadio(name) {
  fireEvent.press(screen.getByRole("radio", { name }));
}

async function openGuide() {
  await renderEditor("", CALIBRATED_IMAGE);
  await pressButton("Guides");
  await advanceTime(500);
  await pressButton(/^Angular deformity/);
  await advanceTime(500);
}

async function placeShaftAxes({ distalShaft = DISTAL_SHAFT, view = "Craniocaudal" } = {}) {
  await openGuide();
  pressRadio(view);
  await pressGuideAction("Next");
  await pressGuideAction("Next");
  await pressGuideAction("Next");
  await tapPoints(...PROXIMAL_SHAFT, ...distalShaft, LATERAL_POINT);
}

async function placeCut(...cortexPoints) {
  await placeShaftAxes();
  await pressGuideAction("Place the cut");
  await tapPoints(...cortexPoints);
}

it("names the correction in the review", async () => {
  await placeCut(...CORTEX_POINTS);
  await pressGuideAction("Close the wedge");
  expect(screen.getByText("36.9° varus, lateral closing wedge")).toBeOnTheScreen();
});

it("shows the gap of an opening wedge", async () => {
  await placeCut(...CORTEX_POINTS);
  pressRadio("Opening");
  expect(screen.getByLabelText("Gap: 6.4 mm")).toBeOnTheScreen();
});

it("names the bend in a mediolateral view", async () => {
  await placeShaftAxes({ view: "Mediolateral" });
  expect(screen.getByText("36.9° procurvatum")).toBeOnTheScreen();
});

it("measures a joint line against the chosen preset", async () => {
  await openGuide();
  await pressGuideAction("Next");
  await pressGuideAction("Next");
  pressRadio("Joint line");
  pressRadio("aLDFA 97.0° · Labrador, Golden");
  await pressGuideAction("Next");
  await tapPoints(...PROXIMAL_SHAFT, [180, 470], [300, 420], [240, 445], LATERAL_POINT);
  expect(screen.getByLabelText("Distal joint angle, lateral: 112.6°")).toBeOnTheScreen();
  expect(screen.getByText("15.6° varus")).toBeOnTheScreen();
});

it("explains parallel axes and offers no cut", async () => {
  await placeShaftAxes({
    distalShaft: [
      [200, 330],
      [200, 410],
    ],
  });
  expect(screen.getByText(/The axes are parallel/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Place the cut" })).toBeNull();
});

it("explains a cut that is beyond both axes", async () => {
  await placeCut([150, 20], [250, 20]);
  expect(screen.getByText(/The cut must cross the bone between/)).toBeOnTheScreen();
});

it("removes the offset by moving the cut to the bisector", async () => {
  await placeCut([150, 180], [250, 180]);
  await pressButton("Move to bisector");
  expect(screen.getByLabelText("Remaining offset: 0.0 mm")).toBeOnTheScreen();
});
