import type { Point } from "../geometry/point";
import type { PixelSource } from "../scale/markerSearch";
import { drawDisc } from "./syntheticDisc";

const SIDE_PX = 2000;
const DISC_OFFSET_PX = 700;

/** Returns a 2000 px square image that holds one disc, with the disc's edge pixels repeated around it. */
export function createDiscSource(options: Parameters<typeof drawDisc>[0]): {
  source: PixelSource;
  centre: Point;
} {
  const { image, centre } = drawDisc(options);
  const clampIndex = (index: number) =>
    Math.min(Math.max(index - DISC_OFFSET_PX, 0), image.widthPx - 1);
  const pixels = new Uint32Array(SIDE_PX ** 2);
  for (let y = 0; y < SIDE_PX; y++) {
    const rowOffset = clampIndex(y) * image.widthPx;
    for (let x = 0; x < SIDE_PX; x++) {
      pixels[y * SIDE_PX + x] = (image.luminance[rowOffset + clampIndex(x)] ?? 0) * 0x01010101;
    }
  }

  const readRgba: PixelSource["readRgba"] = ({ x, y, width, height }) => {
    const regionPixels = new Uint32Array(width * height);
    for (let row = 0; row < height; row++) {
      const start = (y + row) * SIDE_PX + x;
      regionPixels.set(pixels.subarray(start, start + width), row * width);
    }
    return new Uint8Array(regionPixels.buffer);
  };
  return {
    source: { widthPx: SIDE_PX, heightPx: SIDE_PX, readRgba },
    centre: { x: centre.x + DISC_OFFSET_PX, y: centre.y + DISC_OFFSET_PX },
  };
}
