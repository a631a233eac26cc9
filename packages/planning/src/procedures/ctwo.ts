import { computeSignedDistanceToLine, intersectLines } from "../geometry/line";
import { createRotationMatrix, transformPoint } from "../geometry/matrix";
import { addPoints, computeVertexAngleDeg, subtractPoints, type Point } from "../geometry/point";
import { findCorrectionAngleDeg } from "./findCorrectionAngle";
import { measureTibialPlateauAngle, type TibialLandmarks } from "./tibialPlateauAngle";

export interface CtwoCut {
  apex: Point;
  proximalCutEnd: Point;
  /** A point on the cranial cortex, distal to `proximalCutEnd`. */
  cranialCortexPoint: Point;
}

export interface CtwoInput extends CtwoCut {
  landmarks: TibialLandmarks;
  cortexAlignment: "cranial" | "caudal";
}

/** Returns 1 if the distal cut lies clockwise from the proximal one, else -1. */
function getWedgeSign({ apex, proximalCutEnd, cranialCortexPoint }: CtwoCut): number {
  return computeSignedDistanceToLine(cranialCortexPoint, [apex, proximalCutEnd]) >= 0 ? 1 : -1;
}

/** Returns where the distal cut meets the cranial cortex, or null if it runs away from it. */
export function findDistalCutEnd(cut: CtwoCut, wedgeAngleDeg: number): Point | null {
  const { apex, proximalCutEnd, cranialCortexPoint } = cut;
  const armPoint = transformPoint(
    createRotationMatrix(wedgeAngleDeg * getWedgeSign(cut), apex),
    proximalCutEnd,
  );
  const end = intersectLines([apex, armPoint], [proximalCutEnd, cranialCortexPoint]);
  return end && computeVertexAngleDeg(armPoint, apex, end) < 90 ? end : null;
}

/** Returns the TPA after closing the wedge, or null if the distal cut misses the cranial cortex. */
export function simulateCtwoClosure(input: CtwoInput, wedgeAngleDeg: number): number | null {
  const distalCutEnd = findDistalCutEnd(input, wedgeAngleDeg);
  if (distalCutEnd === null) return null;
  const matrix = createRotationMatrix(-wedgeAngleDeg * getWedgeSign(input), input.apex);
  const rotatedTalus = transformPoint(matrix, input.landmarks.talusCentre);
  const slide = subtractPoints(input.proximalCutEnd, transformPoint(matrix, distalCutEnd));
  const talusCentre =
    input.cortexAlignment === "cranial" ? addPoints(rotatedTalus, slide) : rotatedTalus;
  return measureTibialPlateauAngle({ ...input.landmarks, talusCentre });
}

/** The smallest solution in 0..90°; null if the TPA is below the target or there is no solution. */
export function solveCtwoWedge(
  input: CtwoInput & { targetTpaDeg: number },
): { wedgeAngleDeg: number; distalCutEnd: Point } | null {
  const wedgeAngleDeg = findCorrectionAngleDeg((angleDeg) => {
    const tpaDeg = simulateCtwoClosure(input, angleDeg);
    return tpaDeg === null ? null : tpaDeg - input.targetTpaDeg;
  });
  if (wedgeAngleDeg === null) return null;
  const distalCutEnd = findDistalCutEnd(input, wedgeAngleDeg);
  return distalCutEnd && { wedgeAngleDeg, distalCutEnd };
}
