import { PNG } from "pngjs";
import type { LuminanceImage } from "./rendering/detector";

const GREYSCALE_COLOR_TYPE = 0;

/** Encodes an 8-bit greyscale PNG. Needs Node, so index.ts does not export it. */
export function encodePng({ luminance, widthPx, heightPx }: LuminanceImage): Buffer {
  const png = new PNG({ width: widthPx, height: heightPx });
  png.data = Buffer.from(luminance);
  return PNG.sync.write(png, {
    colorType: GREYSCALE_COLOR_TYPE,
    inputColorType: GREYSCALE_COLOR_TYPE,
    inputHasAlpha: false,
  });
}
