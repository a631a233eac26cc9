import { computeHoleRims } from "../annotations/implant";
import { createPlanContext } from "../annotations/registry";
import { findFragmentIdAtPoint } from "../fragments/anchoring";
import { getFragmentTree } from "../fragments/fragmentTree";
import { computeDistanceToArc } from "../geometry/arc";
import { computeDistance, type Point } from "../geometry/point";
import {
  computeDistanceToPolyline,
  getPolygonBounds,
  isPointInBounds,
  isPointInPolygon,
} from "../geometry/polygon";
import { findAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { buildDisplayList } from "./displayList";
import type { DisplayItem, Handle, Primitive } from "./displayTypes";

/** Half of a 44 pt touch target. */
const TOUCH_RADIUS_PT = 22;

/** `scale` is in screen points per image pixel. */
export function findHandleAtPoint(
  handles: readonly Handle[],
  point: Point,
  scale: number,
): Handle | null {
  let nearestHandle: Handle | null = null;
  let minDistancePx = TOUCH_RADIUS_PT / scale;
  for (const handle of handles) {
    const distancePx = computeDistance(handle.point, point);
    if (distancePx <= minDistancePx) {
      nearestHandle = handle;
      minDistancePx = distancePx;
    }
  }
  return nearestHandle;
}

/** Returns the annotations within touch distance, nearest first. */
export function findAnnotationIdsAtPoint(plan: Plan, point: Point, scale: number): string[] {
  const tolerancePx = TOUCH_RADIUS_PT / scale;
  const hits: { id: string; distancePx: number }[] = [];
  for (const item of buildDisplayList(plan)) {
    const distancePx = computeDistanceToItem(point, item, tolerancePx);
    if (distancePx <= tolerancePx) hits.push({ id: item.id, distancePx });
  }
  // Reversed first, so that the topmost wins a tie.
  return hits
    .reverse()
    .sort((first, second) => first.distancePx - second.distancePx)
    .map((hit) => hit.id);
}

/** Returns the cut whose fragment is drawn at `point`, unless that cut is hidden. */
export function findCutIdAtPoint(plan: Plan, point: Point): string | null {
  const tree = getFragmentTree(plan.fragments);
  const fragmentId = findFragmentIdAtPoint(tree, point);
  const cut =
    fragmentId === null ? undefined : findAnnotation(plan, tree.getFragment(fragmentId).cutId);
  return cut && !cut.isHidden ? cut.id : null;
}

/** Returns the nearest hole within touch distance, if `annotationId` is a plate. */
export function findHoleIndexAtPoint(
  plan: Plan,
  annotationId: string,
  point: Point,
  scale: number,
): number | null {
  const annotation = findAnnotation(plan, annotationId);
  if (annotation?.kind !== "implant") return null;
  const distancesPx = computeHoleRims(annotation, createPlanContext(plan)).map(
    ({ centre, radiusPx }) => computeDistance(point, centre) - radiusPx,
  );
  const minDistancePx = Math.min(...distancesPx);
  return minDistancePx <= TOUCH_RADIUS_PT / scale ? distancesPx.indexOf(minDistancePx) : null;
}

function computeDistanceToItem(point: Point, item: DisplayItem, tolerancePx: number): number {
  let minDistancePx = Infinity;
  for (const { primitives, fillOpacity } of item.shapes) {
    for (const primitive of primitives) {
      if (
        fillOpacity > 0 &&
        primitive.kind === "polyline" &&
        isPointInPolygon(point, primitive.points)
      ) {
        // Not 0, so that a line which crosses a plate can still be selected there.
        return tolerancePx / 3;
      }
      const distancePx = computeDistanceToPrimitive(point, primitive, tolerancePx);
      if (distancePx < minDistancePx) minDistancePx = distancePx;
    }
  }
  return minDistancePx;
}

/** May return Infinity for any distance above `tolerancePx`. */
function computeDistanceToPrimitive(
  point: Point,
  primitive: Primitive,
  tolerancePx: number,
): number {
  switch (primitive.kind) {
    case "polyline":
      return isPointInBounds(point, getPolygonBounds(primitive.points), tolerancePx)
        ? computeDistanceToPolyline(point, primitive.points, primitive.isClosed)
        : Infinity;
    case "arc":
      return computeDistance(point, primitive.centre) <= primitive.radiusPx + tolerancePx
        ? computeDistanceToArc(point, primitive)
        : Infinity;
    case "tickMark":
      return computeDistance(point, primitive.centre);
  }
}
