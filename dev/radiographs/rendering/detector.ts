import type { Point } from "@kerf/planning";
import { clampToUnitInterval, interpolateLinearly } from "./interpolation";
import type { Layer } from "./layer";
import { sampleValueNoise, sampleWhiteNoise } from "./noise";
import { sharpenImage } from "./sharpen";

export interface LuminanceImage {
  /** One byte a pixel, row by row from the top left. */
  luminance: Uint8Array;
  widthPx: number;
  heightPx: number;
}

export interface CalibrationMarker {
  /** In image pixels. The centre of the first pixel is (0.5, 0.5). */
  centre: Point;
  diameterMm: number;
}

export const MM_PER_PX = 0.125;

export const WIDTH_PX = 1280;
export const HEIGHT_PX = 2240;
const EXPOSURE_GAIN = 1.15;
const AIR_LUMINANCE = 8;
const METAL_LUMINANCE = 250;

export function renderLayers(layers: readonly Layer[], marker: CalibrationMarker): LuminanceImage {
  const attenuations = new Float32Array(WIDTH_PX * HEIGHT_PX);
  for (const layer of layers) accumulateLayer(attenuations, layer);
  const sharpened = sharpenImage(attenuations, WIDTH_PX, HEIGHT_PX);

  const luminance = new Uint8Array(attenuations.length);
  for (let row = 0; row < HEIGHT_PX; row++) {
    for (let column = 0; column < WIDTH_PX; column++) {
      const index = row * WIDTH_PX + column;
      const absorption = 1 - Math.exp(-EXPOSURE_GAIN * Math.max(0, sharpened[index]!));
      const grain = sampleWhiteNoise(column, row) + sampleValueNoise(column / 2.3, row / 2.3);
      const grainAmplitude = 0.8 + 9 * absorption * (1 - absorption);
      const tissueLuminance =
        interpolateLinearly(AIR_LUMINANCE, METAL_LUMINANCE, absorption) + grain * grainAmplitude;
      // Blended after the exponential, so that the half-intensity contour is the true diameter.
      const coverage = computeMarkerCoverage(marker, column + 0.5, row + 0.5);
      luminance[index] = Math.round(
        interpolateLinearly(tissueLuminance, METAL_LUMINANCE, coverage),
      );
    }
  }
  return { luminance, widthPx: WIDTH_PX, heightPx: HEIGHT_PX };
}

function accumulateLayer(attenuations: Float32Array, { bounds, sampleAttenuation }: Layer): void {
  const startColumn = Math.max(0, Math.floor(bounds.left / MM_PER_PX));
  const endColumn = Math.min(WIDTH_PX, Math.ceil(bounds.right / MM_PER_PX));
  const startRow = Math.max(0, Math.floor(bounds.top / MM_PER_PX));
  const endRow = Math.min(HEIGHT_PX, Math.ceil(bounds.bottom / MM_PER_PX));
  for (let row = startRow; row < endRow; row++) {
    for (let column = startColumn; column < endColumn; column++) {
      attenuations[row * WIDTH_PX + column]! += sampleAttenuation(
        (column + 0.5) * MM_PER_PX,
        (row + 0.5) * MM_PER_PX,
      );
    }
  }
}

function computeMarkerCoverage(marker: CalibrationMarker, x: number, y: number): number {
  const radiusPx = marker.diameterMm / MM_PER_PX / 2;
  const distancePx = Math.sqrt((x - marker.centre.x) ** 2 + (y - marker.centre.y) ** 2);
  return clampToUnitInterval(0.5 + radiusPx - distancePx);
}
