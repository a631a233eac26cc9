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

export type CalibrationLine = Pick<Calibration, "start" | "end">;
export type CalibrationAction = EditorAction | { type: "setLine"; line: CalibrationLine };

/** The calibration line is edited as the only annotation of a scratch plan that has no scale. */
export function createCalibrationEditorState(
  image: PlanImage,
  environment: EditorEnvironment,
): EditorState {
  const state = createEditorState(
    createEmptyPlan({ ...image, mmPerPx: null, calibrationLine: null }),
  );
  const calibration = getCalibration(image);
  return activateLine(calibration ? setLine(state, calibration, environment) : state, environment);
}

export function reduceCalibrationEditor(
  state: EditorState,
  action: CalibrationAction,
  environment: EditorEnvironment,
): EditorState {
  const nextState =
    action.type === "setLine"
      ? setLine(state, action.line, environment)
      : reduceEditor(state, action, environment);
  return activateLine(nextState, environment);
}

export function getCalibrationLine(state: EditorState): CalibrationLine | null {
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

function setLine(
  state: EditorState,
  { start, end }: CalibrationLine,
  environment: EditorEnvironment,
): EditorState {
  const plan = createEmptyPlan(state.history.present.image);
  const line = createLine(start, end, {
    ...createEditContext(state, environment),
    base: createAnnotationBase(plan, environment.createId(), "measurement", environment),
    fragmentId: environment.createId(),
    isSawSnappingEnabled: environment.isSawSnappingEnabled,
  });
  return createEditorState(applyAnnotationEdit(plan, line));
}
