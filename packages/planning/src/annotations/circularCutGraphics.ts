import type { Primitive } from "../display/displayTypes";
import { formatAngle, formatLength } from "../format/quantity";
import { getFragmentOfCut } from "../fragments/fragmentTree";
import { computeArcPoint, computeChordLength, type Arc } from "../geometry/arc";
import { computePolarPoint } from "../geometry/point";
import type { Graphics, PlanContext } from "./definition";
import {
  createCross,
  createDashedShape,
  createLabel,
  createPolyline,
  createShape,
} from "./graphics";
import { computeClosingPoints, getPlannedArcs, type CircularCut } from "./circularCutGeometry";

/** The position of the radius handle and its label, as a fraction of the arc. */
export const RADIUS_HANDLE_FRACTION = 0.2;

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

export function buildCircularCutGraphics(cut: CircularCut, context: PlanContext): Graphics {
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
}
