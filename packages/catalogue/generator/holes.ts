import type { PointD } from "clipper2-ts";

import { blendShapes, createDisc, type Circle, type Shape } from "./shapes";

/** A larger ratio gives a shallower waist. */
const WAIST_RADIUS_TO_PITCH_RATIO = 1.25;

export interface HoleDimensions {
  /** The width of the plate across the hole. */
  plateWidthMm: number;
  holeDiameterMm: number;
}

export interface Hole extends HoleDimensions {
  centre: PointD;
}

interface RowLayout extends HoleDimensions {
  holeCount: number;
  holePitchMm: number;
  /** The first hole's centre; the origin by default. */
  start?: PointD;
  /** Measured from positive y towards negative x: 0 runs distally and 90 cranially. */
  headingDeg?: number;
  /** The change of heading at each hole, which bends the row into an arc. */
  turnDeg?: number;
}

export function layOutHoleRow(layout: RowLayout): Hole[] {
  const { plateWidthMm, holeDiameterMm, holePitchMm, headingDeg = 0, turnDeg = 0 } = layout;
  const holes: Hole[] = [];
  let centre = layout.start ?? { x: 0, y: 0 };
  for (let holeIndex = 0; holeIndex < layout.holeCount; holeIndex += 1) {
    holes.push({ centre, plateWidthMm, holeDiameterMm });
    centre = movePoint(centre, holePitchMm, headingDeg + holeIndex * turnDeg);
  }
  return holes;
}

/** Returns an arc of holes whose chord is parallel to y, convex towards negative x. */
export function layOutHoleArc(layout: RowLayout, bendPerHoleDeg: number): Hole[] {
  const headingDeg = (bendPerHoleDeg * (layout.holeCount - 2)) / 2;
  return layOutHoleRow({ ...layout, headingDeg, turnDeg: -bendPerHoleDeg });
}

/** `headingDeg` follows the convention of `RowLayout`. */
export function movePoint({ x, y }: PointD, distanceMm: number, headingDeg: number): PointD {
  const headingRad = (headingDeg * Math.PI) / 180;
  return { x: x - distanceMm * Math.sin(headingRad), y: y + distanceMm * Math.cos(headingRad) };
}

/** Returns the circle of metal around `hole`. */
export function getHoleBoundaryCircle(hole: Hole): Circle {
  return { centre: hole.centre, radiusMm: hole.plateWidthMm / 2 };
}

/** Joins the lobes of `holes` with concave arcs of `waistRadiusMm`. */
export function joinLobes(holes: Hole[], waistRadiusMm: number): Shape {
  return blendShapes(holes.map(getHoleBoundaryCircle).map(createDisc), waistRadiusMm);
}

/** Returns the usual shaft: full width at each hole, with a shallow waist between holes. */
export function createShaft(holes: Hole[], holePitchMm: number): Shape {
  return joinLobes(holes, holePitchMm * WAIST_RADIUS_TO_PITCH_RATIO);
}
