import type { Implant } from "@kerf/shared";
import { getBoundsD, type PointD } from "clipper2-ts";

import type { Hole } from "./holes";
import { roundPoint, roundToHundredths } from "./roundPoint";
import type { Shape } from "./shapes";
import { SIZE_DIMENSIONS } from "./sizeDimensions";
import { traceOutline } from "./traceOutline";

/** A plate drawn about any origin, with proximal at negative y and cranial at negative x. */
interface PlateDesign extends Pick<Implant, "id" | "type" | "series" | "size" | "isHanded"> {
  /** The name without its hole count. */
  title: string;
  shape: Shape;
  holes: Hole[];
  anchorHoleIndex?: number;
  /** Defaults to the nominal thickness of `size`. */
  thicknessMm?: number;
}

/** Centres `design` on its bounding box and measures it, so dimensions always match geometry. */
export function buildPlate(design: PlateDesign): Implant {
  const outline = traceOutline(design.shape);
  const { left, right, top, bottom } = getBoundsD(outline);
  const translateToOrigin = ({ x, y }: PointD): PointD =>
    roundPoint({ x: x - (left + right) / 2, y: y - (top + bottom) / 2 });
  const centredOutline = outline.map(translateToOrigin);
  const centredBounds = getBoundsD(centredOutline);

  return {
    id: design.id,
    type: design.type,
    series: design.series,
    size: design.size,
    name: `${design.title}, ${design.holes.length} holes`,
    holes: design.holes.length,
    lengthMm: roundToHundredths(centredBounds.bottom - centredBounds.top),
    widthMm: roundToHundredths(centredBounds.right - centredBounds.left),
    thicknessMm: design.thicknessMm ?? SIZE_DIMENSIONS[design.size].thicknessMm,
    isHanded: design.isHanded,
    isScrew: false,
    screwLengthMm: null,
    holeCentres: design.holes.map(({ centre }) => translateToOrigin(centre)),
    holeDiametersMm: design.holes.map(({ holeDiameterMm }) => holeDiameterMm),
    anchorHoleIndex: design.anchorHoleIndex ?? 0,
    outline: centredOutline,
  };
}
