import {
  buildDisplayList,
  computeRotatedSize,
  createUncutPlan,
  getSourceSize,
  reorientPlan,
  type DisplayItem,
  type ImageOrientation,
  type Plan,
} from "@kerf/planning";

/** Returns the uncut plan's shapes, without labels, in pixels of the rotated, uncropped source. */
export function buildPlanOutlines(
  plan: Plan,
  { mirrored, rotationDeg }: Omit<ImageOrientation, "cropRect">,
): DisplayItem[] {
  const size = computeRotatedSize(getSourceSize(plan.image), rotationDeg);
  const cropRect = { x: 0, y: 0, w: size.widthPx, h: size.heightPx };
  const uncroppedPlan = reorientPlan(plan, {
    ...plan.image,
    ...size,
    mirrored,
    rotationDeg,
    cropRect,
  });
  return buildDisplayList(createUncutPlan(uncroppedPlan)).map((item) => ({ ...item, labels: [] }));
}
