import fc from "fast-check";
import { expect, it } from "vitest";

import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import {
  composeMatrices,
  computeMatrixScale,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
  invertMatrix,
  transformPoint,
} from "./matrix";
import { computeDistance } from "./point";

const coordinate = fc.double({ min: -4096, max: 4096, noNaN: true });
const point = fc.record({ x: coordinate, y: coordinate });
const similarity = fc
  .tuple(fc.integer({ min: -180, max: 180 }), fc.double({ min: 0.1, max: 10, noNaN: true }))
  .chain(([rotationDeg, scale]) =>
    fc
      .tuple(fc.constantFrom(-1, 1), point)
      .map(([sign, offset]) =>
        composeMatrices(
          createScaleMatrix(sign * scale, scale),
          createRotationMatrix(rotationDeg),
          createTranslationMatrix(offset),
        ),
      ),
  );

it("rotates clockwise on screen about the pivot", () => {
  const rotated = transformPoint(createRotationMatrix(90, { x: 10, y: 10 }), { x: 15, y: 10 });
  expect(rotated).toEqual({ x: expect.closeTo(10), y: expect.closeTo(15) });
});

it("composes in the order given", () => {
  const matrix = composeMatrices(createTranslationMatrix({ x: 1, y: 0 }), createScaleMatrix(2, 2));
  expect(transformPoint(matrix, { x: 0, y: 0 })).toEqual({ x: 2, y: 0 });
});

it("restores any point through the inverse", () => {
  fc.assert(
    fc.property(similarity, point, (matrix, original) => {
      const restored = transformPoint(invertMatrix(matrix), transformPoint(matrix, original));
      expect(computeDistance(restored, original)).toBeLessThan(1e-8);
    }),
    PROPERTY_TEST_PARAMETERS,
  );
});

it("multiplies every distance by the matrix scale", () => {
  fc.assert(
    fc.property(similarity, point, point, (matrix, start, end) => {
      const distance = computeDistance(transformPoint(matrix, start), transformPoint(matrix, end));
      expect(distance).toBeCloseTo(computeDistance(start, end) * computeMatrixScale(matrix), 6);
    }),
    PROPERTY_TEST_PARAMETERS,
  );
});
