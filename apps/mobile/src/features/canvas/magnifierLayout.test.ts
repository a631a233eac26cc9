import { computeMagnifierLeft, computeMagnifierViewport } from "./magnifierLayout";

describe("computeMagnifierViewport", () => {
  it("centres the point at three times the current zoom", () => {
    const canvasViewport = { scale: 2, offsetX: 7, offsetY: 9 };
    expect(computeMagnifierViewport({ x: 10, y: 20 }, canvasViewport)).toEqual({
      scale: 6,
      offsetX: 2,
      offsetY: -58,
    });
  });
});

describe("computeMagnifierLeft", () => {
  it("uses the left corner while the finger is below it", () => {
    expect(computeMagnifierLeft({ x: 60, y: 300 }, 390)).toBe(12);
  });

  it("uses the right corner while the finger is near the left one", () => {
    expect(computeMagnifierLeft({ x: 60, y: 100 }, 390)).toBe(254);
  });
});
