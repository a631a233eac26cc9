import { getBoundsD, ramerDouglasPeuckerD, type PathD } from "clipper2-ts";

import type { Shape } from "./shapes";

/** The planner projects every vertex on each frame of a drag. */
const MAX_VERTEX_COUNT = 320;
const TOLERANCES_MM = [0.04, 0.06, 0.08, 0.1, 0.15];

/**
 * Returns the boundary of `shape` at the smallest tolerance that fits `MAX_VERTEX_COUNT`. The
 * vertices on the bounding box are kept, so simplification changes neither length nor width.
 */
export function traceOutline(shape: Shape): PathD {
  const [boundary] = shape;
  if (boundary === undefined || shape.length > 1) {
    throw new Error(`shape must have exactly 1 boundary, received ${shape.length}`);
  }
  const sections = splitAtExtremes(boundary);
  for (const toleranceMm of TOLERANCES_MM) {
    // Each section ends on the first vertex of the next one, so that vertex is dropped.
    const outline = sections.flatMap((section) =>
      ramerDouglasPeuckerD(section, toleranceMm).slice(0, -1),
    );
    if (outline.length <= MAX_VERTEX_COUNT) return outline;
  }
  throw new Error(
    `shape needs more than ${MAX_VERTEX_COUNT} vertices at toleranceMm ${TOLERANCES_MM.at(-1)}`,
  );
}

function splitAtExtremes(boundary: PathD): PathD[] {
  const { left, right, top, bottom } = getBoundsD(boundary);
  const extremeIndices = [
    boundary.findIndex(({ x }) => x === left),
    boundary.findIndex(({ x }) => x === right),
    boundary.findIndex(({ y }) => y === top),
    boundary.findIndex(({ y }) => y === bottom),
  ].sort((first, second) => first - second);
  const wrappedEndIndex = Math.min(...extremeIndices) + boundary.length;
  const doubledBoundary = [...boundary, ...boundary];
  return extremeIndices.map((startIndex, sectionIndex) =>
    doubledBoundary.slice(startIndex, (extremeIndices[sectionIndex + 1] ?? wrappedEndIndex) + 1),
  );
}
