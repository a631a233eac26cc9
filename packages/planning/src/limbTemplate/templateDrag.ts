import { createPolyline } from "../annotations/graphics";
import type { DisplayItem, Handle } from "../display/displayTypes";
import { findHandleAtPoint } from "../display/hitTest";
import { roundRotationDeg } from "../geometry/angle";
import { transformPoints } from "../geometry/matrix";
import {
  addPoints,
  computePolarPoint,
  computeSignedAngleDeg,
  subtractPoints,
  type Point,
} from "../geometry/point";
import { getImageCorners } from "../plan/orientation";
import type { LimbTemplate } from "./limbTemplateSchema";
import { moveTemplatePivot, setTemplateRotation, translateTemplate } from "./templateEdits";
import {
  computeTemplateAxisDeg,
  computeTemplateMatrix,
  computeTemplatePivot,
  computeTemplateRotationDeg,
  type TemplatePlacement,
} from "./templatePlacement";

/** The distance from the pivot to the rotation handle, as a fraction of the plan's height. */
const ROTATION_ARM_FRACTION = 0.25;
const GUIDE_STROKE_WIDTH_PT = 1;

export interface TemplateDrag {
  startPoint: Point;
  currentPoint: Point;
  /** Screen points per image pixel. */
  scale: number;
}

export function buildTemplateHandles(placement: TemplatePlacement, color: string): Handle[] {
  const pivot = computeTemplatePivot(placement);
  const armLengthPx = placement.planImage.heightPx * ROTATION_ARM_FRACTION;
  const armEnd = computePolarPoint(pivot, armLengthPx, computeTemplateAxisDeg(placement));
  return [
    { id: "pivot", role: "pivot", point: pivot, color },
    { id: "rotation", role: "rotation", point: armEnd, color },
  ];
}

/** Returns the template's frame and the line that joins its handles. */
export function buildTemplateGuides(placement: TemplatePlacement, color: string): DisplayItem {
  const corners = getImageCorners(placement.templateImage);
  const primitives = [
    createPolyline(transformPoints(computeTemplateMatrix(placement), corners), true),
    createPolyline(buildTemplateHandles(placement, color).map(({ point }) => point)),
  ];
  return {
    id: "limbTemplate",
    shapes: [
      { primitives, color, strokeWidthPt: GUIDE_STROKE_WIDTH_PT, isDashed: true, fillOpacity: 0 },
    ],
    labels: [],
  };
}

/** A drag that starts on one of `handles` moves that handle; any other moves the template. */
export function dragTemplate(
  placement: TemplatePlacement,
  handles: readonly Handle[],
  { startPoint, currentPoint, scale }: TemplateDrag,
): LimbTemplate {
  const offset = subtractPoints(currentPoint, startPoint);
  const handle = findHandleAtPoint(handles, startPoint, scale);
  if (handle === null) return translateTemplate(placement, offset);

  const target = addPoints(handle.point, offset);
  if (handle.role === "pivot") return moveTemplatePivot(placement, target);
  const changeDeg = computeSignedAngleDeg(handle.point, computeTemplatePivot(placement), target);
  const rotationDeg = roundRotationDeg(computeTemplateRotationDeg(placement) + changeDeg);
  return setTemplateRotation(placement, rotationDeg);
}
