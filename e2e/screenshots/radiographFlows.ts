import type { Point } from "@kerf/planning";
import { expect, type Page } from "@playwright/test";

import { encodePng } from "../../dev/radiographs/encodePng";
import type { SyntheticRadiograph } from "../../dev/radiographs/syntheticRadiograph";
import { createCanvasDriver, type CanvasDriver } from "../support/canvas";
import { acceptDisclaimer, importImage, tapButton } from "../support/flows";
import { startTouch, type ScreenPoint } from "../support/touch";
import { expectText, tapRadio } from "./sceneSteps";

const PINCH_RADIUS_PT = 25;

/** Opens the app for the first time, and ends on the detail screen of a TPLO project. */
export async function createPatientProject(page: Page): Promise<void> {
  await acceptDisclaimer(page);
  await tapButton(page, "New project");
  await page.getByRole("textbox", { name: "Title" }).fill("Left stifle");
  await page.getByRole("textbox", { name: "Patient name" }).fill("Bruno");
  await page.getByRole("textbox", { name: "Body weight" }).fill("24");
  await tapRadio(page, "Left");
  await tapButton(page, "Save");
}

/** Starts on a project's detail screen, and ends on calibration. */
export async function importRadiograph(
  page: Page,
  radiograph: SyntheticRadiograph,
): Promise<CanvasDriver> {
  const image = radiograph.render();
  await importImage(page, { name: "tibia.png", mimeType: "image/png", buffer: encodePng(image) });
  await expectText(page, "Tap the marker ball");
  return createCanvasDriver(page, image.widthPx);
}

/** Starts on a project's detail screen, and ends on the planner. */
export async function importCalibratedRadiograph(
  page: Page,
  radiograph: SyntheticRadiograph,
): Promise<CanvasDriver> {
  const canvas = await importRadiograph(page, radiograph);
  await canvas.tap(radiograph.marker.centre);
  await tapRadio(page, `${radiograph.marker.diameterMm} mm`);
  await tapButton(page, "Set scale");
  await expect(page.getByRole("toolbar")).toBeVisible();
  return canvas;
}

/** Pinches until the visible `imagePoint` is at `screenPoint`, at `scale` points per pixel. */
export async function zoomCanvas(
  page: Page,
  canvas: CanvasDriver,
  target: { imagePoint: Point; screenPoint: ScreenPoint; scale: number },
): Promise<void> {
  const getFingerPoints = ({ x, y }: ScreenPoint, radiusPt: number): ScreenPoint[] => [
    { x: x - radiusPt, y },
    { x: x + radiusPt, y },
  ];
  const zoomFactor = target.scale / (await canvas.getScale());
  const startPoint = await canvas.convertToScreen(target.imagePoint);
  const touch = await startTouch(page, getFingerPoints(startPoint, PINCH_RADIUS_PT));
  await touch.moveTo(getFingerPoints(target.screenPoint, PINCH_RADIUS_PT * zoomFactor));
  await touch.release();
}
