import { resolvePoints } from "../annotations/anchoredPoints";
import type { CtwoGuide } from "../annotations/ctwoGuide";
import { getAnnotationOfKind } from "../annotations/references";
import { createPlanContext } from "../annotations/registry";
import { measureTpa } from "../annotations/tpa";
import { computeWedgeAngleDeg } from "../annotations/wedgeGeometry";
import { DISPLAY_TOLERANCE_DEG, measureLength, type Quantity } from "../format/quantity";
import {
  computeDirectionDeg,
  computeDistance,
  computePolarPoint,
  computeVertexAngleDeg,
  type Point,
} from "../geometry/point";
import type { Plan } from "../plan/planSchema";
import { solveCtwoWedge } from "../procedures/ctwo";
import { measureTibialPlateauAngle } from "../procedures/tibialPlateauAngle";
import {
  isCtwoWedgeMovedByHand,
  listCombinationWarnings,
  type CombinationWarning,
} from "./combinationWarnings";
import { getCtwoInput } from "./solveGuides";
import { EXCESSIVE_TPA_DEG, closeCtwoWedge, listOtherCutIds, resetCutMotions } from "./tibia";

export type CtwoWarning =
  | "excessiveTpa"
  /** The crest curves, so a cortex point far from the distal exit makes the base unreliable. */
  | "cortexPointUnconfirmed";

/** The planned values are those of the closed wedge, also while it is shown open. */
export interface CtwoAssessment {
  tpaDeg: number;
  plannedTpaDeg: number;
  wedgeAngleDeg: number;
  /** "TPA − 5°", for comparison. */
  subtractionRuleDeg: number;
  cortexAlignment: "cranial" | "caudal";
  base: Quantity;
  insertionToCut: Quantity;
  proximalCut: Quantity;
  distalCut: Quantity;
  /** Of the distance from the eminence to the talus; negative when it shortens. */
  lengthChange: Quantity;
  /** The wedge angle that 1 mm more base adds; null without a scale. */
  degreesPerBaseMm: number | null;
  noSolutionReason: "tpaBelowTarget" | "targetUnreachable" | null;
  /** Whether the wedge differs from the solution, which `solveCtwo` restores. */
  isOverridden: boolean;
  warnings: CtwoWarning[];
  combinationWarnings: CombinationWarning[];
}

const SUBTRACTION_RULE_DEG = 5;
/** The cortex point counts as at the distal exit within this fraction of the base. */
const CORTEX_POINT_TOLERANCE_FRACTION = 0.15;

export function assessCtwo(plan: Plan, guide: CtwoGuide): CtwoAssessment {
  const { mmPerPx } = plan.image;
  const wedge = getAnnotationOfKind(plan, guide.cutId, "wedgeCut");
  const closedPlan = closeCtwoWedge(plan);
  const { tree } = createPlanContext(closedPlan);
  const tpa = getAnnotationOfKind(closedPlan, guide.tpaId, "tpa");
  const { tpaDeg, plannedTpaDeg } = measureTpa(tpa, tree);
  const planAfterWedge = resetCutMotions(closedPlan, listOtherCutIds(plan, guide).laterCutIds);
  const tpaAfterWedgeDeg = measureTpa(tpa, createPlanContext(planAfterWedge).tree).plannedTpaDeg;
  const [, , plannedEminence, plannedTalus] = resolvePoints(tree, tpa.points);
  const lengthChangePx =
    computeDistance(plannedEminence, plannedTalus) - computeDistance(tpa.points[2], tpa.points[3]);

  const [apex, proximalEnd, distalEnd] = wedge.points;
  const [tendonInsertion, cortexPoint] = guide.points;
  const measureDistance = (start: Point, end: Point) =>
    measureLength(computeDistance(start, end), mmPerPx);
  const wedgeAngleDeg = computeWedgeAngleDeg(wedge.points);
  const input = getCtwoInput(plan, guide);
  const solution = solveCtwoWedge(input);
  const tpaBeforeWedgeDeg = measureTibialPlateauAngle(input.landmarks);
  const isBelowTarget = tpaBeforeWedgeDeg < guide.targetTpaDeg;
  const isOffTarget = Math.abs(tpaAfterWedgeDeg - guide.targetTpaDeg) > DISPLAY_TOLERANCE_DEG;

  const warnings: CtwoWarning[] = [];
  if (
    computeDistance(cortexPoint, distalEnd) >
    CORTEX_POINT_TOLERANCE_FRACTION * computeDistance(proximalEnd, distalEnd)
  ) {
    warnings.push("cortexPointUnconfirmed");
  }
  if (tpaDeg >= EXCESSIVE_TPA_DEG) warnings.push("excessiveTpa");

  return {
    tpaDeg,
    plannedTpaDeg,
    wedgeAngleDeg,
    subtractionRuleDeg: tpaBeforeWedgeDeg - SUBTRACTION_RULE_DEG,
    cortexAlignment: input.cortexAlignment,
    base: measureDistance(proximalEnd, distalEnd),
    insertionToCut: measureDistance(tendonInsertion, proximalEnd),
    proximalCut: measureDistance(apex, proximalEnd),
    distalCut: measureDistance(apex, distalEnd),
    lengthChange: measureLength(lengthChangePx, mmPerPx),
    degreesPerBaseMm:
      mmPerPx === null
        ? null
        : computeVertexAngleDeg(
            distalEnd,
            apex,
            computePolarPoint(distalEnd, 1 / mmPerPx, computeDirectionDeg(proximalEnd, distalEnd)),
          ),
    noSolutionReason: solution ? null : isBelowTarget ? "tpaBelowTarget" : "targetUnreachable",
    isOverridden: solution !== null && (isOffTarget || isCtwoWedgeMovedByHand(plan)),
    warnings,
    combinationWarnings: listCombinationWarnings(plan, guide),
  };
}
