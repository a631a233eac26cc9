import type { Point } from "@kerf/planning";

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const SPLINE_SAMPLE_COUNT = 6;

/** Parses a list in the syntax of SVG's `points` attribute: "x,y x,y". */
export function parsePoints(text: string): Point[] {
  return Array.from(text.matchAll(/(\S+),(\S+)/g), ([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

/** Returns a polygon that follows a closed cubic Hermite spline through `controlPoints`. */
export function smoothOutline(controlPoints: readonly Point[]): Point[] {
  const getPoint = (index: number) => controlPoints.at(index % controlPoints.length)!;
  return controlPoints.flatMap((start, index) => {
    const end = getPoint(index + 1);
    // Tangents are scaled to the span's length, so unevenly spaced points do not overshoot.
    const spanLength = Math.hypot(end.x - start.x, end.y - start.y);
    const startTangent = computeTangent(getPoint(index - 1), end, spanLength);
    const endTangent = computeTangent(start, getPoint(index + 2), spanLength);
    return Array.from({ length: SPLINE_SAMPLE_COUNT }, (_, sampleIndex) => {
      const t = sampleIndex / SPLINE_SAMPLE_COUNT;
      const interpolateAxis = (axis: keyof Point) =>
        start[axis] +
        (end[axis] - start[axis]) * t * t * (3 - 2 * t) +
        startTangent[axis] * t * (1 - t) ** 2 -
        endTangent[axis] * t * t * (1 - t);
      return { x: interpolateAxis("x"), y: interpolateAxis("y") };
    });
  });
}

function computeTangent(previous: Point, next: Point, length: number): Point {
  const factor = length / Math.hypot(next.x - previous.x, next.y - previous.y);
  return { x: (next.x - previous.x) * factor, y: (next.y - previous.y) * factor };
}

export function computePaddedBounds(points: readonly Point[], padding: number): Bounds {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues) - padding,
    top: Math.min(...yValues) - padding,
    right: Math.max(...xValues) + padding,
    bottom: Math.max(...yValues) + padding,
  };
}
