import { encodePng } from "../dev/radiographs/encodePng";
import { PREOP_TIBIA } from "../dev/radiographs/preopTibia";
import { createCanvasDriver } from "./support/canvas";
import { expect, test } from "./support/fixtures";
import { acceptDisclaimer, createProject, importImage, tapButton } from "./support/flows";
import { getCanvasLabel } from "./support/planner";

test("one tap on the 200 px ball makes a 400 px line read 50.0 mm", async ({ page }) => {
  const image = PREOP_TIBIA.render();
  await acceptDisclaimer(page);
  await createProject(page, "Test");
  await importImage(page, { name: "tibia.png", mimeType: "image/png", buffer: encodePng(image) });
  const canvas = createCanvasDriver(page, image.widthPx);

  const { centre } = PREOP_TIBIA.marker;
  await canvas.tap({ x: centre.x + 40, y: centre.y - 30 });
  await page.getByRole("radio", { name: "25 mm", exact: true }).tap();
  await tapButton(page, "Set scale");
  await tapButton(page, "Line");
  await canvas.drag({ x: 300, y: 500 }, { x: 700, y: 500 });

  await expect(getCanvasLabel(page, "50.0 mm")).toBeVisible();
});
