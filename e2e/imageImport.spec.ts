import type { Page } from "@playwright/test";
import { PNG } from "pngjs";

import { createCanvasDriver } from "./support/canvas";
import { expect, test } from "./support/fixtures";
import { acceptDisclaimer, createProject, tapButton } from "./support/flows";

const RED = [255, 0, 0];
const GREEN = [0, 255, 0];
const BLUE = [0, 0, 255];
const WHITE = [255, 255, 255];

/** Returns a PNG whose quadrants are red, green (top) and blue, white (bottom). */
function createQuadrantPng(width: number, height: number): Buffer {
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y += 1) {
    const [leftColor, rightColor] = y < height / 2 ? [RED, GREEN] : [BLUE, WHITE];
    for (let x = 0; x < width; x += 1) {
      png.data.set([...(x < width / 2 ? leftColor : rightColor), 255], (y * width + x) * 4);
    }
  }
  return PNG.sync.write(png);
}

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  await tapButton(page, /^Choose from library/);
  await page
    .locator("dialog input")
    .setInputFiles({ name: "a.png", mimeType: "image/png", buffer });
}

function listImageFiles(page: Page): Promise<string[]> {
  return page.evaluate<string[]>(
    `kerfStorage.listFilePaths().filter((path) => !path.endsWith(".json"))`,
  );
}

/** Confirms the crop, then returns the stored file's size and its corner colours in reading order. */
async function confirmImage(page: Page) {
  await tapButton(page, "Use image");
  await expect(page).toHaveURL(/\/calibrate\?next=planner$/);
  const processedPath = (await listImageFiles(page)).find((path) => path.includes("-processed"));
  const bytes = await page.evaluate<number[]>(`new Promise((resolve) => {
    indexedDB.open("kerf").onsuccess = ({ target: { result: database } }) => {
      const request = database.transaction("files").objectStore("files").get("${processedPath}");
      request.onsuccess = async () => resolve([...new Uint8Array(await request.result.arrayBuffer())]);
    };
  })`);
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  const cornerIndices = [0, width - 1, (height - 1) * width, height * width - 1];
  const corners = cornerIndices.map((index) => [...data.subarray(index * 4, index * 4 + 3)]);
  return { width, height, corners };
}

test.beforeEach(async ({ page }) => {
  await acceptDisclaimer(page);
  await createProject(page, "Import");
  await tapButton(page, "Add image");
});

test("downscales a large image to 4096 px", async ({ page }) => {
  await chooseFile(page, createQuadrantPng(5120, 400));

  expect(await confirmImage(page)).toEqual({
    width: 4096,
    height: 320,
    corners: [RED, GREEN, BLUE, WHITE],
  });
});

test("mirrors a turned image left to right as it is seen", async ({ page }) => {
  await chooseFile(page, createQuadrantPng(600, 400));
  await tapButton(page, "Turn right");
  await tapButton(page, "Mirror");

  expect(await confirmImage(page)).toEqual({
    width: 400,
    height: 600,
    corners: [RED, BLUE, GREEN, WHITE],
  });
});

test("crops to the frame after a handle is dragged", async ({ page }) => {
  await chooseFile(page, createQuadrantPng(600, 400));

  await createCanvasDriver(page, 600).drag({ x: 0, y: 200 }, { x: 400, y: 200 });

  const { width, ...image } = await confirmImage(page);
  expect(Math.abs(width - 200)).toBeLessThanOrEqual(2);
  expect(image).toEqual({ height: 400, corners: [GREEN, GREEN, WHITE, WHITE] });
});

test("rejects an unreadable file and leaves nothing behind", async ({ page }) => {
  await chooseFile(page, Buffer.from("not an image"));

  await expect(page.getByText("Cannot open image")).toBeVisible();
  expect(await listImageFiles(page)).toEqual([]);
});

test("leaves nothing behind when the crop is cancelled", async ({ page }) => {
  await chooseFile(page, createQuadrantPng(600, 400));
  await expect(page.getByRole("button", { name: "Use image" })).toBeVisible();

  await tapButton(page, "Back");

  await expect.poll(() => listImageFiles(page)).toEqual([]);
});

test("keeps the library available when the camera is denied", async ({ page }) => {
  await tapButton(page, /^Take a photo/);
  await tapButton(page, "Open camera");
  await tapButton(page, "Deny access from now on");
  await tapButton(page, /^Take a photo/);
  await expect(page.getByText("Camera access is off")).toBeVisible();

  await chooseFile(page, createQuadrantPng(600, 400));

  await expect(page.getByRole("button", { name: "Use image" })).toBeVisible();
});
