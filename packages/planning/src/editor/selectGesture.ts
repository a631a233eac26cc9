import { getDefinition } from "../annotations/registry";
import { buildHandles } from "../display/displayList";
import { findAnnotationIdsAtPoint, findHandleAtPoint } from "../display/hitTest";
import { addPoints, subtractPoints, type Point } from "../geometry/point";
import {
  cancelGesture,
  commitPlan,
  getSelectedAnnotation,
  type EditorEnvironment,
  type EditorState,
  type Gesture,
} from "./editorState";
import { computeEditedPlan, type CreateEdit } from "./selectionEdits";

/** Only the selected annotation can be dragged, so that panning never alters the plan. */
export function startSelectGesture(state: EditorState, point: Point, scale: number): EditorState {
  const progress = { startPoint: point, currentPoint: point, isDragging: false };
  const plan = state.history.present;
  const selected = getSelectedAnnotation(state);
  if (selected === undefined) return { ...state, gesture: { ...progress, kind: "pan" } };

  const handle = findHandleAtPoint(buildHandles(plan, selected), point, scale);
  if (handle !== null) return { ...state, gesture: { ...progress, kind: "dragHandle", handle } };

  const isOnSelection = findAnnotationIdsAtPoint(plan, point, scale).includes(selected.id);
  return { ...state, gesture: { ...progress, kind: isOnSelection ? "dragBody" : "pan" } };
}

export function updateSelectGesture(
  state: EditorState,
  gesture: Gesture,
  environment: EditorEnvironment,
): EditorState {
  if (gesture.kind === "pan" || !gesture.isDragging) return { ...state, gesture };
  const draft = computeEditedPlan(state, createDragEdit(gesture), environment);
  return { ...state, gesture, draft };
}

export function finishSelectGesture(
  state: EditorState,
  gesture: Gesture,
  scale: number,
): EditorState {
  if (gesture.isDragging || gesture.kind === "dragHandle") {
    // A rotation handle is never selected, so that the nudge arrows always translate.
    const isPointHandle = gesture.kind === "dragHandle" && gesture.handle.role !== "rotation";
    const handleId = isPointHandle ? gesture.handle.id : null;
    return {
      ...(state.draft === null ? cancelGesture(state) : commitPlan(state, state.draft)),
      selection: state.selection && { ...state.selection, handleId },
    };
  }

  const [annotationId] = findAnnotationIdsAtPoint(state.history.present, gesture.startPoint, scale);
  const selection = annotationId === undefined ? null : { annotationId, handleId: null };
  return { ...cancelGesture(state), selection };
}

function createDragEdit(gesture: Gesture): CreateEdit {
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
