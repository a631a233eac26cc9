import { PIVOT_HANDLE_ID } from "../annotations/fragmentHandles";
import { getDefinition } from "../annotations/registry";
import { buildSelectionHandles } from "../display/displayList";
import type { Handle } from "../display/displayTypes";
import {
  findAnnotationIdsAtPoint,
  findCutIdAtPoint,
  findHandleAtPoint,
  findHoleIndexAtPoint,
} from "../display/hitTest";
import { addPoints, subtractPoints, type Point } from "../geometry/point";
import {
  cancelGesture,
  commitPlan,
  getSelectedAnnotation,
  selectAnnotation,
  type EditorEnvironment,
  type EditorState,
  type SelectGesture,
} from "./editorState";
import { computeEditedPlan, type CreateEdit } from "./selectionEdits";

/** Only the selected annotation can be dragged, so that panning never alters the plan. */
export function startSelectGesture(state: EditorState, point: Point, scale: number): EditorState {
  const progress = { startPoint: point, currentPoint: point, isDragging: false };
  const plan = state.history.present;
  const selected = getSelectedAnnotation(state);
  const { selection } = state;
  if (selected === undefined || selection === null)
    return { ...state, gesture: { ...progress, kind: "pan" } };

  const handle = findSelectionHandle(state, point, scale);
  // The pivot lies where a fragment is grabbed, so it is dragged only after a tap has selected it.
  if (handle?.id === PIVOT_HANDLE_ID && selection.handleId !== PIVOT_HANDLE_ID) {
    return { ...state, gesture: { ...progress, kind: "dragBody" } };
  }
  if (handle !== null) return { ...state, gesture: { ...progress, kind: "dragHandle", handle } };

  const isOnSelection =
    (selection.handleMode !== "outline" &&
      findAnnotationIdsAtPoint(plan, point, scale).includes(selected.id)) ||
    (selection.handleMode === "fragment" && findCutIdAtPoint(plan, point) === selected.id);
  return { ...state, gesture: { ...progress, kind: isOnSelection ? "dragBody" : "pan" } };
}

function findSelectionHandle(state: EditorState, point: Point, scale: number): Handle | null {
  const selected = getSelectedAnnotation(state);
  if (selected === undefined || state.selection === null) return null;
  const handles = buildSelectionHandles(
    state.history.present,
    selected,
    state.selection.handleMode,
  );
  return findHandleAtPoint(handles, point, scale);
}

export function updateSelectGesture(
  state: EditorState,
  gesture: SelectGesture,
  environment: EditorEnvironment,
): EditorState {
  if (gesture.kind === "pan" || !gesture.isDragging) return { ...state, gesture };
  const draft = computeEditedPlan(state, createDragEdit(gesture), environment);
  return { ...state, gesture, draft };
}

export function finishSelectGesture(
  state: EditorState,
  gesture: SelectGesture,
  scale: number,
): EditorState {
  if (gesture.isDragging || gesture.kind === "dragHandle") {
    // Only handles that the nudge arrows can move by a pixel are selected.
    const isPointHandle =
      gesture.kind === "dragHandle" && ["point", "pivot"].includes(gesture.handle.role);
    const handleId = isPointHandle ? gesture.handle.id : null;
    return {
      ...(state.draft === null ? cancelGesture(state) : commitPlan(state, state.draft)),
      selection: state.selection && { ...state.selection, handleId },
    };
  }

  if (findSelectionHandle(state, gesture.startPoint, scale)?.id === PIVOT_HANDLE_ID) {
    const selection = state.selection && { ...state.selection, handleId: PIVOT_HANDLE_ID };
    return { ...cancelGesture(state), selection };
  }

  const plan = state.history.present;
  const [annotationId = findCutIdAtPoint(plan, gesture.startPoint)] = findAnnotationIdsAtPoint(
    plan,
    gesture.startPoint,
    scale,
  );
  // A tap on the selection keeps its handle mode, releases its selected handle, and picks a hole.
  if (state.selection !== null && state.selection.annotationId === annotationId) {
    const holeIndex = findHoleIndexAtPoint(plan, annotationId, gesture.startPoint, scale);
    return {
      ...cancelGesture(state),
      selection: { ...state.selection, handleId: null, holeIndex },
    };
  }
  return selectAnnotation(state, annotationId);
}

function createDragEdit(gesture: SelectGesture): CreateEdit {
  const { startPoint, currentPoint } = gesture;
  const offset = subtractPoints(currentPoint, startPoint);
  return (annotation, context) => {
    const definition = getDefinition(annotation);
    if (gesture.kind === "dragHandle") {
      // The handle moves by the finger's offset; it does not jump to the finger.
      const target = addPoints(gesture.handle.point, offset);
      return definition.moveHandle(annotation, gesture.handle.id, target, context);
    }
    return (
      definition.dragBody?.(annotation, startPoint, currentPoint, context) ??
      definition.translate(annotation, offset, context)
    );
  };
}
