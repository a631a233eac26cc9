import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import {
  advanceTime,
  CALIBRATED_IMAGE,
  dragOnImage,
  pressButton,
  renderEditor,
} from "../../../../../dev/testing/renderEditor";

async function drawLine() {
  await pressButton("Line");
  await dragOnImage({ x: 50, y: 100 }, { x: 350, y: 100 });
}

async function drawCircularCut() {
  await pressButton("Circular cut");
  await dragOnImage({ x: 200, y: 200 }, { x: 200, y: 373 });
}

describe("measuring", () => {
  it("shows a line's length in mm on a calibrated image", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await drawLine();
    expect(screen.getByLabelText("Length: 30.0 mm")).toBeOnTheScreen();
  });

  it("shows a line's length in px on an uncalibrated image", async () => {
    await renderEditor("");
    await drawLine();
    expect(screen.getByLabelText("Length: 300 px")).toBeOnTheScreen();
  });

  it("opens calibration from the warning badge", async () => {
    await renderEditor("");
    await pressButton("Not calibrated. Calibrate now");
    expect(screen.getByText("Draw across the marker")).toBeOnTheScreen();
  });
});

describe("circular cut", () => {
  it("takes a typed rotation with a decimal comma", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await drawCircularCut();

    await pressButton(/Type a value/);
    fireEvent.changeText(screen.getByLabelText("New value"), "20,5");
    await pressButton("Set");

    expect(screen.getByLabelText("Chord: 6.2 mm")).toBeOnTheScreen();
  });

  it("snaps to the nearest blade when snapping is turned on", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await drawCircularCut();

    fireEvent.press(screen.getByRole("radio", { name: "Blade" }));
    fireEvent(screen.getByLabelText("Snap to saw sizes"), "valueChange", true);
    await advanceTime(0);

    expect(screen.getByLabelText("Radius: 18.0 mm")).toBeOnTheScreen();
  });
});

describe("saving", () => {
  it("stores the plan 2 s after a change", async () => {
    const { readStoredPlan } = await renderEditor("", CALIBRATED_IMAGE);
    await drawLine();
    await advanceTime(2000);
    expect((await readStoredPlan()).annotations).toHaveLength(1);
  });

  it("stores the plan at once when the app leaves the foreground", async () => {
    const { readStoredPlan } = await renderEditor("", CALIBRATED_IMAGE);
    await drawLine();

    await act(async () => {
      for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
        if (eventName === "change") listener("background");
      }
    });

    expect((await readStoredPlan()).annotations).toHaveLength(1);
  });

  it("stores the plan at once when the screen closes", async () => {
    const { readStoredPlan } = await renderEditor("", CALIBRATED_IMAGE);
    await drawLine();
    await pressButton("Back");
    expect((await readStoredPlan()).annotations).toHaveLength(1);
  });

  it("shows a failed save", async () => {
    const { app } = await renderEditor("", CALIBRATED_IMAGE);
    await drawLine();
    app.services.keyValueStore.faults.failWritesFrom(1);
    await advanceTime(2000);
    expect(screen.getByText("Calibrated · Not saved")).toBeOnTheScreen();
  });

  it("asks before closing with changes that cannot be saved", async () => {
    const { app } = await renderEditor("", CALIBRATED_IMAGE);
    await drawLine();
    app.services.keyValueStore.faults.failWritesFrom(1);
    await pressButton("Back");
    expect(screen.getByRole("button", { name: "Leave anyway" })).toBeOnTheScreen();
  });
});
