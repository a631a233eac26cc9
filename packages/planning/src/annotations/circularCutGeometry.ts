import { findFragmentIdAtPoint } from "../fragments/anchoring";
import { convertToUncutPoint, getFragmentOfCut } from "../fragments/fragmentTree";
import { computeChordLength, sampleArc, type Arc } from "../geometry/arc";
import { transformDirectionDeg, transformPoint, type Matrix } from "../geometry/matrix";
import {
  computeDirectionDeg,
  computeDistance,
  computePolarPoint,
  type Point,
} from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import type { CutFragment } from "../plan/planSchema";
import { findNearestBladeRadiusMm } from "./sawBlades";
import type { AnnotationEdit, CreationContext, EditContext, PlanContext } from "./definition";

export type CircularCut = AnnotationOfKind<"circularCut">;

/** Over 180°, so that the segment holds the saw's centre and the plateau that runs through it. */
const DEFAULT_SWEEP_DEG = 196;
const MIN_RADIUS_PX = 2;

/** The arc is centred on the direction from `centre` to `rimPoint`. */
export function createCircularCut(
  centre: Point,
  rimPoint: Point,
  context: CreationContext,
): AnnotationEdit<CircularCut> {
  const parentId = findFragmentIdAtPoint(context.tree, rimPoint);
  const uncutCentre = convertToUncutPoint(context.tree, parentId, centre);
  const uncutRimPoint = convertToUncutPoint(context.tree, parentId, rimPoint);
  const cut: CircularCut = {
    ...context.base,
    kind: "circularCut",
    points: [uncutCentre],
    ...snapRadius(computeDistance(centre, rimPoint), context.isSawSnappingEnabled, context),
    arcStartDeg: computeDirectionDeg(uncutCentre, uncutRimPoint) - DEFAULT_SWEEP_DEG / 2,
    arcSweepDeg: DEFAULT_SWEEP_DEG,
  };
  return fitFragment(cut, { id: context.fragmentId, parentId, rotDeg: 0 });
}

/** With `shouldSnap` and a scale, the radius becomes the nearest of `context.bladeRadiiMm`. */
export function resizeCircularCut(
  cut: CircularCut,
  radiusPx: number,
  context: EditContext,
  shouldSnap = cut.bladeRadiusMm !== null,
): AnnotationEdit<CircularCut> {
  return reshapeCircularCut(cut, snapRadius(radiusPx, shouldSnap, context), context);
}

function snapRadius(
  radiusPx: number,
  shouldSnap: boolean,
  { mmPerPx, bladeRadiiMm }: EditContext,
): Pick<CircularCut, "radiusPx" | "bladeRadiusMm"> {
  if (!shouldSnap || mmPerPx === null) {
    return { radiusPx: Math.max(MIN_RADIUS_PX, radiusPx), bladeRadiusMm: null };
  }
  const bladeRadiusMm = findNearestBladeRadiusMm(bladeRadiiMm, radiusPx * mmPerPx);
  return { radiusPx: bladeRadiusMm / mmPerPx, bladeRadiusMm };
}

function getUncutArc({ points, radiusPx, arcStartDeg, arcSweepDeg }: CircularCut): Arc {
  return { centre: points[0], radiusPx, startDeg: arcStartDeg, sweepDeg: arcSweepDeg };
}

/** Returns the arc as it lies on the bone that stays, and on the rotated segment. */
export function getPlannedArcs(
  cut: CircularCut,
  { tree }: PlanContext,
): { fixed: Arc; rotated: Arc } {
  const fragment = getFragmentOfCut(tree, cut.id);
  const arc = getUncutArc(cut);
  const moveArc = (matrix: Matrix): Arc => ({
    ...arc,
    centre: transformPoint(matrix, arc.centre),
    startDeg: transformDirectionDeg(matrix, arc.startDeg),
  });
  return {
    fixed: moveArc(tree.getMatrix(fragment.parentId)),
    rotated: moveArc(tree.getMatrix(fragment.id)),
  };
}

/** An arc that is too short for its chord to pass behind the centre closes through a point there. */
export function computeClosingPoints(arc: Arc): Point[] {
  if (arc.sweepDeg >= DEFAULT_SWEEP_DEG) return [];
  const chordDistancePx = computeChordLength(arc.radiusPx, DEFAULT_SWEEP_DEG - 180) / 2;
  return [computePolarPoint(arc.centre, -chordDistancePx, arc.startDeg + arc.sweepDeg / 2)];
}

function fitFragment(
  cut: CircularCut,
  { id, parentId, rotDeg }: Pick<CutFragment, "id" | "parentId" | "rotDeg">,
): Required<AnnotationEdit<CircularCut>> {
  const arc = getUncutArc(cut);
  const polygon = [...sampleArc(arc), ...computeClosingPoints(arc)];
  return {
    annotation: cut,
    fragment: {
      id,
      cutId: cut.id,
      parentId,
      polygon,
      excisedPolygon: null,
      sharesPixels: false,
      pivot: arc.centre,
      rotDeg,
      dx: 0,
      dy: 0,
    },
  };
}

export function reshapeCircularCut(
  cut: CircularCut,
  changes: Partial<CircularCut>,
  { tree }: PlanContext,
): Required<AnnotationEdit<CircularCut>> {
  return fitFragment({ ...cut, ...changes }, getFragmentOfCut(tree, cut.id));
}
