import type { Point } from "@kerf/planning";
import type { Page } from "@playwright/test";
import { PNG } from "pngjs";

import { createCanvasDriver } from "./support/canvas";
import { expect, test } from "./support/fixtures";
import { acceptDisclaimer, createProject, importImage, tapButton } from "./support/flows";
import { dragFinger, getCentrePoint, pinchFingers } from "./support/touch";

const SIDE_PX = 800;
const QUADRANT_CENTRES = [
  { x: 200, y: 200 },
  { x: 600, y: 200 },
  { x: 200, y: 600 },
  { x: 600, y: 600 },
];
const PREOP_GREY_LEVELS = [200, 200, 40, 40];
const POSTOP_GREY_LEVELS = [240, 80, 160, 0];

/** `greyLevels` are in the order of `QUADRANT_CENTRES`. */
async function addQuadrantImage(page: Page, greyLevels: number[]): Promise<void> {
  const png = new PNG({ width: SIDE_PX, height: SIDE_PX });
  for (let index = 0; index < SIDE_PX * SIDE_PX; index += 1) {
    const isRight = index % SIDE_PX >= SIDE_PX / 2;
    const isBottom = index >= (SIDE_PX * SIDE_PX) / 2;
    const level = greyLevels[2 * Number(isBottom) + Number(isRight)] ?? 0;
    png.data.set([level, level, level, 255], 4 * index);
  }
  await importImage(page, { name: "a.png", mimeType: "image/png", buffer: PNG.sync.write(png) });
  await tapButton(page, "Back");
  await page.waitForURL(/\/projects\/[\w-]+$/);
}

async function openCompare(page: Page): Promise<void> {
  await acceptDisclaimer(page);
  await createProject(page, "Test");
  await addQuadrantImage(page, PREOP_GREY_LEVELS);
  await addQuadrantImage(page, POSTOP_GREY_LEVELS);
  await page
    .getByRole("button", { name: /^Options for/ })
    .last()
    .tap();
  await page.getByRole("radio", { name: "Postop" }).tap();
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).tap();
  await tapButton(page, "Compare");
}

/** Rounded to a multiple of 10, which absorbs the rounding of JPEG and of blending. */
async function readGreyLevel(page: Page, point: Point): Promise<number> {
  const { x, y } = await createCanvasDriver(page, SIDE_PX).convertToScreen(point);
  const screenshot = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  return 10 * Math.round(PNG.sync.read(screenshot).data.readUInt8(0) / 10);
}

async function expectQuadrants(page: Page, expectedGreyLevels: number[]): Promise<void> {
  await expect
    .poll(() => Promise.all(QUADRANT_CENTRES.map((point) => readGreyLevel(page, point))))
    .toEqual(expectedGreyLevels);
}

/** Returns the screen position of `percent` on the opacity slider. */
async function getSliderPoint(page: Page, percent: number): Promise<Point> {
  const box = await page.getByRole("slider", { name: "Postop opacity" }).boundingBox();
  if (box === null) throw new Error("the opacity slider must be visible");
  return { x: box.x + (box.width * percent) / 100, y: box.y + box.height / 2 };
}

async function dragOpacity(page: Page, startPercent: number, endPercent: number): Promise<void> {
  await dragFinger(
    page,
    await getSliderPoint(page, startPercent),
    await getSliderPoint(page, endPercent),
  );
  await expect(page.getByText(`${endPercent}%`, { exact: true })).toBeVisible();
}

async function alignMirrored(page: Page): Promise<void> {
  const canvas = createCanvasDriver(page, SIDE_PX);
  await tapButton(page, "Align");
  await page.getByText("First landmark", { exact: true }).waitFor();
  await canvas.tap({ x: 200, y: 200 }, { x: 200, y: 600 });
  await tapButton(page, "Next: postop");
  await canvas.tap({ x: 600, y: 200 }, { x: 600, y: 600 });
  await page.getByRole("switch", { name: "Postop is mirrored" }).tap();
  await tapButton(page, "Align images");
  await expect(page.getByText("Aligned", { exact: true })).toBeVisible();
  await page.waitForURL(/\/compare$/);
}

test("acceptance 11: Compare at 50% opacity shows both images overlaid", async ({ page }) => {
  await openCompare(page);

  await dragOpacity(page, 50, 0);
  await expectQuadrants(page, PREOP_GREY_LEVELS);
  await dragOpacity(page, 5, 100);
  await expectQuadrants(page, POSTOP_GREY_LEVELS);
  await dragOpacity(page, 95, 50);
  await expectQuadrants(page, [220, 140, 100, 20]);
});

test("a mirrored alignment is drawn after a restart", async ({ page }) => {
  await openCompare(page);
  await alignMirrored(page);

  await page.reload();

  await expectQuadrants(page, [140, 220, 20, 100]);
});

test("aligned images zoom together side by side", async ({ page }) => {
  await openCompare(page);
  await alignMirrored(page);
  await page.getByRole("radio", { name: "Side by side" }).tap();
  const postopCanvas = createCanvasDriver(page, SIDE_PX);
  const initialScale = await postopCanvas.getScale();

  const preopPane = page.getByTestId("radiograph-canvas").first();
  await pinchFingers(page, await getCentrePoint(preopPane), 60, 120);

  await expect.poll(postopCanvas.getScale).toBeCloseTo(2 * initialScale, 1);
});
