import { roundAnglesToStraightAngle } from "../format/angleRounding";
import { formatAngle, measureAngle } from "../format/quantity";
import { intersectLines, type Line } from "../geometry/line";
import {
  computeDirectionDeg,
  computeDistance,
  computeMeanPoint,
  computeVertexAngleDeg,
  subtractPoints,
  type Point,
} from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import { anchorPoints, createAnchoredPointsBehaviour, resolvePoints } from "./anchoredPoints";
import type { AnnotationDefinition, AnnotationEdit, CreationContext } from "./definition";
import { createDashedShape, createLabel, createPolyline, createShape } from "./graphics";

type LineAngle = AnnotationOfKind<"lineAngle">;
type LineAnglePoints = readonly [Point, Point, Point, Point];

/** The lines are extended to their crossing if it lies within this multiple of their spread. */
const MAX_EXTENSION_FACTOR = 2;

export function createLineAngle(
  points: LineAnglePoints,
  { base, tree }: CreationContext,
): AnnotationEdit<LineAngle> {
  return { annotation: { ...base, kind: "lineAngle", points: anchorPoints(tree, points) } };
}

/** Returns the acute angle, then its supplement. */
function computeAnglesDeg([
  firstStart,
  firstEnd,
  secondStart,
  secondEnd,
]: LineAnglePoints): number[] {
  const angleDeg = computeVertexAngleDeg(
    subtractPoints(firstEnd, firstStart),
    { x: 0, y: 0 },
    subtractPoints(secondEnd, secondStart),
  );
  const acuteDeg = Math.min(angleDeg, 180 - angleDeg);
  return roundAnglesToStraightAngle([acuteDeg, 180 - acuteDeg]);
}

function findNearbyCrossing(points: LineAnglePoints): Point | null {
  const crossing = intersectLines([points[0], points[1]], [points[2], points[3]]);
  const centre = computeMeanPoint(points);
  const spreadPx = Math.max(...points.map((point) => computeDistance(centre, point)));
  const isNearby = crossing && computeDistance(centre, crossing) <= MAX_EXTENSION_FACTOR * spreadPx;
  return isNearby ? crossing : null;
}

function extendToPoint([start, end]: Line, point: Point): Point[] {
  return [computeDistance(start, point) < computeDistance(end, point) ? start : end, point];
}

export const lineAngleDefinition: AnnotationDefinition<LineAngle> = {
  ...createAnchoredPointsBehaviour<LineAngle>(),

  getMeasurements(lineAngle, { tree }) {
    const [acuteDeg = 0, obtuseDeg = 0] = computeAnglesDeg(resolvePoints(tree, lineAngle.points));
    return [
      { name: "angle", ...measureAngle(acuteDeg) },
      { name: "supplement", ...measureAngle(obtuseDeg) },
    ];
  },

  getGraphics(lineAngle, { tree }) {
    const points = resolvePoints(tree, lineAngle.points);
    const lines: Line[] = [
      [points[0], points[1]],
      [points[2], points[3]],
    ];
    const crossing = findNearbyCrossing(points);
    const extensions = crossing ? lines.map((line) => extendToPoint(line, crossing)) : [];
    const text = computeAnglesDeg(points).map(formatAngle).join(" / ");
    const labelAnchor = crossing ?? computeMeanPoint(points);
    return {
      shapes: [
        createDashedShape(
          lineAngle,
          extensions.map((extension) => createPolyline(extension)),
        ),
        createShape(
          lineAngle,
          lines.map((line) => createPolyline(line)),
        ),
      ],
      labels: [
        createLabel(lineAngle, text, labelAnchor, computeDirectionDeg(points[0], points[1]) - 45),
      ],
    };
  },
};
