import type { Point } from "@kerf/planning";
import type { Page } from "@playwright/test";
import { PNG } from "pngjs";

import { createCanvasDriver, type CanvasDriver } from "./support/canvas";
import { expect, test } from "./support/fixtures";
import { acceptDisclaimer, createProject, importImage, tapButton } from "./support/flows";
import { calibrateImage, getCanvasLabel } from "./support/planner";
import { pinchFingers } from "./support/touch";

const WIDTH_PX = 800;
const HEIGHT_PX = 1000;
const LIGHT_PIXEL = [200, 200, 200];
const DARK_PIXEL = [40, 40, 40];

/** Opens an image at 0.1 mm per pixel whose left half is light and whose right half is dark. */
async function openAsymmetricImage(page: Page): Promise<CanvasDriver> {
  const createHalfRow = (pixel: number[]) => Buffer.alloc(WIDTH_PX * 2, Buffer.of(...pixel, 255));
  const png = new PNG({ width: WIDTH_PX, height: HEIGHT_PX });
  png.data.fill(Buffer.concat([createHalfRow(LIGHT_PIXEL), createHalfRow(DARK_PIXEL)]));

  await acceptDisclaimer(page);
  await createProject(page, "Test");
  await importImage(page, { name: "a.png", mimeType: "image/png", buffer: PNG.sync.write(png) });
  const canvas = createCanvasDriver(page, WIDTH_PX);
  await calibrateImage(page, canvas, "20");
  return canvas;
}

/** Returns the red, green and blue that the screen shows at the image pixel `point`. */
async function readPixel(page: Page, canvas: CanvasDriver, point: Point): Promise<number[]> {
  const { x, y } = await canvas.convertToScreen(point);
  const clip = { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 };
  return [...PNG.sync.read(await page.screenshot({ clip })).data.subarray(0, 3)];
}

/** The line is cyan on a grey image. Anti-aliasing changes its exact colour. */
async function isLineAt(page: Page, canvas: CanvasDriver, point: Point): Promise<boolean> {
  const [red = 0, , blue = 0] = await readPixel(page, canvas, point);
  return blue - red > 50;
}

test("acceptance 3: Mirror flips the image and its line, and keeps the length", async ({
  page,
}) => {
  const canvas = await openAsymmetricImage(page);
  await tapButton(page, "Line");
  await canvas.drag({ x: 100, y: 500 }, { x: 250, y: 700 });
  await tapButton(page, "Done");
  await expect(getCanvasLabel(page, "25.0 mm")).toBeVisible();

  await tapButton(page, "Mirror");

  await expect(getCanvasLabel(page, "Mirrored")).toBeVisible();
  await expect.poll(() => readPixel(page, canvas, { x: 600, y: 900 })).toEqual(LIGHT_PIXEL);
  expect(await readPixel(page, canvas, { x: 130, y: 540 })).toEqual(DARK_PIXEL);
  expect(await isLineAt(page, canvas, { x: 670, y: 540 })).toBe(true);
  expect(await isLineAt(page, canvas, { x: 580, y: 660 })).toBe(true);
  await expect(getCanvasLabel(page, "25.0 mm")).toBeVisible();
});

test("a zoomed view stays on the same anatomy after Mirror", async ({ page }) => {
  const canvas = await openAsymmetricImage(page);
  await pinchFingers(page, await canvas.convertToScreen({ x: 250, y: 500 }), 60, 180);
  const before = await canvas.convertToScreen({ x: 250, y: 500 });

  await tapButton(page, "Mirror");

  await expect(getCanvasLabel(page, "Mirrored")).toBeVisible();
  const after = await canvas.convertToScreen({ x: 550, y: 500 });
  expect(after.x).toBeCloseTo((page.viewportSize()?.width ?? 0) - before.x, 0);
  expect(after.y).toBeCloseTo(before.y, 0);
});

test("an inverted image is also inverted in calibration", async ({ page }) => {
  const canvas = await openAsymmetricImage(page);
  await tapButton(page, "Adjust image");
  await tapButton(page, "Invert");

  await tapButton(page, "Calibrate");

  await page.waitForURL(/\/calibrate$/);
  await expect.poll(() => readPixel(page, canvas, { x: 200, y: 500 })).toEqual([55, 55, 55]);
});
