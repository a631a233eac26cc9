import { PNG } from "pngjs";
import { expect, it } from "vitest";
import { encodePng } from "./encodePng";

it("encodes luminance as opaque grey pixels", () => {
  const image = { luminance: Uint8Array.of(7, 200), widthPx: 1, heightPx: 2 };

  expect([...PNG.sync.read(encodePng(image)).data]).toEqual([7, 7, 7, 255, 200, 200, 200, 255]);
});
