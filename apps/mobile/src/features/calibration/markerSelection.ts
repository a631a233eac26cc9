import {
  computeDistance,
  computePolarPoint,
  MIN_CALIBRATION_LINE_PX,
  type CalibrationLine,
  type Circle,
} from "@kerf/planning";

export const CALIBRATION_METHODS = ["ball", "twoBalls", "line"] as const;
export type CalibrationMethod = (typeof CALIBRATION_METHODS)[number];

const LINE_TOLERANCE_PX = 1e-6;

export interface MarkerSelection {
  method: CalibrationMethod;
  balls: readonly Circle[];
  /** Why the last tap added no ball. */
  rejection: "notFound" | "tooSmall" | "sameBall" | null;
}

export function createMarkerSelection(method: CalibrationMethod): MarkerSelection {
  return { method, balls: [], rejection: null };
}

/** Records the result of a tap. `ball` is null when the tap found none. */
export function addBall(selection: MarkerSelection, ball: Circle | null): MarkerSelection {
  if (ball === null) return { ...selection, rejection: "notFound" };
  if (2 * ball.radiusPx < MIN_CALIBRATION_LINE_PX) return { ...selection, rejection: "tooSmall" };
  if (
    selection.balls.some(({ centre, radiusPx }) => computeDistance(centre, ball.centre) < radiusPx)
  ) {
    return { ...selection, rejection: "sameBall" };
  }
  return { ...selection, balls: [...selection.balls, ball], rejection: null };
}

/** Returns the diameter of one ball, or the line between two centres. Null while a ball is missing. */
export function getMarkerLine({
  method,
  balls: [first, second],
}: MarkerSelection): CalibrationLine | null {
  if (first === undefined) return null;
  if (method === "twoBalls") return second ? { start: first.centre, end: second.centre } : null;
  return {
    start: computePolarPoint(first.centre, first.radiusPx, 180),
    end: computePolarPoint(first.centre, first.radiusPx, 0),
  };
}

/** False for a line that was drawn or moved by hand. */
export function isMarkerLine(selection: MarkerSelection, line: CalibrationLine): boolean {
  const markerLine = getMarkerLine(selection);
  return (
    markerLine !== null &&
    computeDistance(markerLine.start, line.start) < LINE_TOLERANCE_PX &&
    computeDistance(markerLine.end, line.end) < LINE_TOLERANCE_PX
  );
}
