import type { Page } from "@playwright/test";

import { encodePng } from "../../dev/radiographs/encodePng";
import { FRACTURED_TIBIA } from "../../dev/radiographs/fracturedTibia";
import { POSTOP_TIBIA } from "../../dev/radiographs/postopTibia";
import { PREOP_TIBIA } from "../../dev/radiographs/preopTibia";
import type { SyntheticRadiograph } from "../../dev/radiographs/syntheticRadiograph";
import { createCanvasDriver } from "../support/canvas";
import { expect, test } from "../support/fixtures";
import { acceptDisclaimer, createProject, importImage, tapButton } from "../support/flows";
import { calibrateImage } from "../support/planner";
import { captureMainState } from "./capture";
import { captureLargeText, captureWithKeyboard } from "./emulation";
import {
  captureText,
  closeSheet,
  fillField,
  tapDialogButton,
  tapRadio,
  waitForText,
} from "./sceneSteps";

/** Starts on a project's detail screen, and ends in the planner. */
async function addCalibratedImage(page: Page, radiograph: SyntheticRadiograph) {
  const image = radiograph.render();
  await importImage(page, { name: "tibia.png", mimeType: "image/png", buffer: encodePng(image) });
  const canvas = createCanvasDriver(page, image.widthPx);
  await calibrateImage(page, canvas, "25");
  return canvas;
}

/** Starts on a project's detail screen, and ends there with a TPLO plan on a new image. */
async function addTploPlan(page: Page) {
  const { landmarks } = PREOP_TIBIA;
  const crestPoint = { x: 253, y: 776 };
  const exitPoints = [
    { x: 356, y: 528 },
    { x: 512, y: 706 },
  ];
  const canvas = await addCalibratedImage(page, PREOP_TIBIA);
  await tapButton(page, "Start");
  await canvas.tap(
    landmarks.cranialPlateau,
    landmarks.caudalPlateau,
    landmarks.intercondylarEminence,
    landmarks.talusCentre,
    landmarks.patellarTendonInsertion,
    crestPoint,
  );
  await tapButton(page, "Mark exits");
  await canvas.tap(...exitPoints);
  for (const name of ["Place plate", "Review plan", "Finish"]) await tapButton(page, name);
  await expect(page.getByRole("toolbar")).toBeVisible();
  await tapButton(page, "Back");
}

test("a project without images, and the add image sheet", async ({ page }) => {
  await acceptDisclaimer(page);
  await createProject(page, "Left stifle", "Bruno");
  await captureText(page, "project-empty", "Share needs an image.");
  await tapButton(page, "Add image");
  await waitForText(page, "Take a photo");
  await captureMainState(page, "project-add-image");
  await captureLargeText(page, "project-add-image-large-text");
  await tapButton(page, /^Take a photo/);
  await captureText(page, "project-camera-tip", "Include the corners");
  await tapButton(page, "Open camera");
  await tapButton(page, "Deny access from now on");
  await tapButton(page, /^Take a photo/);
  await captureText(page, "project-permission-denied", "Camera access is off");
});

test("a planned project, and the project list", async ({ page }) => {
  await acceptDisclaimer(page);
  await createProject(page, "Hip review", "Otto");
  await tapButton(page, "Back");
  await createProject(page, "Tibial shaft", "Miso");
  await tapButton(page, "Edit project");
  await tapRadio(page, "Fracture");
  await tapButton(page, "Save");
  await addCalibratedImage(page, FRACTURED_TIBIA);
  await tapButton(page, "Back");
  await tapButton(page, "Back");

  await createProject(page, "Left stifle", "Bruno");
  await tapButton(page, "Edit project");
  await fillField(page, "Body weight", "22");
  await tapRadio(page, "Left");
  await tapButton(page, "Save");
  await addTploPlan(page);
  await addCalibratedImage(page, POSTOP_TIBIA);
  await tapButton(page, "Back");
  await captureText(page, "project-compare-disabled", "To change an image’s stage");

  await tapButton(page, "Options for Radiograph 2");
  await tapRadio(page, "Postop");
  await captureText(page, "project-image-options", "Rename");
  await closeSheet(page);
  await expect(page.getByRole("button", { name: "Compare" })).toBeEnabled();
  await captureMainState(page, "project");
  await captureLargeText(page, "project-large-text");
  await captureText(page, "project-implants", "Generic templates with nominal dimensions. Each");

  await tapButton(page, "Options for Radiograph 2");
  await tapButton(page, "Rename");
  await captureText(page, "project-image-rename", "Rename image");
  await captureWithKeyboard(page, "project-image-rename-keyboard");
  await tapDialogButton(page, "Cancel");
  await tapButton(page, "Options for Radiograph 2");
  await tapButton(page, "Delete image");
  await captureText(page, "project-image-delete", "Delete image?");
  await tapDialogButton(page, "Cancel");

  await tapButton(page, "Back");
  await waitForText(page, "Hip review");
  await captureMainState(page, "projects");
  await captureLargeText(page, "projects-large-text");
});
