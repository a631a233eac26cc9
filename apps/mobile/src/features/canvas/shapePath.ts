import type { Point, Primitive } from "@kerf/planning";

import { EMPTY_PATH, formatArc, formatPolyline, offsetPoint, type ScreenArc } from "./pathData";
import { clipArc, clipPolyline } from "./strokeClipping";
import { computeCentre, convertImageToScreen, type Size, type Viewport } from "./viewport";

/** The dark stroke under a line is wider than the line by this much. */
export const OUTLINE_EXTRA_WIDTH_PT = 1.5;
export const DASH_PATTERN_PT = [5, 5];

const RADIANS_PER_DEGREE = Math.PI / 180;
const CLIP_MARGIN_PT = 8;

type ScreenPrimitive = { kind: "polyline"; points: Point[] } | { kind: "arc"; arc: ScreenArc };

function projectPrimitive(primitive: Primitive, viewport: Viewport): ScreenPrimitive {
  "worklet";
  switch (primitive.kind) {
    case "polyline": {
      const points = primitive.points.map((point) => convertImageToScreen(point, viewport));
      if (primitive.isClosed && points[0]) points.push(points[0]);
      return { kind: "polyline", points };
    }
    case "arc": {
      const arc = {
        centre: convertImageToScreen(primitive.centre, viewport),
        radius: primitive.radiusPx * viewport.scale,
        startRad: primitive.startDeg * RADIANS_PER_DEGREE,
        sweepRad: primitive.sweepDeg * RADIANS_PER_DEGREE,
      };
      return { kind: "arc", arc };
    }
    case "tickMark": {
      const centre = convertImageToScreen(primitive.centre, viewport);
      const directionRad = primitive.directionDeg * RADIANS_PER_DEGREE;
      const points = [
        offsetPoint(centre, -primitive.lengthPt / 2, directionRad),
        offsetPoint(centre, primitive.lengthPt / 2, directionRad),
      ];
      return { kind: "polyline", points };
    }
  }
}

/** Returns SVG path data for the whole of `primitives`, in screen points. */
export function buildShapePath(primitives: readonly Primitive[], viewport: Viewport): string {
  "worklet";
  const subpaths = primitives.map((primitive) => {
    const projected = projectPrimitive(primitive, viewport);
    return projected.kind === "arc" ? formatArc(projected.arc) : formatPolyline(projected.points);
  });
  return subpaths.join("") || EMPTY_PATH;
}

/**
 * Returns `buildShapePath` without the parts that are far outside the canvas, for strokes only. A
 * renderer generates every dash of a path, seen or not, so the cost would otherwise grow with zoom.
 */
export function buildClippedShapePath(
  primitives: readonly Primitive[],
  viewport: Viewport,
  canvasSize: Size,
): string {
  "worklet";
  const clipCircle = {
    centre: computeCentre(canvasSize),
    radius: Math.hypot(canvasSize.width, canvasSize.height) / 2 + CLIP_MARGIN_PT,
  };
  const subpaths = primitives.flatMap((primitive) => {
    const projected = projectPrimitive(primitive, viewport);
    return projected.kind === "arc"
      ? clipArc(projected.arc, clipCircle).map((part) => formatArc(part))
      : clipPolyline(projected.points, clipCircle).map((part) => formatPolyline(part));
  });
  return subpaths.join("") || EMPTY_PATH;
}
