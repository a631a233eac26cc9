import { deformityDefinition } from "../deformity/deformityDefinition";
import { haveSamePosition, resetFragmentMotion } from "../fragments/fragmentMotion";
import { getFragmentTree } from "../fragments/fragmentTree";
import type { Annotation, AnnotationKind, AnnotationOfKind } from "../plan/annotationSchema";
import type { Plan } from "../plan/planSchema";
import { angleDefinition } from "./angle";
import { circleDefinition } from "./circle";
import { circularCutDefinition } from "./circularCut";
import type { AnnotationDefinition, AnnotationEdit, Measurement, PlanContext } from "./definition";
import { freeCutDefinition } from "./freeCut";
import { freeDrawDefinition } from "./freeDraw";
import { implantDefinition } from "./implant";
import { lineDefinition } from "./line";
import { lineAngleDefinition } from "./lineAngle";
import { wedgeCutDefinition } from "./wedgeCut";
import { ctwoGuideDefinition } from "./ctwoGuide";
import { tpaDefinition } from "./tpa";
import { tploGuideDefinition } from "./tploGuide";

const DEFINITIONS: { [Kind in AnnotationKind]: AnnotationDefinition<AnnotationOfKind<Kind>> } = {
  line: lineDefinition,
  circle: circleDefinition,
  angle: angleDefinition,
  lineAngle: lineAngleDefinition,
  freeDraw: freeDrawDefinition,
  freeCut: freeCutDefinition,
  wedgeCut: wedgeCutDefinition,
  circularCut: circularCutDefinition,
  implant: implantDefinition,
  tpa: tpaDefinition,
  tploGuide: tploGuideDefinition,
  ctwoGuide: ctwoGuideDefinition,
  deformity: deformityDefinition,
};

export function getDefinition(annotation: Annotation): AnnotationDefinition<Annotation> {
  return DEFINITIONS[annotation.kind];
}

export function createPlanContext(plan: Plan): PlanContext {
  return {
    annotations: plan.annotations,
    tree: getFragmentTree(plan.fragments),
    mmPerPx: plan.image.mmPerPx,
    imageSize: plan.image,
  };
}

export function measureAnnotation(plan: Plan, annotation: Annotation): Measurement[] {
  return getDefinition(annotation).getMeasurements(annotation, createPlanContext(plan));
}

/** Undoes what the surgeon did to a cut's fragment by hand. Other annotations are unchanged. */
export function resetFragment(annotation: Annotation, context: PlanContext): AnnotationEdit {
  const fragment = context.tree.findFragmentOfCut(annotation.id);
  return (
    getDefinition(annotation).resetFragment?.(annotation, context) ?? {
      annotation,
      fragment: fragment && resetFragmentMotion(fragment),
    }
  );
}

export function isFragmentMovedByHand(plan: Plan, annotation: Annotation): boolean {
  const context = createPlanContext(plan);
  const fragment = context.tree.findFragmentOfCut(annotation.id);
  const original = resetFragment(annotation, context).fragment;
  return fragment !== undefined && original !== undefined && !haveSamePosition(fragment, original);
}
