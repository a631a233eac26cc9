import type { Point } from "@kerf/planning";

/** Draws nothing. An empty string is not valid path data. */
export const EMPTY_PATH = "M0 0";

/** An arc in screen points. `sweepRad` is clockwise from `startRad`. */
export interface ScreenArc {
  centre: Point;
  radius: number;
  startRad: number;
  sweepRad: number;
}

// Renderers approximate an arc command by curves whose error grows with its sweep and radius.
const MAX_ARC_COMMAND_RAD = Math.PI / 4;

function formatNumber(value: number): string {
  "worklet";
  return String(Math.round(value * 100) / 100);
}

function formatPoint({ x, y }: Point): string {
  "worklet";
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

/** The worklet counterpart of `computePolarPoint`, which cannot run on the UI thread. */
export function offsetPoint(origin: Point, distance: number, directionRad: number): Point {
  "worklet";
  return {
    x: origin.x + distance * Math.cos(directionRad),
    y: origin.y + distance * Math.sin(directionRad),
  };
}

export function formatPolyline(points: readonly Point[]): string {
  "worklet";
  return points.map((point, index) => (index === 0 ? "M" : "L") + formatPoint(point)).join("");
}

export function formatArc({ centre, radius, startRad, sweepRad }: ScreenArc): string {
  "worklet";
  const commandCount = Math.ceil(sweepRad / MAX_ARC_COMMAND_RAD);
  const radii = formatPoint({ x: radius, y: radius });
  let path = `M${formatPoint(offsetPoint(centre, radius, startRad))}`;
  for (let index = 1; index <= commandCount; index++) {
    const end = offsetPoint(centre, radius, startRad + (sweepRad * index) / commandCount);
    path += `A${radii} 0 0 1 ${formatPoint(end)}`;
  }
  return path;
}

export function formatCircle(centre: Point, radius: number): string {
  "worklet";
  return formatArc({ centre, radius, startRad: 0, sweepRad: 2 * Math.PI });
}

/** Returns four arms around `centre` that leave the centre itself uncovered. */
export function formatCross(centre: Point, innerRadius: number, outerRadius: number): string {
  "worklet";
  return [0, 1, 2, 3]
    .map((armIndex) => {
      const directionRad = (armIndex * Math.PI) / 2;
      return formatPolyline([
        offsetPoint(centre, innerRadius, directionRad),
        offsetPoint(centre, outerRadius, directionRad),
      ]);
    })
    .join("");
}
