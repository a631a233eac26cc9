import { FRACTURED_TIBIA } from "../../dev/radiographs/fracturedTibia";
import { PREOP_TIBIA } from "../../dev/radiographs/preopTibia";
import { expect, test } from "../support/fixtures";
import { tapButton } from "../support/flows";
import { chooseImplant, getCanvasLabel } from "../support/planner";
import { captureMainState, captureState } from "./capture";
import { captureLargeText, captureLargeTextOnBothPhones, captureWithKeyboard } from "./emulation";
import {
  createPatientProject,
  importCalibratedRadiograph,
  importRadiograph,
} from "./radiographFlows";
import { captureText, expectText, setWriteFailure } from "./sceneSteps";

test("the planner's tools and panels", async ({ page }) => {
  const { intercondylarEminence, talusCentre } = PREOP_TIBIA.landmarks;
  await createPatientProject(page);
  await importRadiograph(page, FRACTURED_TIBIA);
  await tapButton(page, "Skip");
  await expectText(page, "Not calibrated");
  await captureState(page, "planner-uncalibrated");

  await chooseImplant(page, "3.5 tplo", /TPLO plate/);
  await expectText(page, "Calibrate this image first");
  await captureState(page, "planner-calibration-prompt");

  await tapButton(page, "Calibrate now");
  await expectText(page, "Tap the marker ball");
  await tapButton(page, "Back");
  await tapButton(page, "Back");
  const canvas = await importCalibratedRadiograph(page, PREOP_TIBIA);
  await captureMainState(page, "planner-tools");
  await captureLargeText(page, "planner-large-text");

  await tapButton(page, "Items");
  await expectText(page, "Nothing drawn yet");
  await captureState(page, "planner-items-empty");

  await tapButton(page, "Back to the image");
  await tapButton(page, "Line");
  await canvas.tap(intercondylarEminence);
  await expectText(page, "Touch the other end");
  await captureState(page, "planner-drawing");
  await captureLargeText(page, "planner-drawing-large-text");

  await canvas.tap(talusCentre);
  await expect(getCanvasLabel(page, /^18\d\.\d mm$/)).toBeVisible();
  await captureMainState(page, "planner-selection");
  await captureLargeText(page, "planner-selection-large-text");

  await tapButton(page, "Done");
  await tapButton(page, "Adjust image");
  await expectText(page, "Brightness");
  await captureMainState(page, "planner-adjustments");
  await captureLargeTextOnBothPhones(page, "planner-adjustments-large-text");

  await tapButton(page, "Show uncut image");
  await expectText(page, "Uncut image");
  await captureState(page, "planner-uncut");

  await tapButton(page, "Sound-limb template");
  await expectText(page, "Calibrate the radiograph of the opposite limb first");
  await captureState(page, "planner-template-disabled");

  await tapButton(page, "Sound-limb template");
  await tapButton(page, "Implant");
  const searchBox = page.getByRole("searchbox").filter({ visible: true });
  await expect(searchBox).toBeVisible();
  await captureMainState(page, "planner-implant-picker");
  await captureLargeText(page, "planner-implant-picker-large-text");

  await searchBox.fill("hip stem");
  await expectText(page, "No matching implants");
  await captureState(page, "planner-implant-picker-no-results");

  await searchBox.fill("3.5 tplo");
  await captureWithKeyboard(page, "planner-implant-picker-keyboard");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /TPLO plate/ })
    .first()
    .tap();
  await expectText(page, "Screws");
  await captureMainState(page, "planner-implant");
  await captureLargeTextOnBothPhones(page, "planner-implant-large-text");

  await tapButton(page, "Items");
  await expect(page.getByRole("button", { name: /^Hide / })).toHaveCount(2);
  await captureState(page, "planner-items");

  await setWriteFailure(page, true);
  await tapButton(page, "Hide Line");
  await tapButton(page, /^Line, /);
  await captureText(page, "planner-error", /not saved/i);
});
