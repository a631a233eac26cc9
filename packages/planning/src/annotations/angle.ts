import { roundAnglesToStraightAngle } from "../format/angleRounding";
import { formatAngle, formatLength, measureAngle, measureLength } from "../format/quantity";
import {
  computeDirectionDeg,
  computeDistance,
  computeMeanPoint,
  computeMidpoint,
  computeVertexAngleDeg,
  type Point,
} from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import { anchorPoints, createAnchoredPointsBehaviour, resolvePoints } from "./anchoredPoints";
import type { AnnotationDefinition, AnnotationEdit, CreationContext } from "./definition";
import { createAngleArc, createLabel, createPolyline, createShape } from "./graphics";

type Angle = AnnotationOfKind<"angle">;
type AnglePoints = readonly [start: Point, vertex: Point, end: Point];

export function createAngle(
  points: AnglePoints,
  isTriangle: boolean,
  { base, tree }: CreationContext,
): AnnotationEdit<Angle> {
  return { annotation: { ...base, kind: "angle", points: anchorPoints(tree, points), isTriangle } };
}

/** Returns the angle at each point, rounded so that the displayed values sum to 180.0°. */
function computeTriangleAnglesDeg([first, second, third]: AnglePoints): number[] {
  const firstDeg = computeVertexAngleDeg(third, first, second);
  const secondDeg = computeVertexAngleDeg(first, second, third);
  return roundAnglesToStraightAngle([firstDeg, secondDeg, 180 - firstDeg - secondDeg]);
}

export const angleDefinition: AnnotationDefinition<Angle> = {
  ...createAnchoredPointsBehaviour<Angle>(),

  getMeasurements(angle, { tree, mmPerPx }) {
    const points = resolvePoints(tree, angle.points);
    if (angle.isTriangle) {
      const [firstDeg = 0, secondDeg = 0, thirdDeg = 0] = computeTriangleAnglesDeg(points);
      return [
        { name: "firstAngle", ...measureAngle(firstDeg) },
        { name: "secondAngle", ...measureAngle(secondDeg) },
        { name: "thirdAngle", ...measureAngle(thirdDeg) },
      ];
    }
    const [start, vertex, end] = points;
    return [
      { name: "angle", ...measureAngle(computeVertexAngleDeg(...points)) },
      { name: "firstArm", ...measureLength(computeDistance(vertex, start), mmPerPx) },
      { name: "secondArm", ...measureLength(computeDistance(vertex, end), mmPerPx) },
    ];
  },

  getGraphics(angle, { tree, mmPerPx }) {
    const points = resolvePoints(tree, angle.points);
    const centre = computeMeanPoint(points);
    const createOutwardLabel = (text: string, anchor: Point) =>
      createLabel(angle, text, anchor, computeDirectionDeg(centre, anchor));

    if (angle.isTriangle) {
      const anglesDeg = computeTriangleAnglesDeg(points);
      return {
        shapes: [createShape(angle, [createPolyline(points, true)])],
        labels: points.map((point, index) =>
          createOutwardLabel(formatAngle(anglesDeg[index] ?? 0), point),
        ),
      };
    }
    const [start, vertex, end] = points;
    const armLabels = [start, end].map((armEnd) =>
      createOutwardLabel(
        formatLength(computeDistance(vertex, armEnd), mmPerPx),
        computeMidpoint(vertex, armEnd),
      ),
    );
    return {
      shapes: [createShape(angle, [createPolyline(points), createAngleArc(...points)])],
      labels: [
        createOutwardLabel(formatAngle(computeVertexAngleDeg(...points)), vertex),
        ...armLabels,
      ],
    };
  },
};
