import { encodePng } from "../dev/radiographs/encodePng";
import { PREOP_TIBIA } from "../dev/radiographs/preopTibia";
import { createCanvasDriver } from "./support/canvas";
import { expect, test } from "./support/fixtures";
import { acceptDisclaimer, createProject, importImage, tapButton } from "./support/flows";
import { calibrateImage, getCanvasLabel, getImplantOutlines } from "./support/planner";

const MAX_TOUCH_COUNT = 16;
const CREST_POINT = { x: 253, y: 776 };
const CRANIAL_EXIT = { x: 356, y: 528 };
const CAUDAL_EXIT = { x: 512, y: 706 };

test("a calibrated tibia becomes a TPLO plan with a plate in at most 16 touches", async ({
  page,
}) => {
  const { landmarks } = PREOP_TIBIA;
  const image = PREOP_TIBIA.render();
  await acceptDisclaimer(page);
  await createProject(page, "Test");
  await importImage(page, { name: "tibia.png", mimeType: "image/png", buffer: encodePng(image) });
  const canvas = createCanvasDriver(page, image.widthPx);
  await calibrateImage(page, canvas, "25");
  let touchCount = 0;
  await page.exposeFunction("countTouch", () => (touchCount += 1));
  await page.evaluate("addEventListener('touchstart', () => countTouch(), { capture: true })");

  await tapButton(page, "Start");
  await canvas.tap(
    landmarks.cranialPlateau,
    landmarks.caudalPlateau,
    landmarks.intercondylarEminence,
    landmarks.talusCentre,
    landmarks.patellarTendonInsertion,
    CREST_POINT,
  );
  await tapButton(page, "Mark exits");
  await canvas.tap(CRANIAL_EXIT, CAUDAL_EXIT);
  await expect(page.getByText("Step 3 of 4 · Rotation")).toBeVisible();
  await tapButton(page, "Place plate");
  await tapButton(page, "Review plan");
  await tapButton(page, "Finish");

  await expect(page.getByRole("toolbar")).toBeVisible();
  await expect(getCanvasLabel(page, "TPA 5.0°")).toBeVisible();
  await expect(getImplantOutlines(page)).toHaveCount(1);
  expect(touchCount).toBeGreaterThan(0);
  expect(touchCount).toBeLessThanOrEqual(MAX_TOUCH_COUNT);
});
