import { IMPLANT_SIZES, type Implant, type ImplantSize } from "@kerf/shared";

import { buildPlate } from "../buildPlate";
import { createShaft, layOutHoleRow } from "../holes";
import { createBar, mergeShapes, type Shape } from "../shapes";
import { SIZE_DIMENSIONS } from "../sizeDimensions";

const HOLE_COUNTS: Record<ImplantSize, number[]> = {
  "2.0": [4, 5, 6, 7, 8, 9, 10, 12, 14],
  "2.4": [4, 5, 6, 7, 8, 9, 10, 12, 14],
  "2.7": [4, 5, 6, 7, 8, 9, 10, 12, 14, 16],
  "3.5": [4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 22],
};
/** Added to half a pitch at each end, so a plate is holes × pitch + 2 mm long. */
const END_ALLOWANCE_MM = 1;
const TIP_RADIUS_TO_WIDTH_RATIO = 0.42;

export function buildMultiHolePlates(): Implant[] {
  return IMPLANT_SIZES.flatMap((size) =>
    HOLE_COUNTS[size].map((holeCount) => buildMultiHolePlate(size, holeCount)),
  );
}

function buildMultiHolePlate(size: ImplantSize, holeCount: number): Implant {
  const { plateWidthMm: widthMm, holePitchMm } = SIZE_DIMENSIONS[size];
  const holes = layOutHoleRow({ ...SIZE_DIMENSIONS[size], holeCount });
  const lastHoleYMm = (holeCount - 1) * holePitchMm;
  const tipRadiusMm = widthMm * TIP_RADIUS_TO_WIDTH_RATIO;
  const tipOffsetMm = holePitchMm / 2 + END_ALLOWANCE_MM - tipRadiusMm;
  const createTaperedEnd = (holeYMm: number, tipYMm: number): Shape =>
    createBar(
      { centre: { x: 0, y: holeYMm }, radiusMm: widthMm / 2 },
      { centre: { x: 0, y: tipYMm }, radiusMm: tipRadiusMm },
    );

  return buildPlate({
    id: `multiHole-${size}-${holeCount}`,
    type: "multiHole",
    series: "multiHole",
    size,
    title: "Multi-hole plate",
    isHanded: false,
    shape: mergeShapes([
      createTaperedEnd(0, -tipOffsetMm),
      createShaft(holes, holePitchMm),
      createTaperedEnd(lastHoleYMm, lastHoleYMm + tipOffsetMm),
    ]),
    holes,
  });
}
