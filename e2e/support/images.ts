import { PNG } from "pngjs";

import type { ImageFile } from "./flows";

const GREY_LEVEL = 96;

/** Returns a uniformly grey PNG for `importImage`. */
export function createGreyImage(widthPx: number, heightPx: number): ImageFile {
  const png = new PNG({ width: widthPx, height: heightPx });
  png.data.fill(Buffer.from([GREY_LEVEL, GREY_LEVEL, GREY_LEVEL, 255]));
  return { name: "grey.png", mimeType: "image/png", buffer: PNG.sync.write(png) };
}
