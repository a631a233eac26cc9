import type { Implant } from "@kerf/shared";

import { buildPlate } from "../buildPlate";
import { joinLobes, layOutHoleRow } from "../holes";
import { mergeShapes } from "../shapes";
import { SIZE_DIMENSIONS } from "../sizeDimensions";

/** Thinner and narrower than a limb plate of the same size, so that it can be contoured. */
const STRIP_DIMENSIONS = [
  { size: "2.0", plateWidthMm: 5.2, thicknessMm: 1, holePitchMm: 6 },
  { size: "2.4", plateWidthMm: 5.8, thicknessMm: 1.3, holePitchMm: 6.7 },
] as const;

const NOTCH_RADIUS_TO_PITCH_RATIO = 0.3;
const ARM_HOLE_COUNT = 2;

interface MaxillofacialSeries {
  series: string;
  title: string;
  isHanded: boolean;
  stemHoleCounts: number[];
  /** Each arm leaves the stem's first hole. */
  armHeadingsDeg: number[];
}

const SERIES: MaxillofacialSeries[] = [
  {
    series: "maxillofacial-straight",
    title: "Maxillofacial plate",
    isHanded: false,
    stemHoleCounts: [4, 6, 8, 10, 12, 16, 20],
    armHeadingsDeg: [],
  },
  {
    series: "maxillofacial-L",
    title: "Maxillofacial L-plate",
    isHanded: true,
    stemHoleCounts: [3, 4, 6],
    armHeadingsDeg: [90],
  },
  {
    series: "maxillofacial-Y",
    title: "Maxillofacial Y-plate",
    isHanded: false,
    stemHoleCounts: [3, 4, 6],
    armHeadingsDeg: [135, -135],
  },
];

export function buildMaxillofacialPlates(): Implant[] {
  return SERIES.flatMap((series) =>
    STRIP_DIMENSIONS.flatMap((strip) =>
      series.stemHoleCounts.map((holeCount) => buildMaxillofacialPlate(series, strip, holeCount)),
    ),
  );
}

function buildMaxillofacialPlate(
  design: MaxillofacialSeries,
  strip: (typeof STRIP_DIMENSIONS)[number],
  stemHoleCount: number,
): Implant {
  const { series, title, isHanded } = design;
  const { size, thicknessMm, holePitchMm } = strip;
  const dimensions = { ...SIZE_DIMENSIONS[size], ...strip };
  const stemHoles = layOutHoleRow({ ...dimensions, holeCount: stemHoleCount });
  // An arm starts on the stem's first hole, which joins their outlines.
  const arms = design.armHeadingsDeg.map((headingDeg) =>
    layOutHoleRow({ ...dimensions, holeCount: ARM_HOLE_COUNT + 1, headingDeg }),
  );
  const holes = [...arms.flatMap((armHoles) => armHoles.slice(1)), ...stemHoles];
  const notchRadiusMm = holePitchMm * NOTCH_RADIUS_TO_PITCH_RATIO;

  return buildPlate({
    id: `${series}-${size}-${holes.length}`,
    type: "maxillofacial",
    series,
    size,
    title,
    isHanded,
    thicknessMm,
    shape: mergeShapes([stemHoles, ...arms].map((row) => joinLobes(row, notchRadiusMm))),
    holes,
  });
}
