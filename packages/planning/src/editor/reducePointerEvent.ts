import type { PointerEvent } from "../display/displayTypes";
import { computeDistance, type Point } from "../geometry/point";
import { finishDrawGesture, updateDrawGesture } from "./drawGesture";
import {
  cancelGesture,
  type DrawGesture,
  type EditorEnvironment,
  type EditorState,
  type SelectGesture,
} from "./editorState";
import { finishSelectGesture, startSelectGesture, updateSelectGesture } from "./selectGesture";

export const DRAG_THRESHOLD_PT = 4;

/** Turns one finger's events into a draft and, when it lifts, into at most one commit. */
export function reducePointerEvent(
  state: EditorState,
  event: PointerEvent,
  environment: EditorEnvironment,
): EditorState {
  if (event.type === "cancel") return cancelGesture(state);
  const { type, point, scale } = event;
  const { drawing, gesture } = state;

  if (type === "down") {
    if (drawing === null) return startSelectGesture(cancelGesture(state), point, scale);
    const drawGesture: DrawGesture = {
      kind: "draw",
      startPoint: point,
      currentPoint: point,
      path: [point],
      scale,
    };
    return updateDrawGesture(state, drawing, drawGesture, environment);
  }
  if (gesture === null) return state;

  if (gesture.kind !== "draw") {
    const selectGesture = advanceSelectGesture(gesture, point, scale);
    const movedState = updateSelectGesture(state, selectGesture, environment);
    return type === "up" ? finishSelectGesture(movedState, selectGesture, scale) : movedState;
  }
  if (drawing === null) return cancelGesture(state);
  const drawGesture = { ...gesture, currentPoint: point, path: [...gesture.path, point] };
  return type === "up"
    ? finishDrawGesture(state, drawing, drawGesture, environment)
    : updateDrawGesture(state, drawing, drawGesture, environment);
}

function advanceSelectGesture(
  gesture: SelectGesture,
  currentPoint: Point,
  scale: number,
): SelectGesture {
  // The canvas reports only the taps of a panning finger, with its own threshold.
  if (gesture.kind === "pan") return gesture;
  const distancePt = computeDistance(gesture.startPoint, currentPoint) * scale;
  const isDragging = gesture.isDragging || distancePt >= DRAG_THRESHOLD_PT;
  return { ...gesture, currentPoint, isDragging };
}
