import { loadBundledCatalogue } from "@kerf/catalogue";
import fc from "fast-check";
import { expect, it } from "vitest";

import { buildEditorHandles } from "../editor/editorGraphics";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import {
  DELETE_ACTION,
  EXITS,
  FINISH_ACTION,
  getTploAssessment,
  measurePlannedTpaDeg,
  NEXT_STEP_ACTION,
  PLATEAU,
  PREVIOUS_STEP_ACTION,
  runGuide,
  setRotation,
  similarityArbitrary,
  TUBEROSITY,
} from "../testing/tibialPlans";
import { placeGuidePlate } from "./guidePlate";
import { buildGuideShownPlan } from "./guideRegistry";
import { findTploGuide } from "./tibia";
import { confirmTploExits } from "./tploSteps";

const planTplo = (transform) => runGuide("tplo", [...PLATEAU, ...TUBEROSITY], transform);

function placeTploPlate(editor) {
  const implant = loadBundledCatalogue().implants.find(({ id }) => id === "tplo-2.7-standard");
  return editor.editPlan((plan, environment) =>
    placeGuidePlate(plan, findTploGuide(plan), implant, environment),
  );
}

it("reaches the target through the fragment tree at any rotation, scale and mirroring", () => {
  fc.assert(
    fc.property(similarityArbitrary, fc.integer({ min: -25, max: 25 }), (transform, offsetPx) => {
      const editor = planTplo(transform);
      const { x, y } = editor.getHandlePoint("centre");
      editor.dragHandle("centre", [x + offsetPx * transform.scale, y + 5]);
      expect(measurePlannedTpaDeg(editor)).toBeCloseTo(5, 4);
    }),
    PROPERTY_TEST_PARAMETERS,
  );
});

it("starts with the largest blade that leaves 12 mm of tuberosity", () => {
  expect(getTploAssessment(planTplo()).radius.value).toBeCloseTo(18);
});

it("has no D2, D3 or safe point before the exits are placed", () => {
  expect(getTploAssessment(planTplo())).toMatchObject({ d2: null, d3: null, safePoint: null });
});

it("rejects exits that are far from the cut", () => {
  expect(
    planTplo().dispatch(NEXT_STEP_ACTION).tap([200, 300], EXITS[1]).state.openGuide.isRejected,
  ).toBe(true);
});

it("takes the exits in either order", () => {
  const measureD2 = (exits) =>
    getTploAssessment(
      planTplo()
        .dispatch(NEXT_STEP_ACTION)
        .tap(...exits),
    ).d2;
  expect(measureD2([EXITS[1], EXITS[0]])).toEqual(measureD2(EXITS));
});

it("withdraws the exits when the cut moves", () => {
  const editor = planTplo()
    .dispatch(NEXT_STEP_ACTION)
    .tap(...EXITS)
    .dispatch(PREVIOUS_STEP_ACTION)
    .dispatch(PREVIOUS_STEP_ACTION);
  expect(getTploAssessment(editor.dragHandle("centre", [520, 640]))).toMatchObject({
    exitStatus: "unconfirmed",
    d2: null,
  });
});

it("measures again once the exits are confirmed", () => {
  const editor = planTplo()
    .dispatch(NEXT_STEP_ACTION)
    .tap(...EXITS)
    .dispatch(PREVIOUS_STEP_ACTION)
    .dispatch(PREVIOUS_STEP_ACTION)
    .dragHandle("centre", [520, 640]);
  expect(
    getTploAssessment(editor.editPlan((plan) => confirmTploExits(plan, findTploGuide(plan))))
      .exitStatus,
  ).toBe("confirmed");
});

it("flags a rotation past the safe point", () => {
  const editor = planTplo().dispatch(NEXT_STEP_ACTION).tap([395, 680], EXITS[1]);
  expect(getTploAssessment(editor).warnings).toEqual(["pastSafePoint"]);
});

it("flags a narrow tuberosity", () => {
  expect(getTploAssessment(planTplo().dragHandle("centre", [475, 630])).warnings).toContain(
    "narrowTuberosity",
  );
});

it("follows a rotation that the surgeon overrides", () => {
  const editor = setRotation(planTplo(), -15);
  expect(getTploAssessment(editor)).toMatchObject({
    isOverridden: true,
    plannedTpaDeg: expect.closeTo(9.95, 1),
  });
});

