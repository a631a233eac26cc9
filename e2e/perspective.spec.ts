import { addPoints, computePerspectiveCorrection, type Point } from "@kerf/planning";
import type { Page } from "@playwright/test";

import { PREOP_TIBIA } from "../dev/radiographs/preopTibia";
import { TILTED_PHOTO } from "../dev/radiographs/tiltedPhoto";
import { createCanvasDriver } from "./support/canvas";
import { expect, test } from "./support/fixtures";
import { acceptDisclaimer, createProject, tapButton } from "./support/flows";
import { getCanvasLabel } from "./support/planner";

const EXPECTED_TPA_DEG = 26;
/** From the intercondylar eminence to the centre of the talus. */
const EXPECTED_LENGTH_MM = 180.54;
/** Each is 2 px long. Together they widen the rectangle and shorten it. */
const CORNER_ERRORS_PX = [
  { x: -1.6, y: 1.2 },
  { x: 1.6, y: 1.2 },
  { x: 1.6, y: -1.2 },
  { x: -1.6, y: -1.2 },
];
const TOUCHED_CORNERS = TILTED_PHOTO.corners.map((corner, index) =>
  addPoints(corner, CORNER_ERRORS_PX[index]!),
);
const CORRECTION = computePerspectiveCorrection({ ...TILTED_PHOTO, corners: TOUCHED_CORNERS })!;

/** Returns where a pixel of the radiograph lies in the straightened image. */
function convertToCorrectedPoint(radiographPoint: Point): Point {
  const { x, y } = TILTED_PHOTO.projectPoint(radiographPoint);
  const multiplyRow = (rowIndex: number) => {
    const [xFactor = 0, yFactor = 0, offset = 0] = CORRECTION.homographyMatrix.slice(3 * rowIndex);
    return xFactor * x + yFactor * y + offset;
  };
  return { x: multiplyRow(0) / multiplyRow(2), y: multiplyRow(1) / multiplyRow(2) };
}

async function readLabelValue(page: Page, pattern: RegExp): Promise<number> {
  const text = await getCanvasLabel(page, pattern).innerText();
  return Number(pattern.exec(text)?.[1]);
}

test("a photo tilted by 20° measures true once it is straightened", async ({ page }) => {
  const { landmarks, marker } = PREOP_TIBIA;
  await acceptDisclaimer(page);
  await createProject(page, "Test");
  await tapButton(page, "Add image");
  await tapButton(page, /^Choose from library/);
  await tapButton(page, "Photo of a film, tilted 20°");
  await expect(page.getByText("Straighten the photo")).toBeVisible();
  await createCanvasDriver(page, TILTED_PHOTO.widthPx).tap(...TOUCHED_CORNERS);
  await tapButton(page, "Straighten");
  await tapButton(page, "Use image");
  await page.waitForURL(/\/calibrate\?next=planner$/);

  // The detected ball ties the scale to the resampled pixels, not to `CORRECTION`.
  const canvas = createCanvasDriver(page, CORRECTION.widthPx);
  await canvas.tap(convertToCorrectedPoint(marker.centre));
  await page.getByRole("textbox", { name: "Real diameter of the ball" }).fill("25");
  await tapButton(page, "Set scale");
  await tapButton(page, "Line");
  await canvas.drag(
    convertToCorrectedPoint(landmarks.intercondylarEminence),
    convertToCorrectedPoint(landmarks.talusCentre),
  );
  const lengthMm = await readLabelValue(page, /^(\d{3}\.\d) mm$/);
  await tapButton(page, "Done");
  await tapButton(page, "Guides");
  await tapButton(page, /^TPA/);
  await canvas.tap(
    convertToCorrectedPoint(landmarks.cranialPlateau),
    convertToCorrectedPoint(landmarks.caudalPlateau),
    convertToCorrectedPoint(landmarks.intercondylarEminence),
    convertToCorrectedPoint(landmarks.talusCentre),
  );
  const tpaDeg = await readLabelValue(page, /^TPA ([\d.]+)°$/);

  expect(Math.abs(tpaDeg - EXPECTED_TPA_DEG)).toBeLessThanOrEqual(0.5);
  expect(Math.abs(lengthMm / EXPECTED_LENGTH_MM - 1)).toBeLessThanOrEqual(0.005);
});
