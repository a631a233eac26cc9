import fc from "fast-check";

import { clampCropRect, CROP_ANCHORS, moveCropRect, resizeCropRect } from "./cropRect";

const BOUNDS = { widthPx: 1000, heightPx: 800 };
const RECT = { x: 100, y: 200, w: 300, h: 400 };

it("moves two edges with a corner handle", () => {
  const rect = resizeCropRect(RECT, { x: 0, y: 0 }, { x: 20, y: -50 }, BOUNDS);

  expect(rect).toEqual({ x: 120, y: 150, w: 280, h: 450 });
});

it("moves one edge with an edge handle", () => {
  const rect = resizeCropRect(RECT, { x: 1, y: 0.5 }, { x: 20, y: -50 }, BOUNDS);

  expect(rect).toEqual({ x: 100, y: 200, w: 320, h: 400 });
});

it("stops an edge 32 px before the opposite edge", () => {
  const rect = resizeCropRect(RECT, { x: 0, y: 0.5 }, { x: 900, y: 0 }, BOUNDS);

  expect(rect).toEqual({ x: 368, y: 200, w: 32, h: 400 });
});

it("keeps its size when moved against the bounds", () => {
  expect(moveCropRect(RECT, { x: 5000, y: -5000 }, BOUNDS)).toEqual({ ...RECT, x: 700, y: 0 });
});

it("shrinks only the side that exceeds the bounds", () => {
  const rect = clampCropRect({ x: 0, y: 10, w: 1001, h: 50 }, BOUNDS);

  expect(rect).toEqual({ x: 0, y: 10, w: 1000, h: 50 });
});

it("stays on whole pixels inside the bounds after any sequence of resizes", () => {
  const offset = fc.double({ min: -2000, max: 2000, noNaN: true });
  const resize = fc.tuple(fc.constantFrom(...CROP_ANCHORS), fc.record({ x: offset, y: offset }));

  fc.assert(
    fc.property(fc.array(resize), (resizes) => {
      const { x, y, w, h } = resizes.reduce(
        (rect, [anchor, delta]) => resizeCropRect(rect, anchor, delta, BOUNDS),
        RECT,
      );
      expect([x, y, w, h].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, w - 32, h - 32, 1000 - x - w, 800 - y - h)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});
