import { createLine } from "../annotations/line";
import { getCalibration, type Calibration } from "../plan/calibration";
import { applyAnnotationEdit } from "../plan/editPlan";
import type { PlanImage } from "../plan/imageSchema";
import { createEmptyPlan } from "../plan/planSchema";
import {
  createAnnotationBase,
  createEditContext,
  createEditorState,
  getDisplayedPlan,
  type EditorEnvironment,
  type EditorState,
} from "./editorState";
import { reduceEditor, type EditorAction } from "./reduceEditor";

/** The calibration line is edited as the only annotation of a scratch plan that has no scale. */
export function createCalibrationEditorState(
  image: PlanImage,
  environment: EditorEnvironment,
): EditorState {
  let plan = createEmptyPlan({ ...image, mmPerPx: null, calibrationLine: null });
  const calibration = getCalibration(image);
  if (calibration !== null) {
    const line = createLine(calibration.start, calibration.end, {
      ...createEditContext(createEditorState(plan), environment),
      base: createAnnotationBase(plan, environment.createId(), "measurement", environment),
      fragmentId: environment.createId(),
      isSawSnappingEnabled: environment.isSawSnappingEnabled,
    });
    plan = applyAnnotationEdit(plan, line);
  }
  return activateLine(createEditorState(plan), environment);
}

export function reduceCalibrationEditor(
  state: EditorState,
  action: EditorAction,
  environment: EditorEnvironment,
): EditorState {
  return activateLine(reduceEditor(state, action, environment), environment);
}

export function getCalibrationLine(state: EditorState): Pick<Calibration, "start" | "end"> | null {
  const [line] = getDisplayedPlan(state).annotations;
  return line?.kind === "line" ? { start: line.points[0], end: line.points[1] } : null;
}

/** Keeps the line selected, or the line tool active while there is none. */
function activateLine(state: EditorState, environment: EditorEnvironment): EditorState {
  if (state.selection !== null || state.drawing !== null) return state;
  const [line] = state.history.present.annotations;
  const action: EditorAction = line
    ? { type: "selectAnnotation", annotationId: line.id }
    : { type: "selectTool", tool: "line" };
  return reduceEditor(state, action, environment);
}
