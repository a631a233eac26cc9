import type { Page } from "@playwright/test";

import { POSTOP_TIBIA } from "../../dev/radiographs/postopTibia";
import { PREOP_TIBIA } from "../../dev/radiographs/preopTibia";
import { expect, test } from "../support/fixtures";
import { acceptDisclaimer, createProject, tapButton } from "../support/flows";
import { captureState } from "./capture";
import { captureLargeText } from "./emulation";
import { importCalibratedRadiograph } from "./radiographFlows";
import {
  captureText,
  closeSheet,
  expectText,
  fillField,
  LONG_PATIENT_NAME,
  LONG_TITLE,
  tapDialogButton,
  tapRadio,
} from "./sceneSteps";

const LONG_IMAGE_NAME = "Mediolateral, stifle and tarsus at 90°, repeated under GA";
const LONG_LABEL = "Mechanical axis, eminence to talus, left";

async function captureLongLabel(page: Page): Promise<void> {
  const { intercondylarEminence, talusCentre } = PREOP_TIBIA.landmarks;
  const canvas = await importCalibratedRadiograph(page, PREOP_TIBIA);
  await tapButton(page, "Line");
  await canvas.tap(intercondylarEminence, talusCentre);
  await tapRadio(page, "Style");
  await tapButton(page, "Add label");
  await fillField(page, "Text", LONG_LABEL);
  await captureState(page, "planner-label-long-text");
  await tapDialogButton(page, "Save");
  await captureText(page, "planner-long-text", `Label: ${LONG_LABEL}`);
  await captureLargeText(page, "planner-style-large-text");

  await tapButton(page, "Done");
  await tapButton(page, "Items");
  await expect(page.getByRole("button", { name: /^Hide / })).toBeVisible();
  await captureState(page, "planner-items-long-text");
  await captureLargeText(page, "planner-items-large-text");
  await closeSheet(page);
  await tapButton(page, "Back");
}

/** Starts and ends on the project's detail screen. */
async function addUncorrectedPostopPhoto(page: Page): Promise<void> {
  await tapButton(page, "Add image");
  await tapRadio(page, "Postop");
  await tapButton(page, /^Take a photo/);
  await tapButton(page, "Open camera");
  await tapButton(page, POSTOP_TIBIA.title);
  await tapButton(page, "Skip");
  await tapButton(page, "Use image");
  await expectText(page, "Tap the marker ball");
  await tapButton(page, "Skip");
  await expect(page.getByRole("toolbar")).toBeVisible();
  await captureText(page, "planner-uncorrected-photo", "Uncorrected photo");
  await captureLargeText(page, "planner-badges-large-text");
  await tapButton(page, "Back");
}

test("long names on the dark screens, and an uncorrected photo", async ({ page }) => {
  await acceptDisclaimer(page);
  await createProject(page, LONG_TITLE, LONG_PATIENT_NAME);
  await captureLongLabel(page);
  await tapButton(page, "Options for Radiograph 1");
  await tapButton(page, "Rename");
  await fillField(page, "Name", LONG_IMAGE_NAME);
  await tapDialogButton(page, "Save");
  await addUncorrectedPostopPhoto(page);
  await captureText(page, "project-images-long-text", LONG_IMAGE_NAME);

  await tapButton(page, "Compare");
  await expectText(page, "Not aligned");
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await captureText(page, "compare-uncorrected-photo", "Uncorrected photo");
  await tapRadio(page, "Side by side");
  await expectText(page, "Align the images to pan");
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await captureState(page, "compare-side-by-side-long-text");
  await captureLargeText(page, "compare-side-by-side-large-text");
  await tapButton(page, "Choose images");
  await captureText(page, "compare-images-long-text", LONG_IMAGE_NAME);
  await closeSheet(page);
  await tapButton(page, "Back");

  await tapButton(page, "Share");
  await tapRadio(page, "PNG");
  await expect(page.getByRole("button", { name: "Share PNG" })).toBeEnabled();
  await captureState(page, "share-png-long-text");
  await tapRadio(page, "PDF");
  await captureText(page, "share-pdf-long-text", "PDF report");
});
