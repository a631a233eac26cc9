import { createPlanContext, getDefinition } from "../annotations/registry";
import { computeDistance, type Point } from "../geometry/point";
import { applyAnnotationEdit } from "./editPlan";
import type { PlanImage } from "./imageSchema";
import { getSourceSize, type ImageSize } from "./orientation";
import type { Plan } from "./planSchema";

export const MIN_CALIBRATION_LINE_PX = 20;
export const MIN_CALIBRATION_LENGTH_MM = 1;
export const MAX_CALIBRATION_LENGTH_MM = 500;

// From a tight crop of one joint to the largest detector (43 cm) with a margin around it.
const MIN_PLAUSIBLE_SIDE_CM = 5;
const MAX_PLAUSIBLE_SIDE_CM = 50;

export interface Calibration {
  start: Point;
  end: Point;
  lengthMm: number;
}

export interface CalibrationAssessment {
  mmPerPx: number;
  /** The change in every length that an error of one pixel in the line would cause. */
  onePixelErrorPercent: number;
  imageHeightCm: number;
  isPlausible: boolean;
}

export function isCalibrationLineValid(start: Point, end: Point): boolean {
  return computeDistance(start, end) >= MIN_CALIBRATION_LINE_PX;
}

export function isCalibrationLengthValid(lengthMm: number): boolean {
  return lengthMm >= MIN_CALIBRATION_LENGTH_MM && lengthMm <= MAX_CALIBRATION_LENGTH_MM;
}

function isSizePlausible({ widthPx, heightPx }: ImageSize, mmPerPx: number): boolean {
  const longSideCm = (Math.max(widthPx, heightPx) * mmPerPx) / 10;
  return longSideCm >= MIN_PLAUSIBLE_SIDE_CM && longSideCm <= MAX_PLAUSIBLE_SIDE_CM;
}

/** Whether neither the image nor its uncropped source has the size of a radiograph. */
export function hasImplausibleScale(image: PlanImage): boolean {
  const { mmPerPx } = image;
  if (mmPerPx === null) return false;
  return !isSizePlausible(image, mmPerPx) && !isSizePlausible(getSourceSize(image), mmPerPx);
}

export function findScaleProblem(image: PlanImage): "notCalibrated" | "implausibleScale" | null {
  if (image.mmPerPx === null) return "notCalibrated";
  return hasImplausibleScale(image) ? "implausibleScale" : null;
}

export function assessCalibration(
  { start, end, lengthMm }: Calibration,
  { widthPx, heightPx }: ImageSize,
): CalibrationAssessment {
  const lineLengthPx = computeDistance(start, end);
  if (!isCalibrationLineValid(start, end)) {
    throw new RangeError(
      `lineLengthPx must be at least ${MIN_CALIBRATION_LINE_PX}, received ${lineLengthPx}`,
    );
  }
  if (!isCalibrationLengthValid(lengthMm)) {
    throw new RangeError(
      `lengthMm must be between ${MIN_CALIBRATION_LENGTH_MM} and ${MAX_CALIBRATION_LENGTH_MM}, received ${lengthMm}`,
    );
  }
  const mmPerPx = lengthMm / lineLengthPx;
  return {
    mmPerPx,
    onePixelErrorPercent: 100 / lineLengthPx,
    imageHeightCm: (heightPx * mmPerPx) / 10,
    isPlausible: isSizePlausible({ widthPx, heightPx }, mmPerPx),
  };
}

/** Sets the scale. Implants and cuts that are snapped to a blade keep their size in mm. */
export function calibratePlan(plan: Plan, calibration: Calibration): Plan {
  const { start, end } = calibration;
  const { mmPerPx } = assessCalibration(calibration, plan.image);
  const calibrationLine = { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
  let calibratedPlan: Plan = { ...plan, image: { ...plan.image, mmPerPx, calibrationLine } };
  for (const annotation of plan.annotations) {
    const definition = getDefinition(annotation);
    const edit = definition.applyScale?.(annotation, createPlanContext(calibratedPlan));
    if (edit !== undefined) calibratedPlan = applyAnnotationEdit(calibratedPlan, edit);
  }
  return calibratedPlan;
}

export function getCalibration({ calibrationLine, mmPerPx }: PlanImage): Calibration | null {
  if (calibrationLine === null || mmPerPx === null) return null;
  const start = { x: calibrationLine.x1, y: calibrationLine.y1 };
  const end = { x: calibrationLine.x2, y: calibrationLine.y2 };
  // The rounding removes floating-point error from the length that was typed.
  return { start, end, lengthMm: Number((computeDistance(start, end) * mmPerPx).toFixed(6)) };
}