it("says when the saw is too far from the plateau", () => {
  expect(getTploAssessment(planTplo().dragHandle("centre", [480, 1000])).noSolutionReason).toBe(
    "plateauOutsideSegment",
  );
});

it("places the plate without a warning at any rotation, scale and mirroring", () => {
  fc.assert(
    fc.property(similarityArbitrary, (transform) => {
      expect(getTploAssessment(placeTploPlate(planTplo(transform))).plateWarnings).toEqual([]);
    }),
    PROPERTY_TEST_PARAMETERS,
  );
});

it.each([
  [[0, 45], "holeOnCut"],
  [[0, 45], "fewHolesInSegment"],
  [[0, -45], "holeNearJoint"],
])("flags a plate moved by %j as %s", ([x, y], warning) => {
  const editor = placeTploPlate(planTplo())
    .selectAnnotation(3)
    .dispatch({ type: "nudgeSelection", offset: { x, y } });
  expect(getTploAssessment(editor).plateWarnings).toContain(warning);
});

it("flags a rotation that steepens the plateau", () => {
  const editor = setRotation(planTplo(), 15);
  expect(getTploAssessment(editor).warnings).toEqual(["reverseRotation"]);
});

it("shows the segment unrotated while the exits are placed", () => {
  expect(buildGuideShownPlan(planTplo().dispatch(NEXT_STEP_ACTION).plan).fragments[0].rotDeg).toBe(
    0,
  );
});

it("offers no exit handles outside the guide", () => {
  const { plan, state } = planTplo()
    .dispatch(NEXT_STEP_ACTION)
    .tap(...EXITS)
    .dispatch(FINISH_ACTION)
    .selectAnnotation(2);
  expect(buildEditorHandles(plan, state, {}).map(({ id }) => id)).toEqual(["0", "1"]);
});

it("reuses the cut of a deleted guide", () => {
  const editor = planTplo().dispatch(FINISH_ACTION).selectAnnotation(2).dispatch(DELETE_ACTION);
  editor.dispatch({ type: "openGuide", name: "tplo" }).tap(...TUBEROSITY);
  expect(editor.plan.fragments).toMatchObject([{ rotDeg: expect.closeTo(-19.94, 1) }]);
});

it("snaps a cut that was drawn by hand to the nearest blade", () => {
  const editor = runGuide("tpa", PLATEAU)
    .dispatch(FINISH_ACTION)
    .draw("circularCut", [515, 630], [515, 790]);
  editor.dispatch({ type: "openGuide", name: "tplo" }).tap(...TUBEROSITY);
  expect(getTploAssessment(editor).radius.value).toBeCloseTo(21);
});

it("reuses a cut around the eminence whose segment does not hold the plateau", () => {
  const editor = runGuide("tpa", PLATEAU)
    .dispatch(FINISH_ACTION)
    .draw("circularCut", [515, 700], [515, 850]);
  editor.dispatch({ type: "openGuide", name: "tplo" }).tap(...TUBEROSITY);
  expect(editor.plan.fragments).toHaveLength(1);
});

it("takes over the plate of a deleted guide", () => {
  const editor = placeTploPlate(planTplo()).dispatch(FINISH_ACTION);
  const { plateId } = findTploGuide(editor.plan);
  editor.selectAnnotation(1).dispatch(DELETE_ACTION);
  editor.dispatch({ type: "openGuide", name: "tplo" }).tap(...TUBEROSITY);
  expect(findTploGuide(editor.plan).plateId).toBe(plateId);
});

it("leaves a plate that is far from its cut to the surgeon", () => {
  const editor = placeTploPlate(planTplo()).dispatch(FINISH_ACTION).selectAnnotation(3);
  editor.dispatch({ type: "nudgeSelection", offset: { x: 0, y: 900 } });
  editor.selectAnnotation(1).dispatch(DELETE_ACTION);
  editor.dispatch({ type: "openGuide", name: "tplo" }).tap(...TUBEROSITY);
  expect(findTploGuide(editor.plan).plateId).toBeNull();
});

it("loses its distances when its cut is deleted", () => {
  expect(findTploGuide(planTplo().dispatch(DELETE_ACTION).plan)).toBeUndefined();
});
