import { PREOP_TIBIA } from "../../dev/radiographs/preopTibia";
import { TILTED_PHOTO } from "../../dev/radiographs/tiltedPhoto";
import { createCanvasDriver } from "../support/canvas";
import { expect, test } from "../support/fixtures";
import { tapButton } from "../support/flows";
import { captureMainState, captureState } from "./capture";
import { captureLargeText, captureLargeTextOnBothPhones, captureWithKeyboard } from "./emulation";
import { createPatientProject, importRadiograph } from "./radiographFlows";
import { captureText, expectText, tapRadio, setWriteFailure } from "./sceneSteps";

const MISPLACED_CORNER = { x: 2000, y: 3000 };
const SOFT_TISSUE_POINT = { x: 900, y: 900 };

test("an unreadable file, corners and crop", async ({ page }) => {
  await createPatientProject(page);
  await tapButton(page, "Add image");
  await tapButton(page, /^Choose from library/);
  await page
    .locator("dialog input")
    .setInputFiles({ name: "a.png", mimeType: "image/png", buffer: Buffer.from("not an image") });
  await expectText(page, "Cannot open image");
  await captureState(page, "import-unreadable");

  await tapButton(page, "Back");
  await tapButton(page, "Add image");
  await tapButton(page, /^Choose from library/);
  await tapButton(page, "Photo of a film, tilted 20°");
  await expectText(page, "Top left corner");
  await captureState(page, "corners-prompt");
  await captureLargeText(page, "corners-prompt-large-text");

  const canvas = createCanvasDriver(page, TILTED_PHOTO.widthPx);
  await canvas.tap(...TILTED_PHOTO.corners.with(2, MISPLACED_CORNER));
  await captureText(page, "corners-invalid", "These corners do not fit");
  await tapButton(page, "Start again");
  await canvas.tap(...TILTED_PHOTO.corners);
  await expectText(page, "Check the preview");
  await captureMainState(page, "corners-placed");
  await captureLargeTextOnBothPhones(page, "corners-large-text");

  await tapButton(page, "Straighten");
  await expect(page.getByRole("button", { name: "Use image" })).toBeVisible();
  await captureMainState(page, "crop-ready");

  await tapButton(page, "Mirror");
  await expectText(page, "Mirrored");
  await captureLargeTextOnBothPhones(page, "crop-large-text");

  await setWriteFailure(page, true);
  await tapButton(page, "Use image");
  await captureText(page, "crop-error", /storage|space/);
});

test("calibration", async ({ page }) => {
  await createPatientProject(page);
  const canvas = await importRadiograph(page, PREOP_TIBIA);
  await captureState(page, "calibration-prompt");
  await captureLargeText(page, "calibration-prompt-large-text");

  await canvas.tap(SOFT_TISSUE_POINT);
  await expectText(page, "No ball here");
  await captureState(page, "calibration-not-found");

  await canvas.tap(PREOP_TIBIA.marker.centre);
  await tapButton(page, "Set scale");
  await expectText(page, "Enter the marker’s length");
  await captureState(page, "calibration-length-missing");

  await page.getByRole("textbox", { name: "Real diameter of the ball" }).fill("250");
  await expectText(page, "No radiograph is this size");
  await captureState(page, "calibration-warning");
  await captureLargeTextOnBothPhones(page, "calibration-warning-large-text");
  await captureWithKeyboard(page, "calibration-keyboard");

  await tapRadio(page, "25 mm");
  await expectText(page, "Ball found");
  await captureMainState(page, "calibration-found");
  await captureLargeText(page, "calibration-large-text");
});
