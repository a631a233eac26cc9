import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  CALIBRATED_IMAGE,
  dragOnImage,
  pressButton,
  pressGuideAction,
  renderEditor,
} from "../../../../../dev/testing/renderEditor";

/** At 0.5 mm per pixel: a vertical 200 mm tibia with a TPA of 26.6°, and a crest 32 mm cranial. */
const TIBIA_IMAGE = { ...CALIBRATED_IMAGE, mmPerPx: 0.5 };
const CRANIAL_PLATEAU = { x: 180, y: 70 };
const CAUDAL_PLATEAU = { x: 220, y: 90 };
const EMINENCE = { x: 200, y: 80 };
const TALUS = { x: 200, y: 480 };
const INSERTION = { x: 136, y: 100 };
const CREST = { x: 136, y: 130 };

async function tapPoints(...points) {
  for (const point of points) await dragOnImage(point, point);
}

async function chooseGuide(name) {
  await pressButton("Guides");
  await advanceTime(500);
  await pressButton(name);
  await advanceTime(500);
}

async function openBladeStep() {
  await renderEditor("", TIBIA_IMAGE);
  await pressButton("Start");
  await tapPoints(CRANIAL_PLATEAU, CAUDAL_PLATEAU, EMINENCE, TALUS, INSERTION, CREST);
}

async function openRotationStep() {
  await openBladeStep();
  await pressGuideAction("Mark exits");
  await tapPoints({ x: 158, y: 76 }, { x: 222, y: 116 });
}

async function openCtwoCutStep(cortexPoint) {
  await renderEditor("", TIBIA_IMAGE);
  await chooseGuide(/^CTWO plan/);
  await tapPoints(CRANIAL_PLATEAU, CAUDAL_PLATEAU, EMINENCE, TALUS, INSERTION);
  await tapPoints({ x: 210, y: 150 }, { x: 160, y: 150 }, cortexPoint);
}

describe("the offer", () => {
  it("is absent on a postop image", async () => {
    await renderEditor("", { ...TIBIA_IMAGE, phase: "postop" });
    expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
  });

  it("can be dismissed", async () => {
    await renderEditor("", TIBIA_IMAGE);
    await pressButton("Not now");
    expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
  });

  it("asks for a calibration on an image without a scale", async () => {
    await renderEditor("");
    await pressButton("Start");
    expect(screen.getByText("Calibrate this image first")).toBeOnTheScreen();
  });

  it("resumes at the next landmark", async () => {
    await renderEditor("", TIBIA_IMAGE);
    await pressButton("Start");
    await tapPoints(CRANIAL_PLATEAU);
    fireEvent.press(screen.getAllByRole("button", { name: "Back" })[0]);
    await pressButton("Resume");
    expect(screen.getByText("Caudal edge of the plateau")).toBeOnTheScreen();
  });
});

describe("TPA", () => {
  it("swaps reversed landmarks on an image without a scale", async () => {
    await renderEditor("");
    await chooseGuide(/^TPA/);
    await tapPoints(CAUDAL_PLATEAU, CRANIAL_PLATEAU, EMINENCE, TALUS);
    await pressButton("Swap them");
    expect(screen.getByLabelText("TPA: 26.6°")).toBeOnTheScreen();
  });
});

describe("TPLO", () => {
  it("flags a narrow tuberosity after a larger blade", async () => {
    await openBladeStep();
    await pressButton("Increase Radius");
    await pressButton("Increase Radius");
    await pressButton("Increase Radius");
    expect(screen.getByText(/tuberosity is under 10 mm wide/)).toBeOnTheScreen();
  });

  it("advances one step on a double tap", async () => {
    await openBladeStep();
    await pressGuideAction("Mark exits");
    await pressButton("Skip exits");
    expect(screen.getByText("Cranial exit of the cut")).toBeOnTheScreen();
  });

  it("solves again for a new target", async () => {
    await openRotationStep();
    await pressButton("Increase Target TPA");
    expect(screen.getByLabelText("Rotation: 21.1°")).toBeOnTheScreen();
  });

  it("restores the solution after a rotation by hand", async () => {
    await openRotationStep();
    await pressButton("Increase Rotation");
    await pressButton("Solve again");
    expect(screen.getByLabelText("Planned TPA: 5.0°")).toBeOnTheScreen();
  });

  it("shows its warnings in the Guide tab of its cut", async () => {
    await openRotationStep();
    await pressButton("Increase Rotation");
    fireEvent.press(screen.getAllByRole("button", { name: "Back" })[0]);
    await tapPoints({ x: 215, y: 120 });
    fireEvent.press(screen.getByRole("radio", { name: "Guide" }));
    expect(screen.getByText(/This plan misses its target TPA of 5.0°/)).toBeOnTheScreen();
  });

  it("undoes the plate and its step together", async () => {
    await openRotationStep();
    await pressGuideAction("Place plate");
    await pressButton("Undo");
    expect(screen.getByRole("button", { name: "Place plate" })).toBeOnTheScreen();
  });
});

describe("CTWO", () => {
  it("explains a cortex point that is proximal to the cut", async () => {
    await openCtwoCutStep({ x: 160, y: 120 });
    expect(screen.getByText(/cortex distal to the proximal cut/)).toBeOnTheScreen();
  });

  it.each(["Swap side", "Opening wedge"])("does not offer %s for its wedge", async (name) => {
    await openCtwoCutStep({ x: 160, y: 175 });
    fireEvent.press(screen.getAllByRole("button", { name: "Back" })[0]);
    await tapPoints({ x: 185, y: 150 });
    expect(screen.getByRole("button", { name: "Close wedge" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name })).toBeNull();
  });

  it("keeps the target with caudal alignment", async () => {
    await openCtwoCutStep({ x: 160, y: 175 });
    await pressGuideAction("Close wedge");
    fireEvent.press(screen.getByRole("radio", { name: "Align caudally" }));
    expect(screen.getByRole("radio", { name: "Align caudally" })).toBeChecked();
    expect(screen.getByLabelText("Planned TPA: 5.0°")).toBeOnTheScreen();
  });
});
