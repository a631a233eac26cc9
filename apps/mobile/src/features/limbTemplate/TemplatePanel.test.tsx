import { fireEvent, screen } from "@testing-library/react-native";

import { fireCanvasTouch, flushCanvasFrames } from "../../../../../dev/testing/canvasTouch";
import {
  advanceTime,
  CALIBRATED_IMAGE,
  dragOnImage,
  pressButton,
  renderEditor,
} from "../../../../../dev/testing/renderEditor";
import type { NewImage } from "../../storage";

const SOUND_LIMB: Partial<NewImage> = { ...CALIBRATED_IMAGE, name: "Sound", limbSide: "right" };

async function openPanel(image: Partial<NewImage>, otherImages: Partial<NewImage>[]) {
  const { readStoredPlan } = await renderEditor("", image, otherImages);
  await pressButton("Sound-limb template");
  return async function readSavedTemplate() {
    await advanceTime(2000);
    return (await readStoredPlan()).limbTemplate;
  };
}

async function addTemplate() {
  const readSavedTemplate = await openPanel(CALIBRATED_IMAGE, [SOUND_LIMB]);
  await pressButton("Choose image");
  await pressButton(/^Sound(?!-limb)/);
  await advanceTime(500);
  return readSavedTemplate;
}

describe("without a template", () => {
  it.each([
    [/^Calibrate this image first/, {}, [SOUND_LIMB]],
    [/^Add a radiograph of the opposite limb/, CALIBRATED_IMAGE, []],
    [/^Calibrate the radiograph of the opposite limb/, CALIBRATED_IMAGE, [{}]],
  ])("disables the choice with the reason %s", async (expectedReason, image, otherImages) => {
    await openPanel(image, otherImages);
    expect(screen.getByRole("button", { name: "Choose image" })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it("disables an uncalibrated image in the sheet", async () => {
    await openPanel(CALIBRATED_IMAGE, [SOUND_LIMB, { name: "Unscaled" }]);
    await pressButton("Choose image");
    expect(screen.getByRole("button", { name: /^Unscaled/ })).toBeDisabled();
  });
});

describe("with a template", () => {
  it("names the mirrored opposite limb on the canvas after the panel closes", async () => {
    await addTemplate();
    await pressButton("Done");
    expect(screen.getByText("Template: Right, mirrored")).toBeOnTheScreen();
  });

  it("undoes one drag in one step", async () => {
    const readSavedTemplate = await addTemplate();
    await dragOnImage({ x: 50, y: 50 }, { x: 80, y: 70 });
    await dragOnImage({ x: 50, y: 50 }, { x: 150, y: 150 });
    await pressButton("Undo");
    expect((await readSavedTemplate())?.position).toEqual({
      x: expect.closeTo(230),
      y: expect.closeTo(270),
    });
  });

  it("adds no undo step for a tap", async () => {
    const readSavedTemplate = await addTemplate();
    await fireCanvasTouch("down", { x: 50, y: 100 });
    await fireCanvasTouch("up", { x: 51, y: 100 });
    await pressButton("Undo");
    expect(await readSavedTemplate()).toBeUndefined();
  });

  it("does not move it once the panel is closed", async () => {
    const readSavedTemplate = await addTemplate();
    await pressButton("Done");
    await dragOnImage({ x: 50, y: 50 }, { x: 80, y: 70 });
    expect((await readSavedTemplate())?.position).toEqual({ x: 200, y: 250 });
  });

  it("stores a nudge of one pixel", async () => {
    const readSavedTemplate = await addTemplate();
    await pressButton("Nudge left");
    expect((await readSavedTemplate())?.position).toEqual({ x: 199, y: 250 });
  });

  it("stores the opacity", async () => {
    const readSavedTemplate = await addTemplate();
    fireEvent(screen.getByLabelText("Opacity"), "valueChange", 30);
    await flushCanvasFrames();
    expect((await readSavedTemplate())?.opacityPercent).toBe(30);
  });

  it("mirrors it back", async () => {
    await addTemplate();
    await pressButton("Mirror template");
    expect(screen.getByText("Template: Right")).toBeOnTheScreen();
  });

  it("removes it", async () => {
    const readSavedTemplate = await addTemplate();
    await pressButton("Remove template");
    expect(await readSavedTemplate()).toBeUndefined();
  });
});
