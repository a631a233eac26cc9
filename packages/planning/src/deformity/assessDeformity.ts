import { getAnnotationOfKind, getCutParentMatrix } from "../annotations/references";
import { createPlanContext, measureAnnotation } from "../annotations/registry";
import {
  computeWedgeAngleDeg,
  MAX_WEDGE_ANGLE_DEG,
  type WedgeCut,
} from "../annotations/wedgeGeometry";
import { measureLength, type Quantity } from "../format/quantity";
import { getFragmentOfCut, getFragmentTree, type FragmentTree } from "../fragments/fragmentTree";
import { computeSignedDistanceToLine } from "../geometry/line";
import { transformPoint } from "../geometry/matrix";
import { computeDistance, computeDotProduct, subtractPoints, type Point } from "../geometry/point";
import type { Plan } from "../plan/planSchema";
import { convertAxisToLine, getSideSign, type BoneAxes } from "./boneAxes";
import {
  computeDeviationDeg,
  findCora,
  getConvexSide,
  getDeformityDirection,
  measureAxisOffsetPx,
  measureJointAngleDeg,
  type DeformityDirection,
} from "./cora";
import { computePlannedAxes, computeUncorrectedAxes, type Deformity } from "./deformityAxes";
import { setDeformityCorrected } from "./deformityEdits";
import {
  BONE_ENDS,
  type BoneEnd,
  type BoneSide,
  type DeformitySetup,
  type WedgeType,
} from "./deformitySchema";
import { findDeformityWedge } from "./solveDeformity";

/** The planned values are those of the corrected bone, also while it is shown uncorrected. */
export interface DeformityWedgeAssessment {
  type: WedgeType;
  /** The side of the base or the gap. */
  side: BoneSide;
  angleDeg: number;
  /** The base or the gap, between the two cuts' exits. */
  size: Quantity;
  /** From the hinge to the exit of the first cut. */
  cutLength: Quantity;
  /** On the uncut bone, from the centre of each joint that defines an axis to the hinge. */
  jointToHinge: Record<BoneEnd, Quantity | null>;
  /** The distance that remains between the axes, at the level of the hinge. */
  offset: Quantity;
  hasOffset: boolean;
  /** The angle that remains between the axes. */
  residualDeg: number;
  /** `overridden`: the wedge was edited by hand; `solveDeformity` restores the solution. */
  problem: "cutOutsideAxes" | "overridden" | null;
}

export interface JointAngleAssessment {
  end: BoneEnd;
  side: BoneSide;
  referenceDeg: number;
  measuredDeg: number;
  /** Null without a wedge. */
  plannedDeg: number | null;
}

export interface DeformityAssessment {
  plane: DeformitySetup["plane"];
  /** Null if the axes are undefined or parallel. */
  angulation: { angleDeg: number; direction: DeformityDirection } | null;
  noSolutionReason: "undefinedAxes" | "parallelAxes" | "angleTooLarge" | null;
  /** The axes cross beyond their landmarks: a translation, or more than one deformity. */
  isCoraOutsideAxes: boolean;
  /** One for each axis that comes from a joint line. */
  jointAngles: JointAngleAssessment[];
  /** Null before the cut is placed, and while there is no solution. */
  wedge: DeformityWedgeAssessment | null;
}

const RESIDUAL_TOLERANCE_DEG = 0.05;
const OFFSET_TOLERANCE_PX = 0.5;

function isCoraOutsideAxes(axes: BoneAxes): boolean {
  const cora = findCora(axes);
  if (cora === null) return false;
  const toProximal = subtractPoints(axes.proximal.origin, cora);
  return computeDotProduct(toProximal, subtractPoints(axes.distal.origin, cora)) > 0;
}

function getNoSolutionReason(axes: BoneAxes): DeformityAssessment["noSolutionReason"] {
  if (Math.abs(computeDeviationDeg(axes)) > MAX_WEDGE_ANGLE_DEG) return "angleTooLarge";
  return findCora(axes) === null ? "parallelAxes" : null;
}

function isCarriedBy(tree: FragmentTree, fragmentId: string | null, ancestorId: string): boolean {
  if (fragmentId === null) return false;
  return (
    fragmentId === ancestorId ||
    isCarriedBy(tree, tree.getFragment(fragmentId).parentId, ancestorId)
  );
}

