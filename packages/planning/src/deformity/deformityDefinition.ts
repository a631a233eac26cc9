import { mapPoints } from "../annotations/anchoredPoints";
import type { AnnotationDefinition, HandleGeometry } from "../annotations/definition";
import { convertToCutPoint, getCutParentMatrix } from "../annotations/references";
import { measureAngle } from "../format/quantity";
import { resolvePoint } from "../fragments/anchoring";
import { convertToUncutPoint } from "../fragments/fragmentTree";
import { isReflection, transformPoint } from "../geometry/matrix";
import type { Point } from "../geometry/point";
import type { AnchoredPoint } from "../plan/pointSchema";
import { getAxisOrigin } from "./boneAxes";
import { computeDeviationDeg } from "./cora";
import { computeUncorrectedAxes, findOsteotomyFragment, type Deformity } from "./deformityAxes";
import { createDeformityGraphics } from "./deformityGraphics";
import { BONE_ENDS, type BoneEnd } from "./deformitySchema";

export const CORTEX_HANDLE_IDS = ["cortex-0", "cortex-1"];
export const AXIS_HANDLE_IDS = BONE_ENDS.flatMap((end) =>
  [0, 1, 2].map((index) => `${end}-${index}`),
);

function mapAxisPoints(
  deformity: Deformity,
  mapPoint: (point: AnchoredPoint, end: BoneEnd) => AnchoredPoint,
): Deformity {
  const { proximal, distal } = deformity.axisPoints;
  const axisPoints = {
    proximal: mapPoints(proximal, (point) => mapPoint(point, "proximal")),
    distal: mapPoints(distal, (point) => mapPoint(point, "distal")),
  };
  return { ...deformity, axisPoints };
}

export function mapCortexPoints(
  deformity: Deformity,
  mapPoint: (point: Point) => Point,
): Deformity {
  const { osteotomy } = deformity;
  if (osteotomy === null) return deformity;
  const cortexPoints = mapPoints(osteotomy.cortexPoints, mapPoint);
  return { ...deformity, osteotomy: { ...osteotomy, cortexPoints } };
}

/** Each axis follows one fragment as a rigid unit: the one that holds its origin. */
export const deformityDefinition: AnnotationDefinition<Deformity> = {
  getFragmentIds: ({ axisPoints }) =>
    BONE_ENDS.flatMap((end) => axisPoints[end].map(({ fragmentId }) => fragmentId)),

  getMeasurements(deformity, { tree }) {
    const axes = computeUncorrectedAxes(deformity, tree);
    if (axes === null) return [];
    return [{ name: "deformity", ...measureAngle(Math.abs(computeDeviationDeg(axes))) }];
  },

  getGraphics: createDeformityGraphics,

  getHandles(deformity, context) {
    const axisHandles = BONE_ENDS.flatMap((end) =>
      deformity.axisPoints[end].map((point, index): HandleGeometry => ({
        id: `${end}-${index}`,
        role: "point",
        point: resolvePoint(context.tree, point),
      })),
    );
    const { osteotomy } = deformity;
    if (!osteotomy || !findOsteotomyFragment(deformity, context.tree)) return axisHandles;
    const matrix = getCutParentMatrix(context, osteotomy.cutId);
    const cortexHandles = osteotomy.cortexPoints.map((point, index): HandleGeometry => ({
      id: `cortex-${index}`,
      role: "point",
      point: transformPoint(matrix, point),
    }));
    return [...axisHandles, ...cortexHandles];
  },

  moveHandle(deformity, handleId, target, context) {
    const { osteotomy, axisPoints } = deformity;
    const cortexPoint = osteotomy?.cortexPoints[CORTEX_HANDLE_IDS.indexOf(handleId)];
    if (osteotomy && cortexPoint) {
      const uncutTarget = convertToCutPoint(context, osteotomy.cutId, target);
      return {
        annotation: mapCortexPoints(deformity, (point) =>
          point === cortexPoint ? uncutTarget : point,
        ),
      };
    }
    return {
      annotation: mapAxisPoints(deformity, (point, end) =>
        handleId === `${end}-${axisPoints[end].indexOf(point)}`
          ? { ...point, ...convertToUncutPoint(context.tree, point.fragmentId, target) }
          : point,
      ),
    };
  },

  // The landmarks are anatomy, so they move only one at a time.
  translate: (deformity) => ({ annotation: deformity }),

  transform(deformity, matrix) {
    const transformed = mapCortexPoints(
      mapAxisPoints(deformity, (point) => ({ ...point, ...transformPoint(matrix, point) })),
      (point) => transformPoint(matrix, point),
    );
    return {
      ...transformed,
      isLateralClockwise: deformity.isLateralClockwise !== isReflection(matrix),
    };
  },

  reassignOwners(deformity, findOwner) {
    const getOwnerId = (end: BoneEnd) => deformity.axisPoints[end][0].fragmentId;
    const findAxisOwner = (end: BoneEnd) =>
      findOwner({ ...getAxisOrigin(deformity.axisPoints[end]), fragmentId: getOwnerId(end) });
    if (BONE_ENDS.every((end) => findAxisOwner(end) === getOwnerId(end))) return deformity;
    return mapAxisPoints(deformity, (point, end) => ({ ...point, fragmentId: findAxisOwner(end) }));
  },
};
