import type { Implant, ImplantSize, ImplantType } from "@kerf/shared";

import { buildPlate } from "../buildPlate";
import { createShaft, getHoleBoundaryCircle, layOutHoleRow, movePoint } from "../holes";
import { blendShapes, createBar, createDisc, mergeShapes } from "../shapes";
import { SIZE_DIMENSIONS } from "../sizeDimensions";

/** The metacarpal or metatarsal end is narrower and takes smaller screws, down to size 2.0. */
const DISTAL_DIMENSIONS: Record<
  ImplantSize,
  { plateWidthMm: number; holePitchMm: number; holeDiameterMm: number }
> = {
  "2.0": { plateWidthMm: 5, holePitchMm: 6, holeDiameterMm: 3 },
  "2.4": { plateWidthMm: 5, holePitchMm: 7, holeDiameterMm: 3 },
  "2.7": { plateWidthMm: 5.4, holePitchMm: 8, holeDiameterMm: 3 },
  "3.5": { plateWidthMm: 7.5, holePitchMm: 11, holeDiameterMm: 4 },
};

type HoleCounts = [proximal: number, joint: number, distal: number];

interface ArthrodesisSeries {
  type: ImplantType;
  series: string;
  title: string;
  sizes: ImplantSize[];
  holeCounts: HoleCounts[];
  /** The distal end's cranial deviation from straight. A bent plate is handed. */
  bendDeg: number;
  /** The hole-free distance on each side of the joint holes, in hole pitches. */
  gapPitchCount: number;
  jointToShaftWidthRatio: number;
}

const FILLET_RADIUS_TO_WIDTH_RATIO = 2;

const PANCARPAL_HOLE_COUNTS: HoleCounts[] = [
  [3, 1, 3],
  [3, 1, 4],
  [4, 1, 4],
  [4, 1, 5],
];
const PANTARSAL_HOLE_COUNTS: HoleCounts[] = [
  [4, 1, 4],
  [4, 2, 4],
  [5, 2, 4],
  [5, 3, 4],
];

const SERIES: ArthrodesisSeries[] = [
  {
    type: "dorsalPancarpal",
    series: "dorsalPancarpal",
    title: "Dorsal pancarpal arthrodesis plate",
    sizes: ["2.4", "2.7", "3.5"],
    holeCounts: PANCARPAL_HOLE_COUNTS,
    bendDeg: 0,
    gapPitchCount: 1.7,
    jointToShaftWidthRatio: 1.15,
  },
  {
    type: "medialPancarpal",
    series: "medialPancarpal",
    title: "Medial pancarpal arthrodesis plate",
    sizes: ["2.0", "2.4", "2.7", "3.5"],
    holeCounts: PANCARPAL_HOLE_COUNTS,
    bendDeg: 10,
    gapPitchCount: 1.7,
    jointToShaftWidthRatio: 1.15,
  },
  {
    type: "pantarsal",
    series: "pantarsal-140",
    title: "Pantarsal arthrodesis plate (140°)",
    sizes: ["2.0", "2.7", "3.5"],
    holeCounts: PANTARSAL_HOLE_COUNTS,
    bendDeg: 40,
    gapPitchCount: 1.6,
    jointToShaftWidthRatio: 1.15,
  },
  {
    type: "pantarsal",
    series: "pantarsal-120",
    title: "Feline pantarsal arthrodesis plate (120°)",
    sizes: ["2.0"],
    holeCounts: PANTARSAL_HOLE_COUNTS,
    bendDeg: 60,
    gapPitchCount: 1.6,
    jointToShaftWidthRatio: 1.15,
  },
  {
    type: "partialTarsal",
    series: "partialTarsal",
    title: "Partial tarsal arthrodesis plate",
    sizes: ["2.0", "2.7", "3.5"],
    holeCounts: [
      [3, 1, 3],
      [3, 1, 4],
    ],
    bendDeg: 0,
    gapPitchCount: 1.2,
    jointToShaftWidthRatio: 0.92,
  },
];

export function buildArthrodesisPlates(): Implant[] {
  return SERIES.flatMap((series) =>
    series.sizes.flatMap((size) =>
      series.holeCounts.map((holeCounts) => buildArthrodesisPlate(series, size, holeCounts)),
    ),
  );
}

function buildArthrodesisPlate(
  design: ArthrodesisSeries,
  size: ImplantSize,
  holeCounts: HoleCounts,
): Implant {
  const { type, series, title, bendDeg } = design;
  const [proximalCount, jointCount, distalCount] = holeCounts;
  const dimensions = SIZE_DIMENSIONS[size];
  const distalDimensions = DISTAL_DIMENSIONS[size];
  const { holePitchMm, plateWidthMm } = dimensions;
  const gapMm = design.gapPitchCount * holePitchMm;
  const jointWidthMm = plateWidthMm * design.jointToShaftWidthRatio;

  // The plate bends at its first joint hole.
  const proximalEnd = { x: 0, y: (proximalCount - 1) * holePitchMm };
  const jointStart = movePoint(proximalEnd, gapMm, 0);
  const jointEnd = movePoint(jointStart, (jointCount - 1) * distalDimensions.holePitchMm, bendDeg);
  const distalStart = movePoint(jointEnd, gapMm, bendDeg);

  const proximalHoles = layOutHoleRow({ ...dimensions, holeCount: proximalCount });
  const jointHoles = layOutHoleRow({
    ...dimensions,
    plateWidthMm: jointWidthMm,
    holePitchMm: distalDimensions.holePitchMm,
    holeCount: jointCount,
    start: jointStart,
    headingDeg: bendDeg,
  });
  const distalHoles = layOutHoleRow({
    ...distalDimensions,
    holeCount: distalCount,
    start: distalStart,
    headingDeg: bendDeg,
  });
  const jointSection = blendShapes(
    [
      createBar(
        { centre: proximalEnd, radiusMm: plateWidthMm / 2 },
        { centre: jointStart, radiusMm: jointWidthMm / 2 },
      ),
      ...jointHoles.map(getHoleBoundaryCircle).map(createDisc),
      createBar(
        { centre: jointEnd, radiusMm: jointWidthMm / 2 },
        { centre: distalStart, radiusMm: distalDimensions.plateWidthMm / 2 },
      ),
    ],
    plateWidthMm * FILLET_RADIUS_TO_WIDTH_RATIO,
  );
  const holes = [...proximalHoles, ...jointHoles, ...distalHoles];

  return buildPlate({
    id: `${series}-${size}-${holes.length}`,
    type,
    series,
    size,
    title,
    isHanded: bendDeg !== 0,
    shape: mergeShapes([
      createShaft(proximalHoles, holePitchMm),
      jointSection,
      createShaft(distalHoles, distalDimensions.holePitchMm),
    ]),
    holes,
    anchorHoleIndex: proximalCount,
  });
}
