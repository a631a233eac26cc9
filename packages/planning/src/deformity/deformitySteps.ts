import { anchorPointsAsUnit, mapPoints } from "../annotations/anchoredPoints";
import { convertToCutPoint } from "../annotations/references";
import { createPlanContext } from "../annotations/registry";
import { createOrientedWedgeCut } from "../annotations/wedgeEdits";
import type { EditorEnvironment } from "../editor/editorState";
import { computeSignedDistanceToLine, projectPointOntoLine, type Line } from "../geometry/line";
import { computeDistance, type Point } from "../geometry/point";
import type { GuideProgress } from "../guides/guideSchema";
import { createGuideContext, getPoint, type GuideStep } from "../guides/guideStep";
import { applyAnnotationEdit } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { getAxisOrigin, isPointClockwiseOfBone, type AxisPoints } from "./boneAxes";
import { computeCorrectiveWedge, findBisector } from "./cora";
import { computeUncorrectedAxes, type Deformity } from "./deformityAxes";
import { AXIS_HANDLE_IDS, CORTEX_HANDLE_IDS } from "./deformityDefinition";
import { DEFAULT_DEFORMITY_SETUP, setDeformityCorrected } from "./deformityEdits";
import { findDeformity, findDeformityWedge } from "./solveDeformity";

const AXIS_LANDMARKS = {
  proximal: {
    shaft: ["proximalShaftFirst", "proximalShaftSecond"],
    joint: ["proximalJointFirst", "proximalJointSecond", "proximalJointCentre"],
  },
  distal: {
    shaft: ["distalShaftFirst", "distalShaftSecond"],
    joint: ["distalJointFirst", "distalJointSecond", "distalJointCentre"],
  },
} as const;
const SIDE_LANDMARKS = { frontal: "lateralSide", sagittal: "cranialSide" } as const;
const CORTEX_LANDMARKS = ["firstCortex", "secondCortex"] as const;

export type DeformityLandmark =
  | (typeof AXIS_LANDMARKS)["proximal" | "distal"]["shaft" | "joint"][number]
  | (typeof SIDE_LANDMARKS)["frontal" | "sagittal"]
  | (typeof CORTEX_LANDMARKS)[number];

/** Cortex points within this fraction of the bone's width from the bisector are meant to be on it. */
const BISECTOR_SNAP_FRACTION = 0.25;

function listAxesLandmarks({ deformitySetup }: GuideProgress): DeformityLandmark[] {
  const { plane, jointReferences } = deformitySetup ?? DEFAULT_DEFORMITY_SETUP;
  return [
    ...AXIS_LANDMARKS.proximal[jointReferences.proximal ? "joint" : "shaft"],
    ...AXIS_LANDMARKS.distal[jointReferences.distal ? "joint" : "shaft"],
    SIDE_LANDMARKS[plane],
  ];
}

function getAxisPoints(progress: GuideProgress, startIndex: number, isJoint: boolean): AxisPoints {
  const line = [getPoint(progress, startIndex), getPoint(progress, startIndex + 1)] as const;
  return isJoint ? [...line, getPoint(progress, startIndex + 2)] : line;
}

function createDeformity(
  plan: Plan,
  progress: GuideProgress,
  environment: EditorEnvironment,
): Plan | null {
  const setup = progress.deformitySetup ?? DEFAULT_DEFORMITY_SETUP;
  const proximal = getAxisPoints(progress, 0, setup.jointReferences.proximal !== null);
  const distal = getAxisPoints(progress, proximal.length, setup.jointReferences.distal !== null);
  const isLateralClockwise = isPointClockwiseOfBone(
    getPoint(progress, proximal.length + distal.length),
    { setup, axisPoints: { proximal, distal } },
  );
  if (isLateralClockwise === null) return null;

  const { base, tree } = createGuideContext(
    plan,
    "measurement",
    environment,
    progress.annotationId,
  );
  const axisPoints = {
    proximal: anchorPointsAsUnit(tree, proximal, getAxisOrigin(proximal)),
    distal: anchorPointsAsUnit(tree, distal, getAxisOrigin(distal)),
  };
  return applyAnnotationEdit(plan, {
    annotation: {
      ...base,
      kind: "deformity",
      setup,
      axisPoints,
      isLateralClockwise,
      osteotomy: null,
    },
  });
}

function snapToBisector(points: [Point, Point], bisector: Line): [Point, Point] {
  const tolerancePx = BISECTOR_SNAP_FRACTION * computeDistance(...points);
  const isNear = points.every(
    (point) => Math.abs(computeSignedDistanceToLine(point, bisector)) <= tolerancePx,
  );
  return isNear ? mapPoints(points, (point) => projectPointOntoLine(point, bisector)) : points;
}

/** Returns null unless there is a CORA and the cut passes between the two axes' origins. */
function createOsteotomy(
  plan: Plan,
  progress: GuideProgress,
  environment: EditorEnvironment,
): Plan | null {
  const context = createGuideContext(plan, "cut", environment);
  const deformity = findDeformity(plan);
  const axes = deformity && computeUncorrectedAxes(deformity, context.tree);
  const bisector = axes && findBisector(axes);
  if (!deformity || !axes || !bisector) return null;

  const cutLine = snapToBisector([getPoint(progress, 0), getPoint(progress, 1)], bisector);
  const isBetweenOrigins =
    computeSignedDistanceToLine(axes.proximal.origin, cutLine) *
      computeSignedDistanceToLine(axes.distal.origin, cutLine) <
    0;
  const edit = createOrientedWedgeCut(computeCorrectiveWedge(axes, cutLine, "closing"), context);
  if (!isBetweenOrigins || edit === null) return null;

  const cutId = context.base.id;
  const cutContext = createPlanContext(applyAnnotationEdit(plan, edit));
  const cortexPoints = mapPoints(cutLine, (point) => convertToCutPoint(cutContext, cutId, point));
  const annotation: Deformity = {
    ...deformity,
    osteotomy: { cutId, wedgeType: "closing", cortexPoints },
  };
  // The cut comes last, so that it hands the distal axis to its fragment.
  return applyAnnotationEdit(applyAnnotationEdit(plan, { annotation }), edit);
}

function showCorrection(isCorrected: boolean): (plan: Plan) => Plan {
  return (plan) => {
    const deformity = findDeformity(plan);
    return deformity ? setDeformityCorrected(plan, deformity, isCorrected) : plan;
  };
}

export const DEFORMITY_STEPS: readonly GuideStep[] = [
  { name: "view", listEditables: () => [] },
  { name: "proximal", listEditables: () => [] },
  { name: "distal", listEditables: () => [] },
  {
    name: "axes",
    request: {
      listLandmarks: listAxesLandmarks,
      isFulfilled: (plan) => findDeformity(plan) !== undefined,
      applyPoints: createDeformity,
      shouldAdvance: () => false,
    },
    enter: showCorrection(false),
    listEditables: (_plan, { annotationId }) => [{ annotationId, handleIds: AXIS_HANDLE_IDS }],
  },
  {
    name: "cut",
    request: {
      listLandmarks: () => CORTEX_LANDMARKS,
      isFulfilled(plan: Plan): boolean {
        const deformity = findDeformity(plan);
        return deformity !== undefined && findDeformityWedge(plan, deformity) !== undefined;
      },
      applyPoints: createOsteotomy,
      shouldAdvance: () => false,
    },
    enter: showCorrection(false),
    listEditables: (_plan, { annotationId }) => [{ annotationId, handleIds: CORTEX_HANDLE_IDS }],
  },
  { name: "review", enter: showCorrection(true), listEditables: () => [] },
];
