import type { Primitive } from "../display/displayTypes";
import { formatAngle, formatLength, measureAngle, measureLength } from "../format/quantity";
import { findFragmentIdAtPoint } from "../fragments/anchoring";
import { rotateFragmentByDrag } from "../fragments/fragmentMotion";
import { convertToUncutPoint, getFragmentOfCut } from "../fragments/fragmentTree";
import { normaliseAngleDeg } from "../geometry/angle";
import { computeArcPoint, computeChordLength, sampleArc, type Arc } from "../geometry/arc";
import {
  computeMatrixScale,
  isReflection,
  transformDirectionDeg,
  transformPoint,
  type Matrix,
} from "../geometry/matrix";
import {
  addPoints,
  computeDirectionDeg,
  computeDistance,
  computePolarPoint,
  type Point,
} from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import type { CutFragment } from "../plan/planSchema";
import { findNearestBladeRadiusMm } from "./sawBlades";
import type {
  AnnotationDefinition,
  AnnotationEdit,
  CreationContext,
  EditContext,
  PlanContext,
} from "./definition";
import {
  createCross,
  createDashedShape,
  createLabel,
  createPolyline,
  createShape,
} from "./graphics";

type CircularCut = AnnotationOfKind<"circularCut">;

/** Over 180°, so that the segment holds the saw's centre and the plateau that runs through it. */
const DEFAULT_SWEEP_DEG = 196;
const MIN_SWEEP_DEG = 20;
const MAX_SWEEP_DEG = 340;
const MIN_RADIUS_PX = 2;
const RADIUS_HANDLE_FRACTION = 0.2;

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
function getPlannedArcs(cut: CircularCut, { tree }: PlanContext): { fixed: Arc; rotated: Arc } {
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
function computeClosingPoints(arc: Arc): Point[] {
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

function clampSweepDeg(sweepDeg: number): number {
  return Math.min(MAX_SWEEP_DEG, Math.max(MIN_SWEEP_DEG, normaliseAngleDeg(sweepDeg)));
}

function rotateSegment(
  cut: CircularCut,
  start: Point,
  end: Point,
  context: PlanContext,
): AnnotationEdit<CircularCut> {
  const fragment = getFragmentOfCut(context.tree, cut.id);
  return { annotation: cut, fragment: rotateFragmentByDrag(context.tree, fragment, start, end) };
}

function moveHandle(
  cut: CircularCut,
  handleId: string,
  target: Point,
  context: EditContext,
): AnnotationEdit<CircularCut> {
  const { parentId } = getFragmentOfCut(context.tree, cut.id);
  const uncutTarget = convertToUncutPoint(context.tree, parentId, target);
  const targetDeg = computeDirectionDeg(cut.points[0], uncutTarget);
  switch (handleId) {
    case "centre":
      return reshapeCircularCut(cut, { points: [uncutTarget] }, context);
    case "radius":
      return resizeCircularCut(cut, computeDistance(cut.points[0], uncutTarget), context);
    case "arcStart": {
      const endDeg = cut.arcStartDeg + cut.arcSweepDeg;
      const arcSweepDeg = clampSweepDeg(endDeg - targetDeg);
      return reshapeCircularCut(cut, { arcStartDeg: endDeg - arcSweepDeg, arcSweepDeg }, context);
    }
    case "arcEnd":
      return reshapeCircularCut(
        cut,
        { arcSweepDeg: clampSweepDeg(targetDeg - cut.arcStartDeg) },
        context,
      );
    default: {
      const handlePoint = computeArcPoint(getPlannedArcs(cut, context).rotated, 0.5);
      return rotateSegment(cut, handlePoint, target, context);
    }
  }
}

/** An arrow inside the segment that shows how far, and which way, it has turned. */
function createRotationArrow(arc: Arc, rotationDeg: number): Primitive[] {
  if (rotationDeg === 0) return [];
  const radiusPx = arc.radiusPx * 0.8;
  const startDeg = arc.startDeg + arc.sweepDeg * (1 - RADIUS_HANDLE_FRACTION) - rotationDeg / 2;
  const tipDeg = startDeg + rotationDeg;
  const tip = computePolarPoint(arc.centre, radiusPx, tipDeg);
  const tailDeg = tipDeg - Math.sign(rotationDeg) * 90;
  const createBarb = (offsetDeg: number) =>
    computePolarPoint(tip, radiusPx * 0.1, tailDeg + offsetDeg);
  return [
    {
      kind: "arc",
      centre: arc.centre,
      radiusPx,
      startDeg: Math.min(startDeg, tipDeg),
      sweepDeg: Math.abs(rotationDeg),
    },
    createPolyline([createBarb(-30), tip, createBarb(30)]),
  ];
}

export const circularCutDefinition: AnnotationDefinition<CircularCut> = {
  initialHandleMode: "fragment",

  getFragmentIds: (cut, tree) => [getFragmentOfCut(tree, cut.id).id],

  getMeasurements(cut, { tree, mmPerPx }) {
    const { rotDeg } = getFragmentOfCut(tree, cut.id);
    return [
      { name: "radius", ...measureLength(cut.radiusPx, mmPerPx) },
      { name: "rotation", ...measureAngle(Math.abs(rotDeg)) },
      { name: "chord", ...measureLength(computeChordLength(cut.radiusPx, rotDeg), mmPerPx) },
    ];
  },

  getGraphics(cut, context) {
    const { rotDeg } = getFragmentOfCut(context.tree, cut.id);
    const { fixed, rotated } = getPlannedArcs(cut, context);
    const closingEdge = [
      computeArcPoint(rotated, 1),
      ...computeClosingPoints(rotated),
      computeArcPoint(rotated, 0),
    ];
    const createArcLabel = (text: string, fraction: number) => ({
      ...createLabel(
        cut,
        text,
        computeArcPoint(fixed, fraction),
        fixed.startDeg + fixed.sweepDeg * fraction,
      ),
      isOneSided: true,
    });
    const labels = [
      createArcLabel(`R ${formatLength(cut.radiusPx, context.mmPerPx)}`, RADIUS_HANDLE_FRACTION),
    ];
    if (rotDeg !== 0) {
      const chordText = formatLength(computeChordLength(cut.radiusPx, rotDeg), context.mmPerPx);
      const text = `${formatAngle(Math.abs(rotDeg))} · ${chordText}`;
      labels.push(createArcLabel(text, 1 - RADIUS_HANDLE_FRACTION));
    }
    return {
      shapes: [
        createDashedShape(cut, [{ kind: "arc", ...rotated }, createPolyline(closingEdge)]),
        createShape(cut, [
          { kind: "arc", ...fixed },
          ...createCross(fixed.centre),
          ...createRotationArrow(fixed, rotDeg),
        ]),
      ],
      labels,
    };
  },

  getHandles(cut, context) {
    const { fixed, rotated } = getPlannedArcs(cut, context);
    return [
      { id: "centre", role: "pivot", point: fixed.centre },
      { id: "radius", role: "point", point: computeArcPoint(fixed, RADIUS_HANDLE_FRACTION) },
      { id: "arcStart", role: "point", point: computeArcPoint(fixed, 0) },
      { id: "arcEnd", role: "point", point: computeArcPoint(fixed, 1) },
      { id: "rotation", role: "rotation", point: computeArcPoint(rotated, 0.5) },
    ];
  },

  moveHandle,

  translate(cut, offset, context) {
    const { centre } = getPlannedArcs(cut, context).fixed;
    return moveHandle(cut, "centre", addPoints(centre, offset), context);
  },

  dragBody: rotateSegment,

  transform(cut, matrix) {
    // A reflection reverses the arc, so its end becomes its start.
    const startDeg = cut.arcStartDeg + (isReflection(matrix) ? cut.arcSweepDeg : 0);
    return {
      ...cut,
      points: [transformPoint(matrix, cut.points[0])],
      radiusPx: cut.radiusPx * computeMatrixScale(matrix),
      arcStartDeg: transformDirectionDeg(matrix, startDeg),
    };
  },

  applyScale(cut, context) {
    if (cut.bladeRadiusMm === null || context.mmPerPx === null) return { annotation: cut };
    return reshapeCircularCut(cut, { radiusPx: cut.bladeRadiusMm / context.mmPerPx }, context);
  },
};
