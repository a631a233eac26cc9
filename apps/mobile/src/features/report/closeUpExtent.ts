import { buildDisplayList, computeBounds, type Bounds, type Plan } from "@kerf/planning";

import { CUT_KINDS } from "./planSections";

/** Surrounding bone on each side, as a fraction of the operated area's longer side. */
const MARGIN_FRACTION = 0.25;
const MIN_MAGNIFICATION = 1.5;

/** Returns a square around the cuts and implants, or null if it would enlarge them too little. */
export function findCloseUpExtent(plan: Plan): Bounds | null {
  const annotations = plan.annotations.filter(
    ({ kind }) => kind === "implant" || CUT_KINDS.includes(kind),
  );
  const points = buildDisplayList({ ...plan, annotations })
    .flatMap(({ shapes }) => shapes.flatMap(({ primitives }) => primitives))
    .flatMap((primitive) => (primitive.kind === "polyline" ? primitive.points : primitive.centre));
  if (points.length === 0) return null;

  const { minX, minY, maxX, maxY } = computeBounds(points);
  const sidePx = Math.max(maxX - minX, maxY - minY) * (1 + 2 * MARGIN_FRACTION);
  if (sidePx * MIN_MAGNIFICATION > Math.max(plan.image.widthPx, plan.image.heightPx)) return null;
  const left = (minX + maxX - sidePx) / 2;
  const top = (minY + maxY - sidePx) / 2;
  return { minX: left, minY: top, maxX: left + sidePx, maxY: top + sidePx };
}
