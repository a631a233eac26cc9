import { fireEvent, screen } from "@testing-library/react-native";

import { flushCanvasFrames } from "../../../../../dev/testing/canvasTouch";
import {
  advanceTime,
  CALIBRATED_IMAGE,
  dragOnImage,
  pressButton,
  renderEditor,
} from "../../../../../dev/testing/renderEditor";

async function renderPlanner() {
  const { app, readStoredPlan } = await renderEditor("", CALIBRATED_IMAGE);
  async function readSavedPlan() {
    await advanceTime(2000);
    return readStoredPlan();
  }
  return { app, readSavedPlan };
}

async function renderPlannerWithLine() {
  const planner = await renderPlanner();
  await pressButton("Line");
  await dragOnImage({ x: 50, y: 100 }, { x: 250, y: 100 });
  await pressButton("Done");
  return planner;
}

/** `offsets` are slider steps from its left end. */
async function dragSlider(label: string, offsets: number[]) {
  fireEvent(screen.getByLabelText(label), "touchStart");
  for (const offset of offsets) fireEvent(screen.getByLabelText(label), "valueChange", offset);
  await flushCanvasFrames();
}

describe("adjustments", () => {
  it("undoes one slider drag in one step", async () => {
    const { readSavedPlan } = await renderPlanner();
    await pressButton("Adjust image");
    await dragSlider("Brightness", [110, 120]);
    await dragSlider("Brightness", [130, 140, 150]);
    await pressButton("Undo");
    expect((await readSavedPlan()).image.brightness).toBe(20);
  });

  it.each([
    [0, 0.25],
    [80, 4],
  ])("stores slider step %d as a gamma of %d", async (offset, expectedGamma) => {
    const { readSavedPlan } = await renderPlanner();
    await pressButton("Adjust image");
    await dragSlider("Gamma", [offset]);
    expect((await readSavedPlan()).image.gamma).toBe(expectedGamma);
  });

  it("resets every adjustment", async () => {
    const { readSavedPlan } = await renderPlanner();
    await pressButton("Adjust image");
    await dragSlider("Contrast", [150]);
    await pressButton("Invert");
    await pressButton("Reset");
    expect((await readSavedPlan()).image).toMatchObject({ contrast: 0, inverted: false });
  });
});

describe("mirror", () => {
  it("restores the plan and its files in one undo step", async () => {
    const { readSavedPlan } = await renderPlannerWithLine();
    const expectedPlan = await readSavedPlan();
    await pressButton("Mirror");
    expect(screen.getByText("Mirrored")).toBeOnTheScreen();
    await pressButton("Undo");
    expect(await readSavedPlan()).toEqual(expectedPlan);
  });

  it("can be retried after a failed write", async () => {
    const { app } = await renderPlanner();
    jest.spyOn(app.services.fileSystem, "copyFile").mockRejectedValueOnce(new Error("Disk full"));
    await pressButton("Mirror");
    expect(screen.getByText("Cannot mirror image")).toBeOnTheScreen();
    await pressButton("Try again");
    expect(screen.getByText("Mirrored")).toBeOnTheScreen();
  });
});

describe("crop and rotate", () => {
  async function openCropScreen() {
    await pressButton("Adjust image");
    await pressButton("Crop, rotate");
  }

  it("rotates the plan with the image", async () => {
    const { readSavedPlan } = await renderPlannerWithLine();
    await openCropScreen();
    await pressButton("Turn right");
    await pressButton("Apply");
    const points = [50, 250].map((y) => ({ x: expect.closeTo(400), y: expect.closeTo(y) }));
    expect((await readSavedPlan()).annotations).toMatchObject([{ points }]);
  });

  it("is one undo step in the planner", async () => {
    const { readSavedPlan } = await renderPlannerWithLine();
    const expectedPlan = await readSavedPlan();
    await openCropScreen();
    await pressButton("Turn right");
    await pressButton("Apply");
    await pressButton("Undo");
    expect(await readSavedPlan()).toEqual(expectedPlan);
  });

  it("adds no undo step when nothing changed", async () => {
    await renderPlanner();
    await openCropScreen();
    await pressButton("Apply");
    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });

  it("reports a failed write", async () => {
    const { app } = await renderPlanner();
    await openCropScreen();
    await pressButton("Turn right");
    jest.spyOn(app.services.fileSystem, "copyFile").mockRejectedValueOnce(new Error("Disk full"));
    await pressButton("Apply");
    expect(screen.getByText("Cannot save image")).toBeOnTheScreen();
  });
});

describe("item list", () => {
  it("says that an empty plan has no items", async () => {
    await renderPlanner();
    await pressButton("Items");
    expect(screen.getByText("Nothing drawn yet")).toBeOnTheScreen();
  });

  it("hides an item", async () => {
    const { readSavedPlan } = await renderPlannerWithLine();
    await pressButton("Items");
    await pressButton("Hide Line");
    expect((await readSavedPlan()).annotations).toMatchObject([{ isHidden: true }]);
  });

  it("offers a screen reader four nudge actions beside an item's values", async () => {
    await renderPlannerWithLine();
    await pressButton("Items");
    const row = screen.getByRole("button", { name: "Line, Length 20.0 mm" });
    expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual([
      "Nudge left",
      "Nudge up",
      "Nudge down",
      "Nudge right",
    ]);
  });

  it("moves an item by one pixel on a screen reader's action", async () => {
    const { readSavedPlan } = await renderPlannerWithLine();
    await pressButton("Items");
    const row = screen.getByRole("button", { name: "Line, Length 20.0 mm" });
    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "down" } });
    const [start] = (await readSavedPlan()).annotations[0].points;
    expect(start).toMatchObject({ x: expect.closeTo(50), y: expect.closeTo(101) });
  });

  it("shows and selects a hidden item on a tap", async () => {
    const { readSavedPlan } = await renderPlannerWithLine();
    await pressButton("Items");
    await pressButton("Hide Line");
    await pressButton("Line, Length 20.0 mm, Hidden");
    expect((await readSavedPlan()).annotations).toMatchObject([{ isHidden: false }]);
    expect(screen.getByLabelText("Length: 20.0 mm")).toBeOnTheScreen();
  });
});

describe("uncut image", () => {
  it("shows a rotated segment in its original position", async () => {
    await renderPlanner();
    await pressButton("Circular cut");
    await dragOnImage({ x: 200, y: 200 }, { x: 200, y: 380 });
    await dragOnImage({ x: 200, y: 380 }, { x: 290, y: 355.88 });
    expect(screen.getByText("30.0° · 9.3 mm")).toBeOnTheScreen();
    await pressButton("Show uncut image");
    expect(screen.queryByText("30.0° · 9.3 mm")).toBeNull();
  });

  it("takes no edit from the canvas", async () => {
    await renderPlanner();
    await pressButton("Line");
    await pressButton("Show uncut image");
    await dragOnImage({ x: 50, y: 100 }, { x: 250, y: 100 });
    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });
});
