import type { Primitive } from "@kerf/planning";

import { buildClippedShapePath, buildShapePath } from "./shapePath";

const viewport = { scale: 2, offsetX: 10, offsetY: 20 };
const unitViewport = { scale: 1, offsetX: 0, offsetY: 0 };
// The clip circle has its centre at (30, 40) and a radius of 58.
const canvasSize = { width: 60, height: 80 };

function createPolyline(coordinates: [number, number][], isClosed = false): Primitive {
  return { kind: "polyline", points: coordinates.map(([x, y]) => ({ x, y })), isClosed };
}

function createArc(
  x: number,
  y: number,
  radiusPx: number,
  startDeg = 0,
  sweepDeg = 360,
): Primitive {
  return { kind: "arc", centre: { x, y }, radiusPx, startDeg, sweepDeg };
}

function buildClippedPath(primitive: Primitive) {
  return buildClippedShapePath([primitive], unitViewport, canvasSize);
}

describe("buildShapePath", () => {
  it("projects a closed polyline back to its first point", () => {
    const triangle = createPolyline(
      [
        [0, 0],
        [5, 0],
        [5, 5],
      ],
      true,
    );
    expect(buildShapePath([triangle], viewport)).toBe("M10 20L20 20L20 30L10 20");
  });

  it("draws an arc clockwise with a radius that follows the zoom", () => {
    expect(buildShapePath([createArc(0, 0, 5, 0, 90)], viewport)).toBe(
      "M20 20A10 10 0 0 1 17.07 27.07A10 10 0 0 1 10 30",
    );
  });

  it("keeps a tick mark's length at any zoom", () => {
    const tickMark: Primitive = {
      kind: "tickMark",
      centre: { x: 0, y: 0 },
      directionDeg: 90,
      lengthPt: 8,
    };
    expect(buildShapePath([tickMark], viewport)).toBe("M10 16L10 24");
  });

  it("returns valid path data for no primitives", () => {
    expect(buildShapePath([], viewport)).toBe("M0 0");
  });
});

describe("buildClippedShapePath", () => {
  it("keeps a visible polyline as one subpath", () => {
    expect(
      buildClippedPath(
        createPolyline([
          [0, 0],
          [5, 0],
          [5, 5],
        ]),
      ),
    ).toBe("M0 0L5 0L5 5");
  });

  it("shortens a line that extends far past the canvas", () => {
    expect(
      buildClippedPath(
        createPolyline([
          [-60000, 40],
          [60000, 40],
        ]),
      ),
    ).toBe("M-28 40L88 40");
  });

  it("starts a new subpath where a polyline re-enters", () => {
    const polyline = createPolyline([
      [30, 40],
      [500, 40],
      [30, 500],
      [30, 40],
    ]);
    expect(buildClippedPath(polyline)).toBe("M30 40L88 40M30 98L30 40");
  });

  it("keeps a line of zero length finite", () => {
    expect(
      buildClippedPath(
        createPolyline([
          [5, 5],
          [5, 5],
        ]),
      ),
    ).toBe("M5 5L5 5");
  });

  it("omits a circle that surrounds the canvas", () => {
    expect(buildClippedPath(createArc(30, 40, 5000))).toBe("M0 0");
  });

  it("keeps only the visible part of a large circle", () => {
    expect(buildClippedPath(createArc(30, -9960, 10000))).toBe(
      "M88 39.83A10000 10000 0 0 1 -28 39.83",
    );
  });

  it("keeps both ends of a circle that starts on screen", () => {
    expect(buildClippedPath(createArc(30, -9960, 10000, 90))).toBe(
      "M30 40A10000 10000 0 0 1 -28 39.83M88 39.83A10000 10000 0 0 1 30 40",
    );
  });

  it("omits an arc whose circle crosses the canvas outside its sweep", () => {
    expect(buildClippedPath(createArc(30, -9960, 10000, 180, 180))).toBe("M0 0");
  });
});
