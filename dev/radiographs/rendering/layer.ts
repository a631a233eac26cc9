import { invertMatrix, type Matrix, type Point, transformPoints } from "@kerf/planning";
import { computeSmoothstep } from "./interpolation";
import { type Bounds, computePaddedBounds } from "./outline";

/** One structure in the beam. Coordinates are in mm, and the attenuations of layers add up. */
export interface Layer {
  bounds: Bounds;
  /** Returns the attenuation coefficient multiplied by the path length, or 0 outside. */
  sampleAttenuation(x: number, y: number): number;
}

/** A structure has full density at `start` and has merged with its surroundings at `end`. */
export interface Fade {
  start: Point;
  end: Point;
}

const EDGE_BLUR_MM = 0.25;

/** Returns the fraction, 0 to 1, that a shape covers at `depthMm` inside its edge. */
export function computeEdgeCoverage(depthMm: number): number {
  return Math.min(1, Math.max(0, 0.5 + depthMm / EDGE_BLUR_MM));
}

/** Returns the beam's path through a slab whose edge is rounded to `radiusMm`. */
export function computePathLengthMm(depthMm: number, radiusMm: number): number {
  if (depthMm <= 0 || radiusMm <= 0) return 0;
  if (depthMm >= radiusMm) return 2 * radiusMm;
  return 2 * Math.sqrt(depthMm * (2 * radiusMm - depthMm));
}

/** Keeps the part of `layer` where `sampleMaskDepth` is positive. */
export function maskLayer(layer: Layer, sampleMaskDepth: (x: number, y: number) => number): Layer {
  return {
    bounds: layer.bounds,
    sampleAttenuation(x, y) {
      const coverage = computeEdgeCoverage(sampleMaskDepth(x, y));
      return coverage === 0 ? 0 : coverage * layer.sampleAttenuation(x, y);
    },
  };
}

export function fadeLayer(layer: Layer, { start, end }: Fade): Layer {
  const axisX = end.x - start.x;
  const axisY = end.y - start.y;
  const squaredLength = axisX * axisX + axisY * axisY;
  return {
    bounds: layer.bounds,
    sampleAttenuation(x, y) {
      const projection = (x - start.x) * axisX + (y - start.y) * axisY;
      return layer.sampleAttenuation(x, y) * computeSmoothstep(squaredLength, 0, projection);
    },
  };
}

export function transformLayer(layer: Layer, matrix: Matrix): Layer {
  const { left, top, right, bottom } = layer.bounds;
  const corners = [left, right].flatMap((x) => [top, bottom].map((y) => ({ x, y })));
  const { a, b, c, d, e, f } = invertMatrix(matrix);
  return {
    bounds: computePaddedBounds(transformPoints(matrix, corners), 0),
    sampleAttenuation: (x, y) => layer.sampleAttenuation(a * x + c * y + e, b * x + d * y + f),
  };
}