function findWedgeProblem(
  { axisPoints }: Deformity,
  wedge: WedgeCut,
  tree: FragmentTree,
  residualDeg: number,
): DeformityWedgeAssessment["problem"] {
  const { id } = getFragmentOfCut(tree, wedge.id);
  const doesMove = (end: BoneEnd) => isCarriedBy(tree, axisPoints[end][0].fragmentId, id);
  if (doesMove("proximal") === doesMove("distal")) return "cutOutsideAxes";
  return residualDeg > RESIDUAL_TOLERANCE_DEG ? "overridden" : null;
}

/** `plan` has the wedge closed or opened, and `axes` are its planned axes. */
function assessWedge(
  plan: Plan,
  deformity: Deformity,
  axes: BoneAxes,
): DeformityWedgeAssessment | null {
  const wedge = findDeformityWedge(plan, deformity);
  const size =
    wedge && measureAnnotation(plan, wedge).find(({ name }) => name === "base" || name === "gap");
  if (!wedge || !size) return null;

  const context = createPlanContext(plan);
  const matrix = getCutParentMatrix(context, wedge.id);
  const hinge = transformPoint(matrix, wedge.points[0]);
  const exitDistancePx = computeSignedDistanceToLine(
    transformPoint(matrix, wedge.points[1]),
    convertAxisToLine({ ...axes.proximal, origin: hinge }),
  );
  const isExitLateral = exitDistancePx * getSideSign("lateral", deformity.isLateralClockwise) > 0;
  const offsetPx = measureAxisOffsetPx(axes, hinge);
  const residualDeg = Math.abs(computeDeviationDeg(axes));
  const measureToHinge = (uncutPoint: Point) =>
    measureLength(computeDistance(uncutPoint, wedge.points[0]), context.mmPerPx);
  const [, , proximalJointCentre] = deformity.axisPoints.proximal;
  const [, , distalJointCentre] = deformity.axisPoints.distal;
  return {
    type: wedge.correction === "opening" ? "opening" : "closing",
    side: isExitLateral ? "lateral" : "medial",
    angleDeg: computeWedgeAngleDeg(wedge.points),
    size: { value: size.value, unit: size.unit },
    cutLength: measureToHinge(wedge.points[1]),
    jointToHinge: {
      proximal: proximalJointCentre ? measureToHinge(proximalJointCentre) : null,
      distal: distalJointCentre ? measureToHinge(distalJointCentre) : null,
    },
    offset: measureLength(offsetPx, context.mmPerPx),
    hasOffset: offsetPx >= OFFSET_TOLERANCE_PX,
    residualDeg,
    problem: findWedgeProblem(deformity, wedge, context.tree, residualDeg),
  };
}

function assessJointAngles(
  { setup, isLateralClockwise }: Deformity,
  axes: BoneAxes,
  plannedAxes: BoneAxes | null,
): JointAngleAssessment[] {
  return BONE_ENDS.flatMap((end) => {
    const reference = setup.jointReferences[end];
    if (reference === null) return [];
    return {
      end,
      side: reference.side,
      referenceDeg: reference.angleDeg,
      measuredDeg: measureJointAngleDeg(axes, reference, isLateralClockwise),
      plannedDeg: plannedAxes && measureJointAngleDeg(plannedAxes, reference, isLateralClockwise),
    };
  });
}

export function assessDeformity(plan: Plan, deformity: Deformity): DeformityAssessment {
  const { plane } = deformity.setup;
  const axes = computeUncorrectedAxes(deformity, getFragmentTree(plan.fragments));
  if (axes === null) {
    return {
      plane,
      angulation: null,
      noSolutionReason: "undefinedAxes",
      isCoraOutsideAxes: false,
      jointAngles: [],
      wedge: null,
    };
  }

  const noSolutionReason = getNoSolutionReason(axes);
  const correctedPlan = setDeformityCorrected(plan, deformity, true);
  const corrected = getAnnotationOfKind(correctedPlan, deformity.id, "deformity");
  const plannedAxes =
    noSolutionReason === null && findDeformityWedge(plan, deformity)
      ? computePlannedAxes(corrected, getFragmentTree(correctedPlan.fragments))
      : null;
  const angulation = {
    angleDeg: Math.abs(computeDeviationDeg(axes)),
    direction: getDeformityDirection(plane, getConvexSide(axes, deformity.isLateralClockwise)),
  };
  return {
    plane,
    angulation: noSolutionReason === "parallelAxes" ? null : angulation,
    noSolutionReason,
    isCoraOutsideAxes: isCoraOutsideAxes(axes),
    jointAngles: assessJointAngles(deformity, axes, plannedAxes),
    wedge: plannedAxes && assessWedge(correctedPlan, corrected, plannedAxes),
  };
}
