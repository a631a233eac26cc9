import type { Locator, Page } from "@playwright/test";

/** A position in CSS pixels of the viewport. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Fingers that are on the screen. The index of a point identifies its finger. */
interface ActiveTouch {
  moveTo: (targetPoints: ScreenPoint[]) => Promise<void>;
  release: () => Promise<void>;
}

const MOVE_STEP_COUNT = 8;

/** A finger that lifts while moving starts a fling, during which Chromium discards the next tap. */
const PAUSE_BEFORE_RELEASE_MS = 150;

function interpolatePoint(start: ScreenPoint, end: ScreenPoint, fraction: number): ScreenPoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Presses one finger per point and holds them until `release`. */
export async function startTouch(page: Page, startPoints: ScreenPoint[]): Promise<ActiveTouch> {
  const session = await page.context().newCDPSession(page);
  let currentPoints = startPoints;

  async function dispatchTouchEvent(
    type: "touchStart" | "touchMove" | "touchEnd",
    points: ScreenPoint[],
  ): Promise<void> {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
    // Chromium coalesces the moves of one frame.
    await page.evaluate("new Promise(requestAnimationFrame)");
  }

  await dispatchTouchEvent("touchStart", startPoints);

  return {
    async moveTo(targetPoints) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const points = currentPoints.map((point, index) =>
          interpolatePoint(point, targetPoints[index] ?? point, step / MOVE_STEP_COUNT),
        );
        await dispatchTouchEvent("touchMove", points);
      }
      currentPoints = targetPoints;
    },
    async release() {
      await page.waitForTimeout(PAUSE_BEFORE_RELEASE_MS);
      await dispatchTouchEvent("touchEnd", []);
      await session.detach();
    },
  };
}

export async function tapPoint(page: Page, point: ScreenPoint): Promise<void> {
  await page.touchscreen.tap(point.x, point.y);
}

export async function dragFinger(page: Page, start: ScreenPoint, end: ScreenPoint): Promise<void> {
  const touch = await startTouch(page, [start]);
  await touch.moveTo([end]);
  await touch.release();
}

export async function pinchFingers(
  page: Page,
  centre: ScreenPoint,
  startDistancePx: number,
  endDistancePx: number,
): Promise<void> {
  const getFingerPoints = (distancePx: number): ScreenPoint[] => [
    { x: centre.x - distancePx / 2, y: centre.y },
    { x: centre.x + distancePx / 2, y: centre.y },
  ];
  const touch = await startTouch(page, getFingerPoints(startDistancePx));
  await touch.moveTo(getFingerPoints(endDistancePx));
  await touch.release();
}

export async function getCentrePoint(locator: Locator): Promise<ScreenPoint> {
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`locator must be visible, received ${String(locator)}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
