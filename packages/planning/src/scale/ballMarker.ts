import { computeDistance, type Point } from "../geometry/point";
import { fitCircleRobustly, type Circle } from "./circleFit";
import {
  createDirections,
  sampleLuminance,
  type Direction,
  type LuminanceImage,
} from "./luminanceImage";

/** A little over 600 px, so that such a ball is found from a tap near its rim. */
export const MAX_MARKER_DIAMETER_PX = 640;
const MIN_MARKER_DIAMETER_PX = 14;

const SEARCH_DIRECTIONS = createDirections(32);
const EDGE_DIRECTIONS = createDirections(120);

/** In grey levels, across the edge. */
const MIN_CONTRAST = 25;
/** The search compares the mean of this many pixels before a position with as many after it. */
const SEARCH_WINDOW_PX = 4;
const MIN_SEARCH_INLIER_FRACTION = 0.5;

// A ball is accepted when 80% of its edge lies within 2% of its radius.
const MIN_EDGE_INLIER_FRACTION = 0.8;
const EDGE_TOLERANCE_FRACTION = 0.02;
/** Noise moves an edge by this much whatever the ball's size. */
const MIN_EDGE_TOLERANCE_PX = 0.35;
const PROFILE_STEP_PX = 0.5;

/** 1 for a ball that is brighter than its surroundings, -1 on an inverted image. */
type Polarity = 1 | -1;

/** Returns the first clear fall in brightness on the ray from `origin`. */
function findFirstEdge(
  image: LuminanceImage,
  origin: Point,
  direction: Direction,
  polarity: Polarity,
): Point | null {
  const cumulativeSums = [0];
  let peakContrast = 0;
  let peakDistancePx = 0;
  // The ray starts behind `origin`, so that an edge right beside it is seen too.
  for (let index = 0; index <= MAX_MARKER_DIAMETER_PX; index++) {
    const distancePx = index - SEARCH_WINDOW_PX;
    const value = sampleLuminance(
      image,
      origin.x + direction.x * distancePx,
      origin.y + direction.y * distancePx,
    );
    if (Number.isNaN(value)) break;
    const total = (cumulativeSums[index] ?? 0) + value * polarity;
    cumulativeSums.push(total);
    const start = cumulativeSums[index + 1 - 2 * SEARCH_WINDOW_PX];
    if (start === undefined) continue;
    const middle = cumulativeSums[index + 1 - SEARCH_WINDOW_PX] ?? 0;
    const contrast = (2 * middle - start - total) / SEARCH_WINDOW_PX;
    if (contrast > peakContrast) {
      peakContrast = contrast;
      peakDistancePx = distancePx - SEARCH_WINDOW_PX + 0.5;
    }
    if (peakContrast >= MIN_CONTRAST && contrast < peakContrast / 2) break;
  }
  if (peakContrast < MIN_CONTRAST) return null;
  return { x: origin.x + direction.x * peakDistancePx, y: origin.y + direction.y * peakDistancePx };
}

/** Returns where the brightness is half-way between inside and outside, to a fraction of a pixel. */
function locateEdge(
  image: LuminanceImage,
  { centre, radiusPx }: Circle,
  direction: Direction,
  polarity: Polarity,
): Point | null {
  const halfWidthPx = Math.min(radiusPx * 0.6, Math.max(7, radiusPx * 0.05));
  const sampleCount = Math.round((2 * halfWidthPx) / PROFILE_STEP_PX);
  const getDistancePx = (index: number) =>
    radiusPx + (index + 0.5 - sampleCount / 2) * PROFILE_STEP_PX;
  // Three parallel profiles reduce the noise.
  const profile = Array.from({ length: sampleCount }, (_, index) => {
    const x = centre.x + direction.x * getDistancePx(index);
    const y = centre.y + direction.y * getDistancePx(index);
    const sum =
      sampleLuminance(image, x, y) +
      sampleLuminance(image, x - direction.y, y + direction.x) +
      sampleLuminance(image, x + direction.y, y - direction.x);
    return (sum * polarity) / 3;
  });

  const endCount = Math.round(sampleCount / 5);
  const computeMean = (values: number[]) =>
    values.reduce((sum, value) => sum + value, 0) / values.length;
  const inside = computeMean(profile.slice(0, endCount));
  const outside = computeMean(profile.slice(-endCount));
  if (!(inside - outside >= MIN_CONTRAST)) return null;

  const level = (inside + outside) / 2;
  const index = profile.findIndex((value) => value < level);
  const [before, after] = [profile[index - 1], profile[index]];
  if (before === undefined || after === undefined) return null;
  const distancePx = getDistancePx(index - 1 + (before - level) / (before - after));
  return { x: centre.x + direction.x * distancePx, y: centre.y + direction.y * distancePx };
}

function fitEdge(
  image: LuminanceImage,
  circle: Circle,
  polarity: Polarity,
): ReturnType<typeof fitCircleRobustly> {
  const points = EDGE_DIRECTIONS.flatMap(
    (direction) => locateEdge(image, circle, direction, polarity) ?? [],
  );
  return fitCircleRobustly(points, (radiusPx) =>
    Math.max(MIN_EDGE_TOLERANCE_PX, radiusPx * EDGE_TOLERANCE_FRACTION),
  );
}

function hasMarkerSize({ radiusPx }: Circle): boolean {
  return 2 * radiusPx >= MIN_MARKER_DIAMETER_PX && 2 * radiusPx <= MAX_MARKER_DIAMETER_PX;
}

function detectWithPolarity(
  image: LuminanceImage,
  seedPoint: Point,
  polarity: Polarity,
): Circle | null {
  const initialEdgePoints = SEARCH_DIRECTIONS.flatMap(
    (direction) => findFirstEdge(image, seedPoint, direction, polarity) ?? [],
  );
  const initialFit = fitCircleRobustly(initialEdgePoints, (radiusPx) =>
    Math.min(8, 1.5 + radiusPx * EDGE_TOLERANCE_FRACTION),
  );
  if (!initialFit || initialFit.inlierCount < SEARCH_DIRECTIONS.length * MIN_SEARCH_INLIER_FRACTION)
    return null;
  if (!hasMarkerSize(initialFit.circle)) return null;

  // The second pass centres each profile on the edge, which the levels at its ends depend on.
  const refinedFit = fitEdge(image, initialFit.circle, polarity);
  const fit =
    refinedFit && hasMarkerSize(refinedFit.circle)
      ? fitEdge(image, refinedFit.circle, polarity)
      : null;
  if (!fit || fit.inlierCount < EDGE_DIRECTIONS.length * MIN_EDGE_INLIER_FRACTION) return null;
  const { circle } = fit;
  return hasMarkerSize(circle) && computeDistance(circle.centre, seedPoint) < circle.radiusPx
    ? circle
    : null;
}

/** Returns the ball under `seedPoint`, bright or inverted. Null unless its edge is clearly a circle. */
export function detectBallMarker(image: LuminanceImage, seedPoint: Point): Circle | null {
  return detectWithPolarity(image, seedPoint, 1) ?? detectWithPolarity(image, seedPoint, -1);
}
