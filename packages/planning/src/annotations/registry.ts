import { getFragmentTree } from "../fragments/fragmentTree";
import type { Annotation, AnnotationKind, AnnotationOfKind } from "../plan/annotationSchema";
import type { Plan } from "../plan/planSchema";
import { circularCutDefinition } from "./circularCut";
import type { AnnotationDefinition, Measurement, PlanContext } from "./definition";
import { implantDefinition } from "./implant";
import { lineDefinition } from "./line";

const DEFINITIONS: { [Kind in AnnotationKind]: AnnotationDefinition<AnnotationOfKind<Kind>> } = {
  line: lineDefinition,
  circularCut: circularCutDefinition,
  implant: implantDefinition,
};

export function getDefinition(annotation: Annotation): AnnotationDefinition<Annotation> {
  return DEFINITIONS[annotation.kind];
}

export function createPlanContext(plan: Plan): PlanContext {
  return { tree: getFragmentTree(plan.fragments), mmPerPx: plan.image.mmPerPx };
}

export function measureAnnotation(plan: Plan, annotation: Annotation): Measurement[] {
  return getDefinition(annotation).getMeasurements(annotation, createPlanContext(plan));
}
