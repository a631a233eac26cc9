import { DISPLAY_TOLERANCE_DEG, formatAngle, measureAngle } from "../format/quantity";
import { resolvePoint } from "../fragments/anchoring";
import { convertToUncutPoint, type FragmentTree } from "../fragments/fragmentTree";
import { intersectLines } from "../geometry/line";
import {
  addPoints,
  computeDirectionDeg,
  computeDistance,
  computeMeanPoint,
  computePolarPoint,
  interpolatePoints,
  type Point,
} from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import {
  getCranialSign,
  measureTibialPlateauAngle,
  type TibialLandmarks,
} from "../procedures/tibialPlateauAngle";
import {
  anchorPoints,
  anchorPointsAsUnit,
  createAnchoredPointsBehaviour,
  mapPoints,
  resolvePoints,
} from "./anchoredPoints";
import type { AnnotationDefinition, Measurement } from "./definition";
import { createDashedShape, createLabel, createPolyline, createShape } from "./graphics";

export type Tpa = AnnotationOfKind<"tpa">;
export type TpaPoints = readonly [Point, Point, Point, Point];

const TALUS_HANDLE_ID = "3";
/** How far the plateau's line runs past each margin, as a fraction of its length. */
const EXTENSION_FRACTION = 0.6;

export function convertToLandmarks([
  cranialPlateau,
  caudalPlateau,
  intercondylarEminence,
  talusCentre,
]: TpaPoints): TibialLandmarks {
  return { cranialPlateau, caudalPlateau, intercondylarEminence, talusCentre };
}

/** The plateau and the eminence follow one fragment as a unit; the talus follows its own. */
export function anchorTpaPoints(
  tree: FragmentTree,
  [cranial, caudal, eminence, talus]: TpaPoints,
): Tpa["points"] {
  const plateau = [cranial, caudal, eminence] as const;
  return [
    ...anchorPointsAsUnit(tree, plateau, computeMeanPoint(plateau)),
    ...anchorPoints(tree, [talus] as const),
  ];
}

/** Measures the uncut bone, and the bone as planned. */
export function measureTpa(
  { points }: Tpa,
  tree: FragmentTree,
): { tpaDeg: number; plannedTpaDeg: number } {
  return {
    tpaDeg: measureTibialPlateauAngle(convertToLandmarks(points)),
    plannedTpaDeg: measureTibialPlateauAngle(convertToLandmarks(resolvePoints(tree, points))),
  };
}

const pointsBehaviour = createAnchoredPointsBehaviour<Tpa>();

export const tpaDefinition: AnnotationDefinition<Tpa> = {
  ...pointsBehaviour,

  moveHandle(tpa, handleId, target, context) {
    if (handleId === TALUS_HANDLE_ID)
      return pointsBehaviour.moveHandle(tpa, handleId, target, context);
    const movedPoint = tpa.points[Number(handleId)];
    const points = mapPoints(tpa.points, (point) =>
      point === movedPoint
        ? { ...point, ...convertToUncutPoint(context.tree, point.fragmentId, target) }
        : point,
    );
    return { annotation: { ...tpa, points } };
  },

  translate(tpa, offset, { tree }) {
    const movedPoints = mapPoints(tpa.points, (point) =>
      addPoints(resolvePoint(tree, point), offset),
    );
    return { annotation: { ...tpa, points: anchorTpaPoints(tree, movedPoints) } };
  },

  reassignOwners(tpa, findOwner) {
    const [cranial, caudal, eminence, talus] = tpa.points;
    const plateau = [cranial, caudal, eminence] as const;
    const fragmentId = findOwner({ ...computeMeanPoint(plateau), fragmentId: cranial.fragmentId });
    const talusOwnerId = findOwner(talus);
    if (fragmentId === cranial.fragmentId && talusOwnerId === talus.fragmentId) return tpa;
    const plateauPoints = mapPoints(plateau, (point) => ({ ...point, fragmentId }));
    return { ...tpa, points: [...plateauPoints, { ...talus, fragmentId: talusOwnerId }] };
  },

  getMeasurements(tpa, { tree }) {
    const { tpaDeg, plannedTpaDeg } = measureTpa(tpa, tree);
    const measurements: Measurement[] = [{ name: "tpa", ...measureAngle(tpaDeg) }];
    if (Math.abs(plannedTpaDeg - tpaDeg) >= DISPLAY_TOLERANCE_DEG) {
      measurements.push({ name: "plannedTpa", ...measureAngle(plannedTpaDeg) });
    }
    return measurements;
  },

  getGraphics(tpa, { tree }) {
    const points = resolvePoints(tree, tpa.points);
    const [cranial, caudal, eminence, talus] = points;
    const landmarks = convertToLandmarks(points);
    const crossing = intersectLines([cranial, caudal], [talus, eminence]);
    const plateauLengthPx = computeDistance(cranial, caudal);
    const origin =
      crossing && computeDistance(crossing, eminence) <= plateauLengthPx ? crossing : eminence;
    const cranialDeg = computeDirectionDeg(talus, eminence) + 90 * getCranialSign(landmarks);
    const reachPx = plateauLengthPx * (0.5 + EXTENSION_FRACTION);
    const perpendicular = [reachPx, -reachPx].map((distancePx) =>
      computePolarPoint(origin, distancePx, cranialDeg),
    );
    const cranialEnd = interpolatePoints(cranial, caudal, -EXTENSION_FRACTION);
    const caudalEnd = interpolatePoints(caudal, cranial, -EXTENSION_FRACTION);
    const text = `TPA ${formatAngle(measureTibialPlateauAngle(landmarks))}`;
    return {
      shapes: [
        createDashedShape(tpa, [createPolyline(perpendicular)]),
        createShape(tpa, [
          createPolyline([cranialEnd, caudalEnd]),
          createPolyline([talus, eminence]),
        ]),
      ],
      labels: [createLabel(tpa, text, cranialEnd, computeDirectionDeg(talus, eminence))],
    };
  },
};
