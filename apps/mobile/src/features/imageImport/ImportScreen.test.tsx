import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { fireCanvasTouch, layoutCanvas } from "../../../../../dev/testing/canvasTouch";
import {
  chooseLibraryFile,
  IMAGE_FILE,
  renderAddImageSheet,
} from "../../../../../dev/testing/importFixture";
import { pressButton } from "../../../../../dev/testing/pressButton";
import { openStorage } from "../../storage";

async function renderCropScreen(imageNames: string[] = []) {
  const app = await renderAddImageSheet(imageNames);
  await chooseLibraryFile(app.services);
  await screen.findByText("Use image");
  return app;
}

type App = Awaited<ReturnType<typeof renderCropScreen>>;

async function confirmImage(app: App) {
  await pressButton("Use image");
  await waitFor(() => expect(app.getPathname()).toMatch(/calibrate$/));
  const result = (await openStorage(app.services)).getProjectPlans(app.projectId);
  return result.status === "ready" ? result.value.plans.at(-1)?.image : undefined;
}

function listTemporaryFiles({ services }: App) {
  return services.fileSystem.listFilePaths().filter((path) => path.startsWith("temporary/"));
}

function slideRotation(rotationDeg: number) {
  fireEvent(screen.getByLabelText("Free rotation"), "valueChange", rotationDeg + 180);
}

/** Lays the 300 × 200 px image out at one point per pixel, with its top left corner at (16, 16). */
const layoutImageAtFullSize = () => layoutCanvas(332, 232);

it("stores an uncalibrated image with the project's limb side", async () => {
  expect(await confirmImage(await renderCropScreen())).toMatchObject({
    name: "Radiograph 1",
    phase: "preop",
    limbSide: "right",
    widthPx: 300,
    heightPx: 200,
    mmPerPx: null,
  });
});

it("continues to the calibration of the new image", async () => {
  const app = await renderCropScreen();

  const image = await confirmImage(app);

  expect(app.getPathnameWithParams()).toBe(`/images/${image?.id}/calibrate?next=planner`);
});

it("skips a default name that is in use", async () => {
  expect((await confirmImage(await renderCropScreen(["Radiograph 2"])))?.name).toBe("Radiograph 3");
});

it("stores a quarter turn followed by a mirror", async () => {
  const app = await renderCropScreen();

  await pressButton("Turn right");
  await pressButton("Mirror");

  expect(await confirmImage(app)).toMatchObject({
    mirrored: true,
    rotationDeg: -90,
    widthPx: 200,
    heightPx: 300,
  });
});

it("crops with a corner handle", async () => {
  const app = await renderCropScreen();
  await layoutImageAtFullSize();

  await fireCanvasTouch("down", { x: 16, y: 16 });
  await fireCanvasTouch("move", { x: 116, y: 66 });
  await fireCanvasTouch("up", { x: 116, y: 66 });

  expect((await confirmImage(app))?.cropRect).toEqual({ x: 100, y: 50, w: 200, h: 150 });
});

it("restores the crop when a second finger cancels the drag", async () => {
  const app = await renderCropScreen();
  await layoutImageAtFullSize();

  await fireCanvasTouch("down", { x: 16, y: 16 });
  await fireCanvasTouch("move", { x: 116, y: 66 });
  await fireCanvasTouch("down", { x: 116, y: 66 }, { x: 200, y: 150 });

  expect((await confirmImage(app))?.cropRect).toEqual({ x: 0, y: 0, w: 300, h: 200 });
});

it("snaps to 90° with one haptic feedback", async () => {
  const { services } = await renderCropScreen();

  [80, 88, 89, 92].forEach(slideRotation);

  expect(screen.getByLabelText(/Type a value/)).toHaveTextContent("90.0°");
  expect(services.haptics.feedbackCount).toBe(1);
});

it("steps to an angle inside the snap range", async () => {
  await renderCropScreen();

  await pressButton("Increase Rotation");

  expect(screen.getByLabelText(/Type a value/)).toHaveTextContent("1.0°");
});

it("resets the orientation", async () => {
  const app = await renderCropScreen();
  slideRotation(30);
  await pressButton("Mirror");

  await pressButton("Reset");

  expect(await confirmImage(app)).toMatchObject({ mirrored: false, rotationDeg: 0, widthPx: 300 });
});

it("keeps the edit for a retry when saving fails", async () => {
  const app = await renderCropScreen();
  await pressButton("Turn left");
  app.services.fileSystem.faults.failNthWrite(1);
  await pressButton("Use image");
  await screen.findByText("Cannot save image");

  expect((await confirmImage(app))?.rotationDeg).toBe(-90);
});

it("deletes the source when the user goes back", async () => {
  const app = await renderCropScreen();
  expect(listTemporaryFiles(app)).toHaveLength(1);

  await pressButton("Back");

  await waitFor(() => expect(listTemporaryFiles(app)).toEqual([]));
});

it("offers another image after an unreadable file", async () => {
  const { services } = await renderAddImageSheet();
  await chooseLibraryFile(services, Uint8Array.of(1, 2, 3));
  await screen.findByText("Cannot open image");

  await pressButton("Choose another image");
  services.imagePicker.setNextFile(IMAGE_FILE);
  fireEvent.press((await screen.findAllByText("Choose from library")).at(-1)!);

  expect(await screen.findByText("Use image")).toBeOnTheScreen();
});

it("returns to the project when opened by a link", async () => {
  const { projectId, restart } = await renderAddImageSheet();

  const app = restart(`/projects/${projectId}/import`);

  await screen.findByText("No images yet");
  expect(app.getPathname()).toBe(`/projects/${projectId}`);
});
