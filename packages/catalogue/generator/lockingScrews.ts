import { IMPLANT_SIZES, type Implant, type ImplantSize } from "@kerf/shared";
import type { PointD } from "clipper2-ts";

import { roundPoint } from "./roundPoint";
import { SIZE_DIMENSIONS } from "./sizeDimensions";

interface ScrewDimensions {
  coreDiameterMm: number;
  /** Coarser than a real thread, which keeps the outline short. */
  threadPitchMm: number;
  minLengthMm: number;
  maxLengthMm: number;
}

const SCREW_DIMENSIONS: Record<ImplantSize, ScrewDimensions> = {
  "2.0": { coreDiameterMm: 1.4, threadPitchMm: 1, minLengthMm: 6, maxLengthMm: 30 },
  "2.4": { coreDiameterMm: 1.9, threadPitchMm: 1.2, minLengthMm: 6, maxLengthMm: 40 },
  "2.7": { coreDiameterMm: 2.1, threadPitchMm: 1.4, minLengthMm: 8, maxLengthMm: 50 },
  "3.5": { coreDiameterMm: 2.9, threadPitchMm: 1.6, minLengthMm: 10, maxLengthMm: 60 },
};

const LENGTH_STEP_MM = 2;
const HEAD_CHAMFER_MM = 0.3;
/** The head is a cone, narrower at its base. */
const HEAD_BASE_TO_TOP_RATIO = 0.8;

export function buildLockingScrews(): Implant[] {
  return IMPLANT_SIZES.flatMap((size) => {
    const { minLengthMm, maxLengthMm } = SCREW_DIMENSIONS[size];
    const screwCount = (maxLengthMm - minLengthMm) / LENGTH_STEP_MM + 1;
    return Array.from({ length: screwCount }, (_, index) =>
      buildLockingScrew(size, minLengthMm + index * LENGTH_STEP_MM),
    );
  });
}

/** `lengthMm` includes the head. */
function buildLockingScrew(size: ImplantSize, lengthMm: number): Implant {
  const headDiameterMm = SIZE_DIMENSIONS[size].holeDiameterMm;
  const rightSide = traceProfile(size, lengthMm).map(({ x, y }) => ({ x, y: y - lengthMm / 2 }));
  const leftSide = rightSide.map(({ x, y }) => ({ x: -x, y })).reverse();

  return {
    id: `lockingScrew-${size}-${lengthMm}`,
    type: "lockingScrew",
    series: "lockingScrew",
    anchorHoleIndex: 0,
    size,
    name: `Locking screw, ${lengthMm} mm`,
    holes: null,
    lengthMm,
    widthMm: headDiameterMm,
    thicknessMm: headDiameterMm,
    isHanded: false,
    isScrew: true,
    screwLengthMm: lengthMm,
    holeCentres: [],
    holeDiametersMm: [],
    outline: [...rightSide, ...leftSide].map(roundPoint),
  };
}

/** Returns the radius (x) at each depth (y), from the top of the head to the tip. */
function traceProfile(size: ImplantSize, lengthMm: number): PointD[] {
  const { holeDiameterMm: headDiameterMm, thicknessMm: headHeightMm } = SIZE_DIMENSIONS[size];
  const { coreDiameterMm, threadPitchMm } = SCREW_DIMENSIONS[size];
  const headRadiusMm = headDiameterMm / 2;
  const coreRadiusMm = coreDiameterMm / 2;
  const threadRadiusMm = Number(size) / 2;

  const threadStartMm = headHeightMm + HEAD_CHAMFER_MM;
  const threadLengthMm = lengthMm - coreRadiusMm - threadStartMm;
  const flankCount = 2 * Math.round(threadLengthMm / threadPitchMm);
  const thread = Array.from({ length: flankCount + 1 }, (_, index) => ({
    x: index % 2 === 0 ? coreRadiusMm : threadRadiusMm,
    y: threadStartMm + (threadLengthMm * index) / flankCount,
  }));

  return [
    { x: headRadiusMm - HEAD_CHAMFER_MM, y: 0 },
    { x: headRadiusMm, y: HEAD_CHAMFER_MM },
    { x: headRadiusMm * HEAD_BASE_TO_TOP_RATIO, y: headHeightMm },
    ...thread,
    { x: coreRadiusMm / 3, y: lengthMm },
  ];
}
