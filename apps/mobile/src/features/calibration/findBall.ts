import {
  addPoints,
  detectBallMarker,
  MAX_MARKER_DIAMETER_PX,
  subtractPoints,
  type LuminanceImage,
  type Point,
} from "@kerf/planning";
import { AlphaType, ColorType, type SkImage, type SkRect } from "@shopify/react-native-skia";

export interface Ball {
  centre: Point;
  radiusPx: number;
}

/** Hermes converts each pixel in its interpreter, so the regions for small balls are read first. */
const SEARCH_DIAMETERS_PX = [80, 240, MAX_MARKER_DIAMETER_PX];
/** The detector samples the background this far outside the edge. */
const REGION_MARGIN_PX = 20;

/** Returns the whole pixels of `image` that hold any ball of `diameterPx` under `point`. */
function computeRegion(image: SkImage, point: Point, diameterPx: number): SkRect {
  const halfSidePx = diameterPx + REGION_MARGIN_PX;
  const x = Math.max(Math.floor(point.x) - halfSidePx, 0);
  const y = Math.max(Math.floor(point.y) - halfSidePx, 0);
  const right = Math.min(Math.floor(point.x) + halfSidePx, image.width());
  const bottom = Math.min(Math.floor(point.y) + halfSidePx, image.height());
  return { x, y, width: right - x, height: bottom - y };
}

function readLuminance(image: SkImage, { x, y, width, height }: SkRect): LuminanceImage | null {
  const pixels = image.readPixels(x, y, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (pixels === null) return null;
  const pixelCount = width * height;
  const luminance = new Uint8Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    // Rec. 601 weights, in 256ths.
    luminance[index] =
      (77 * (pixels[offset] ?? 0) +
        150 * (pixels[offset + 1] ?? 0) +
        29 * (pixels[offset + 2] ?? 0)) >>
      8;
  }
  return { luminance, widthPx: width, heightPx: height };
}

/** Returns the ball under `point`, in image pixels. Reads only a region around `point`. */
export function findBall(image: SkImage, point: Point): Ball | null {
  const isInsideImage =
    point.x >= 0 && point.y >= 0 && point.x < image.width() && point.y < image.height();
  if (!isInsideImage) return null;
  for (const diameterPx of SEARCH_DIAMETERS_PX) {
    const region = computeRegion(image, point, diameterPx);
    const regionImage = readLuminance(image, region);
    const ball = regionImage && detectBallMarker(regionImage, subtractPoints(point, region));
    // A larger ball may be cut off by the region, so it is fitted again in the next one.
    if (ball && 2 * ball.radiusPx <= diameterPx) {
      return { centre: addPoints(ball.centre, region), radiusPx: ball.radiusPx };
    }
  }
  return null;
}
