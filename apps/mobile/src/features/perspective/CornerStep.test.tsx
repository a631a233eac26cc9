import type { Point } from "@kerf/planning";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { fireCanvasTouch, layoutCanvas } from "../../../../../dev/testing/canvasTouch";
import { IMAGE_FILE, renderAddImageSheet } from "../../../../../dev/testing/importFixture";
import { pressButton } from "../../../../../dev/testing/pressButton";
import { mockHardwareBack } from "../../../../../dev/testing/mockHardwareBack";
import type { PickedImage } from "../../services/imagePicker";
import { openStorage } from "../../storage";

const TOP_LEFT = { x: 50, y: 40 };
const TOP_RIGHT = { x: 250, y: 40 };
const BOTTOM_RIGHT = { x: 250, y: 160 };
const BOTTOM_LEFT = { x: 50, y: 160 };
const CLOCKWISE = [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT];

async function importLibraryImage(camera: PickedImage["camera"] = { focalLength35mm: 26 }) {
  const app = await renderAddImageSheet();
  app.services.imagePicker.setNextFile(IMAGE_FILE, "image/png", camera);
  await pressButton(/Choose from library/);
  await screen.findByTestId("radiograph-canvas");
  return app;
}

type App = Awaited<ReturnType<typeof importLibraryImage>>;

/** Lays the 300 × 200 px image out at one point per pixel, at (16, 16), and taps image pixels. */
async function tapCorners(corners: Point[]) {
  fireEvent(screen.getByTestId("bottom-panel"), "layout", {
    nativeEvent: { layout: { height: 100 } },
  });
  await layoutCanvas(332, 332);
  for (const { x, y } of corners) {
    await fireCanvasTouch("down", { x: x + 16, y: y + 16 });
    await fireCanvasTouch("up", { x: x + 16, y: y + 16 });
  }
}

async function confirmImage(app: App) {
  await pressButton("Use image");
  await waitFor(() => expect(app.getPathname()).toMatch(/calibrate$/));
  const result = (await openStorage(app.services)).getProjectPlans(app.projectId);
  return result.status === "ready" ? result.value.plans[0]?.image : undefined;
}

it("stores the rectangle as the source of a corrected photo", async () => {
  const app = await importLibraryImage();
  await tapCorners(CLOCKWISE);

  await pressButton("Straighten");

  expect(await confirmImage(app)).toMatchObject({
    sourceWidthPx: 200,
    sourceHeightPx: 120,
    isUncorrectedPhoto: false,
  });
});

it("marks a skipped photo as uncorrected", async () => {
  const app = await importLibraryImage();

  await pressButton("Skip");

  expect(await confirmImage(app)).toMatchObject({ sourceWidthPx: 300, isUncorrectedPhoto: true });
});

it("does not mark an image that is not a photo", async () => {
  const app = await importLibraryImage(null);
  await pressButton("Perspective");

  await pressButton("Cancel");

  expect((await confirmImage(app))?.isUncorrectedPhoto).toBe(false);
});

it("refuses crossed corners", async () => {
  await importLibraryImage();

  await tapCorners([TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT]);

  expect(screen.getByText("These corners do not fit")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Straighten" })).toBeDisabled();
});

it("corrects the original again when the corners are reopened", async () => {
  const app = await importLibraryImage();
  await tapCorners(CLOCKWISE);
  await pressButton("Straighten");
  await pressButton("Perspective");
  await tapCorners([]);

  await pressButton("Straighten");

  expect(await confirmImage(app)).toMatchObject({ sourceWidthPx: 200, sourceHeightPx: 120 });
});

it("returns from reopened corners to the crop on Android's back button", async () => {
  const pressHardwareBack = mockHardwareBack();
  await importLibraryImage(null);
  await pressButton("Perspective");

  await pressHardwareBack();

  expect(screen.getByRole("button", { name: "Use image" })).toBeOnTheScreen();
});

it("keeps the corners for a retry when writing fails", async () => {
  const app = await importLibraryImage();
  await tapCorners(CLOCKWISE);
  app.services.fileSystem.faults.failNthWrite(1);
  await pressButton("Straighten");
  await screen.findByText("Cannot straighten the photo");

  await pressButton("Straighten");

  expect((await confirmImage(app))?.sourceWidthPx).toBe(200);
});

it("deletes the temporary files when the user goes back", async () => {
  const { services } = await importLibraryImage();
  await tapCorners(CLOCKWISE);
  await pressButton("Straighten");
  await screen.findByText("Use image");

  await pressButton("Back");

  await waitFor(() =>
    expect(
      services.fileSystem.listFilePaths().filter((path) => path.startsWith("temporary/")),
    ).toEqual([]),
  );
});

it("asks before leaving the corners of a camera capture", async () => {
  const { services } = await renderAddImageSheet();
  services.imagePicker.setNextFile(IMAGE_FILE);
  await pressButton(/Take a photo/);
  await pressButton("Open camera");
  await screen.findByText("Straighten the photo");

  await pressButton("Back");

  expect(await screen.findByText("Discard this photo?")).toBeOnTheScreen();
});
