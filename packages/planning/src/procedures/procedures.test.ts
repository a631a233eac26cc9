import { describe, expect, it } from "vitest";

import { computeChordLength } from "../geometry/arc";
import { computeDistance } from "../geometry/point";
import tibialCases from "../testing/tibialCases.json";
import { simulateCtwoClosure, solveCtwoWedge } from "./ctwo";
import { correctReversedLandmarks, measureTibialPlateauAngle } from "./tibialPlateauAngle";
import {
  computeSafeRotationDeg,
  findSafePoint,
  simulateTploRotation,
  solveTploRotation,
} from "./tplo";

/** A 200 mm tibia that faces left, with the eminence at the origin. */
function createTibia(tpaDeg) {
  const [x, y] = [12 * Math.cos((tpaDeg * Math.PI) / 180), 12 * Math.sin((tpaDeg * Math.PI) / 180)];
  return {
    cranialPlateau: { x: -x, y: -y },
    caudalPlateau: { x, y },
    intercondylarEminence: { x: 0, y: 0 },
    talusCentre: { x: 0, y: 200 },
  };
}

const ORIGIN = { x: 0, y: 0 };

// Synthetic tibiae at random scales, rotations and mirrorings, solved by an independent implementation.
describe.each(tibialCases.map((tibialCase, index) => [index + 1, tibialCase]))(
  "reference case %d",
  (_number, { landmarks, targetTpaDeg, mmPerPx, expectedTpaDeg, tplo, ctwo }) => {
    it("has the expected TPA", () => {
      expect(measureTibialPlateauAngle(landmarks)).toBeCloseTo(expectedTpaDeg, 2);
    });

    it("has the expected TPLO rotation and chord", () => {
      const rotationDeg = solveTploRotation({ landmarks, sawCentre: tplo.sawCentre, targetTpaDeg });
      expect([rotationDeg, computeChordLength(tplo.radiusMm, rotationDeg)]).toEqual([
        expect.closeTo(tplo.expectedRotationDeg, 2),
        expect.closeTo(tplo.expectedChordMm, 2),
      ]);
    });

    it("has the expected CTWO wedge and base", () => {
      const { wedgeAngleDeg, distalCutEnd } = solveCtwoWedge({ ...ctwo, landmarks, targetTpaDeg });
      expect([wedgeAngleDeg, computeDistance(ctwo.proximalCutEnd, distalCutEnd) * mmPerPx]).toEqual(
        [
          expect.closeTo(ctwo.expectedWedgeAngleDeg, 2),
          expect.closeTo(ctwo.expectedBaseLengthMm, 2),
        ],
      );
    });

    it("misses the target by the expected amount under the subtraction rule", () => {
      const angleDeg = expectedTpaDeg - targetTpaDeg;
      expect([
        simulateTploRotation(landmarks, tplo.sawCentre, angleDeg),
        simulateCtwoClosure({ ...ctwo, landmarks }, angleDeg),
      ]).toEqual([
        expect.closeTo(tplo.tpaAfterSubtractionRuleDeg, 2),
        expect.closeTo(ctwo.tpaAfterSubtractionRuleDeg, 2),
      ]);
    });
  },
);

describe("TPLO", () => {
  it("needs 20.00° for a TPA of 25° with the saw on the eminence", () => {
    expect(
      solveTploRotation({ landmarks: createTibia(25), sawCentre: ORIGIN, targetTpaDeg: 5 }),
    ).toBeCloseTo(20, 2);
  });

  it("needs 21.03° with the saw 10 mm distal", () => {
    expect(
      solveTploRotation({
        landmarks: createTibia(25),
        sawCentre: { x: 0, y: 10 },
        targetTpaDeg: 5,
      }),
    ).toBeCloseTo(21.03, 2);
  });

  it("leaves 5.98° after 20° with the saw 10 mm distal", () => {
    expect(simulateTploRotation(createTibia(25), { x: 0, y: 10 }, 20)).toBeCloseTo(5.98, 2);
  });

  it("agrees within 0.2 mm with the rotation chart for a 30 mm blade and a TPA of 26°", () => {
    const rotationDeg = solveTploRotation({
      landmarks: createTibia(26),
      sawCentre: ORIGIN,
      targetTpaDeg: 5,
    });
    expect(Math.abs(computeChordLength(30, rotationDeg) - 10.8)).toBeLessThan(0.2);
  });

  it("has no solution when the TPA is below the target", () => {
    expect(
      solveTploRotation({ landmarks: createTibia(4), sawCentre: ORIGIN, targetTpaDeg: 5 }),
    ).toBeNull();
  });
});

describe("safe point", () => {
  const saw = { centre: ORIGIN, radiusPx: 24 };
  const insertion = { x: 32, y: -14 };
  const safePoint = findSafePoint(saw, insertion, { x: 32, y: -30 });

  it("is D1 from the tendon insertion", () => {
    expect(computeDistance(insertion, safePoint)).toBeCloseTo(12.51, 2);
  });

  it("limits the rotation", () => {
    expect(computeSafeRotationDeg(ORIGIN, { x: 23.909, y: 2.092 }, safePoint, -1)).toBeCloseTo(
      40.69,
      1,
    );
  });

  it("leaves a TPA of 15° in the textbook case of 41°, 11 mm and a 30 mm blade", () => {
    const cranialExit = { x: -30, y: 0 };
    const safeRotationDeg = computeSafeRotationDeg(
      ORIGIN,
      cranialExit,
      { x: -27.983, y: 10.814 },
      -1,
    );
    expect(simulateTploRotation(createTibia(41), ORIGIN, safeRotationDeg) - 5).toBeCloseTo(15, 0);
  });

  it.each([
    ["the perpendicular misses the circle", { x: 32, y: -25 }],
    ["the insertion is inside the circle", { x: 10, y: -14 }],
  ])("does not exist when %s", (_description, point) => {
    expect(findSafePoint(saw, point, { x: point.x, y: -60 })).toBeNull();
  });
});

describe("correctReversedLandmarks", () => {
  const tibia = createTibia(25);
  const reversedPlateau = {
    cranialPlateau: tibia.caudalPlateau,
    caudalPlateau: tibia.cranialPlateau,
  };
  const reversedAxis = { intercondylarEminence: tibia.talusCentre, talusCentre: ORIGIN };

  it.each([
    ["the plateau", reversedPlateau],
    ["the axis", reversedAxis],
    ["both", { ...reversedPlateau, ...reversedAxis }],
  ])("restores %s", (_description, changes) => {
    expect(correctReversedLandmarks({ ...tibia, ...changes })).toEqual(tibia);
  });

  it("returns null for landmarks in the right order", () => {
    expect(correctReversedLandmarks(tibia)).toBeNull();
  });
});
