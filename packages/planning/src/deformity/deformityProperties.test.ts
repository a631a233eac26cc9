import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getFragmentTree } from "../fragments/fragmentTree";
import { computeSignedDistanceToLine } from "../geometry/line";
import { composeMatrices, createRotationMatrix, createScaleMatrix } from "../geometry/matrix";
import {
  ALDFA,
  assessPlan,
  createCortexPoints,
  editDeformity,
  placeCut,
  placeFemur,
  placeShaftAxes,
  stepForward,
} from "../testing/deformityPlans";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import { resolveAxesInput } from "./deformityAxes";
import { setDeformityWedgeType } from "./deformityEdits";
import { findDeformity } from "./solveDeformity";

describe("at any rotation, scale and mirroring", () => {
  const orientation = fc
    .tuple(fc.integer({ min: -180, max: 180 }), fc.constantFrom(0.5, 1, 2), fc.constantFrom(1, -1))
    .map(([rotationDeg, scale, mirrorSign]) =>
      composeMatrices(
        createScaleMatrix(scale * mirrorSign, scale),
        createRotationMatrix(rotationDeg),
      ),
    );

  it("a joint line gives the same correction", () => {
    const property = fc.property(orientation, (matrix) => {
      expect(assessPlan(placeFemur(ALDFA, matrix)).angulation).toEqual({
        angleDeg: expect.closeTo(13, 6),
        direction: "varus",
      });
    });
    fc.assert(property, PROPERTY_TEST_PARAMETERS);
  });

  it("the wedge leaves the axes collinear through the fragment tree", () => {
    const varusAngle = fc.integer({ min: -60, max: 60 }).filter((angleDeg) => angleDeg !== 0);
    const wedgeType = fc.constantFrom("closing", "opening");
    const property = fc.property(orientation, varusAngle, wedgeType, (matrix, varusDeg, type) => {
      const editor = placeCut(
        placeShaftAxes(varusDeg, {}, matrix),
        createCortexPoints(varusDeg),
        matrix,
      );
      const { plan } = stepForward(editDeformity(editor, setDeformityWedgeType, type));
      const { proximal, distal } = resolveAxesInput(
        findDeformity(plan),
        getFragmentTree(plan.fragments),
      ).axisPoints;
      expect(distal.map((point) => computeSignedDistanceToLine(point, proximal))).toEqual([
        expect.closeTo(0, 6),
        expect.closeTo(0, 6),
      ]);
    });
    fc.assert(property, PROPERTY_TEST_PARAMETERS);
  });
});
