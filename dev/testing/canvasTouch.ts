import type { Point } from "@kerf/planning";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

/** The values of gesture-handler's `TouchEventType`, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

const FRAME_DURATION_MS = 17;

/** Delivers what is queued between the threads. Requires Jest's fake timers. */
export async function flushCanvasFrames(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(2 * FRAME_DURATION_MS));
}

/** Gives the canvas a size, which Jest never does, and waits for its image to load. */
export async function layoutCanvas(width: number, height: number): Promise<void> {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(screen.getByTestId("radiograph-canvas"), "layout", { nativeEvent: { layout } });
  await flushCanvasFrames();
}

/**
 * Sends a raw touch event, which `fireGestureHandler` cannot. `points` has every finger, in canvas
 * points. Every finger changes in a move or a cancellation; otherwise only the last one does.
 */
export async function fireCanvasTouch(
  type: keyof typeof TOUCH_EVENT_TYPES,
  ...points: Point[]
): Promise<void> {
  const allTouches = points.map(({ x, y }, id) => ({ id, x, y, absoluteX: x, absoluteY: y }));
  act(() => {
    DeviceEventEmitter.emit("onGestureHandlerEvent", {
      handlerTag: getByGestureTestId("canvas-gesture").handlerTag,
      state: State.BEGAN,
      eventType: TOUCH_EVENT_TYPES[type],
      allTouches,
      changedTouches: type === "down" || type === "up" ? allTouches.slice(-1) : allTouches,
    });
  });
  await flushCanvasFrames();
}
