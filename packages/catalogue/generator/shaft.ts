import type { PointD } from "clipper2-ts";

import { blendShapes, createDisc, type Shape } from "./shapes";

/** A larger ratio gives a shallower waist. */
const WAIST_RADIUS_TO_PITCH_RATIO = 1.25;

interface ShaftDimensions {
  firstHoleYMm: number;
  holeCount: number;
  holePitchMm: number;
  widthMm: number;
}

interface Shaft {
  holeCentres: PointD[];
  shape: Shape;
}

/** Returns a straight row of holes on x = 0: `widthMm` wide at each hole, waisted between them. */
export function createShaft(dimensions: ShaftDimensions): Shaft {
  const { firstHoleYMm, holeCount, holePitchMm, widthMm } = dimensions;
  const holeCentres = Array.from({ length: holeCount }, (_, holeIndex) => ({
    x: 0,
    y: firstHoleYMm + holeIndex * holePitchMm,
  }));
  const discs = holeCentres.map((centre) => createDisc({ centre, radiusMm: widthMm / 2 }));
  return { holeCentres, shape: blendShapes(discs, holePitchMm * WAIST_RADIUS_TO_PITCH_RATIO) };
}
