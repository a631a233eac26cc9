import type { Implant } from "@kerf/shared";

import type { HandleMode } from "../annotations/definition";
import type { PointerEvent } from "../display/displayTypes";
import { transformPoints } from "../geometry/matrix";
import type { Point } from "../geometry/point";
import { solveGuides } from "../guides/solveGuides";
import { applyAnnotationEdit, deleteAnnotation, findAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { computeReorientationMatrix } from "../plan/reorientPlan";
import { finishDrawing } from "./drawGesture";
import {
  cancelGesture,
  commitPlan,
  selectAnnotation,
  type EditorEnvironment,
  type EditorState,
} from "./editorState";
import { redoHistory, undoHistory, type History } from "./history";
import { duplicateImplant, placeImplant } from "./implantActions";
import { reducePointerEvent } from "./reducePointerEvent";
import { editSelection, nudgeSelection, type CreateEdit } from "./selectionEdits";
import { MIN_OUTLINE_POINT_COUNT, type Tool } from "./tools";

export type EditorAction =
  | { type: "pointer"; event: PointerEvent }
  | { type: "selectTool"; tool: Tool }
  | { type: "selectAnnotation"; annotationId: string | null }
  | { type: "setHandleMode"; handleMode: HandleMode }
  /** Closes a tapped outline. `scale` is in screen points per image pixel. */
  | { type: "finishOutline"; scale: number }
  | { type: "setHidden"; annotationId: string; isHidden: boolean }
  | { type: "editSelection"; createEdit: CreateEdit }
  | { type: "nudgeSelection"; offset: Point }
  | { type: "deleteSelection" }
  | { type: "placeImplant"; implant: Implant; centre: Point }
  | { type: "duplicateImplant" }
  | { type: "selectHole"; holeIndex: number | null }
  | { type: "replacePlan"; plan: Plan }
  /** Replaces the result of the last undo step, without adding one. */
  | { type: "amendPlan"; plan: Plan }
  | { type: "undo" }
  | { type: "redo" };

export function reduceEditor(
  state: EditorState,
  action: EditorAction,
  environment: EditorEnvironment,
): EditorState {
  switch (action.type) {
    case "pointer":
      return reducePointerEvent(state, action.event, environment);
    case "selectTool":
      return selectTool(state, action.tool, environment);
    case "selectAnnotation":
      return selectAnnotation(state, action.annotationId);
    case "setHandleMode":
      return setHandleMode(state, action.handleMode);
    case "finishOutline":
      return finishOutline(state, action.scale, environment);
    case "setHidden":
      return setHidden(state, action.annotationId, action.isHidden);
    case "editSelection":
      return editSelection(state, action.createEdit, environment);
    case "nudgeSelection":
      return nudgeSelection(state, action.offset, environment);
    case "deleteSelection":
      return deleteSelection(state);
    case "placeImplant":
      return placeImplant(state, action.implant, action.centre, environment);
    case "duplicateImplant":
      return duplicateImplant(state, environment);
    case "selectHole":
      return {
        ...state,
        selection: state.selection && { ...state.selection, holeIndex: action.holeIndex },
      };
    case "replacePlan":
      return replacePlan(state, action.plan);
    case "amendPlan":
      return { ...state, history: { ...state.history, present: action.plan } };
    case "undo":
      return undoPlacedPoint(state) ?? restoreHistory(state, undoHistory(state.history));
    case "redo":
      return restoreHistory(state, redoHistory(state.history));
  }
}

function selectTool(state: EditorState, tool: Tool, environment: EditorEnvironment): EditorState {
  const deselectedState = selectAnnotation(state, null);
  if (tool === "select") return deselectedState;
  const ids = { annotationId: environment.createId(), fragmentId: environment.createId() };
  return { ...deselectedState, drawing: { tool, ...ids, placedPoints: [], isRejected: false } };
}

function setHandleMode(state: EditorState, handleMode: HandleMode): EditorState {
  const selection = state.selection && { ...state.selection, handleMode, handleId: null };
  return { ...cancelGesture(state), selection };
}

function finishOutline(
  state: EditorState,
  scale: number,
  environment: EditorEnvironment,
): EditorState {
  const { drawing } = state;
  if (drawing?.tool !== "freeCut" || drawing.placedPoints.length < MIN_OUTLINE_POINT_COUNT)
    return state;
  return finishDrawing(state, drawing, drawing.placedPoints, scale, environment);
}

function setHidden(state: EditorState, annotationId: string, isHidden: boolean): EditorState {
  const plan = state.history.present;
  const annotation = findAnnotation(plan, annotationId);
  if (annotation === undefined || annotation.isHidden === isHidden) return state;
  const hiddenState = commitPlan(
    state,
    applyAnnotationEdit(plan, { annotation: { ...annotation, isHidden } }),
  );
  return state.selection?.annotationId === annotationId
    ? selectAnnotation(hiddenState, null)
    : hiddenState;
}

function deleteSelection(state: EditorState): EditorState {
  if (state.selection === null) return state;
  const { present } = state.history;
  const remainingPlan = deleteAnnotation(present, state.selection.annotationId);
  const isCutDeleted = remainingPlan.fragments !== present.fragments;
  const plan = isCutDeleted ? solveGuides(present, remainingPlan) : remainingPlan;
  return selectAnnotation(commitPlan(state, plan), null);
}

function undoPlacedPoint(state: EditorState): EditorState | null {
  const { drawing } = state;
  if (drawing === null || drawing.placedPoints.length === 0) return null;
  const placedPoints = drawing.placedPoints.slice(0, -1);
  return { ...cancelGesture(state), drawing: { ...drawing, placedPoints, isRejected: false } };
}

/** The points of an unfinished drawing stay on their anatomy if `plan` is mirrored or cropped. */
function replacePlan(state: EditorState, plan: Plan): EditorState {
  const { drawing, history } = state;
  const matrix = computeReorientationMatrix(history.present.image, plan.image);
  return {
    ...discardStaleInput(commitPlan(state, plan)),
    drawing: drawing && { ...drawing, placedPoints: transformPoints(matrix, drawing.placedPoints) },
  };
}

function restoreHistory(state: EditorState, history: History<Plan>): EditorState {
  return discardStaleInput({ ...cancelGesture(state), history });
}

/** Drops the placed points, and a selection whose annotation the new plan lacks. */
function discardStaleInput(state: EditorState): EditorState {
  const { selection, drawing, history } = state;
  return {
    ...state,
    selection:
      selection && findAnnotation(history.present, selection.annotationId) ? selection : null,
    drawing: drawing && { ...drawing, placedPoints: [] },
  };
}
