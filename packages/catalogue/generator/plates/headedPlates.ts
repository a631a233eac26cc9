import { IMPLANT_SIZES, type Implant, type ImplantSize, type ImplantType } from "@kerf/shared";
import type { PointD } from "clipper2-ts";

import { buildPlate } from "../buildPlate";
import { createShaft, getHoleBoundaryCircle, layOutHoleRow } from "../holes";
import { blendShapes, createBar, createRoundedPolygon, mergeShapes } from "../shapes";
import { SIZE_DIMENSIONS } from "../sizeDimensions";

/** A shaft with a head at one end. Points are in shaft widths from the shaft hole nearest the head. */
interface HeadedPlateSeries {
  type: ImplantType;
  series: string;
  title: string;
  isHanded: boolean;
  /** In order around the head, whose outline is the convex hull of their lobes. */
  headHoleCentres: PointD[];
  /** Where the neck from the shaft ends. */
  neckEnd: PointD;
  /** In shaft widths. A large radius flares the neck into the head. */
  filletRadius: number;
  shaftHoleCounts: number[];
  shaftHeadingDeg: number;
  shaftTurnDeg: number;
}

const HEAD_LOBE_TO_SHAFT_WIDTH_RATIO = 0.94;

const CTWO = {
  type: "ctwo",
  isHanded: true,
  filletRadius: 1.5,
  shaftHeadingDeg: 0,
  shaftTurnDeg: 0,
} as const;
const DISTAL_RADIUS = {
  type: "distalRadius",
  isHanded: false,
  filletRadius: 3,
  shaftHeadingDeg: 180,
  shaftTurnDeg: 0,
} as const;
const T_PLATE = {
  type: "tPlate",
  isHanded: false,
  filletRadius: 0.3,
  shaftHeadingDeg: 0,
  shaftTurnDeg: 0,
} as const;
/** The cranial end, which is the head, is at negative y. */
const ILIUM = {
  type: "ilium",
  isHanded: true,
  filletRadius: 2.5,
  shaftHeadingDeg: -6,
  shaftTurnDeg: -12,
} as const;

const SERIES: HeadedPlateSeries[] = [
  {
    ...CTWO,
    series: "ctwo",
    title: "CTWO plate",
    headHoleCentres: [
      { x: -0.1, y: -2.9 },
      { x: 1.35, y: -2.9 },
      { x: 0.2, y: -1.75 },
    ],
    neckEnd: { x: 0.15, y: -1.75 },
    shaftHoleCounts: [3, 4],
  },
  {
    ...DISTAL_RADIUS,
    series: "distalRadius-2",
    title: "Distal radius plate (2 in head)",
    headHoleCentres: [
      { x: -0.39, y: 1.7 },
      { x: 0.39, y: 1.7 },
    ],
    neckEnd: { x: 0, y: 1.6 },
    shaftHoleCounts: [4, 5, 6, 7, 8],
  },
  {
    ...DISTAL_RADIUS,
    series: "distalRadius-3",
    title: "Distal radius plate (3 in head)",
    headHoleCentres: [
      { x: 0, y: 1.4 },
      { x: -0.42, y: 2.15 },
      { x: 0.42, y: 2.15 },
    ],
    neckEnd: { x: 0, y: 1.4 },
    shaftHoleCounts: [4, 5, 6, 7, 8],
  },
  {
    ...T_PLATE,
    series: "tPlate-2",
    title: "T-plate (2 in head)",
    headHoleCentres: [
      { x: -0.5, y: -1.35 },
      { x: 0.5, y: -1.35 },
    ],
    neckEnd: { x: 0, y: -1.2 },
    shaftHoleCounts: [3, 4, 5, 6, 8],
  },
  {
    ...T_PLATE,
    series: "tPlate-3",
    title: "T-plate (3 in head)",
    headHoleCentres: [
      { x: -0.85, y: -1.35 },
      { x: 0, y: -1.35 },
      { x: 0.85, y: -1.35 },
    ],
    neckEnd: { x: 0, y: -1.2 },
    shaftHoleCounts: [3, 4, 5, 6, 8],
  },
  {
    ...ILIUM,
    series: "ilium-3",
    title: "Ilium plate (3 in head)",
    headHoleCentres: [
      { x: 0.18, y: -1.6 },
      { x: 0.08, y: -2.7 },
      { x: 0.9, y: -2.42 },
    ],
    neckEnd: { x: 0.18, y: -1.6 },
    shaftHoleCounts: [2, 3],
  },
  {
    ...ILIUM,
    series: "ilium-4",
    title: "Ilium plate (4 in head)",
    headHoleCentres: [
      { x: -0.14, y: -1.9 },
      { x: -0.02, y: -2.9 },
      { x: 1.08, y: -2.55 },
      { x: 0.62, y: -1.68 },
    ],
    neckEnd: { x: 0.24, y: -1.8 },
    shaftHoleCounts: [2, 3],
  },
];

export function buildHeadedPlates(): Implant[] {
  return SERIES.flatMap((series) =>
    IMPLANT_SIZES.flatMap((size) =>
      series.shaftHoleCounts.map((holeCount) => buildHeadedPlate(series, size, holeCount)),
    ),
  );
}

function buildHeadedPlate(
  design: HeadedPlateSeries,
  size: ImplantSize,
  shaftHoleCount: number,
): Implant {
  const { type, series, title, isHanded } = design;
  const dimensions = SIZE_DIMENSIONS[size];
  const { plateWidthMm: widthMm, holePitchMm, holeDiameterMm } = dimensions;
  const convertToMm = ({ x, y }: PointD): PointD => ({ x: x * widthMm, y: y * widthMm });

  const headHoles = design.headHoleCentres.map((centre) => ({
    centre: convertToMm(centre),
    plateWidthMm: widthMm * HEAD_LOBE_TO_SHAFT_WIDTH_RATIO,
    holeDiameterMm,
  }));
  const shaftHoles = layOutHoleRow({
    ...dimensions,
    holeCount: shaftHoleCount,
    headingDeg: design.shaftHeadingDeg,
    turnDeg: design.shaftTurnDeg,
  });
  const neck = createBar(
    { centre: { x: 0, y: 0 }, radiusMm: widthMm / 2 },
    {
      centre: convertToMm(design.neckEnd),
      radiusMm: (widthMm * HEAD_LOBE_TO_SHAFT_WIDTH_RATIO) / 2,
    },
  );
  const head = createRoundedPolygon(headHoles.map(getHoleBoundaryCircle));
  const holes = [...headHoles, ...shaftHoles];

  return buildPlate({
    id: `${series}-${size}-${holes.length}`,
    type,
    series,
    size,
    title,
    isHanded,
    shape: mergeShapes([
      blendShapes([head, neck], design.filletRadius * widthMm),
      createShaft(shaftHoles, holePitchMm),
    ]),
    holes,
  });
}
