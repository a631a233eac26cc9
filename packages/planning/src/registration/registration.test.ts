import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { isReflection, transformPoint } from "../geometry/matrix";
import { planImageSchema } from "../plan/imageSchema";
import { computeReorientationMatrix } from "../plan/reorientPlan";
import { createTestPlan, PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import {
  areLandmarksTooClose,
  computeComparisonMatrix,
  findLandmarks,
  findRegistration,
  findScaleMismatchPercent,
  registerImage,
} from "./registration";

const preop = createTestPlan().image;
const postop = { ...preop, id: "00000000-0000-4000-8000-000000000009", phase: "postop" as const };

const createPoint = (x, y) => ({ x, y });
const PREOP_POINTS = [createPoint(100, 100), createPoint(100, 500)];

function registerPostop(postopPoints, isMirrored = false) {
  return registerImage(preop, postop, { preopPoints: PREOP_POINTS, postopPoints, isMirrored });
}

function mapToPreop(postopImage, point, preopImage = preop) {
  return transformPoint(computeComparisonMatrix(preopImage, postopImage), point);
}

function matchPoint({ x, y }) {
  return { x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) };
}

describe("with a registration", () => {
  it("rotates the postop image", () => {
    const image = registerPostop([createPoint(200, 300), createPoint(600, 300)]);
    expect(mapToPreop(image, createPoint(200, 250))).toEqual(matchPoint({ x: 150, y: 100 }));
  });

  it("scales the postop image", () => {
    const image = registerPostop([createPoint(100, 100), createPoint(100, 300)]);
    expect(mapToPreop(image, createPoint(150, 200))).toEqual(matchPoint({ x: 200, y: 300 }));
  });

  it("mirrors the postop image", () => {
    const image = registerPostop(PREOP_POINTS, true);
    expect(mapToPreop(image, createPoint(150, 200))).toEqual(matchPoint({ x: 50, y: 200 }));
  });

  it("changes no other field of the image", () => {
    expect({ ...registerPostop(PREOP_POINTS), registrations: [] }).toEqual(postop);
  });

  it("replaces the earlier registration of the pair", () => {
    const landmarks = { preopPoints: PREOP_POINTS, postopPoints: PREOP_POINTS, isMirrored: true };
    const image = registerImage(preop, registerPostop(PREOP_POINTS), landmarks);
    expect(image.registrations).toMatchObject([{ isMirrored: true }]);
  });

  it("does not apply to another preop image", () => {
    expect(findRegistration({ ...preop, id: "other" }, registerPostop(PREOP_POINTS))).toBeNull();
  });

  it("shows the landmarks on the same anatomy after a mirror", () => {
    expect(findLandmarks(preop, { ...registerPostop(PREOP_POINTS), mirrored: true })).toEqual({
      preopPoints: PREOP_POINTS,
      postopPoints: [createPoint(900, 100), createPoint(900, 500)],
      isMirrored: true,
    });
  });
});

describe("without a registration", () => {
  it("centres calibrated images at the same true scale", () => {
    const image = { ...postop, mmPerPx: 0.2 };
    expect(mapToPreop(image, createPoint(600, 500))).toEqual(matchPoint({ x: 700, y: 500 }));
  });

  it("centres an uncalibrated image at the same height", () => {
    const image = { ...postop, mmPerPx: null, widthPx: 200, heightPx: 500 };
    expect(mapToPreop(image, createPoint(0, 0))).toEqual(matchPoint({ x: 300, y: 0 }));
  });
});

it.each([
  [99, true],
  [100, false],
])("decides whether landmarks %d px apart on a 1000 px image are too close", (y, expected) => {
  expect(areLandmarksTooClose(preop, [createPoint(0, 0), createPoint(0, y)])).toBe(expected);
});

it.each([
  [0.1, null],
  [0.1 / 1.05, null],
  [0.08, 25],
  [0.125, -20],
  [null, null],
])("for a postop scale of %s mm per pixel reports a mismatch of %s", (mmPerPx, expectedPercent) => {
  const image = { ...registerPostop(PREOP_POINTS), mmPerPx };
  expect(findScaleMismatchPercent(preop, image)).toBe(expectedPercent);
});

it("reads a record that has no registrations field", () => {
  expect(planImageSchema.parse({ ...postop, registrations: undefined }).registrations).toEqual([]);
});

it("rejects a record whose landmarks coincide", () => {
  const image = registerPostop([createPoint(5, 5), createPoint(5, 5)]);
  expect(planImageSchema.safeParse(image).success).toBe(false);
});

describe("for any landmarks and orientations", () => {
  const coordinate = fc.integer({ min: 0, max: 1000 });
  const point = fc.record({ x: coordinate, y: coordinate });
  const pair = fc.tuple(point, point).filter((points) => !areLandmarksTooClose(preop, points));
  const landmarks = fc.record({ preopPoints: pair, postopPoints: pair, isMirrored: fc.boolean() });
  const orientation = fc.record({
    mirrored: fc.boolean(),
    rotationDeg: fc.integer({ min: -180, max: 180 }),
    cropRect: fc.record({
      x: coordinate,
      y: coordinate,
      w: fc.constant(1200),
      h: fc.constant(900),
    }),
  });
  const registeredPair = fc
    .tuple(landmarks, orientation, orientation)
    .map(([placed, preopOrientation, postopOrientation]) => {
      const first = { ...preop, ...preopOrientation };
      const second = registerImage(first, { ...postop, ...postopOrientation }, placed);
      return { placed, first, second };
    });

  function assertProperty(...parameters) {
    fc.assert(fc.property(...parameters), PROPERTY_TEST_PARAMETERS);
  }

  it("maps each postop landmark to its preop landmark", () => {
    assertProperty(registeredPair, ({ placed, first, second }) => {
      const mappedPoints = placed.postopPoints.map((entry) => mapToPreop(second, entry, first));
      expect(mappedPoints).toEqual(placed.preopPoints.map(matchPoint));
    });
  });

  it("reflects only when mirrored", () => {
    assertProperty(registeredPair, ({ placed, first, second }) => {
      expect(isReflection(computeComparisonMatrix(first, second))).toBe(placed.isMirrored);
    });
  });

  it("keeps the same anatomy together after a later crop or mirror of either image", () => {
    assertProperty(
      registeredPair,
      orientation,
      orientation,
      point,
      ({ first, second }, preopOrientation, postopOrientation, postopPoint) => {
        const newPreop = { ...first, ...preopOrientation };
        const newPostop = { ...second, ...postopOrientation };
        const movedPoint = transformPoint(
          computeReorientationMatrix(second, newPostop),
          postopPoint,
        );
        const expectedPoint = transformPoint(
          computeReorientationMatrix(first, newPreop),
          mapToPreop(second, postopPoint, first),
        );
        expect(mapToPreop(newPostop, movedPoint, newPreop)).toEqual(matchPoint(expectedPoint));
      },
    );
  });
});
