import { computeDistance, type Point, type PointerEvent } from "@kerf/planning";

import type { FingerEvent } from "./touchTracking";

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_TOLERANCE_PT = 32;

/** Returning "pan" for a "down" gives that finger to the viewport. Other results are ignored. */
export type PointerEventHandler = (event: PointerEvent) => "edit" | "pan" | void;

interface PointerHandlers {
  onPointerEvent?: PointerEventHandler;
  /** Undefined while a double tap has no meaning. */
  onDoubleTap?: () => void;
}

interface PointerDispatcher {
  setHandlers: (handlers: PointerHandlers) => void;
  /** Calls `onPanStart` when `event` is a "down" whose finger is to pan. */
  dispatchEvent: (event: FingerEvent, onPanStart: () => void) => void;
}

/**
 * Returns the JS-thread half of one-finger input. The UI thread keeps sending moves until the
 * decision to pan reaches it, so they are filtered here too.
 */
export function createPointerDispatcher(): PointerDispatcher {
  let currentHandlers: PointerHandlers = {};
  let isPanning = false;
  let canDoubleTap = false;
  let previousTap: { point: Point; timeMs: number } | null = null;

  function detectDoubleTap(point: Point, scale: number): boolean {
    const timeMs = Date.now();
    const isDoubleTap =
      previousTap !== null &&
      timeMs - previousTap.timeMs <= DOUBLE_TAP_INTERVAL_MS &&
      computeDistance(previousTap.point, point) * scale <= DOUBLE_TAP_TOLERANCE_PT;
    previousTap = isDoubleTap ? null : { point, timeMs };
    return isDoubleTap;
  }

  function setHandlers(handlers: PointerHandlers): void {
    currentHandlers = handlers;
  }

  function dispatchEvent(event: FingerEvent, onPanStart: () => void): void {
    const { onPointerEvent, onDoubleTap } = currentHandlers;
    switch (event.type) {
      case "down":
        // Read at touch down, so that the tap that completes a shape never starts a double tap.
        canDoubleTap = onDoubleTap !== undefined;
        isPanning = onPointerEvent === undefined || onPointerEvent(event) === "pan";
        if (isPanning) onPanStart();
        break;
      case "move":
        if (!isPanning) onPointerEvent?.(event);
        break;
      case "up": {
        const { point, scale, isTap } = event;
        onPointerEvent?.(isPanning && !isTap ? { type: "cancel" } : { type: "up", point, scale });
        if (!isTap || !canDoubleTap) previousTap = null;
        else if (detectDoubleTap(point, scale)) onDoubleTap?.();
        break;
      }
      case "cancel":
        previousTap = null;
        onPointerEvent?.(event);
        break;
    }
  }

  return { setHandlers, dispatchEvent };
}
