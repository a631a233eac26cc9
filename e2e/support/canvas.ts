import type { Point } from "@kerf/planning";
import { expect, type Page } from "@playwright/test";

import { dragFinger, tapPoint, type ScreenPoint } from "./touch";

/** Touches the canvas of the topmost screen by image pixel, at its current pan and zoom. */
export interface CanvasDriver {
  /** Returns the zoom in screen points per image pixel. */
  getScale: () => Promise<number>;
  convertToScreen: (point: Point) => Promise<ScreenPoint>;
  tap: (...points: Point[]) => Promise<void>;
  drag: (start: Point, end: Point) => Promise<void>;
}

export function createCanvasDriver(page: Page, imageWidthPx: number): CanvasDriver {
  const canvas = page.getByTestId("radiograph-canvas").filter({ visible: true }).last();

  /** The frame's path runs clockwise from the image's top left corner. */
  async function readProjection(): Promise<{ origin: ScreenPoint; scale: number }> {
    // A sheet that is still closing would take the touch.
    await expect(page.getByRole("dialog")).toHaveCount(0);
    const frame = canvas.getByTestId("radiograph-frame");
    await expect(frame).toHaveAttribute("d", /^M/);
    const pathData = (await frame.getAttribute("d")) ?? "";
    const [left = 0, top = 0, right = 0] = (pathData.match(/-?[\d.]+/g) ?? []).map(Number);
    const box = await canvas.boundingBox();
    if (box === null) throw new Error("radiograph-canvas must be visible");
    return { origin: { x: box.x + left, y: box.y + top }, scale: (right - left) / imageWidthPx };
  }

  async function convertToScreen({ x, y }: Point): Promise<ScreenPoint> {
    const { origin, scale } = await readProjection();
    return { x: origin.x + x * scale, y: origin.y + y * scale };
  }

  return {
    getScale: async () => (await readProjection()).scale,
    convertToScreen,
    async tap(...points) {
      for (const point of points) await tapPoint(page, await convertToScreen(point));
    },
    async drag(start, end) {
      await dragFinger(page, await convertToScreen(start), await convertToScreen(end));
    },
  };
}
