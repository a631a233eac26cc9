import { getAnnotationOfKind } from "../annotations/references";
import { createPlanContext, measureAnnotation } from "../annotations/registry";
import { getConfirmedExits, getSaw, type TploGuide } from "../annotations/tploGuide";
import { DISPLAY_TOLERANCE_DEG, measureLength, type Quantity } from "../format/quantity";
import { getFragmentOfCut } from "../fragments/fragmentTree";
import { computeChordLength } from "../geometry/arc";
import { computeDistance } from "../geometry/point";
import type { Plan } from "../plan/planSchema";
import { getCranialSign, measureTibialPlateauAngle } from "../procedures/tibialPlateauAngle";
import {
  computeSafeRotationDeg,
  findSafePoint,
  simulateTploRotation,
  solveTploRotation,
} from "../procedures/tplo";
import { listCombinationWarnings, type CombinationWarning } from "./combinationWarnings";
import { listTploPlateWarnings, type PlateWarning } from "./guidePlate";
import { doesSegmentHoldPlateau } from "./solveGuides";
import { EXCESSIVE_TPA_DEG, getLandmarksBeforeCut, measureClosedTpa } from "./tibia";

export type TploWarning =
  | "excessiveTpa"
  | "narrowTuberosity"
  /** The tendon insertion is inside the saw's circle. */
  | "insertionInSegment"
  /** The perpendicular from the insertion misses the circle, so there is no D1. */
  | "d1MissesCut"
  /** A margin of the plateau lies outside the saw's circle. */
  | "cutCrossesPlateau"
  /** The cranial edge moves proximally, which steepens the plateau. */
  | "reverseRotation"
  | "pastSafePoint";

export interface TploAssessment {
  tpaDeg: number;
  plannedTpaDeg: number;
  /** Positive when the cranial edge moves distally. */
  rotationDeg: number;
  radius: Quantity;
  chord: Quantity;
  d1: Quantity | null;
  d2: Quantity | null;
  d3: Quantity | null;
  exitStatus: "missing" | "unconfirmed" | "confirmed";
  /** Null until the exits are confirmed. `tpaDeg` is what stopping there would leave. */
  safePoint: { rotationDeg: number; chord: Quantity; tpaDeg: number } | null;
  /** Why there is no solution, or null. */
  noSolutionReason: "tpaBelowTarget" | "plateauOutsideSegment" | "targetUnreachable" | null;
  /** Whether the rotation differs from the solution, which `solveTplo` restores. */
  isOverridden: boolean;
  warnings: TploWarning[];
  combinationWarnings: CombinationWarning[];
  plateWarnings: PlateWarning[];
}

const SMALL_PATIENT_WEIGHT_KG = 15;

/** Returns the D1 below which the tuberosity is flagged as narrow. */
export function getMinTuberosityWidthMm({
  species,
  bodyWeightKg,
}: {
  species: string;
  bodyWeightKg: number | null;
}): number {
  return species === "cat" || (bodyWeightKg !== null && bodyWeightKg < SMALL_PATIENT_WEIGHT_KG)
    ? 6
    : 10;
}

export function assessTplo(
  plan: Plan,
  guide: TploGuide,
  minTuberosityWidthMm: number,
): TploAssessment {
  const context = createPlanContext(plan);
  const { mmPerPx, tree } = context;
  const tpa = getAnnotationOfKind(plan, guide.tpaId, "tpa");
  const { tpaDeg, plannedTpaDeg } = measureClosedTpa(plan, tpa.id);
  const saw = getSaw(guide, context);
  const landmarks = getLandmarksBeforeCut(plan, guide);
  const cranialSign = getCranialSign(landmarks);
  const rotationDeg = getFragmentOfCut(tree, guide.cutId).rotDeg * cranialSign;
  const solvedDeg = solveTploRotation({
    landmarks,
    sawCentre: saw.centre,
    targetTpaDeg: guide.targetTpaDeg,
  });
  const measureChord = (angleDeg: number) =>
    measureLength(computeChordLength(saw.radiusPx, angleDeg), mmPerPx);

  const distances = measureAnnotation(plan, guide);
  const findDistance = (name: string) =>
    distances.find((distance) => distance.name === name) ?? null;
  const d1 = findDistance("d1");
  const exits = getConfirmedExits(guide, context);
  const safePosition = findSafePoint(saw, ...guide.points);
  const safeDeg =
    exits &&
    safePosition &&
    computeSafeRotationDeg(saw.centre, exits[0], safePosition, cranialSign);

  const isInsideSaw = (point: TploGuide["points"][0]) =>
    computeDistance(saw.centre, point) <= saw.radiusPx;
  const conditions: [TploWarning, boolean][] = [
    ["insertionInSegment", isInsideSaw(guide.points[0])],
    ["cutCrossesPlateau", !tpa.points.slice(0, 3).every(isInsideSaw)],
    ["narrowTuberosity", d1?.unit === "mm" && d1.value < minTuberosityWidthMm],
    ["d1MissesCut", d1 === null && !isInsideSaw(guide.points[0])],
    ["reverseRotation", rotationDeg < -DISPLAY_TOLERANCE_DEG],
    ["pastSafePoint", safeDeg !== null && rotationDeg > safeDeg],
    ["excessiveTpa", tpaDeg >= EXCESSIVE_TPA_DEG],
  ];

  function findNoSolutionReason(): TploAssessment["noSolutionReason"] {
    if (measureTibialPlateauAngle(landmarks) < guide.targetTpaDeg) return "tpaBelowTarget";
    if (!doesSegmentHoldPlateau(plan, guide)) return "plateauOutsideSegment";
    return solvedDeg === null ? "targetUnreachable" : null;
  }
  const noSolutionReason = findNoSolutionReason();

  return {
    tpaDeg,
    plannedTpaDeg,
    rotationDeg,
    radius: measureLength(saw.radiusPx, mmPerPx),
    chord: measureChord(rotationDeg),
    d1,
    d2: findDistance("d2"),
    d3: findDistance("d3"),
    exitStatus: exits ? "confirmed" : guide.exits ? "unconfirmed" : "missing",
    safePoint:
      safeDeg === null
        ? null
        : {
            rotationDeg: safeDeg,
            chord: measureChord(safeDeg),
            tpaDeg: simulateTploRotation(landmarks, saw.centre, safeDeg),
          },
    noSolutionReason,
    isOverridden:
      noSolutionReason === null && Math.abs(rotationDeg - (solvedDeg ?? 0)) > DISPLAY_TOLERANCE_DEG,
    warnings: conditions.filter(([, isMet]) => isMet).map(([warning]) => warning),
    combinationWarnings: listCombinationWarnings(plan, guide),
    plateWarnings: listTploPlateWarnings(plan, guide),
  };
}
