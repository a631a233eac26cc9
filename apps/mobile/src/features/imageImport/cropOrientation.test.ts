import {
  computeDistance,
  computeRotatedSize,
  computeSourceToRotatedMatrix,
  invertMatrix,
  transformPoint,
  type ImageOrientation,
  type ImageSize,
} from "@kerf/planning";
import fc from "fast-check";

import {
  createDefaultOrientation,
  findSnapAngle,
  mirrorOrientation,
  rotateByQuarterTurn,
  rotateToAngle,
} from "./cropOrientation";
import { clampCropRect, getAnchorPoint, type CropAnchor } from "./cropRect";

const SOURCE_SIZE = { widthPx: 1000, heightPx: 600 };
const CROPPED = { mirrored: false, rotationDeg: 0, cropRect: { x: 100, y: 50, w: 300, h: 200 } };

const length = fc.integer({ min: 1, max: 4096 });
const arbitraryCase = fc
  .record({
    sourceSize: fc.record({ widthPx: length, heightPx: length }),
    mirrored: fc.boolean(),
    rotationDeg: fc.integer({ min: -180, max: 180 }),
    rect: fc.record({ x: length, y: length, w: length, h: length }),
  })
  .map(({ sourceSize, mirrored, rotationDeg, rect }) => {
    const cropRect = clampCropRect(rect, computeRotatedSize(sourceSize, rotationDeg));
    return { sourceSize, orientation: { mirrored, rotationDeg, cropRect } };
  });

function findSourcePoint(sourceSize: ImageSize, orientation: ImageOrientation, anchor: CropAnchor) {
  const rotatedToSource = invertMatrix(computeSourceToRotatedMatrix(sourceSize, orientation));
  return transformPoint(rotatedToSource, getAnchorPoint(orientation.cropRect, anchor));
}

describe("mirrorOrientation", () => {
  it("reflects the crop", () => {
    expect(mirrorOrientation(SOURCE_SIZE, CROPPED)).toEqual({
      mirrored: true,
      rotationDeg: 0,
      cropRect: { x: 600, y: 50, w: 300, h: 200 },
    });
  });

  it("shows the crop's top left anatomy at its top right, at any rotation", () => {
    fc.assert(
      fc.property(arbitraryCase, ({ sourceSize, orientation }) => {
        const mirrored = mirrorOrientation(sourceSize, orientation);
        const expectedPoint = findSourcePoint(sourceSize, orientation, { x: 0, y: 0 });
        const actualPoint = findSourcePoint(sourceSize, mirrored, { x: 1, y: 0 });
        expect(computeDistance(actualPoint, expectedPoint)).toBeLessThan(1e-6);
      }),
      { seed: 1 },
    );
  });
});

describe("rotateByQuarterTurn", () => {
  it("turns the crop with the image", () => {
    expect(rotateByQuarterTurn(SOURCE_SIZE, CROPPED, 90)).toEqual({
      mirrored: false,
      rotationDeg: 90,
      cropRect: { x: 350, y: 100, w: 200, h: 300 },
    });
  });

  it("wraps the rotation into ±180°", () => {
    expect(rotateByQuarterTurn(SOURCE_SIZE, { ...CROPPED, rotationDeg: 170 }, 90).rotationDeg).toBe(
      -100,
    );
  });

  it.each([
    [90, { x: 1, y: 0 }],
    [-90, { x: 0, y: 1 }],
  ] as const)("moves the top left anatomy by one corner for %d°", (turnDeg, expectedAnchor) => {
    fc.assert(
      fc.property(arbitraryCase, ({ sourceSize, orientation }) => {
        const turned = rotateByQuarterTurn(sourceSize, orientation, turnDeg);
        const expectedPoint = findSourcePoint(sourceSize, orientation, { x: 0, y: 0 });
        const actualPoint = findSourcePoint(sourceSize, turned, expectedAnchor);
        expect(computeDistance(actualPoint, expectedPoint)).toBeLessThan(1);
      }),
      { seed: 1 },
    );
  });
});

describe("rotateToAngle", () => {
  it("keeps an uncropped image uncropped", () => {
    const { cropRect } = rotateToAngle(SOURCE_SIZE, createDefaultOrientation(SOURCE_SIZE), 45);

    expect(cropRect).toEqual({ x: 0, y: 0, w: 1131, h: 1131 });
  });

  it("keeps the frame's size and the anatomy at its centre", () => {
    expect(rotateToAngle(SOURCE_SIZE, CROPPED, 90).cropRect).toEqual({
      x: 300,
      y: 150,
      w: 300,
      h: 200,
    });
  });
});

describe("findSnapAngle", () => {
  it.each([
    [87, 90],
    [-3, 0],
    [-178, -180],
    [86, null],
  ])("maps %d° to %p", (rotationDeg, expectedDeg) => {
    expect(findSnapAngle(rotationDeg)).toBe(expectedDeg);
  });
});
