import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { acceptDisclaimer, tapButton, type ImageFile } from "./support/flows";
import { getCanvasLabel, openCalibratedPlanner } from "./support/planner";

async function importProject(page: Page, file: ImageFile): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, "Import project"),
  ]);
  await chooser.setFiles(file);
}

test("a shared bundle opens as a new project with its plan", async ({ page }) => {
  const canvas = await openCalibratedPlanner(page);
  await tapButton(page, "Line");
  await canvas.drag({ x: 200, y: 500 }, { x: 600, y: 500 });
  await tapButton(page, "Share");
  await page.getByRole("radio", { name: "Bundle" }).tap();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, /^Share bundle/i),
  ]);
  await page.goto("/");

  await importProject(page, await download.path());
  await page.getByRole("button", { name: /^Radiograph 1/ }).tap();

  await expect(getCanvasLabel(page, "40.0 mm")).toBeVisible();
});

test("a file that is not a zip gets a message that names the cause", async ({ page }) => {
  await acceptDisclaimer(page);

  await importProject(page, {
    name: "plan.zip",
    mimeType: "application/zip",
    buffer: Buffer.from("text"),
  });

  await expect(page.getByText(/not a complete zip file/)).toBeVisible();
});
