import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { setWedgeAngle } from "../annotations/wedgeEdits";
import { getFragmentTree } from "../fragments/fragmentTree";
import { computeSignedDistanceToLine } from "../geometry/line";
import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  IDENTITY_MATRIX,
  transformPoint,
} from "../geometry/matrix";
import { computePolarPoint } from "../geometry/point";
import { getGuidePrompt } from "../guides/guideRegistry";
import { reorientPlan } from "../plan/reorientPlan";
import { EditorDriver } from "../testing/editorDriver";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import { assessDeformity } from "./assessDeformity";
import { findCora } from "./cora";
import { computePlannedAxes, resolveAxesInput } from "./deformityAxes";
import {
  DEFAULT_DEFORMITY_SETUP,
  moveCutToBisector,
  setDeformitySetup,
  setDeformityWedgeType,
  swapDeformitySides,
} from "./deformityEdits";
import { findDeformity, solveDeformity } from "./solveDeformity";

// The bone runs down the image and bends at CORA. Lateral is on the left; 10 px are 1 mm.
const CORA = { x: 500, y: 500 };
const PROXIMAL_SHAFT = [
  { x: 500, y: 100 },
  { x: 500, y: 300 },
];
const LATERAL_POINT = { x: 350, y: 200 };

const createDistalShaft = (varusDeg) =>
  [200, 400].map((distancePx) => computePolarPoint(CORA, distancePx, 90 - varusDeg));

/** Returns the lateral and the medial cortex, 20 mm apart, `shiftPx` distal to the bisector. */
const createCortexPoints = (varusDeg, shiftPx = 0) =>
  [-100, 100].map((distancePx) =>
    computePolarPoint(
      computePolarPoint(CORA, shiftPx, 90 - varusDeg / 2),
      distancePx,
      -varusDeg / 2,
    ),
  );

function tapPoints(editor, points, matrix = IDENTITY_MATRIX) {
  const positions = points.map((point) => transformPoint(matrix, point));
  return editor.tap(...positions.map(({ x, y }) => [x, y]));
}

const stepForward = (editor) => editor.dispatch({ type: "stepGuide", direction: 1 });
const assess = ({ plan }) => assessDeformity(plan, findDeformity(plan));
const edit = (editor, editPlan, ...values) =>
  editor.dispatch({
    type: "editPlan",
    editPlan: (plan) => editPlan(plan, findDeformity(plan), ...values),
  });
const setUp = (editor, setup) =>
  editor.dispatch({
    type: "editPlan",
    editPlan: (plan) => setDeformitySetup(plan, { ...DEFAULT_DEFORMITY_SETUP, ...setup }),
  });

function placeAxes(points, setup = {}, matrix = IDENTITY_MATRIX) {
  const editor = setUp(
    new EditorDriver().dispatch({ type: "openGuide", name: "deformity" }),
    setup,
  );
  while (getGuidePrompt(editor.plan) === null) stepForward(editor);
  return tapPoints(editor, points, matrix);
}

const placeShaftAxes = (varusDeg, setup = {}, matrix = IDENTITY_MATRIX) =>
  placeAxes([...PROXIMAL_SHAFT, ...createDistalShaft(varusDeg), LATERAL_POINT], setup, matrix);

/** A femur whose aLDFA is 110°. */
function placeFemur(reference, matrix = IDENTITY_MATRIX) {
  const centre = computePolarPoint(CORA, 400, 77);
  const condyles = [-80, 80].map((distancePx) => computePolarPoint(centre, distancePx, -20));
  const setup = { jointReferences: { proximal: null, distal: reference } };
  return placeAxes([...PROXIMAL_SHAFT, ...condyles, centre, LATERAL_POINT], setup, matrix);
}

const placeCut = (editor, points, matrix = IDENTITY_MATRIX) =>
  tapPoints(stepForward(editor), points, matrix);
const placeVarusCut = (shiftPx = 0) =>
  placeCut(placeShaftAxes(20), createCortexPoints(20, shiftPx));

const ALDFA = { angleDeg: 97, side: "lateral" };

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
    expect(assess(placeShaftAxes(varusDeg, { plane })).angulation).toEqual({
      angleDeg: expect.closeTo(13),
      direction,
    });
  });

  it("do not depend on the order of an axis's two points", () => {
    const points = [...PROXIMAL_SHAFT.toReversed(), ...createDistalShaft(13), LATERAL_POINT];
    expect(assess(placeAxes(points)).angulation.angleDeg).toBeCloseTo(13);
  });

  it("have no CORA when they are parallel", () => {
    expect(assess(placeShaftAxes(0))).toMatchObject({
      angulation: null,
      noSolutionReason: "parallelAxes",
    });
  });

  it("have no wedge beyond 90°", () => {
    expect(assess(placeShaftAxes(100)).noSolutionReason).toBe("angleTooLarge");
  });

  it("are undefined when the two points of one coincide", () => {
    const editor = placeShaftAxes(13).dragHandle("proximal-1", [500, 100]);
    expect(assess(editor).noSolutionReason).toBe("undefinedAxes");
  });

  it("flag a CORA beyond their landmarks", () => {
    const distalShaft = [
      { x: 560, y: 700 },
      { x: 550, y: 900 },
    ];
    const editor = placeAxes([...PROXIMAL_SHAFT, ...distalShaft, LATERAL_POINT]);
    expect(assess(editor).isCoraOutsideAxes).toBe(true);
  });

  it("keep their sides when the image is mirrored", () => {
    const { plan } = placeShaftAxes(13);
    const mirroredPlan = reorientPlan(plan, { ...plan.image, mirrored: true });
    expect(assess({ plan: mirroredPlan }).angulation.direction).toBe("varus");
  });

  it("are deleted with their cut when the source of one changes", () => {
    const editor = setUp(placeVarusCut(), { jointReferences: { proximal: null, distal: ALDFA } });
    expect(editor.plan).toMatchObject({ annotations: [], fragments: [] });
  });
});

