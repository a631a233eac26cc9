import type { Page } from "@playwright/test";

import { POSTOP_TIBIA } from "../../dev/radiographs/postopTibia";
import { PREOP_TIBIA } from "../../dev/radiographs/preopTibia";
import type { CanvasDriver } from "../support/canvas";
import { expect, test } from "../support/fixtures";
import { tapButton } from "../support/flows";
import { getImplantOutlines } from "../support/planner";
import { startTouch } from "../support/touch";
import { captureMainState, captureState } from "./capture";
import { captureLargeText, captureLargeTextOnBothPhones } from "./emulation";
import { createPatientProject, importCalibratedRadiograph, zoomCanvas } from "./radiographFlows";
import { expectText, tapRadio } from "./sceneSteps";

const { landmarks } = PREOP_TIBIA;
const CREST_POINT = { x: 253, y: 776 };
const CRANIAL_EXIT = { x: 330, y: 540 };
const CAUDAL_EXIT = { x: 503, y: 728 };

/** Leaves room for the labels on both sides of the tibia. */
function zoomToStifle(page: Page, canvas: CanvasDriver): Promise<void> {
  return zoomCanvas(page, canvas, {
    imagePoint: landmarks.intercondylarEminence,
    screenPoint: { x: 232, y: 270 },
    scale: 0.44,
  });
}

async function captureLandmarks(page: Page, canvas: CanvasDriver): Promise<void> {
  await tapButton(page, "Start");
  await zoomCanvas(page, canvas, {
    imagePoint: landmarks.intercondylarEminence,
    screenPoint: { x: 205, y: 380 },
    scale: 0.62,
  });
  await canvas.tap(landmarks.cranialPlateau);
  await expectText(page, "Caudal edge of the plateau");
  const touch = await startTouch(page, [await canvas.convertToScreen(landmarks.caudalPlateau)]);
  await captureState(page, "tplo-landmark");
  await touch.release();
  await captureLargeText(page, "tplo-landmark-large-text");

  await canvas.tap(landmarks.intercondylarEminence);
  await tapButton(page, "Fit image");
  await canvas.tap(landmarks.talusCentre, landmarks.patellarTendonInsertion, CREST_POINT);
}

async function captureCutAndPlate(page: Page, canvas: CanvasDriver): Promise<void> {
  await expectText(page, "Step 2 of 4 · Blade");
  await tapButton(page, "Increase Radius");
  await expectText(page, "21.0 mm");
  await zoomToStifle(page, canvas);
  await captureState(page, "tplo-blade");
  await captureLargeText(page, "tplo-blade-large-text");

  await tapButton(page, "Mark exits");
  await canvas.tap(CRANIAL_EXIT, CAUDAL_EXIT);
  await expectText(page, "Step 3 of 4 · Rotation");
  await captureState(page, "tplo-rotation");
  await captureLargeText(page, "tplo-rotation-large-text");

  await tapButton(page, "Place plate");
  await expect(getImplantOutlines(page)).toHaveCount(1);
  await zoomCanvas(page, canvas, {
    imagePoint: landmarks.intercondylarEminence,
    screenPoint: { x: 205, y: 220 },
    scale: 0.54,
  });
  await captureState(page, "tplo-plate");
  await captureLargeText(page, "tplo-plate-large-text");

  await tapButton(page, "Review plan");
  await zoomToStifle(page, canvas);
  await expect(page.getByRole("button", { name: "Finish" })).toBeVisible();
  await captureMainState(page, "tplo-review");
  await captureLargeTextOnBothPhones(page, "tplo-large-text");
  await tapButton(page, "Finish");
}

async function captureShare(page: Page): Promise<void> {
  await tapButton(page, "Share");
  await expect(page.getByRole("button", { name: "Share PNG" })).toBeEnabled();
  await captureMainState(page, "share-png");
  await captureLargeTextOnBothPhones(page, "share-large-text");

  await tapRadio(page, "PDF");
  await expectText(page, "PDF report");
  await captureState(page, "share-pdf");
  await captureLargeText(page, "share-pdf-large-text");

  await tapRadio(page, "Bundle");
  await expectText(page, "Project bundle");
  await captureState(page, "share-bundle");
  await tapButton(page, "Back");
}

async function addPostopImage(page: Page): Promise<void> {
  await importCalibratedRadiograph(page, POSTOP_TIBIA);
  await tapButton(page, "Back");
  await page
    .getByRole("button", { name: /^Options for/ })
    .last()
    .tap();
  await tapRadio(page, "Postop");
  await page.reload();
}

async function captureCompare(page: Page, canvas: CanvasDriver): Promise<void> {
  await tapButton(page, "Compare");
  await expectText(page, "Not aligned");
  await captureState(page, "compare-not-aligned");

  await tapButton(page, "Align");
  await expectText(page, "First landmark");
  await canvas.tap(landmarks.patellarTendonInsertion, landmarks.talusCentre);
  await tapButton(page, "Next: postop");
  await canvas.tap(landmarks.patellarTendonInsertion, landmarks.talusCentre);
  await expectText(page, "Check the landmarks");
  await captureMainState(page, "alignment-placed");
  await captureLargeText(page, "alignment-placed-large-text");

  await tapButton(page, "Align images");
  await expectText(page, /^Aligned$/);
  await captureMainState(page, "compare-aligned");
  await captureLargeText(page, "compare-aligned-large-text");
  await zoomToStifle(page, canvas);
  await captureState(page, "compare-overlay");

  await tapRadio(page, "Side by side");
  await expectText(page, "Both images pan and zoom together");
  await captureState(page, "compare-side-by-side");
}

test("a TPLO, from its landmarks to the postop comparison", async ({ page }) => {
  await createPatientProject(page);
  const canvas = await importCalibratedRadiograph(page, PREOP_TIBIA);
  await captureLandmarks(page, canvas);
  await captureCutAndPlate(page, canvas);
  await captureShare(page);

  await tapButton(page, "Back");
  await addPostopImage(page);
  await expectText(page, "Planned TPA");
  await captureState(page, "project-planned");
  await captureCompare(page, canvas);
});
