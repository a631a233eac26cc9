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

async function tapPoints(...points: [x: number, y: number][]) {
  for (const [x, y] of points) await dragOnImage({ x, y }, { x, y });
}

async function drawFreeCut() {
  await pressButton("Free cut");
  await tapPoints([100, 100], [300, 100], [200, 400]);
  await pressButton("Finish");
}

/** A 36.9° wedge whose arms are 20 mm and 25 mm long. */
async function drawWedgeCut() {
  await pressButton("Wedge cut");
  await tapPoints([100, 200], [300, 200], [300, 350]);
}

function pressRadio(name: string) {
  fireEvent.press(screen.getByRole("radio", { name }));
}

async function typeValue(text: string) {
  await pressButton(/Type a value/);
  fireEvent.changeText(screen.getByLabelText("New value"), text);
  await pressButton("Set");
}

describe("measuring", () => {
  it("shows the diameter of a circle through three rim points", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await pressButton("Circle");
    pressRadio("Three rim points");
    await tapPoints([100, 200], [200, 100], [300, 200]);
    expect(screen.getByLabelText("Diameter: 20.0 mm")).toBeOnTheScreen();
  });

  it("explains why three rim points in a line make no circle", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await pressButton("Circle");
    pressRadio("Three rim points");
    await tapPoints([100, 200], [200, 200], [300, 200]);
    expect(screen.getByText(/three points lie in a line/)).toBeOnTheScreen();
  });

  it("keeps the placed points when the current variant is pressed again", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await pressButton("Angle");
    await tapPoints([100, 200]);
    pressRadio("Angle");
    expect(screen.getByText(/Touch the vertex/)).toBeOnTheScreen();
  });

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
    expect(screen.getByText("Tap the marker ball")).toBeOnTheScreen();
  });
});

describe("circular cut", () => {
  it("takes a typed rotation with a decimal comma", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await drawCircularCut();

    await typeValue("20,5");

    expect(screen.getByLabelText("Chord: 6.2 mm")).toBeOnTheScreen();
  });

  it("snaps to the nearest blade when snapping is turned on", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await drawCircularCut();

    pressRadio("Blade");
    fireEvent.press(screen.getByLabelText("Snap to saw sizes"));
    await advanceTime(0);

    expect(screen.getByLabelText("Radius: 18.0 mm")).toBeOnTheScreen();
  });
});

describe("free cut", () => {
  it("disables Finish below three corners", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await pressButton("Free cut");
    await tapPoints([100, 100], [300, 100]);
    expect(screen.getByRole("button", { name: "Finish" })).toBeDisabled();
  });

  it("explains why an outline with no area is refused", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await pressButton("Free cut");
    await dragOnImage({ x: 100, y: 100 }, { x: 300, y: 100 });
    expect(screen.getByText(/encloses no area/)).toBeOnTheScreen();
  });

  it("resets a rotated fragment", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await drawFreeCut();
    await typeValue("12");
    await pressButton("Reset");
    expect(screen.getByLabelText("Rotation: 0.0°")).toBeOnTheScreen();
  });
});

describe("wedge cut", () => {
  it("states the allowed range when the angle is outside it", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await pressButton("Wedge cut");
    await tapPoints([200, 200], [300, 200], [100, 300]);
    expect(screen.getByText(/between 0.5° and 90.0°/)).toBeOnTheScreen();
  });

  it("rotates the fragment by the typed angle when closed", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await drawWedgeCut();
    await typeValue("25");
    await pressButton("Close wedge");
    pressRadio("Move");
    expect(screen.getByLabelText("Rotation: 25.0°")).toBeOnTheScreen();
  });

  it("slides by the difference of the arms until their ends meet", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await drawWedgeCut();
    await pressButton("Close wedge");
    fireEvent.press(screen.getByLabelText("Slide until ends meet"));
    pressRadio("Move");
    expect(screen.getByLabelText("Displacement: 5.0 mm")).toBeOnTheScreen();
  });

  it("shows the gap of an opening wedge", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await drawWedgeCut();
    await pressButton("Opening wedge");
    expect(screen.getByLabelText("Gap: 12.6 mm")).toBeOnTheScreen();
  });

  it("nudges the fragment, not the cut, after the Move tab", async () => {
    await renderEditor("", CALIBRATED_IMAGE);
    await drawWedgeCut();
    pressRadio("Move");
    pressRadio("Nudge");
    await pressButton("Nudge left");
    expect(screen.getByLabelText("Displacement: 0.1 mm")).toBeOnTheScreen();
  });
});

describe("style", () => {
  it.each([
    { text: "  Tibial axis ", expectedLabel: "Tibial axis" },
    { text: "  ", expectedLabel: null },
  ])("stores the typed label $text as $expectedLabel", async ({ text, expectedLabel }) => {
    const { readStoredPlan } = await renderEditor("", CALIBRATED_IMAGE);
    await drawLine();
    pressRadio("Style");

    await pressButton("Add label");
    fireEvent.changeText(screen.getByLabelText("Text"), text);
    await pressButton("Save");
    await advanceTime(2000);

    expect((await readStoredPlan()).annotations[0].label).toBe(expectedLabel);
  });

  it("stores a wider stroke", async () => {
    const { readStoredPlan } = await renderEditor("", CALIBRATED_IMAGE);
    await drawLine();
    pressRadio("Style");
    await pressButton("Increase Line width");
    await advanceTime(2000);
    expect((await readStoredPlan()).annotations[0].strokeWidth).toBe(2.5);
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

  it("says why a plan that cannot be saved is not shared", async () => {
    const { app } = await renderEditor("", CALIBRATED_IMAGE);
    await drawLine();
    app.services.keyValueStore.faults.failWritesFrom(1);
    await pressButton("Share");
    expect(screen.getByText("Cannot save the plan")).toBeOnTheScreen();
  });

  it("asks before closing with changes that cannot be saved", async () => {
    const { app } = await renderEditor("", CALIBRATED_IMAGE);
    await drawLine();
    app.services.keyValueStore.faults.failWritesFrom(1);
    await pressButton("Back");
    expect(screen.getByRole("button", { name: "Leave anyway" })).toBeOnTheScreen();
  });
});
