import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { PNG } from "pngjs";

import { createCanvasDriver } from "./support/canvas";
import { expect, test } from "./support/fixtures";
import { acceptDisclaimer, createProject, importImage, tapButton } from "./support/flows";
import { createGreyImage } from "./support/images";
import { chooseImplant, openCalibratedPlanner } from "./support/planner";

const RADIOGRAPH_COLOR = [96, 96, 96];
const MEASUREMENT_COLOR = [95, 220, 236];
const IMPLANT_COLOR = [63, 184, 201];
const BACKGROUND_COLOR = [0, 0, 0];

/** Opens a uniformly grey, uncalibrated image in the planner. */
async function openPlanner(page: Page, title: string, widthPx = 600, heightPx = 900) {
  await acceptDisclaimer(page);
  await createProject(page, title);
  await importImage(page, createGreyImage(widthPx, heightPx));
  await tapButton(page, "Skip");
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  return createCanvasDriver(page, widthPx);
}

async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, buttonName),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function sharePng(page: Page): Promise<{ fileName: string; png: PNG }> {
  await tapButton(page, "Share");
  const { fileName, bytes } = await downloadFile(page, "Share PNG");
  return { fileName, png: PNG.sync.read(bytes) };
}

function getImageId(page: Page): string | undefined {
  return /\/images\/([\w-]+)/.exec(page.url())?.[1];
}

/** Counts the pixels of `color` in the middle half of the width and the second quarter of the height. */
function countInnerPixels({ width, height, data }: PNG, color: number[]): number {
  let pixelCount = 0;
  for (let y = Math.round(height / 4); y < height / 2; y += 1) {
    for (let x = Math.round(width / 4); x < (3 * width) / 4; x += 1) {
      const offset = (y * width + x) * 4;
      if (color.every((channel, index) => data[offset + index] === channel)) pixelCount += 1;
    }
  }
  return pixelCount;
}

test("exports a measurement over the radiograph", async ({ page }) => {
  const canvas = await openPlanner(page, "Left stifle");
  await tapButton(page, "Line");
  await canvas.drag({ x: 200, y: 400 }, { x: 400, y: 400 });

  const { png } = await sharePng(page);

  expect(countInnerPixels(png, MEASUREMENT_COLOR)).toBeGreaterThan(500);
  expect(countInnerPixels(png, RADIOGRAPH_COLOR)).toBeGreaterThan(250_000);
});

test("exports the gap that a rotated segment leaves", async ({ page }) => {
  const canvas = await openPlanner(page, "Left stifle");
  await tapButton(page, "Circular cut");
  await canvas.drag({ x: 300, y: 450 }, { x: 300, y: 600 });
  await canvas.drag({ x: 300, y: 600 }, { x: 406, y: 556 });

  const { png } = await sharePng(page);

  expect(countInnerPixels(png, BACKGROUND_COLOR)).toBeGreaterThan(5000);
});

test("exports a wide image 2048 px wide", async ({ page }) => {
  await openPlanner(page, "Left stifle", 900, 100);

  const { png } = await sharePng(page);

  expect(png.width).toBe(2048);
});

test("gives a title with markup and emoji a safe file name", async ({ page }) => {
  await openPlanner(page, '<b>Röntgen</b> / "左" 🐕');

  const { fileName } = await sharePng(page);

  expect(fileName).toMatch(/^b-Röntgen-b-左_Preop_\d{4}-\d\d-\d\d\.png$/);
});

test("exports a plate", async ({ page }) => {
  await openCalibratedPlanner(page);
  await chooseImplant(page, "3.5 tplo", /TPLO plate/);

  const { png } = await sharePng(page);

  expect(countInnerPixels(png, IMPLANT_COLOR)).toBeGreaterThan(500);
});

test("exports a zip bundle", async ({ page }) => {
  await openPlanner(page, "Left stifle");
  await tapButton(page, "Share");
  await page.getByRole("radio", { name: "Bundle" }).tap();

  const { fileName, bytes } = await downloadFile(page, "Share bundle");

  expect(fileName).toMatch(/^Left-stifle_Project_[\d-]+\.zip$/);
  expect(bytes.subarray(0, 2).toString()).toBe("PK");
});

test("exports a PDF report", async ({ page }) => {
  await openPlanner(page, "Left stifle");
  await tapButton(page, "Share");
  await page.getByRole("radio", { name: "PDF" }).tap();

  const { fileName, bytes } = await downloadFile(page, "Share PDF");

  expect(fileName).toMatch(/^Left-stifle_Report_[\d-]+\.pdf$/);
  expect(bytes.subarray(0, 5).toString()).toBe("%PDF-");
});

test("exports a comparison side by side", async ({ page }) => {
  await openPlanner(page, "Left stifle");
  const preopId = getImageId(page);
  await tapButton(page, "Back");
  await page.waitForURL(/\/projects\//);
  const projectUrl = page.url();
  await importImage(page, createGreyImage(600, 900));
  const postopId = getImageId(page);
  await page.goto(`${projectUrl}/share?preopId=${preopId}&postopId=${postopId}&mode=sideBySide`);

  const png = PNG.sync.read((await downloadFile(page, "Share PNG")).bytes);

  expect(png.width).toBe(2048);
  expect(countInnerPixels(png, RADIOGRAPH_COLOR)).toBeGreaterThan(350_000);
});
