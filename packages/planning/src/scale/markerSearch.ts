import { addPoints, subtractPoints, type Point } from "../geometry/point";
import { detectBallMarker, MAX_MARKER_DIAMETER_PX } from "./ballMarker";
import type { Circle } from "./circleFit";
import type { LuminanceImage } from "./luminanceImage";

/** In whole pixels. */
interface PixelRegion extends Point {
  width: number;
  height: number;
}

export interface PixelSource {
  widthPx: number;
  heightPx: number;
  /** Returns four values from 0 to 255 for each pixel of `region`, or null if it cannot be read. */
  readRgba(region: PixelRegion): ArrayLike<number> | null;
}

/** Hermes converts each pixel in its interpreter, so the regions for small balls are read first. */
const SEARCH_DIAMETERS_PX = [80, 240, MAX_MARKER_DIAMETER_PX];
/** The detector samples the background this far outside the edge. */
const REGION_MARGIN_PX = 20;

/** Returns the region of `source` that holds any ball of `diameterPx` under `point`. */
function computeRegion(source: PixelSource, point: Point, diameterPx: number): PixelRegion {
  const halfSidePx = diameterPx + REGION_MARGIN_PX;
  const x = Math.max(Math.floor(point.x) - halfSidePx, 0);
  const y = Math.max(Math.floor(point.y) - halfSidePx, 0);
  const right = Math.min(Math.floor(point.x) + halfSidePx, source.widthPx);
  const bottom = Math.min(Math.floor(point.y) + halfSidePx, source.heightPx);
  return { x, y, width: right - x, height: bottom - y };
}

function readLuminance(source: PixelSource, region: PixelRegion): LuminanceImage | null {
  const pixels = source.readRgba(region);
  if (pixels === null) return null;
  const pixelCount = region.width * region.height;
  const luminance = new Uint8Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    // Rec. 601 weights, in 256ths.
    luminance[index] =
      (77 * (pixels[offset] ?? 0) +
        150 * (pixels[offset + 1] ?? 0) +
        29 * (pixels[offset + 2] ?? 0)) >>
      8;
  }
  return { luminance, widthPx: region.width, heightPx: region.height };
}

/** Returns the ball under `point`, in the pixels of `source`. Reads only a region around `point`. */
export function searchBallMarker(source: PixelSource, point: Point): Circle | null {
  const isInsideImage =
    point.x >= 0 && point.y >= 0 && point.x < source.widthPx && point.y < source.heightPx;
  if (!isInsideImage) return null;
  for (const diameterPx of SEARCH_DIAMETERS_PX) {
    const region = computeRegion(source, point, diameterPx);
    const regionImage = readLuminance(source, region);
    const ball = regionImage && detectBallMarker(regionImage, subtractPoints(point, region));
    // A larger ball may be cut off by the region, so it is fitted again in the next one.
    if (ball && 2 * ball.radiusPx <= diameterPx) {
      return { centre: addPoints(ball.centre, region), radiusPx: ball.radiusPx };
    }
  }
  return null;
}
