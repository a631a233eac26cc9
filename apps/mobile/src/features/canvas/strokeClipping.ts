import type { Point } from "@kerf/planning";

import type { ScreenArc } from "./pathData";

export interface Circle {
  centre: Point;
  radius: number;
}

const FULL_TURN_RAD = 2 * Math.PI;

/** Returns the part of the segment inside `circle`. An end that is inside keeps its identity. */
function clipSegment(start: Point, end: Point, circle: Circle): [Point, Point] | null {
  "worklet";
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const lengthSquared = deltaX ** 2 + deltaY ** 2;
  const toCentreX = circle.centre.x - start.x;
  const toCentreY = circle.centre.y - start.y;
  const startPower = toCentreX ** 2 + toCentreY ** 2 - circle.radius ** 2;
  if (lengthSquared === 0) return startPower <= 0 ? [start, end] : null;

  // Solves |start + fraction × delta − centre| = radius for fraction.
  const nearestFraction = (toCentreX * deltaX + toCentreY * deltaY) / lengthSquared;
  const discriminant = nearestFraction ** 2 - startPower / lengthSquared;
  if (discriminant <= 0) return null;
  const entryFraction = nearestFraction - Math.sqrt(discriminant);
  const exitFraction = nearestFraction + Math.sqrt(discriminant);
  if (entryFraction >= 1 || exitFraction <= 0) return null;

  const interpolatePoint = (fraction: number): Point => ({
    x: start.x + fraction * deltaX,
    y: start.y + fraction * deltaY,
  });
  return [
    entryFraction <= 0 ? start : interpolatePoint(entryFraction),
    exitFraction >= 1 ? end : interpolatePoint(exitFraction),
  ];
}

/** Returns the connected parts of an open polyline that lie inside `circle`. */
export function clipPolyline(points: readonly Point[], circle: Circle): Point[][] {
  "worklet";
  const parts: Point[][] = [];
  let currentPart: Point[] = [];
  let previousPoint: Point | null = null;
  for (const point of points) {
    const segment = previousPoint && clipSegment(previousPoint, point, circle);
    previousPoint = point;
    if (segment === null) continue;
    if (currentPart[currentPart.length - 1] !== segment[0]) {
      currentPart = [segment[0]];
      parts.push(currentPart);
    }
    currentPart.push(segment[1]);
  }
  return parts;
}

/** Returns the parts of `arc` that lie inside `circle`. */
export function clipArc(arc: ScreenArc, circle: Circle): ScreenArc[] {
  "worklet";
  const toCircleX = circle.centre.x - arc.centre.x;
  const toCircleY = circle.centre.y - arc.centre.y;
  const distance = Math.hypot(toCircleX, toCircleY);
  if (distance + arc.radius <= circle.radius) return [arc];
  if (Math.abs(distance - arc.radius) >= circle.radius) return [];

  // By the law of cosines, the inside spans halfSpanRad on each side of the direction to `circle`.
  const cosine =
    (distance ** 2 + arc.radius ** 2 - circle.radius ** 2) / (2 * distance * arc.radius);
  const halfSpanRad = Math.acos(cosine);
  const entryRad = (Math.atan2(toCircleY, toCircleX) - halfSpanRad - arc.startRad) % FULL_TURN_RAD;

  // The span repeats every turn, and can overlap both ends of the arc.
  return [entryRad - FULL_TURN_RAD, entryRad, entryRad + FULL_TURN_RAD]
    .map((spanStartRad) => {
      const fromRad = Math.max(spanStartRad, 0);
      const toRad = Math.min(spanStartRad + 2 * halfSpanRad, arc.sweepRad);
      return { ...arc, startRad: arc.startRad + fromRad, sweepRad: toRad - fromRad };
    })
    .filter((part) => part.sweepRad > 0);
}
