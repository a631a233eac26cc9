import type { ImplantSize } from "@kerf/shared";

interface SizeDimensions {
  plateWidthMm: number;
  thicknessMm: number;
  holePitchMm: number;
  /** A locking hole has the diameter of the screw head that threads into it. */
  holeDiameterMm: number;
}

/** Nominal dimensions of generic locking plates; they describe no maker's range. */
export const SIZE_DIMENSIONS: Record<ImplantSize, SizeDimensions> = {
  "2.0": { plateWidthMm: 5.5, thicknessMm: 1.5, holePitchMm: 7, holeDiameterMm: 3 },
  "2.4": { plateWidthMm: 6.5, thicknessMm: 2, holePitchMm: 8, holeDiameterMm: 3.5 },
  "2.7": { plateWidthMm: 7.5, thicknessMm: 2.6, holePitchMm: 9, holeDiameterMm: 4 },
  "3.5": { plateWidthMm: 11, thicknessMm: 3.3, holePitchMm: 13, holeDiameterMm: 5 },
};
