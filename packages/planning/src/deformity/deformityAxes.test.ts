import { describe, expect, it } from "vitest";

import { getFragmentTree } from "../fragments/fragmentTree";
import { computePolarPoint } from "../geometry/point";
import { reorientPlan } from "../plan/reorientPlan";
import {
  ALDFA,
  LATERAL_POINT,
  PROXIMAL_SHAFT,
  applySetup,
  assessPlan,
  createCortexPoints,
  createDistalShaft,
  editDeformity,
  placeAxes,
  placeCut,
  placeFemur,
  placeShaftAxes,
  placeVarusCut,
} from "../testing/deformityPlans";
import { findCora } from "./cora";
import { computePlannedAxes } from "./deformityAxes";
import { swapDeformitySides } from "./deformityEdits";
import { findDeformity } from "./solveDeformity";

describe("the axes", () => {
  it("cross at the CORA", () => {
    const { plan } = placeShaftAxes(13);
    const axes = computePlannedAxes(findDeformity(plan), getFragmentTree(plan.fragments));
    expect(findCora(axes)).toEqual({ x: expect.closeTo(500), y: expect.closeTo(500) });
  });

  it.each([
    ["frontal", 13, "varus"],
    ["frontal", -13, "valgus"],
    ["sagittal", 13, "procurvatum"],
    ["sagittal", -13, "recurvatum"],
  ])("name a %s bend of %i° as %s", (plane, varusDeg, direction) => {
    expect(assessPlan(placeShaftAxes(varusDeg, { plane })).angulation).toEqual({
      angleDeg: expect.closeTo(13),
      direction,
    });
  });

  it("do not depend on the order of an axis's two points", () => {
    const points = [...PROXIMAL_SHAFT.toReversed(), ...createDistalShaft(13), LATERAL_POINT];
    expect(assessPlan(placeAxes(points)).angulation.angleDeg).toBeCloseTo(13);
  });

  it("have no CORA when they are parallel", () => {
    expect(assessPlan(placeShaftAxes(0))).toMatchObject({
      angulation: null,
      noSolutionReason: "parallelAxes",
    });
  });

  it("have no wedge beyond 90°", () => {
    expect(assessPlan(placeShaftAxes(100)).noSolutionReason).toBe("angleTooLarge");
  });

  it("are undefined when the two points of one coincide", () => {
    const editor = placeShaftAxes(13).dragHandle("proximal-1", [500, 100]);
    expect(assessPlan(editor).noSolutionReason).toBe("undefinedAxes");
  });

  it("flag a CORA beyond their landmarks", () => {
    const distalShaft = [
      { x: 560, y: 700 },
      { x: 550, y: 900 },
    ];
    const editor = placeAxes([...PROXIMAL_SHAFT, ...distalShaft, LATERAL_POINT]);
    expect(assessPlan(editor).isCoraOutsideAxes).toBe(true);
  });

  it("keep their sides when the image is mirrored", () => {
    const { plan } = placeShaftAxes(13);
    const mirroredPlan = reorientPlan(plan, { ...plan.image, mirrored: true });
    expect(assessPlan({ plan: mirroredPlan }).angulation.direction).toBe("varus");
  });

  it("are deleted with their cut when the source of one changes", () => {
    const editor = applySetup(placeVarusCut(), {
      jointReferences: { proximal: null, distal: ALDFA },
    });
    expect(editor.plan).toMatchObject({ annotations: [], fragments: [] });
  });
});

describe("a joint line", () => {
  it("gives 13° of varus for an aLDFA of 110° against 97°", () => {
    expect(assessPlan(placeFemur(ALDFA)).angulation).toEqual({
      angleDeg: expect.closeTo(13),
      direction: "varus",
    });
  });

  it("gives 27° when the sides are swapped", () => {
    expect(
      assessPlan(editDeformity(placeFemur(ALDFA), swapDeformitySides)).angulation.angleDeg,
    ).toBeCloseTo(27);
  });

  it("gives the same 13° for the supplementary reference on the medial side", () => {
    const editor = placeFemur({ angleDeg: 83, side: "medial" });
    expect(assessPlan(editor).angulation.angleDeg).toBeCloseTo(13);
  });

  it("gives valgus for an mMPTA of 103° against 93°", () => {
    const centre = { x: 500, y: 100 };
    const plateau = [-80, 80].map((distancePx) => computePolarPoint(centre, distancePx, -13));
    const jointReferences = { proximal: { angleDeg: 93, side: "medial" }, distal: null };
    const points = [...plateau, centre, ...createDistalShaft(0), LATERAL_POINT];
    expect(assessPlan(placeAxes(points, { jointReferences }))).toMatchObject({
      angulation: { angleDeg: expect.closeTo(10), direction: "valgus" },
      jointAngles: [{ measuredDeg: expect.closeTo(103) }],
    });
  });

  it("is measured again after the correction, without folding to the acute angle", () => {
    expect(
      assessPlan(placeCut(placeFemur(ALDFA), createCortexPoints(13))).jointAngles,
    ).toMatchObject([{ measuredDeg: expect.closeTo(110), plannedDeg: expect.closeTo(97) }]);
  });

  it("measures from the joint's centre to the hinge", () => {
    const { wedge } = assessPlan(placeCut(placeFemur(ALDFA), createCortexPoints(13)));
    // The centre is 40 mm from the CORA, and the hinge 10 mm along the bisector, at 83.5° to it.
    expect(wedge.jointToHinge).toMatchObject({
      proximal: null,
      distal: { value: expect.closeTo(40.12) },
    });
  });
});
