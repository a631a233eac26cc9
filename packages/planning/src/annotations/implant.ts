import type { Implant } from "@kerf/shared";

import type { Arc } from "../geometry/arc";
import { normaliseSignedAngleDeg, roundRotationDeg } from "../geometry/angle";
import {
  composeMatrices,
  computeMatrixScale,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
  isReflection,
  transformDirectionDeg,
  transformPoint,
  transformPoints,
  type Matrix,
} from "../geometry/matrix";
import { computeDirectionDeg, type Point } from "../geometry/point";
import type { AnnotationBase, AnnotationOfKind } from "../plan/annotationSchema";
import type { AnnotationDefinition, AnnotationEdit, PlanContext } from "./definition";
import { createLabel, createPolyline, createShape } from "./graphics";

export type PlacedImplant = AnnotationOfKind<"implant">;

const FILL_OPACITY = 0.35;
const SCREW_FILL_OPACITY = 0.9;
const SCREW_HEAD_FRACTION = 0.75;
const OUTLINE_WIDTH_PT = 1;
/** The rotation handle's distance from the centre, as a fraction of the implant's length. */
const ROTATION_HANDLE_FRACTION = 0.7;
/** Keeps the handle's touch target off a short implant while a whole bone is on screen. */
const MIN_ROTATION_HANDLE_GAP_MM = 14;

export function createPlacedImplant(
  implant: Implant,
  centre: Point,
  base: AnnotationBase,
): AnnotationEdit<PlacedImplant> {
  return {
    annotation: {
      ...base,
      strokeWidth: OUTLINE_WIDTH_PT,
      kind: "implant",
      implantId: implant.id,
      implant,
      // A bone is usually upright in its image: a plate lies along it and a screw across it.
      transform: { dx: centre.x, dy: centre.y, rotDeg: implant.isScrew ? -90 : 0 },
      isFlipped: false,
      screws: implant.holeCentres.map(() => null),
    },
  };
}

export function rotateImplant(
  placed: PlacedImplant,
  rotationDeg: number,
): AnnotationEdit<PlacedImplant> {
  const transform = { ...placed.transform, rotDeg: roundRotationDeg(rotationDeg) };
  return { annotation: { ...placed, transform } };
}

export function flipImplant(placed: PlacedImplant): AnnotationEdit<PlacedImplant> {
  return { annotation: { ...placed, isFlipped: !placed.isFlipped } };
}

function getCentre({ transform }: PlacedImplant): Point {
  return { x: transform.dx, y: transform.dy };
}

/** Maps the catalogue's millimetres to image pixels. No size is stored, so none can be stretched. */
export function computeImplantMatrix(placed: PlacedImplant, { mmPerPx }: PlanContext): Matrix {
  if (mmPerPx === null) throw new Error(`implant ${placed.id} requires mmPerPx, received null`);
  return composeMatrices(
    createScaleMatrix((placed.isFlipped ? -1 : 1) / mmPerPx, 1 / mmPerPx),
    createRotationMatrix(placed.transform.rotDeg),
    createTranslationMatrix(getCentre(placed)),
  );
}

/** Returns the rim of each hole in image pixels. */
export function computeHoleRims(placed: PlacedImplant, context: PlanContext): Arc[] {
  const matrix = computeImplantMatrix(placed, context);
  const { holeCentres, holeDiametersMm } = placed.implant;
  return holeCentres.map((centre, index) => ({
    centre: transformPoint(matrix, centre),
    radiusPx: ((holeDiametersMm[index] ?? 0) / 2) * computeMatrixScale(matrix),
    startDeg: 0,
    sweepDeg: 360,
  }));
}

/** Returns a position on the long axis. A screw's is beyond its head, so that its tip stays visible. */
function computeRotationHandleYMm({ lengthMm, isScrew }: Implant): number {
  const distanceMm = Math.max(
    lengthMm * ROTATION_HANDLE_FRACTION,
    lengthMm / 2 + MIN_ROTATION_HANDLE_GAP_MM,
  );
  return isScrew ? -distanceMm : distanceMm;
}

export const implantDefinition: AnnotationDefinition<PlacedImplant> = {
  getFragmentIds: () => [],

  getMeasurements: ({ implant }) => [{ name: "length", value: implant.lengthMm, unit: "mm" }],

  getGraphics(placed, context) {
    const matrix = computeImplantMatrix(placed, context);
    const outline = createPolyline(transformPoints(matrix, placed.implant.outline), true);
    const holes = computeHoleRims(placed, context).map((rim) => ({ kind: "arc" as const, ...rim }));
    const screwHeads = holes
      .filter((_, index) => placed.screws[index])
      .map((hole) => ({ ...hole, radiusPx: hole.radiusPx * SCREW_HEAD_FRACTION }));
    const shapes = [createShape(placed, [outline, ...holes], { fillOpacity: FILL_OPACITY })];
    if (screwHeads.length > 0)
      shapes.push(createShape(placed, screwHeads, { fillOpacity: SCREW_FILL_OPACITY }));
    const labels = holes.flatMap(({ centre }, index) => {
      const screw = placed.screws[index];
      if (!screw) return [];
      const label = createLabel(placed, String(screw.lengthMm), centre, placed.transform.rotDeg);
      return [{ ...label, isAligned: true }];
    });
    return { shapes, labels };
  },

  getHandles(placed, context) {
    const handlePointMm = { x: 0, y: computeRotationHandleYMm(placed.implant) };
    const point = transformPoint(computeImplantMatrix(placed, context), handlePointMm);
    return [{ id: "rotation", role: "rotation", point }];
  },

  moveHandle(placed, _handleId, target) {
    const unrotatedHandleDeg = 90 * Math.sign(computeRotationHandleYMm(placed.implant));
    return rotateImplant(
      placed,
      computeDirectionDeg(getCentre(placed), target) - unrotatedHandleDeg,
    );
  },

  transform(placed, matrix) {
    const { x, y } = transformPoint(matrix, getCentre(placed));
    const longAxisDeg = transformDirectionDeg(matrix, placed.transform.rotDeg + 90);
    return {
      ...placed,
      transform: { dx: x, dy: y, rotDeg: normaliseSignedAngleDeg(longAxisDeg - 90) },
      isFlipped: placed.isFlipped !== isReflection(matrix),
    };
  },

  translate(placed, offset) {
    const { dx, dy, rotDeg } = placed.transform;
    const transform = { dx: dx + offset.x, dy: dy + offset.y, rotDeg };
    return { annotation: { ...placed, transform } };
  },
};