describe("a joint line", () => {
  it("gives 13° of varus for an aLDFA of 110° against 97°", () => {
    expect(assess(placeFemur(ALDFA)).angulation).toEqual({
      angleDeg: expect.closeTo(13),
      direction: "varus",
    });
  });

  it("gives 27° when the sides are swapped", () => {
    expect(assess(edit(placeFemur(ALDFA), swapDeformitySides)).angulation.angleDeg).toBeCloseTo(27);
  });

  it("gives the same 13° for the supplementary reference on the medial side", () => {
    const editor = placeFemur({ angleDeg: 83, side: "medial" });
    expect(assess(editor).angulation.angleDeg).toBeCloseTo(13);
  });

  it("gives valgus for an mMPTA of 103° against 93°", () => {
    const centre = { x: 500, y: 100 };
    const plateau = [-80, 80].map((distancePx) => computePolarPoint(centre, distancePx, -13));
    const jointReferences = { proximal: { angleDeg: 93, side: "medial" }, distal: null };
    const points = [...plateau, centre, ...createDistalShaft(0), LATERAL_POINT];
    expect(assess(placeAxes(points, { jointReferences }))).toMatchObject({
      angulation: { angleDeg: expect.closeTo(10), direction: "valgus" },
      jointAngles: [{ measuredDeg: expect.closeTo(103) }],
    });
  });

  it("is measured again after the correction, without folding to the acute angle", () => {
    expect(assess(placeCut(placeFemur(ALDFA), createCortexPoints(13))).jointAngles).toMatchObject([
      { measuredDeg: expect.closeTo(110), plannedDeg: expect.closeTo(97) },
    ]);
  });
});

describe("the wedge for 20° of varus in a bone 20 mm wide", () => {
  it("closes laterally, with a base of 20 × sin 20°", () => {
    expect(assess(placeVarusCut()).wedge).toMatchObject({
      type: "closing",
      side: "lateral",
      size: { value: expect.closeTo(6.84), unit: "mm" },
    });
  });

  it("opens medially, with a gap of 40 × sin 10°", () => {
    expect(assess(edit(placeVarusCut(), setDeformityWedgeType, "opening")).wedge).toMatchObject({
      type: "opening",
      side: "medial",
      size: { value: expect.closeTo(6.946), unit: "mm" },
    });
  });

  it("snaps to a bisector 3 mm away", () => {
    expect(assess(placeVarusCut(30)).wedge.hasOffset).toBe(false);
  });

  it("leaves an offset of 20 × sin 10° when it is 10 mm from the bisector", () => {
    expect(assess(placeVarusCut(100)).wedge.offset.value).toBeCloseTo(3.473);
  });

  it("leaves no offset once it is moved to the bisector", () => {
    expect(assess(edit(placeVarusCut(100), moveCutToBisector)).wedge.offset.value).toBeCloseTo(0);
  });

  it("is rejected beyond both axes", () => {
    expect(placeVarusCut(380).state.openGuide).toEqual({ isRejected: true });
  });

  it("corrects nothing when it is dragged beyond both axes", () => {
    const editor = placeVarusCut()
      .dragHandle("cortex-0", [400, 60])
      .dragHandle("cortex-1", [600, 40]);
    expect(assess(editor).wedge.problem).toBe("cutOutsideAxes");
  });

  it("is solved again when a landmark moves", () => {
    const editor = placeVarusCut().dispatch({ type: "stepGuide", direction: -1 });
    const { x, y } = createDistalShaft(20)[0];
    editor.dragHandle("distal-1", [x + 100, y + 100]);
    expect(assess(editor).wedge.angleDeg).toBeCloseTo(45);
  });

  describe("when its angle is set to 15° by hand", () => {
    const overrideWedge = () =>
      stepForward(placeVarusCut())
        .selectAnnotation(1)
        .dispatch({
          type: "editSelection",
          createEdit: (wedge, context) => setWedgeAngle(wedge, 15, context),
        });

    it("reports the angle that remains", () => {
      expect(assess(overrideWedge()).wedge).toMatchObject({
        problem: "overridden",
        residualDeg: expect.closeTo(5),
      });
    });

    it("can be solved again", () => {
      expect(assess(edit(overrideWedge(), solveDeformity)).wedge.angleDeg).toBeCloseTo(20);
    });
  });

  it("leaves the axes when it is deleted", () => {
    const editor = stepForward(placeVarusCut()).selectAnnotation(1);
    expect(assess(editor.dispatch({ type: "deleteSelection" }))).toMatchObject({
      angulation: { angleDeg: expect.closeTo(20) },
      wedge: null,
    });
  });
});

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
      expect(assess(placeFemur(ALDFA, matrix)).angulation).toEqual({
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
      const { plan } = stepForward(edit(editor, setDeformityWedgeType, type));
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
