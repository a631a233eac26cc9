import { searchBallMarker, type Circle, type PixelSource, type Point } from "@kerf/planning";
import { AlphaType, ColorType, type SkImage } from "@shopify/react-native-skia";

/** Returns the ball under `point`, in image pixels. */
export function findBall(image: SkImage, point: Point): Circle | null {
  const source: PixelSource = {
    widthPx: image.width(),
    heightPx: image.height(),
    readRgba: ({ x, y, width, height }) =>
      image.readPixels(x, y, {
        width,
        height,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
      }),
  };
  return searchBallMarker(source, point);
}
