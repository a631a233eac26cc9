import {
  createRotationMatrix,
  createTranslationMatrix,
  IDENTITY_MATRIX,
  type PixelLayer,
} from "@kerf/planning";
import { AlphaType, ColorType, Group, Skia } from "@shopify/react-native-skia";
import {
  drawOffscreen,
  makeOffscreenSurface,
} from "@shopify/react-native-skia/lib/module/headless";

import { RadiographLayers } from "./RadiographLayers";

const SIDE_PX = 40;
const imageInfo = {
  width: SIDE_PX,
  height: SIDE_PX,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};
const triangle = [
  { x: 20, y: 20 },
  { x: 37.3, y: 11.4 },
  { x: 37.3, y: 28.6 },
];
const baseLayer = {
  id: "image",
  matrix: IDENTITY_MATRIX,
  includePolygons: [],
  excludePolygons: [triangle],
};
const fragmentLayer = {
  id: "fragment",
  matrix: IDENTITY_MATRIX,
  includePolygons: [triangle],
  excludePolygons: [],
};

/** Each pixel holds its own position: red is x and green is y. */
const sourcePixels = Uint8Array.from(
  Array.from({ length: SIDE_PX ** 2 }, (_, index) => [
    index % SIDE_PX,
    Math.floor(index / SIDE_PX),
    200,
    255,
  ]).flat(),
);

async function drawLayers(layers: PixelLayer[], translateX = 0) {
  const image = Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(sourcePixels), SIDE_PX * 4)!;
  const snapshot = await drawOffscreen(
    makeOffscreenSurface(SIDE_PX, SIDE_PX),
    <Group transform={[{ translateX }]}>
      <RadiographLayers image={image} layers={layers} />
    </Group>,
  );
  return Array.from(snapshot.readPixels(0, 0, imageInfo)!);
}

function getPixel(pixels: number[], x: number, y: number) {
  const offset = (y * SIDE_PX + x) * 4;
  return pixels.slice(offset, offset + 4);
}

// drawOffscreen awaits its own React root, which `act` would hold back until the await ended.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

describe("RadiographLayers", () => {
  const rotatedLayer = { ...fragmentLayer, matrix: createRotationMatrix(90, { x: 20, y: 20 }) };

  it("draws a rotated fragment's own pixels at its new position", async () => {
    const pixels = await drawLayers([baseLayer, rotatedLayer]);
    expect(getPixel(pixels, 17, 32)).toEqual([32, 22, 200, 255]);
  });

  it("leaves a gap where the fragment was", async () => {
    const pixels = await drawLayers([baseLayer, rotatedLayer]);
    expect(getPixel(pixels, 32, 22)).toEqual([0, 0, 0, 0]);
  });

  it("leaves the pixels outside the fragment unchanged", async () => {
    const pixels = await drawLayers([baseLayer, rotatedLayer]);
    expect(getPixel(pixels, 5, 9)).toEqual([5, 9, 200, 255]);
  });

  it("shows no seam around a fragment that has not moved", async () => {
    expect(await drawLayers([baseLayer, fragmentLayer])).toEqual(Array.from(sourcePixels));
  });

  it("draws a fragment that has moved to negative coordinates", async () => {
    const movedLayer = { ...fragmentLayer, matrix: createTranslationMatrix({ x: -100, y: 0 }) };
    expect(getPixel(await drawLayers([movedLayer], 100), 32, 22)).toEqual([32, 22, 200, 255]);
  });
});
