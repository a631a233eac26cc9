import { createDashedShape, createPolyline } from "../annotations/graphics";
import type { DisplayItem } from "../display/displayTypes";
import {
  createCalibrationEditorState,
  getCalibrationLine,
  reduceCalibrationEditor,
} from "../editor/calibrationEditor";
import { getDisplayedPlan, type EditorEnvironment, type EditorState } from "../editor/editorState";
import type { EditorAction } from "../editor/reduceEditor";
import type { Point } from "../geometry/point";
import type { PlanImage } from "../plan/imageSchema";
import type { LandmarkPair } from "./registration";

/** The two landmarks of an image are edited as the ends of a calibration line, which is never stored. */
export function createLandmarkEditorState(
  image: PlanImage,
  points: LandmarkPair | null,
  environment: EditorEnvironment,
): EditorState {
  const calibrationLine = points && {
    x1: points[0].x,
    y1: points[0].y,
    x2: points[1].x,
    y2: points[1].y,
  };
  return createCalibrationEditorState({ ...image, mmPerPx: 1, calibrationLine }, environment);
}

export function reduceLandmarkEditor(
  state: EditorState,
  action: EditorAction,
  environment: EditorEnvironment,
): EditorState {
  if (state.gesture?.kind !== "draw" || action.type !== "pointer" || action.event.type === "cancel")
    return reduceCalibrationEditor(state, action, environment);
  // The start follows the finger, so that a slide refines one landmark and never drags out a line.
  const gesture = { ...state.gesture, startPoint: action.event.point };
  return reduceCalibrationEditor({ ...state, gesture }, action, environment);
}

/** Returns the landmarks placed so far, in order. */
export function getLandmarkPoints(state: EditorState): readonly Point[] {
  if (state.drawing !== null) return state.drawing.placedPoints;
  const line = getCalibrationLine(state);
  return line === null ? [] : [line.start, line.end];
}

/** Numbers the landmarks, and joins them once both are placed. */
export function buildLandmarkItem(state: EditorState, color: string): DisplayItem {
  const points = getLandmarkPoints(state);
  const [line] = getDisplayedPlan(state).annotations;
  return {
    id: "landmarks",
    shapes: line ? [createDashedShape(line, [createPolyline(points)])] : [],
    labels: points.map((anchor, index) => ({
      text: String(index + 1),
      color,
      anchor,
      directionDeg: 180,
    })),
  };
}
