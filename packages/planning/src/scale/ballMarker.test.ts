import fc from "fast-check";
import { expect, it } from "vitest";

import { computeDistance, computePolarPoint } from "../geometry/point";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import { drawDisc } from "../testing/syntheticDisc";
import { detectBallMarker } from "./ballMarker";

const conditions = fc.record({
  blurSigmaPx: fc.constantFrom(0.5, 1, 2),
  noiseSigma: fc.constantFrom(0, 4, 8),
  isInverted: fc.boolean(),
  hasStalk: fc.boolean(),
  tapFraction: fc.constantFrom(0, 0.4, 0.75),
  tapDirectionDeg: fc.nat(359),
});

function detectDisc(diameterPx, { tapFraction, tapDirectionDeg, ...options }) {
  const { image, centre } = drawDisc({ diameterPx, ...options });
  const circle = detectBallMarker(
    image,
    computePolarPoint(centre, (diameterPx / 2) * tapFraction, tapDirectionDeg),
  );
  return {
    diameterErrorPx: Math.abs(2 * circle.radiusPx - diameterPx),
    centreErrorPx: computeDistance(circle.centre, centre),
  };
}

it("measures a disc of 60 to 600 px within 0.5%", () => {
  fc.assert(
    fc.property(fc.constantFrom(60, 61.5, 90, 200, 333, 600), conditions, (diameterPx, options) => {
      expect(detectDisc(diameterPx, options).diameterErrorPx / diameterPx).toBeLessThan(0.005);
    }),
    PROPERTY_TEST_PARAMETERS,
  );
});

it("centres a disc of 20 to 60 px within a quarter of a pixel", () => {
  fc.assert(
    fc.property(fc.integer({ min: 20, max: 60 }), conditions, (diameterPx, options) => {
      expect(detectDisc(diameterPx, options).centreErrorPx).toBeLessThan(0.25);
    }),
    PROPERTY_TEST_PARAMETERS,
  );
});

it("finds nothing in an oval", () => {
  const { image, centre } = drawDisc({ diameterPx: 100, aspectRatio: 1.12 });
  expect(detectBallMarker(image, centre)).toBeNull();
});

it.each([
  ["beside the disc", { x: 12, y: 12 }],
  ["outside the image", { x: -50, y: 900 }],
])("finds nothing %s", (_description, point) => {
  expect(detectBallMarker(drawDisc({ diameterPx: 100, noiseSigma: 8 }).image, point)).toBeNull();
});
