import type { Implant } from "@kerf/shared";

import { createPlacedImplant, implantDefinition } from "../annotations/implant";
import { computePolarPoint, type Point } from "../geometry/point";
import { applyAnnotationEdit } from "../plan/editPlan";
import {
  commitPlan,
  createAnnotationBase,
  createEditContext,
  getSelectedAnnotation,
  selectAnnotation,
  type EditorEnvironment,
  type EditorState,
} from "./editorState";

const DUPLICATE_GAP_MM = 2;

/** An image without a scale takes no implant. */
export function placeImplant(
  state: EditorState,
  implant: Implant,
  centre: Point,
  environment: EditorEnvironment,
): EditorState {
  const plan = state.history.present;
  if (plan.image.mmPerPx === null) return state;
  const base = createAnnotationBase(plan, environment.createId(), "implant", environment);
  const editedPlan = applyAnnotationEdit(plan, createPlacedImplant(implant, centre, base));
  return selectAnnotation(commitPlan(state, editedPlan), base.id);
}

/** Places a copy of the selected implant, with its screws, beside it. */
export function duplicateImplant(state: EditorState, environment: EditorEnvironment): EditorState {
  const plan = state.history.present;
  const selected = getSelectedAnnotation(state);
  if (selected?.kind !== "implant" || plan.image.mmPerPx === null) return state;
  const { id, z, updatedAt } = createAnnotationBase(
    plan,
    environment.createId(),
    "implant",
    environment,
  );
  const distancePx = (selected.implant.widthMm + DUPLICATE_GAP_MM) / plan.image.mmPerPx;
  const offset = computePolarPoint({ x: 0, y: 0 }, distancePx, selected.transform.rotDeg);
  const edit = implantDefinition.translate(
    { ...selected, id, z, updatedAt },
    offset,
    createEditContext(state, environment),
  );
  return selectAnnotation(commitPlan(state, applyAnnotationEdit(plan, edit)), id);
}
