import {
  createTranslationMatrix,
  DEFAULT_IMAGE_ADJUSTMENTS,
  getImageCorners,
  IDENTITY_MATRIX,
} from "@kerf/planning";
import { Skia } from "@shopify/react-native-skia";
import { PNG } from "pngjs";

import { enableSkiaOffscreen } from "../../../../../dev/testing/enableSkiaOffscreen";
import { flattenRadiographs } from "./flattenRadiograph";

/** One image pixel is 25 pt, which is 64 px; the image's origin is at (192, 0) px. */
const LAYOUT = {
  size: { width: 150, height: 75 },
  viewport: { scale: 25, offsetX: 75, offsetY: 0 },
};

/** Flattens a white 3 × 3 px image whose top left pixel is cut out and moved 2 px to the left. */
async function flattenCutImage(adjustments = DEFAULT_IMAGE_ADJUSTMENTS) {
  const source = new PNG({ width: 3, height: 3 });
  source.data.fill(255);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(PNG.sync.write(source)));
  if (image === null) throw new Error("MakeImageFromEncoded returned null");
  const polygon = getImageCorners({ widthPx: 1, heightPx: 1 });
  const matrix = createTranslationMatrix({ x: -2, y: 0 });
  const layers = [
    { id: "image", matrix: IDENTITY_MATRIX, includePolygons: [], excludePolygons: [polygon] },
    { id: "fragment", matrix, includePolygons: [polygon], excludePolygons: [] },
  ];
  const radiograph = { decodeImage: async () => image, adjustments, layers, opacity: 1 };
  return PNG.sync.read(Buffer.from(await flattenRadiographs([radiograph], LAYOUT)));
}

function readPixel(png: PNG, x: number, y: number) {
  const offset = (y * png.width + x) * 4;
  return [...png.data.subarray(offset, offset + 4)];
}

beforeAll(() => {
  enableSkiaOffscreen();
  // `drawAsPicture` awaits the commit of its own React root, which `act` would defer.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

it("covers the figure at the export's resolution", async () => {
  expect(await flattenCutImage()).toMatchObject({ width: 384, height: 192 });
});

it("draws a fragment that lies outside the image", async () => {
  expect(readPixel(await flattenCutImage(), 96, 32)).toEqual([255, 255, 255, 255]);
});

it("leaves opaque black where the fragment was", async () => {
  expect(readPixel(await flattenCutImage(), 224, 32)).toEqual([0, 0, 0, 255]);
});

it("applies the adjustments to a fragment", async () => {
  const png = await flattenCutImage({ ...DEFAULT_IMAGE_ADJUSTMENTS, brightness: -40 });
  expect(readPixel(png, 96, 32)).toEqual([204, 204, 204, 255]);
});

it("makes the gap white in an inverted image", async () => {
  const png = await flattenCutImage({ ...DEFAULT_IMAGE_ADJUSTMENTS, inverted: true });
  expect(readPixel(png, 224, 32)).toEqual([255, 255, 255, 255]);
});
