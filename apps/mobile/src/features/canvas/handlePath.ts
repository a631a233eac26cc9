import type { Handle, Point } from "@kerf/planning";

import { formatArc, formatCircle, formatCross, formatPolyline } from "./pathData";

/** For the handles of a frame, such as a crop, which no other item competes with. */
export const HANDLE_TOUCH_RADIUS_PT = 28;

export const HANDLE_RADII_PT: Record<Handle["role"], number> = {
  point: 9,
  midpoint: 7,
  pivot: 10,
  rotation: 15,
};

const ARROW_RADIUS_PT = 6.5;
const ARROWHEAD_LENGTH_PT = 4;
const PIVOT_CROSS_GAP_PT = 3;
const PLUS_ARM_LENGTH_PT = 3.5;

/** Returns the rim of a handle whose centre is at the screen point `centre`. */
export function buildHandlePath(role: Handle["role"], centre: Point): string {
  "worklet";
  const radiusPt = HANDLE_RADII_PT[role];
  const rim = formatCircle(centre, radiusPt);
  return role === "pivot" ? rim + formatCross(centre, PIVOT_CROSS_GAP_PT, radiusPt) : rim;
}

export function buildPlusPath(centre: Point): string {
  "worklet";
  return formatCross(centre, 0, PLUS_ARM_LENGTH_PT);
}

/** Returns an anticlockwise arrow that ends at the upper left of `centre`. */
export function buildRotationArrowPath(centre: Point): string {
  "worklet";
  const tip = { x: centre.x - ARROW_RADIUS_PT, y: centre.y - ARROW_RADIUS_PT / 3 };
  const shaft = formatArc({
    centre,
    radius: ARROW_RADIUS_PT,
    startRad: 1.15 * Math.PI,
    sweepRad: 1.75 * Math.PI,
  });
  const arrowhead = formatPolyline([
    { x: tip.x, y: tip.y - ARROWHEAD_LENGTH_PT },
    tip,
    { x: tip.x + ARROWHEAD_LENGTH_PT, y: tip.y },
  ]);
  return shaft + arrowhead;
}
