import type { Plan, Point } from "@kerf/planning";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { computeFitViewport } from "../../apps/mobile/src/features/canvas/viewport";
import { DOUBLE_TAP_TIMEOUT_MS } from "../../apps/mobile/src/features/guides/shell/DoubleTapGuard";
import { openStorage, type NewImage } from "../../apps/mobile/src/storage";
import { createServicesWithAcceptedDisclaimer } from "./acceptDisclaimer";
import { fireCanvasTouch, flushCanvasFrames, layoutCanvas } from "./canvasTouch";
import { renderApp } from "./renderApp";
import { seedImage, seedProject } from "./seedProject";

const IMAGE_SIZE = { width: 400, height: 500 };
const CANVAS_SIZE = { width: 400, height: 700 };
const PANEL_HEIGHT_PT = 100;

export const CALIBRATED_IMAGE: Partial<NewImage> = {
  mmPerPx: 0.1,
  calibrationLine: { x1: 100, y1: 50, x2: 300, y2: 50 },
};

interface RenderedEditor {
  app: ReturnType<typeof renderApp>;
  readStoredPlan: () => Promise<Plan>;
}

/** Opens `/images/<id><path>` for a stored 400 × 500 px image, with its canvas laid out. */
export async function renderEditor(
  path: string,
  image: Partial<NewImage> = {},
  otherImages: Partial<NewImage>[] = [],
): Promise<RenderedEditor> {
  const services = await createServicesWithAcceptedDisclaimer();
  const project = await seedProject(services);
  const size = { widthPx: IMAGE_SIZE.width, heightPx: IMAGE_SIZE.height };
  const imageId = (await seedImage(services, project.id, { ...size, ...image })).image.id;
  for (const otherImage of otherImages) await seedImage(services, project.id, otherImage);
  const app = renderApp({ services, initialUrl: `/images/${imageId}${path}` });

  const layout = { width: CANVAS_SIZE.width, height: PANEL_HEIGHT_PT };
  fireEvent(await screen.findByTestId("bottom-panel"), "layout", { nativeEvent: { layout } });
  await layoutCanvas(CANVAS_SIZE.width, CANVAS_SIZE.height);

  async function readStoredPlan(): Promise<Plan> {
    const result = (await openStorage(services)).getPlan(imageId);
    if (result.status !== "ready") throw new Error(`plan ${imageId} is ${result.status}`);
    return result.value;
  }
  return { app, readStoredPlan };
}

/** Converts an image pixel to a canvas point while the image is fitted. */
function convertImageToCanvas({ x, y }: Point): Point {
  const visibleSize = { ...CANVAS_SIZE, height: CANVAS_SIZE.height - PANEL_HEIGHT_PT };
  const { scale, offsetX, offsetY } = computeFitViewport({ imageSize: IMAGE_SIZE, visibleSize });
  return { x: x * scale + offsetX, y: y * scale + offsetY };
}

export async function dragOnImage(start: Point, end: Point): Promise<void> {
  await fireCanvasTouch("down", convertImageToCanvas(start));
  await fireCanvasTouch("move", convertImageToCanvas(end));
  await fireCanvasTouch("up", convertImageToCanvas(end));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await flushCanvasFrames();
}

/** Presses a guide's pinned action, which ignores touches just after it changes. */
export async function pressGuideAction(name: string): Promise<void> {
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressButton(name);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
