import { IMPLANT_SIZES, type Implant, type ImplantSize } from "@kerf/shared";

import { buildPlate } from "../buildPlate";
import { createShaft } from "../shaft";
import { createBar, mergeShapes, type Shape } from "../shapes";
import { SIZE_DIMENSIONS } from "../sizeDimensions";

const HOLE_COUNTS = [4, 5, 6, 7, 8, 10];
/** Added to half a pitch at each end, so a plate is holes × pitch + 2 mm long. */
const END_ALLOWANCE_MM = 1;
const TIP_RADIUS_TO_WIDTH_RATIO = 0.42;

export function buildMultiHolePlates(): Implant[] {
  return IMPLANT_SIZES.flatMap((size) =>
    HOLE_COUNTS.map((holeCount) => buildMultiHolePlate(size, holeCount)),
  );
}

function buildMultiHolePlate(size: ImplantSize, holeCount: number): Implant {
  const { plateWidthMm: widthMm, holePitchMm, holeDiameterMm } = SIZE_DIMENSIONS[size];
  const shaft = createShaft({ firstHoleYMm: 0, holeCount, holePitchMm, widthMm });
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
    name: `Multi-hole plate, ${holeCount} holes`,
    isHanded: false,
    shape: mergeShapes([
      createTaperedEnd(0, -tipOffsetMm),
      shaft.shape,
      createTaperedEnd(lastHoleYMm, lastHoleYMm + tipOffsetMm),
    ]),
    holes: shaft.holeCentres.map((centre) => ({ centre, diameterMm: holeDiameterMm })),
  });
}
