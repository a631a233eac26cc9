import { dequal } from "dequal/lite";

import type { PointerEvent } from "../display/displayTypes";
import { findAnnotationIdsAtPoint, findHandleAtPoint } from "../display/hitTest";
import {
  cancelGesture,
  commitPlan,
  selectAnnotation,
  type EditorEnvironment,
  type EditorState,
} from "../editor/editorState";
import { reduceEditor, type EditorAction } from "../editor/reduceEditor";
import { computeDistance } from "../geometry/point";
import { findAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { addGuidePoint, finishGuide, startGuide, stepGuide } from "./guideProgress";
import { getGuidePrompt, listGuideHandles } from "./guideRegistry";
import type { GuideName } from "./guideSchema";
import { solveGuides } from "./solveGuides";

/** A landmark this close to the one before it is the second touch of a double tap. */
const MIN_LANDMARK_SPACING_PT = 6;

export type PlannerAction =
  | EditorAction
  /** Starts, reopens or resumes. */
  | { type: "openGuide"; name: GuideName }
  /** Keeps `plan.guide`, so that it can be resumed. */
  | { type: "leaveGuide" }
  | { type: "finishGuide" }
  | { type: "stepGuide"; direction: -1 | 1 }
  /** Commits any change of the plan, and solves the guided cuts whose inputs it changed. */
  | { type: "editPlan"; editPlan: (plan: Plan, environment: EditorEnvironment) => Plan };

/** The editor with its guides. While one is open, its current step decides what a finger does. */
export function reducePlanner(
  state: EditorState,
  action: PlannerAction,
  environment: EditorEnvironment,
): EditorState {
  const nextState = reduceAction(state, action, environment);
  if (nextState.openGuide === null) return nextState;
  // Undo can go back to before the guide began.
  if (nextState.history.present.guide === undefined) return closeGuide(nextState);
  return selectEditable(nextState);
}

function reduceAction(
  state: EditorState,
  action: PlannerAction,
  environment: EditorEnvironment,
): EditorState {
  const plan = state.history.present;
  switch (action.type) {
    case "openGuide":
      return commitGuidePlan(
        selectAnnotation(state, null),
        startGuide(plan, action.name, environment),
      );
    case "leaveGuide":
      return closeGuide(state);
    case "finishGuide":
      return closeGuide(commitPlan(state, finishGuide(plan)));
    case "stepGuide":
      return commitGuidePlan(selectAnnotation(state, null), stepGuide(plan, action.direction));
    case "editPlan": {
      const editedPlan = solveGuides(plan, action.editPlan(plan, environment));
      return dequal(editedPlan, plan) ? state : commitPlan(state, editedPlan);
    }
    case "pointer":
      return state.openGuide
        ? reduceGuidePointer(state, action.event, environment)
        : reduceEditor(state, action, environment);
    case "selectTool":
    case "selectAnnotation":
      return reduceEditor({ ...state, openGuide: null }, action, environment);
    default:
      return reduceEditor(state, action, environment);
  }
}

function closeGuide(state: EditorState): EditorState {
  return { ...selectAnnotation(state, null), openGuide: null };
}

function commitGuidePlan(state: EditorState, plan: Plan): EditorState {
  const committedState = dequal(plan, state.history.present)
    ? cancelGesture(state)
    : commitPlan(state, plan);
  return { ...committedState, openGuide: { isRejected: false } };
}

/** Keeps one of the step's annotations selected, so that the panel's controls act on it. */
function selectEditable(state: EditorState): EditorState {
  const plan = state.history.present;
  const editableIds = getGuidePrompt(plan)
    ? []
    : listGuideHandles(plan).map(({ annotationId }) => annotationId);
  const selectedId = state.selection?.annotationId;
  const isValid =
    selectedId === undefined ? editableIds.length === 0 : editableIds.includes(selectedId);
  return isValid ? state : selectAnnotation(state, editableIds[0] ?? null);
}

function reduceGuidePointer(
  state: EditorState,
  event: PointerEvent,
  environment: EditorEnvironment,
): EditorState {
  if (event.type === "cancel") return cancelGesture(state);
  const plan = state.history.present;
  if (getGuidePrompt(plan) !== null) return reduceLandmarkPointer(state, event, environment);
  if (event.type !== "down") return reduceEditor(state, { type: "pointer", event }, environment);

  const { point, scale } = event;
  const progress = { startPoint: point, currentPoint: point, isDragging: false };
  const editables = listGuideHandles(plan);
  const handle = findHandleAtPoint(
    editables.flatMap(({ handles }) => handles),
    point,
    scale,
  );
  const owner = handle && editables.find(({ handles }) => handles.includes(handle));
  if (owner)
    return {
      ...selectAnnotation(state, owner.annotationId),
      gesture: { ...progress, kind: "dragHandle", handle },
    };

  // Only a plate is dragged by its body: anywhere else, a finger pans.
  const selected = state.selection && findAnnotation(plan, state.selection.annotationId);
  const isOnPlate =
    selected?.kind === "implant" &&
    findAnnotationIdsAtPoint(plan, point, scale).includes(selected.id);
  return { ...state, gesture: { ...progress, kind: isOnPlate ? "dragBody" : "pan" } };
}

/** The finger slides under the magnifier, and places the landmark where it lifts. */
function reduceLandmarkPointer(
  state: EditorState,
  { type, point, scale }: Exclude<PointerEvent, { type: "cancel" }>,
  environment: EditorEnvironment,
): EditorState {
  if (type !== "down" && state.gesture === null) return state;
  if (type !== "up") {
    return {
      ...state,
      gesture: { kind: "draw", startPoint: point, currentPoint: point, path: [], scale },
    };
  }
  const plan = state.history.present;
  const previousPoint = plan.guide?.points.at(-1);
  if (previousPoint && computeDistance(previousPoint, point) * scale < MIN_LANDMARK_SPACING_PT)
    return cancelGesture(state);
  const nextPlan = addGuidePoint(plan, point, environment);
  return nextPlan
    ? commitGuidePlan(state, nextPlan)
    : { ...cancelGesture(state), openGuide: { isRejected: true } };
}
