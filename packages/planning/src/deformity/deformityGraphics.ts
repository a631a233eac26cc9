import type { Graphics, PlanContext } from "../annotations/definition";
import {
  createCross,
  createDashedShape,
  createLabel,
  createPolyline,
  createShape,
} from "../annotations/graphics";
import type { Label, Primitive } from "../display/displayTypes";
import { formatAngle } from "../format/quantity";
import { computeDistance, computePolarPoint, interpolatePoints } from "../geometry/point";
import { computeBoneAxes, getSideSign, type AxesInput, type BoneAxes } from "./boneAxes";
import { computeDeviationDeg, computeMeanDirectionDeg, findCora } from "./cora";
import { resolveAxesInput, type Deformity } from "./deformityAxes";
import { BONE_ENDS } from "./deformitySchema";

/** Lengths as fractions of the distance between the axes' origins. */
const BISECTOR_REACH_FRACTION = 0.25;
const SIDE_MARKER_DISTANCE_FRACTION = 0.15;
/** How far a landmark line runs past each point, as a fraction of its length. */
const EXTENSION_FRACTION = 0.2;
const SIDE_MARKERS = { frontal: "Lat", sagittal: "Cr" };

function createLandmarkLines({ axisPoints }: AxesInput): Primitive[] {
  return BONE_ENDS.map((end) => {
    const [first, second] = axisPoints[end];
    return createPolyline([
      interpolatePoints(first, second, -EXTENSION_FRACTION),
      interpolatePoints(second, first, -EXTENSION_FRACTION),
    ]);
  });
}

/** Each axis runs from its origin to the level of the other's. */
function createAxisLines({ proximal, distal }: BoneAxes, lengthPx: number): Primitive[] {
  return [
    createPolyline([
      proximal.origin,
      computePolarPoint(proximal.origin, lengthPx, proximal.directionDeg),
    ]),
    createPolyline([
      distal.origin,
      computePolarPoint(distal.origin, -lengthPx, distal.directionDeg),
    ]),
  ];
}

function createSideMarker(deformity: Deformity, { proximal }: BoneAxes, lengthPx: number): Label {
  const lateralDeg =
    proximal.directionDeg + 90 * getSideSign("lateral", deformity.isLateralClockwise);
  const anchor = computePolarPoint(
    proximal.origin,
    SIDE_MARKER_DISTANCE_FRACTION * lengthPx,
    lateralDeg,
  );
  return createLabel(deformity, SIDE_MARKERS[deformity.setup.plane], anchor, lateralDeg);
}

export function createDeformityGraphics(deformity: Deformity, { tree }: PlanContext): Graphics {
  const input = resolveAxesInput(deformity, tree);
  const axes = computeBoneAxes(input);
  const landmarkLines = createLandmarkLines(input);
  if (axes === null) return { shapes: [createShape(deformity, landmarkLines)], labels: [] };

  const lengthPx = computeDistance(axes.proximal.origin, axes.distal.origin);
  const axesShape = createShape(deformity, [...landmarkLines, ...createAxisLines(axes, lengthPx)]);
  const sideMarker = createSideMarker(deformity, axes, lengthPx);
  const cora = findCora(axes);
  if (cora === null) return { shapes: [axesShape], labels: [sideMarker] };

  const deviationDeg = computeDeviationDeg(axes);
  const concaveDeg = computeMeanDirectionDeg(axes) + 90 * Math.sign(deviationDeg);
  const concaveEnd = computePolarPoint(cora, BISECTOR_REACH_FRACTION * lengthPx, concaveDeg);
  const convexEnd = computePolarPoint(cora, -BISECTOR_REACH_FRACTION * lengthPx, concaveDeg);
  const text = `CORA ${formatAngle(Math.abs(deviationDeg))}`;
  return {
    shapes: [
      createDashedShape(deformity, [createPolyline([concaveEnd, convexEnd])]),
      axesShape,
      createShape(deformity, createCross(cora)),
    ],
    labels: [createLabel(deformity, text, concaveEnd, concaveDeg), sideMarker],
  };
}
