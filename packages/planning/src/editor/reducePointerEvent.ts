import type { PointerEvent } from "../display/displayTypes";
import { computeDistance, type Point } from "../geometry/point";
import { finishDrawGesture, updateDrawGesture } from "./drawGesture";
import {
  cancelGesture,
  type EditorEnvironment,
  type EditorState,
  type Gesture,
} from "./editorState";
import { finishSelectGesture, startSelectGesture, updateSelectGesture } from "./selectGesture";

const DRAG_THRESHOLD_PT = 4;

/** Turns one finger's events into a draft and, when it lifts, into at most one commit. */
export function reducePointerEvent(
  state: EditorState,
  event: PointerEvent,
  environment: EditorEnvironment,
): EditorState {
  if (event.type === "cancel") return cancelGesture(state);
  const { point, scale } = event;
  const { drawing } = state;

  if (event.type === "down") {
    if (drawing === null) return startSelectGesture(cancelGesture(state), point, scale);
    const gesture: Gesture = {
      kind: "draw",
      startPoint: point,
      currentPoint: point,
      isDragging: false,
    };
    return updateDrawGesture(state, drawing, gesture, scale, environment);
  }

  if (state.gesture === null) return state;
  const gesture = advanceGesture(state.gesture, point, scale);
  if (drawing === null) {
    const movedState = updateSelectGesture(state, gesture, environment);
    return event.type === "up" ? finishSelectGesture(movedState, gesture, scale) : movedState;
  }
  const movedState = updateDrawGesture(state, drawing, gesture, scale, environment);
  return event.type === "up" ? finishDrawGesture(movedState, drawing, gesture, scale) : movedState;
}

function advanceGesture(gesture: Gesture, currentPoint: Point, scale: number): Gesture {
  // The canvas reports only the taps of a panning finger, with its own threshold.
  if (gesture.kind === "pan") return gesture;
  const distancePt = computeDistance(gesture.startPoint, currentPoint) * scale;
  const isDragging = gesture.isDragging || distancePt >= DRAG_THRESHOLD_PT;
  return { ...gesture, currentPoint, isDragging };
}
