import { IMPLANT_SIZES, type Implant, type ImplantSize } from "@kerf/shared";

import { buildPlate } from "../buildPlate";
import { createShaft, joinLobes, layOutHoleArc } from "../holes";
import { SIZE_DIMENSIONS } from "../sizeDimensions";

const FEMUR_HOLE_COUNTS = [8, 9, 10, 12, 14];
/** Follows the cranial bow of the femur. */
const FEMUR_BEND_PER_HOLE_DEG = 2.2;

const ACETABULAR_HOLE_COUNTS = [4, 5, 6];
/** The arc from the first hole to the last, so more holes fit a larger acetabulum. */
const ACETABULAR_ARC_DEG = 140;
const ACETABULAR_PITCH_TO_WIDTH_RATIO = 0.95;
const ACETABULAR_WAIST_RADIUS_TO_PITCH_RATIO = 0.7;
/** Narrower than a shaft, to sit on the dorsal rim. */
const ACETABULAR_WIDTHS_MM: Record<ImplantSize, number> = {
  "2.0": 5.2,
  "2.4": 6,
  "2.7": 7,
  "3.5": 9,
};

export function buildDiaphysealFemurPlates(): Implant[] {
  return IMPLANT_SIZES.flatMap((size) =>
    FEMUR_HOLE_COUNTS.map((holeCount) => buildDiaphysealFemurPlate(size, holeCount)),
  );
}

export function buildAcetabularPlates(): Implant[] {
  return IMPLANT_SIZES.flatMap((size) =>
    ACETABULAR_HOLE_COUNTS.map((holeCount) => buildAcetabularPlate(size, holeCount)),
  );
}

function buildDiaphysealFemurPlate(size: ImplantSize, holeCount: number): Implant {
  const dimensions = SIZE_DIMENSIONS[size];
  const holes = layOutHoleArc({ ...dimensions, holeCount }, FEMUR_BEND_PER_HOLE_DEG);

  return buildPlate({
    id: `diaphysealFemur-${size}-${holeCount}`,
    type: "diaphysealFemur",
    series: "diaphysealFemur",
    size,
    title: "Diaphyseal femur plate",
    isHanded: true,
    shape: createShaft(holes, dimensions.holePitchMm),
    holes,
  });
}

function buildAcetabularPlate(size: ImplantSize, holeCount: number): Implant {
  const { holeDiameterMm } = SIZE_DIMENSIONS[size];
  const plateWidthMm = ACETABULAR_WIDTHS_MM[size];
  const holePitchMm = plateWidthMm * ACETABULAR_PITCH_TO_WIDTH_RATIO;
  const holes = layOutHoleArc(
    { plateWidthMm, holeDiameterMm, holePitchMm, holeCount },
    ACETABULAR_ARC_DEG / (holeCount - 1),
  );

  return buildPlate({
    id: `acetabular-${size}-${holeCount}`,
    type: "acetabular",
    series: "acetabular",
    size,
    title: "Acetabular plate",
    isHanded: false,
    shape: joinLobes(holes, holePitchMm * ACETABULAR_WAIST_RADIUS_TO_PITCH_RATIO),
    holes,
  });
}
