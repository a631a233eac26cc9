import { expect, test } from "./support/fixtures";
import { tapButton } from "./support/flows";
import { getCanvasLabel, openCalibratedPlanner } from "./support/planner";

test("acceptance 4: a horizontal and a vertical arm read 90.0°", async ({ page }) => {
  const canvas = await openCalibratedPlanner(page);

  await tapButton(page, "Angle");
  await canvas.tap({ x: 200, y: 200 }, { x: 200, y: 500 }, { x: 500, y: 500 });

  await expect(getCanvasLabel(page, "90.0°")).toBeVisible();
});

test("acceptance 8: of three shapes, two undos leave one and a redo two", async ({ page }) => {
  const canvas = await openCalibratedPlanner(page);
  for (const y of [200, 400, 600]) {
    await tapButton(page, "Line");
    await canvas.drag({ x: 200, y }, { x: 500, y });
    await tapButton(page, "Done");
  }
  const lengthLabels = getCanvasLabel(page, "30.0 mm");
  await expect(lengthLabels).toHaveCount(3);

  await tapButton(page, "Undo");
  await tapButton(page, "Undo");
  await expect(lengthLabels).toHaveCount(1);

  await tapButton(page, "Redo");
  await expect(lengthLabels).toHaveCount(2);
});
