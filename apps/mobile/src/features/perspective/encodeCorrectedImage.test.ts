import { Skia } from "@shopify/react-native-skia";
import { PNG } from "pngjs";

import { encodeCorrectedImage } from "./encodeCorrectedImage";

/** Maps (x, y) to (2x - 20, 2y) / (1 + y / 200). */
const CORRECTION = {
  homographyMatrix: [2, 0, -20, 0, 2, 0, 0, 0.005, 1],
  widthPx: 120,
  heightPx: 100,
};

/** Returns a black 100 × 100 px image with a white 4 × 4 px square centred on (60, 50). */
function createSquareImage() {
  const png = new PNG({ width: 100, height: 100 });
  for (let y = 48; y < 52; y += 1) png.data.fill(255, (y * 100 + 58) * 4, (y * 100 + 62) * 4);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(PNG.sync.write(png)));
  if (image === null) throw new Error("MakeImageFromEncoded returned null");
  return image;
}

function resampleSquare() {
  return PNG.sync.read(Buffer.from(encodeCorrectedImage(createSquareImage(), CORRECTION, "png")));
}

function computeBrightnessCentroid({ width, height, data }: PNG) {
  const sum = { x: 0, y: 0, weight: 0 };
  for (let index = 0; index < width * height; index += 1) {
    const weight = data.readUInt8(index * 4);
    sum.x += weight * ((index % width) + 0.5);
    sum.y += weight * (Math.floor(index / width) + 0.5);
    sum.weight += weight;
  }
  return { x: sum.x / sum.weight, y: sum.y / sum.weight };
}

it("has the size of the correction", () => {
  expect(resampleSquare()).toMatchObject({ width: 120, height: 100 });
});

it("moves a feature to its projected position within a tenth of a pixel", () => {
  const { x, y } = computeBrightnessCentroid(resampleSquare());
  expect(Math.hypot(x - 80, y - 80)).toBeLessThan(0.1);
});

it("interpolates across an edge", () => {
  expect(resampleSquare().data.some((value) => value > 64 && value < 192)).toBe(true);
});

it("encodes a JPEG", () => {
  const bytes = encodeCorrectedImage(createSquareImage(), CORRECTION, "jpg");
  expect([...bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);
});
