import { formatLength, measureLength } from "../format/quantity";
import type { FragmentTree } from "../fragments/fragmentTree";
import { intersectLines, type Line } from "../geometry/line";
import {
  addPoints,
  computeDistance,
  computeMeanPoint,
  computeMidpoint,
  computePolarPoint,
  computeVertexAngleDeg,
  subtractPoints,
  type Point,
} from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import { anchorPointsAsUnit, createUnitBehaviour, resolvePoints } from "./anchoredPoints";
import type { AnnotationDefinition, AnnotationEdit, CreationContext } from "./definition";
import { createCross, createLabel, createShape } from "./graphics";

type Circle = AnnotationOfKind<"circle">;
type CirclePoints = readonly [Point, Point] | readonly [Point, Point, Point];

/** Three rim points within this angle of a straight line give no usable circle. */
const MIN_BEND_DEG = 2;
const LABEL_DIRECTION_DEG = -45;

/** Returns null for three points in a line. */
export function createCircle(
  points: CirclePoints,
  { base, tree }: CreationContext,
): AnnotationEdit<Circle> | null {
  if (!isCircleDefined(points)) return null;
  const anchoredPoints = anchorPointsAsUnit(tree, points, computeCentre(points));
  return { annotation: { ...base, kind: "circle", points: anchoredPoints } };
}

function isCircleDefined(points: CirclePoints): boolean {
  if (points.length === 2) return true;
  const angleDeg = computeVertexAngleDeg(...points);
  return angleDeg > MIN_BEND_DEG && angleDeg < 180 - MIN_BEND_DEG;
}

function computePerpendicularBisector(start: Point, end: Point): Line {
  const midpoint = computeMidpoint(start, end);
  return [midpoint, addPoints(midpoint, { x: start.y - end.y, y: end.x - start.x })];
}

function computeCentre(points: CirclePoints): Point {
  if (points.length === 2) return points[0];
  const [first, second, third] = points;
  const centre = intersectLines(
    computePerpendicularBisector(first, second),
    computePerpendicularBisector(second, third),
  );
  return centre ?? computeMeanPoint(points);
}

function resolveCircle(circle: Circle, tree: FragmentTree): { centre: Point; radiusPx: number } {
  const points = resolvePoints(tree, circle.points);
  const centre = computeCentre(points);
  return { centre, radiusPx: computeDistance(centre, points[1]) };
}

const unitBehaviour = createUnitBehaviour<Circle>((circle) => computeCentre(circle.points));

export const circleDefinition: AnnotationDefinition<Circle> = {
  ...unitBehaviour,

  moveHandle(circle, handleId, target, context) {
    if (circle.points.length === 2 && handleId === "0") {
      const { centre } = resolveCircle(circle, context.tree);
      const offset = subtractPoints(target, centre);
      return unitBehaviour.translate(circle, offset, context);
    }
    const edit = unitBehaviour.moveHandle(circle, handleId, target, context);
    return isCircleDefined(edit.annotation.points) ? edit : { annotation: circle };
  },

  getMeasurements(circle, { tree, mmPerPx }) {
    const { radiusPx } = resolveCircle(circle, tree);
    return [
      { name: "radius", ...measureLength(radiusPx, mmPerPx) },
      { name: "diameter", ...measureLength(2 * radiusPx, mmPerPx) },
    ];
  },

  getGraphics(circle, { tree, mmPerPx }) {
    const { centre, radiusPx } = resolveCircle(circle, tree);
    const text = `R ${formatLength(radiusPx, mmPerPx)} · Ø ${formatLength(2 * radiusPx, mmPerPx)}`;
    const labelAnchor = computePolarPoint(centre, radiusPx, LABEL_DIRECTION_DEG);
    return {
      shapes: [
        createShape(circle, [
          { kind: "arc", centre, radiusPx, startDeg: 0, sweepDeg: 360 },
          ...createCross(centre),
        ]),
      ],
      labels: [createLabel(circle, text, labelAnchor, LABEL_DIRECTION_DEG)],
    };
  },
};
