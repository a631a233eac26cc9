import { dequal } from "dequal/lite";

import type { AnnotationEdit, EditContext } from "../annotations/definition";
import { getDefinition } from "../annotations/registry";
import { buildHandles } from "../display/displayList";
import { addPoints, type Point } from "../geometry/point";
import type { Annotation } from "../plan/annotationSchema";
import { applyAnnotationEdit, findAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import {
  cancelGesture,
  commitPlan,
  createEditContext,
  type EditorEnvironment,
  type EditorState,
} from "./editorState";
import { solveGuides } from "../guides/solveGuides";

export type CreateEdit = (annotation: Annotation, context: EditContext) => AnnotationEdit;

/** Returns the committed plan with the selection edited, or null if the edit changes nothing. */
export function computeEditedPlan(
  state: EditorState,
  createEdit: CreateEdit,
  environment: EditorEnvironment,
): Plan | null {
  const plan = state.history.present;
  const selected = state.selection && findAnnotation(plan, state.selection.annotationId);
  if (!selected) return null;

  const context = createEditContext(state, environment);
  const { annotation, fragment } = createEdit(selected, context);
  const isUnchanged =
    dequal(annotation, selected) &&
    (fragment === undefined || dequal(fragment, context.tree.findFragmentOfCut(selected.id)));
  if (isUnchanged) return null;

  const updatedAt = environment.getTimestamp();
  return solveGuides(
    plan,
    applyAnnotationEdit(plan, { annotation: { ...annotation, updatedAt }, fragment }),
  );
}

export function editSelection(
  state: EditorState,
  createEdit: CreateEdit,
  environment: EditorEnvironment,
): EditorState {
  const plan = computeEditedPlan(state, createEdit, environment);
  return plan === null ? cancelGesture(state) : commitPlan(state, plan);
}

/** Moves the selected handle by `offset` image pixels, or the whole annotation if there is none. */
export function nudgeSelection(
  state: EditorState,
  offset: Point,
  environment: EditorEnvironment,
): EditorState {
  return editSelection(
    state,
    (annotation, context) => {
      const definition = getDefinition(annotation);
      const handle = buildHandles(state.history.present, annotation, context.handleMode).find(
        ({ id }) => id === state.selection?.handleId,
      );
      return handle
        ? definition.moveHandle(annotation, handle.id, addPoints(handle.point, offset), context)
        : definition.translate(annotation, offset, context);
    },
    environment,
  );
}
