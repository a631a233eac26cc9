import { mapPoints } from "../annotations/anchoredPoints";
import type { CtwoGuide } from "../annotations/ctwoGuide";
import { convertToCutPoint, getAnnotationOfKind } from "../annotations/references";
import { createPlanContext } from "../annotations/registry";
import { createOrientedWedgeCut, updateWedge } from "../annotations/wedgeEdits";
import type { WedgeCut } from "../annotations/wedgeGeometry";
import type { EditorEnvironment } from "../editor/editorState";
import { computeSignedDistanceToLine } from "../geometry/line";
import { resolvePoint } from "../fragments/anchoring";
import { applyAnnotationEdit } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { adoptCrossingPlate } from "./guidePlate";
import type { GuideProgress } from "./guideSchema";
import { createGuideContext, getPoint, type GuideStep } from "./guideStep";
import { getCtwoInput, solveCtwo } from "./solveGuides";
import { findCtwoGuide } from "./tibia";
import { plateauStep } from "./tpaSteps";
import { solveCtwoWedge } from "../procedures/ctwo";

/** Returns null unless the cortex point and the talus are both distal to the proximal cut, and a wedge reaches the target. */
function createCtwo(
  plan: Plan,
  progress: GuideProgress,
  environment: EditorEnvironment,
): Plan | null {
  const [tendonInsertion, apex, proximalCutEnd, cortexPoint] = [
    getPoint(progress, 0),
    getPoint(progress, 1),
    getPoint(progress, 2),
    getPoint(progress, 3),
  ];
  const tpa = getAnnotationOfKind(plan, progress.annotationId, "tpa");
  const cutContext = createGuideContext(plan, "cut", environment);
  const talusDistancePx = computeSignedDistanceToLine(
    resolvePoint(cutContext.tree, tpa.points[3]),
    [apex, proximalCutEnd],
  );
  if (talusDistancePx * computeSignedDistanceToLine(cortexPoint, [apex, proximalCutEnd]) <= 0)
    return null;
  const edit = createOrientedWedgeCut([apex, proximalCutEnd, cortexPoint], cutContext);
  if (edit === null) return null;
  const cutPlan = applyAnnotationEdit(plan, {
    ...edit,
    annotation: { ...edit.annotation, areEndsAligned: true },
  });

  const context = createGuideContext(cutPlan, "measurement", environment);
  const cutId = cutContext.base.id;
  const guide: CtwoGuide = {
    ...context.base,
    kind: "ctwoGuide",
    tpaId: tpa.id,
    cutId,
    plateId: null,
    targetTpaDeg: environment.defaultTargetTpaDeg,
    points: mapPoints([tendonInsertion, cortexPoint] as const, (point) =>
      convertToCutPoint(context, cutId, point),
    ),
  };
  const guidedPlan = applyAnnotationEdit(cutPlan, { annotation: guide });
  if (solveCtwoWedge(getCtwoInput(guidedPlan, guide)) === null) return null;
  return adoptCrossingPlate(solveCtwo(guidedPlan, guide), guide);
}

/** Moves the cortex point to the distal exit: the surgeon has seen that the exit is on the cortex. */
export function confirmCtwoCortexPoint(plan: Plan, guide: CtwoGuide): Plan {
  const [, , distalEnd] = getAnnotationOfKind(plan, guide.cutId, "wedgeCut").points;
  return applyAnnotationEdit(plan, {
    annotation: { ...guide, points: [guide.points[0], distalEnd] },
  });
}

function createCorrectionSetter(correction: WedgeCut["correction"]): (plan: Plan) => Plan {
  return (plan) => {
    const guide = findCtwoGuide(plan);
    const wedge = guide && getAnnotationOfKind(plan, guide.cutId, "wedgeCut");
    if (wedge === undefined || wedge.correction === correction) return plan;
    return applyAnnotationEdit(plan, updateWedge(wedge, { correction }, createPlanContext(plan)));
  };
}

const listCutEditables: GuideStep["listEditables"] = (plan) => {
  const guide = findCtwoGuide(plan);
  if (!guide) return [];
  return [
    { annotationId: guide.id },
    { annotationId: guide.cutId, handleIds: ["apex", "proximalEnd"] },
  ];
};

const listPlateEditables: GuideStep["listEditables"] = (plan) => {
  const plateId = findCtwoGuide(plan)?.plateId;
  return plateId ? [{ annotationId: plateId }] : [];
};

export const CTWO_STEPS: readonly GuideStep[] = [
  plateauStep,
  {
    name: "cut",
    request: {
      listLandmarks: () => ["tendonInsertion", "wedgeApex", "proximalCutEnd", "cranialCortexPoint"],
      isFulfilled: (plan) => findCtwoGuide(plan) !== undefined,
      applyPoints: createCtwo,
      shouldAdvance: () => false,
    },
    enter: createCorrectionSetter("none"),
    listEditables: listCutEditables,
  },
  { name: "closure", enter: createCorrectionSetter("closing"), listEditables: () => [] },
  { name: "plate", listEditables: listPlateEditables },
  { name: "review", listEditables: () => [] },
];
