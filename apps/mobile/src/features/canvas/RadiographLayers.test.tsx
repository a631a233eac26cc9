import {
  createRotationMatrix,
  createTranslationMatrix,
  DEFAULT_IMAGE_ADJUSTMENTS,
  IDENTITY_MATRIX,
  type ImageAdjustments,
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

const rotatedLayer = { ...fragmentLayer, matrix: createRotationMatrix(90, { x: 20, y: 20 }) };

/** Each pixel holds its own position: red is x and green is y. */
const sourcePixels = Uint8Array.from(
  Array.from({ length: SIDE_PX ** 2 }, (_, index) => [
    index % SIDE_PX,
    Math.floor(index / SIDE_PX),
    200,
    255,
  ]).flat(),
);

async function drawLayers(
  layers: PixelLayer[],
  {
    translateX = 0,
    adjustments = {} as Partial<ImageAdjustments>,
    pixels = sourcePixels,
    scale = 1,
  } = {},
) {
  const image = Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(pixels), SIDE_PX * 4)!;
  const snapshot = await drawOffscreen(
    makeOffscreenSurface(SIDE_PX, SIDE_PX),
    <Group transform={[{ translateX }, { scale }]}>
      <RadiographLayers
        image={image}
        adjustments={{ ...DEFAULT_IMAGE_ADJUSTMENTS, ...adjustments }}
        layers={layers}
      />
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
    expect(getPixel(await drawLayers([movedLayer], { translateX: 100 }), 32, 22)).toEqual([
      32, 22, 200, 255,
    ]);
  });
});

describe("adjustments", () => {
  it.each([
    [{ brightness: 40 }, [61, 81, 251, 255]],
    [{ brightness: -40 }, [0, 0, 149, 255]],
    [{ contrast: 100 }, [0, 0, 255, 255]],
    [{ contrast: -50 }, [69, 79, 164, 255]],
    [{ gamma: 2 }, [50, 87, 226, 255]],
    [{ greyscale: true }, [38, 38, 38, 255]],
    [{ inverted: true }, [245, 225, 55, 255]],
    [{ inverted: true, brightness: 40 }, [255, 255, 106, 255]],
  ])("%j turns the pixel [10, 30, 200] into %j", async (adjustments, expectedPixel) => {
    expect(getPixel(await drawLayers([baseLayer], { adjustments }), 10, 30)).toEqual(expectedPixel);
  });

  const adjustments = { inverted: true };

  it("apply to a moved fragment", async () => {
    const pixels = await drawLayers([baseLayer, rotatedLayer], { adjustments });
    expect(getPixel(pixels, 17, 32)).toEqual([223, 233, 55, 255]);
  });

  it("make the gap of a fragment white when inverted", async () => {
    const pixels = await drawLayers([baseLayer, rotatedLayer], { adjustments });
    expect(getPixel(pixels, 32, 22)).toEqual([255, 255, 255, 255]);
  });

  it("leave a transparent pixel transparent", async () => {
    const pixels = new Uint8Array(sourcePixels.length);
    expect(getPixel(await drawLayers([baseLayer], { adjustments, pixels }), 5, 9)).toEqual([
      0, 0, 0, 0,
    ]);
  });

  it("average fine detail when zoomed out", async () => {
    // Every fourth column is white. Sampling without mipmaps would miss all of them.
    const pixels = sourcePixels.map((_, index) => (index % 4 === 3 || index % 16 < 4 ? 255 : 0));
    const [red] = getPixel(
      await drawLayers([baseLayer], { adjustments, pixels, scale: 0.125 }),
      1,
      1,
    );
    expect(red).toBeCloseTo(191, -1);
  });
});
