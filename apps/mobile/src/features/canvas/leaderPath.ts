import type { Point } from "@kerf/planning";

import type { Rectangle } from "./labelLayout";
import { formatCircle, formatPolyline, offsetPoint } from "./pathData";
import { clampValue } from "./viewport";

export const LEADER_WIDTH_PT = 0.6;
const LEADER_DOT_RADIUS_PT = 0.6;

/** Joins a label's rounded `rectangle` to the `anchor` that it describes. Both are in points. */
export function buildLeaderPath(anchor: Point, rectangle: Rectangle): string {
  "worklet";
  const radius = rectangle.height / 2;
  const nearestAxisPoint = {
    x: clampValue(anchor.x, rectangle.x + radius, rectangle.x + rectangle.width - radius),
    y: rectangle.y + radius,
  };
  const directionRad = Math.atan2(anchor.y - nearestAxisPoint.y, anchor.x - nearestAxisPoint.x);
  const edgePoint = offsetPoint(nearestAxisPoint, radius, directionRad);
  return formatPolyline([anchor, edgePoint]) + formatCircle(anchor, LEADER_DOT_RADIUS_PT);
}
