import type { Implant, ImplantSize } from "@kerf/shared";
import type { PointD } from "clipper2-ts";

import { buildPlate } from "../buildPlate";
import { createShaft, getHoleBoundaryCircle, layOutHoleRow } from "../holes";
import { blendShapes, createBar, createDisc } from "../shapes";
import { SIZE_DIMENSIONS } from "../sizeDimensions";

/** In shaft widths: x from the shaft's axis, positive caudally; y from the proximal end. */
interface HeadPattern {
  holeCentres: PointD[];
  lobeRadius: number;
  /** The centre of the neck where it joins the head. */
  neckCentre: PointD;
}

const THREE_HOLE_HEAD: HeadPattern = {
  holeCentres: [
    { x: 0.68, y: 0.45 },
    { x: 0.04, y: 0.92 },
    { x: 0.94, y: 1.26 },
  ],
  lobeRadius: 0.45,
  neckCentre: { x: 0.24, y: 1.2 },
};

const FOUR_HOLE_HEAD: HeadPattern = {
  holeCentres: [
    { x: 0.6, y: 0.38 },
    { x: 0.02, y: 0.78 },
    { x: 1.04, y: 0.92 },
    { x: 0.5, y: 1.3 },
  ],
  lobeRadius: 0.38,
  neckCentre: { x: 0.24, y: 1.2 },
};

const FILLET_RADIUS_TO_WIDTH_RATIO = 0.9;

const VARIANTS = {
  standard: { title: "TPLO plate", head: THREE_HOLE_HEAD, shaftHoleCount: 3 },
  short: { title: "Short TPLO plate", head: THREE_HOLE_HEAD, shaftHoleCount: 3 },
  broad: { title: "Broad TPLO plate", head: FOUR_HOLE_HEAD, shaftHoleCount: 4 },
};

interface TploDimensions {
  size: ImplantSize;
  variant: keyof typeof VARIANTS;
  lengthMm: number;
  shaftWidthMm: number;
  /** Closer than on a straight plate of the same size, which leaves room for the neck. */
  holePitchMm: number;
}

const TPLO_DIMENSIONS: TploDimensions[] = [
  { size: "2.0", variant: "standard", lengthMm: 28, shaftWidthMm: 5.5, holePitchMm: 5.25 },
  { size: "2.4", variant: "standard", lengthMm: 38, shaftWidthMm: 6.5, holePitchMm: 7.5 },
  { size: "2.7", variant: "standard", lengthMm: 46, shaftWidthMm: 7.5, holePitchMm: 9 },
  { size: "3.5", variant: "short", lengthMm: 55, shaftWidthMm: 10, holePitchMm: 10.5 },
  { size: "3.5", variant: "standard", lengthMm: 66, shaftWidthMm: 11, holePitchMm: 13 },
  { size: "3.5", variant: "broad", lengthMm: 80, shaftWidthMm: 13, holePitchMm: 13 },
];

export function buildTploPlates(): Implant[] {
  return TPLO_DIMENSIONS.map(buildTploPlate);
}

function buildTploPlate(dimensions: TploDimensions): Implant {
  const { size, variant, lengthMm, shaftWidthMm: widthMm, holePitchMm } = dimensions;
  const { title, head, shaftHoleCount } = VARIANTS[variant];
  const convertToMm = ({ x, y }: PointD): PointD => ({ x: x * widthMm, y: y * widthMm });

  const { holeDiameterMm } = SIZE_DIMENSIONS[size];
  const headHoles = head.holeCentres.map((centre) => ({
    centre: convertToMm(centre),
    plateWidthMm: 2 * head.lobeRadius * widthMm,
    holeDiameterMm,
  }));
  const start = { x: 0, y: lengthMm - widthMm / 2 - (shaftHoleCount - 1) * holePitchMm };
  const shaftHoles = layOutHoleRow({
    start,
    holeCount: shaftHoleCount,
    holePitchMm,
    plateWidthMm: widthMm,
    holeDiameterMm,
  });
  const lobes = headHoles.map(getHoleBoundaryCircle).map(createDisc);
  const shaft = createShaft(shaftHoles, holePitchMm);
  // The neck crosses the osteotomy, so it has neither a hole nor a waist.
  const neck = createBar(
    { centre: convertToMm(head.neckCentre), radiusMm: widthMm / 2 },
    { centre: start, radiusMm: widthMm / 2 },
  );

  return buildPlate({
    id: `tplo-${size}-${variant}`,
    type: "tplo",
    series: `tplo-${headHoles.length}`,
    size,
    title,
    isHanded: true,
    shape: blendShapes([...lobes, neck, shaft], widthMm * FILLET_RADIUS_TO_WIDTH_RATIO),
    holes: [...headHoles, ...shaftHoles],
  });
}
