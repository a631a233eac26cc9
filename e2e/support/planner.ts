import { expect, type Locator, type Page } from "@playwright/test";

import { createCanvasDriver, type CanvasDriver } from "./canvas";
import { acceptDisclaimer, createProject, importImage, tapButton } from "./flows";
import { createGreyImage } from "./images";

const IMAGE_WIDTH_PX = 800;
const IMAGE_HEIGHT_PX = 1000;

/** Imports an 800 × 1000 px image into a new project, and ends on calibration. */
export async function openCalibration(page: Page): Promise<CanvasDriver> {
  await acceptDisclaimer(page);
  await createProject(page, "Test");
  await importImage(page, createGreyImage(IMAGE_WIDTH_PX, IMAGE_HEIGHT_PX));
  return createCanvasDriver(page, IMAGE_WIDTH_PX);
}

/** Starts on calibration, gives a 200 px line the length `lengthText`, and ends on the planner. */
export async function calibrateImage(
  page: Page,
  canvas: CanvasDriver,
  lengthText: string,
): Promise<void> {
  await canvas.drag({ x: 300, y: 200 }, { x: 500, y: 200 });
  await page.getByRole("textbox", { name: "Real length of the line" }).fill(lengthText);
  await tapButton(page, "Set scale");
  await expect(page.getByRole("toolbar")).toBeVisible();
}

/** Opens an 800 × 1000 px image at 0.1 mm per pixel in the planner. */
export async function openCalibratedPlanner(page: Page): Promise<CanvasDriver> {
  const canvas = await openCalibration(page);
  await calibrateImage(page, canvas, "20");
  return canvas;
}

export async function chooseImplant(page: Page, query: string, name: RegExp): Promise<void> {
  await tapButton(page, "Implant");
  await page.getByRole("searchbox").filter({ visible: true }).fill(query);
  await page.getByRole("dialog").getByRole("button", { name }).first().tap();
}

export function getCanvasLabel(page: Page, text: string | RegExp): Locator {
  return page
    .getByTestId("radiograph-canvas")
    .filter({ visible: true })
    .getByText(text, { exact: true });
}

/** Returns the translucent outline of each placed implant. */
export function getImplantOutlines(page: Page): Locator {
  return page.getByTestId("radiograph-canvas").locator("path[fill-rule=evenodd]");
}
