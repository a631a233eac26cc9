import type { Point } from "@kerf/planning";

import {
  type CanvasLayout,
  convertScreenToImage,
  panViewport,
  pinchViewport,
  type PointPair,
  type Viewport,
} from "./viewport";

const TAP_TOLERANCE_PT = 8;

interface Touch extends Point {
  id: number;
}

export interface TouchInput {
  type: "down" | "move" | "up" | "cancel";
  /** Includes the fingers that an "up" lifts. */
  allTouches: readonly Touch[];
  changedTouches: readonly Touch[];
}

interface OneFingerState {
  kind: "oneFinger";
  start: Point;
  startViewport: Viewport;
  isTap: boolean;
}

/** "idle" also covers the finger that remains after a pinch. */
export type TouchState =
  | { kind: "idle" }
  | OneFingerState
  | { kind: "pinch"; startPoints: PointPair; startViewport: Viewport };

/** One-finger input. `point` is in image pixels and `scale` in points per pixel. */
export type FingerEvent =
  | { type: "down" | "move"; point: Point; scale: number }
  | { type: "up"; point: Point; scale: number; isTap: boolean }
  | { type: "cancel" };

export interface TouchContext {
  viewport: Viewport;
  layout: CanvasLayout;
  /** Whether the JS thread has answered the current finger's "down" with "pan". */
  isPanning: boolean;
}

export interface TouchResult {
  state: TouchState;
  viewport?: Viewport;
  event?: FingerEvent;
}

function listRemainingTouches({ type, allTouches, changedTouches }: TouchInput): readonly Touch[] {
  "worklet";
  if (type === "cancel") return [];
  if (type !== "up") return allTouches;
  return allTouches.filter(({ id }) => !changedTouches.some((lifted) => lifted.id === id));
}

function continueOneFinger(
  previousState: OneFingerState,
  type: "move" | "up",
  touch: Point,
  { viewport, layout, isPanning }: TouchContext,
): TouchResult {
  "worklet";
  const { start, startViewport } = previousState;
  const distancePt = Math.hypot(touch.x - start.x, touch.y - start.y);
  const isTap = previousState.isTap && distancePt <= TAP_TOLERANCE_PT;
  const position = { point: convertScreenToImage(touch, viewport), scale: viewport.scale };
  if (type === "up") return { state: { kind: "idle" }, event: { type, ...position, isTap } };

  const state = { ...previousState, isTap };
  if (!isPanning) return { state, event: { type, ...position } };
  if (isTap) return { state };
  return { state, viewport: panViewport(startViewport, start, touch, layout) };
}

/** Turns one touch event into the next state and, at most, a viewport and an event for the editor. */
export function reduceTouchInput(
  state: TouchState,
  input: TouchInput,
  context: TouchContext,
): TouchResult {
  "worklet";
  const { viewport, layout } = context;
  const [first, second] = listRemainingTouches(input);
  const cancelEvent = state.kind === "oneFinger" ? ({ type: "cancel" } as const) : undefined;

  if (first && second) {
    if (state.kind === "pinch" && input.type === "move") {
      const { startViewport, startPoints } = state;
      return {
        state,
        viewport: pinchViewport(startViewport, startPoints, [first, second], layout),
      };
    }
    return {
      state: { kind: "pinch", startPoints: [first, second], startViewport: viewport },
      event: cancelEvent,
    };
  }
  if (first && input.type === "down") {
    return {
      state: { kind: "oneFinger", start: first, startViewport: viewport, isTap: true },
      event: { type: "down", point: convertScreenToImage(first, viewport), scale: viewport.scale },
    };
  }
  const [touch] = input.changedTouches;
  if (state.kind === "oneFinger" && touch && (input.type === "move" || input.type === "up")) {
    return continueOneFinger(state, input.type, touch, context);
  }
  return { state: { kind: "idle" }, event: cancelEvent };
}
