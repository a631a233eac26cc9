import fc from "fast-check";

import {
  computeFitViewport,
  convertImageToScreen,
  convertScreenToImage,
  panRowsAbovePanel,
  panViewport,
  pinchViewport,
  type PointPair,
} from "./viewport";

const layout = {
  imageSize: { width: 1000, height: 2000 },
  visibleSize: { width: 400, height: 632 },
};
const viewport = { scale: 0.3, offsetX: 50, offsetY: 16 };
const pointArbitrary = fc.record({
  x: fc.integer({ min: -2000, max: 2000 }),
  y: fc.integer({ min: -2000, max: 2000 }),
});
const pairArbitrary = fc.tuple(pointArbitrary, pointArbitrary);

function createPointPair(spanPt: number): PointPair {
  return [
    { x: 200 - spanPt / 2, y: 100 },
    { x: 200 + spanPt / 2, y: 100 },
  ];
}

describe("computeFitViewport", () => {
  it("centres the whole image inside a margin", () => {
    expect(computeFitViewport(layout)).toEqual({ scale: 0.3, offsetX: 50, offsetY: 16 });
  });

  it("keeps the scale positive when no area is visible", () => {
    const coveredLayout = { ...layout, visibleSize: { width: 400, height: 0 } };
    expect(computeFitViewport(coveredLayout).scale).toBe(0.032);
  });
});

describe("convertScreenToImage", () => {
  it("inverts convertImageToScreen", () => {
    fc.assert(
      fc.property(pointArbitrary, (point) => {
        const result = convertScreenToImage(convertImageToScreen(point, viewport), viewport);
        expect(result).toEqual({ x: expect.closeTo(point.x, 9), y: expect.closeTo(point.y, 9) });
      }),
      { seed: 1 },
    );
  });
});

describe("panViewport", () => {
  it("moves the image with the finger", () => {
    const result = panViewport(viewport, { x: 110, y: 76 }, { x: 140, y: 66 }, layout);
    expect(result).toEqual({ scale: 0.3, offsetX: 80, offsetY: 6 });
  });

  it("stops while 64 pt of the image are still visible", () => {
    const result = panViewport(viewport, { x: 0, y: 0 }, { x: 5000, y: -5000 }, layout);
    expect(result).toEqual({ scale: 0.3, offsetX: 336, offsetY: -536 });
  });
});

describe("pinchViewport", () => {
  it("zooms about the midpoint of the fingers", () => {
    const result = pinchViewport(viewport, createPointPair(100), createPointPair(200), layout);
    expect(result).toEqual({ scale: 0.6, offsetX: -100, offsetY: expect.closeTo(-68) });
  });

  it("stops zooming in at 16 pt per pixel", () => {
    expect(pinchViewport(viewport, createPointPair(2), createPointPair(400), layout).scale).toBe(
      16,
    );
  });

  it("stops zooming out at half the fitted scale", () => {
    const result = pinchViewport(viewport, createPointPair(400), createPointPair(0), layout);
    expect(result.scale).toBe(0.15);
  });

  it("leaves part of the image visible for any finger positions", () => {
    fc.assert(
      fc.property(pairArbitrary, pairArbitrary, (startPoints, endPoints) => {
        const result = pinchViewport(viewport, startPoints, endPoints, layout);
        const bottomRight = convertImageToScreen({ x: 1000, y: 2000 }, result);
        expect(result.offsetX).toBeLessThanOrEqual(336);
        expect(result.offsetY).toBeLessThanOrEqual(568);
        expect(Math.min(bottomRight.x, bottomRight.y)).toBeGreaterThan(63.99);
      }),
      { seed: 1 },
    );
  });
});

describe("panRowsAbovePanel", () => {
  const panel = { topPt: 400, heightPt: 300 };

  it("lifts the lowest covered row to 16 pt above the panel", () => {
    expect(panRowsAbovePanel(viewport, [1500, 2000], panel).offsetY).toBe(-216);
  });

  it("ignores rows above the panel and below the screen", () => {
    expect(panRowsAbovePanel(viewport, [100, 3000], panel)).toEqual(viewport);
  });
});
