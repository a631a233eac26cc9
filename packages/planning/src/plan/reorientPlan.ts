import { getDefinition } from "../annotations/registry";
import { negateValue } from "../geometry/angle";
import {
  composeMatrices,
  computeMatrixScale,
  invertMatrix,
  isReflection,
  transformPoint,
  transformPoints,
  transformVector,
  type Matrix,
} from "../geometry/matrix";
import type { ImageOrientation, PlanImage } from "./imageSchema";
import { computeSourceToProcessedMatrix } from "./orientation";
import type { CutFragment, Plan } from "./planSchema";

/** The fields that change when the processed file is written again from the source. */
export type Reorientation = ImageOrientation &
  Pick<PlanImage, "widthPx" | "heightPx" | "processedUri" | "thumbnailUri">;

/** Maps pixels of `previous` to the same anatomy in `image`, another crop of the same source. */
export function computeReorientationMatrix(previous: PlanImage, image: PlanImage): Matrix {
  return composeMatrices(
    invertMatrix(computeSourceToProcessedMatrix(previous)),
    computeSourceToProcessedMatrix(image),
  );
}

/** Keeps every annotation, fragment and the calibration on the anatomy. No value in mm changes. */
export function reorientPlan(plan: Plan, reorientation: Reorientation): Plan {
  const image = { ...plan.image, ...reorientation };
  const matrix = computeReorientationMatrix(plan.image, image);
  return {
    ...plan,
    ...(plan.guide && {
      guide: { ...plan.guide, points: transformPoints(matrix, plan.guide.points) },
    }),
    image: { ...image, ...transformCalibration(image, matrix) },
    annotations: plan.annotations.map((annotation) =>
      getDefinition(annotation).transform(annotation, matrix),
    ),
    fragments: plan.fragments.map((fragment) => transformFragment(fragment, matrix)),
  };
}

function transformCalibration(
  { mmPerPx, calibrationLine }: PlanImage,
  matrix: Matrix,
): Pick<PlanImage, "mmPerPx" | "calibrationLine"> {
  if (mmPerPx === null || calibrationLine === null) return { mmPerPx, calibrationLine };
  const start = transformPoint(matrix, { x: calibrationLine.x1, y: calibrationLine.y1 });
  const end = transformPoint(matrix, { x: calibrationLine.x2, y: calibrationLine.y2 });
  return {
    mmPerPx: mmPerPx / computeMatrixScale(matrix),
    calibrationLine: { x1: start.x, y1: start.y, x2: end.x, y2: end.y },
  };
}

function transformFragment(fragment: CutFragment, matrix: Matrix): CutFragment {
  const offset = transformVector(matrix, { x: fragment.dx, y: fragment.dy });
  return {
    ...fragment,
    polygon: transformPoints(matrix, fragment.polygon),
    excisedPolygon: fragment.excisedPolygon && transformPoints(matrix, fragment.excisedPolygon),
    pivot: transformPoint(matrix, fragment.pivot),
    rotDeg: isReflection(matrix) ? negateValue(fragment.rotDeg) : fragment.rotDeg,
    dx: offset.x,
    dy: offset.y,
  };
}
