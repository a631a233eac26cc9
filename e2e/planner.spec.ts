import { expect, test } from "./support/fixtures";
import { tapButton } from "./support/flows";
import {
  calibrateImage,
  chooseImplant,
  getCanvasLabel,
  getImplantOutlines,
  openCalibratedPlanner,
  openCalibration,
} from "./support/planner";
import { pinchFingers, startTouch } from "./support/touch";

test("acceptance 2: a 400 px line reads 50.0 mm when 200 px is 25 mm", async ({ page }) => {
  const canvas = await openCalibration(page);
  await calibrateImage(page, canvas, "25");

  await tapButton(page, "Line");
  await canvas.drag({ x: 200, y: 500 }, { x: 600, y: 500 });

  await expect(getCanvasLabel(page, "50.0 mm")).toBeVisible();
});

test("acceptance 5: rotating a 24 mm cut by 10° shows a 4.2 mm chord", async ({ page }) => {
  const canvas = await openCalibratedPlanner(page);
  await tapButton(page, "Circular cut");
  await page.getByRole("switch", { name: "Snap to saw sizes" }).tap();
  await canvas.drag({ x: 400, y: 300 }, { x: 400, y: 535 });

  await canvas.drag({ x: 400, y: 540 }, { x: 441.68, y: 536.35 });

  await expect(page.getByLabel("Radius: 24.0 mm")).toBeVisible();
  await expect(page.getByLabel("Rotation: 10.0°")).toBeVisible();
  await expect(page.getByLabel("Chord: 4.2 mm")).toBeVisible();
});

test("acceptance 6: a plate on an uncalibrated image asks for calibration", async ({ page }) => {
  await openCalibration(page);
  await tapButton(page, "Skip");

  await chooseImplant(page, "tplo", /TPLO plate/);

  await expect(page.getByText("Calibrate this image first")).toBeVisible();
  await expect(getImplantOutlines(page)).toHaveCount(0);
});

test("acceptance 7: a 50 mm plate is 500 px long at 0.1 mm per pixel", async ({ page }) => {
  const canvas = await openCalibratedPlanner(page);

  await chooseImplant(page, "2.4 multi-hole 50 mm", /Multi-hole plate, 6 holes/);

  const heightPt = await getImplantOutlines(page).evaluate((path) => path.getBBox().height);
  expect(heightPt / (await canvas.getScale())).toBeCloseTo(500, 0);
});

test("acceptance 9: an autosaved plan is restored after a restart", async ({ page }) => {
  const canvas = await openCalibratedPlanner(page);
  await tapButton(page, "Line");
  await canvas.drag({ x: 100, y: 100 }, { x: 100, y: 500 });
  await tapButton(page, "Done");
  await tapButton(page, "Circular cut");
  await canvas.drag({ x: 450, y: 300 }, { x: 450, y: 480 });
  await canvas.drag({ x: 450, y: 480 }, { x: 540, y: 455.88 });
  await tapButton(page, "Done");
  await chooseImplant(page, "tplo", /TPLO plate/);
  await expect(getImplantOutlines(page)).toHaveCount(1);
  await expect(page.getByText("Calibrated · Saved")).toBeVisible();

  await page.reload();

  await expect(getCanvasLabel(page, "40.0 mm")).toBeVisible();
  await expect(getCanvasLabel(page, "R 18.0 mm")).toBeVisible();
  await expect(getCanvasLabel(page, "30.0° · 9.3 mm")).toBeVisible();
  await expect(getImplantOutlines(page)).toHaveCount(1);
});

test("a pinch in the line tool zooms and draws nothing", async ({ page }) => {
  const canvas = await openCalibratedPlanner(page);
  const initialScale = await canvas.getScale();
  await tapButton(page, "Line");

  await pinchFingers(page, await canvas.convertToScreen({ x: 400, y: 400 }), 60, 240);

  expect(await canvas.getScale()).toBeGreaterThan(initialScale * 1.5);
  await expect(page.getByRole("button", { name: "Undo" })).toBeDisabled();
});

test("recalibrating from the planner changes its measurements", async ({ page }) => {
  const canvas = await openCalibratedPlanner(page);
  await tapButton(page, "Line");
  await canvas.drag({ x: 200, y: 500 }, { x: 600, y: 500 });

  await tapButton(page, "Adjust image");
  await tapButton(page, "Calibrate");
  await page.getByRole("radio", { name: "30 mm" }).tap();
  await tapButton(page, "Set scale");

  await expect(getCanvasLabel(page, "60.0 mm")).toBeVisible();
});

test("the magnifier shows while a finger places a point", async ({ page }) => {
  const canvas = await openCalibratedPlanner(page);
  await tapButton(page, "Line");

  await startTouch(page, [await canvas.convertToScreen({ x: 400, y: 500 })]);

  await expect(page.getByTestId("magnifier")).toHaveCSS("opacity", "1");
});
