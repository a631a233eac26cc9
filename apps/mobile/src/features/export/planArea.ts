import {
  buildDisplayList,
  computeBounds,
  isCut,
  type AnnotationKind,
  type Bounds,
  type Plan,
} from "@kerf/planning";

import { listItemPoints } from "./planExtent";

/** On each side, as a fraction of the plan's longer side. */
const PADDING_FRACTION = 0.25;
/** The area's side as a fraction of the image's longer side: limits the magnification. */
const MIN_SIDE_FRACTION = 0.2;
/** Above this fraction, a close-up would hardly differ from the whole image. */
const MAX_SIDE_FRACTION = 0.7;
/** Besides the cuts. A guide draws the distances that locate its cut. */
const SURGICAL_KINDS: readonly AnnotationKind[] = ["implant", "tploGuide", "ctwoGuide"];

/**
 * Returns a square around the cuts and implants, or around the measurements if there are none: an
 * axis may run the length of the limb. Returns null unless the square is small in the image.
 */
export function findPlanArea(plan: Plan): Bounds | null {
  const surgicalIds = new Set(
    plan.annotations
      .filter((annotation) => isCut(annotation) || SURGICAL_KINDS.includes(annotation.kind))
      .map(({ id }) => id),
  );
  const items = buildDisplayList(plan);
  const surgicalItems = items.filter(({ id }) => surgicalIds.has(id));
  const points = (surgicalItems.length > 0 ? surgicalItems : items).flatMap(listItemPoints);
  if (points.length === 0) return null;

  const { minX, minY, maxX, maxY } = computeBounds(points);
  const imageSidePx = Math.max(plan.image.widthPx, plan.image.heightPx);
  const paddedSidePx = Math.max(maxX - minX, maxY - minY) * (1 + 2 * PADDING_FRACTION);
  const sidePx = Math.max(paddedSidePx, MIN_SIDE_FRACTION * imageSidePx);
  if (sidePx > MAX_SIDE_FRACTION * imageSidePx) return null;

  const left = (minX + maxX - sidePx) / 2;
  const top = (minY + maxY - sidePx) / 2;
  return { minX: left, minY: top, maxX: left + sidePx, maxY: top + sidePx };
}
