import { findAnnotationOfKind } from "../annotations/references";
import { anchorTpaPoints } from "../annotations/tpa";
import { applyAnnotationEdit } from "../plan/editPlan";
import { createGuideContext, getPoint, type GuideStep } from "./guideStep";
import { swapReversedLandmarks } from "./tibia";

export const plateauStep: GuideStep = {
  name: "plateau",
  request: {
    listLandmarks: () => [
      "cranialPlateau",
      "caudalPlateau",
      "intercondylarEminence",
      "talusCentre",
    ],
    isFulfilled: (plan, { annotationId }) =>
      findAnnotationOfKind(plan, annotationId, "tpa") !== undefined,
    applyPoints(plan, progress, environment) {
      const { base, tree } = createGuideContext(
        plan,
        "measurement",
        environment,
        progress.annotationId,
      );
      const points = anchorTpaPoints(tree, [
        getPoint(progress, 0),
        getPoint(progress, 1),
        getPoint(progress, 2),
        getPoint(progress, 3),
      ]);
      return applyAnnotationEdit(plan, { annotation: { ...base, kind: "tpa", points } });
    },
    shouldAdvance: (plan, { annotationId }) => swapReversedLandmarks(plan, annotationId) === null,
  },
  listEditables: (_plan, { annotationId }) => [{ annotationId }],
};

export const TPA_STEPS: readonly GuideStep[] = [
  plateauStep,
  { name: "review", listEditables: plateauStep.listEditables },
];
