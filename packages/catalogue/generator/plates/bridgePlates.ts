import { IMPLANT_SIZES, type Implant, type ImplantSize } from "@kerf/shared";

import { buildPlate } from "../buildPlate";
import { createShaft, layOutHoleRow } from "../holes";
import { createBar, mergeShapes } from "../shapes";
import { SIZE_DIMENSIONS } from "../sizeDimensions";

interface BridgeVariant {
  series: string;
  title: string;
  endHoleCount: number;
  /** The distance between the two innermost holes, in hole pitches. */
  spanPitchCount: number;
}

const VARIANTS: BridgeVariant[] = [
  { series: "bridge", title: "Bridge plate", endHoleCount: 3, spanPitchCount: 3 },
  { series: "bridge-long", title: "Long bridge plate", endHoleCount: 3, spanPitchCount: 5 },
  { series: "bridge", title: "Bridge plate", endHoleCount: 4, spanPitchCount: 4 },
  { series: "bridge-long", title: "Long bridge plate", endHoleCount: 4, spanPitchCount: 6 },
  { series: "bridge", title: "Bridge plate", endHoleCount: 5, spanPitchCount: 5 },
  { series: "bridge-long", title: "Long bridge plate", endHoleCount: 5, spanPitchCount: 7 },
];

export function buildBridgePlates(): Implant[] {
  return IMPLANT_SIZES.flatMap((size) =>
    VARIANTS.map((variant) => buildBridgePlate(size, variant)),
  );
}

function buildBridgePlate(size: ImplantSize, variant: BridgeVariant): Implant {
  const { series, title, endHoleCount, spanPitchCount } = variant;
  const dimensions = SIZE_DIMENSIONS[size];
  const { holePitchMm, plateWidthMm } = dimensions;
  const spanStart = { x: 0, y: (endHoleCount - 1) * holePitchMm };
  const spanEnd = { x: 0, y: spanStart.y + spanPitchCount * holePitchMm };
  const proximalHoles = layOutHoleRow({ ...dimensions, holeCount: endHoleCount });
  const distalHoles = layOutHoleRow({ ...dimensions, holeCount: endHoleCount, start: spanEnd });
  const radiusMm = plateWidthMm / 2;

  return buildPlate({
    id: `bridge-${size}-${2 * endHoleCount}-span${spanPitchCount}`,
    type: "bridge",
    series,
    size,
    title,
    isHanded: false,
    shape: mergeShapes([
      createShaft(proximalHoles, holePitchMm),
      createBar({ centre: spanStart, radiusMm }, { centre: spanEnd, radiusMm }),
      createShaft(distalHoles, holePitchMm),
    ]),
    holes: [...proximalHoles, ...distalHoles],
    anchorHoleIndex: endHoleCount - 1,
  });
}
