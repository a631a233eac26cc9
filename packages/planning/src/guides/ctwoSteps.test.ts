import fc from "fast-check";
import { expect, it } from "vitest";

import { setWedgeAngle } from "../annotations/wedgeEdits";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import {
  FINISH_ACTION,
  getCtwoAssessment,
  measurePlannedTpaDeg,
  NEXT_STEP_ACTION,
  PLATEAU,
  runGuide,
  setRotation,
  similarityArbitrary,
  WEDGE,
} from "../testing/tibialPlans";
import { confirmCtwoCortexPoint } from "./ctwoSteps";
import { findCtwoGuide } from "./tibia";

const planCtwo = (transform) => runGuide("ctwo", [...PLATEAU, ...WEDGE], transform);

function typeWedgeAngle(angleDeg) {
  return planCtwo()
    .dispatch(FINISH_ACTION)
    .selectAnnotation(1)
    .dispatch({
      type: "editSelection",
      createEdit: (wedge, context) => setWedgeAngle(wedge, angleDeg, context),
    });
}

it("reaches the target through the fragment tree at any rotation, scale and mirroring", () => {
  fc.assert(
    fc.property(similarityArbitrary, (transform) => {
      expect(measurePlannedTpaDeg(planCtwo(transform).dispatch(NEXT_STEP_ACTION))).toBeCloseTo(
        5,
        4,
      );
    }),
    PROPERTY_TEST_PARAMETERS,
  );
});

it("solves again when the alignment changes", () => {
  const editor = planCtwo()
    .dispatch(NEXT_STEP_ACTION)
    .selectAnnotation(1)
    .dispatch({
      type: "editSelection",
      createEdit: (wedge) => ({ annotation: { ...wedge, areEndsAligned: false } }),
    });
  expect(measurePlannedTpaDeg(editor)).toBeCloseTo(5, 4);
});

it("asks for the cortex point to be confirmed at the distal exit", () => {
  const editor = planCtwo();
  const warningsBefore = getCtwoAssessment(editor).warnings;
  editor.editPlan((plan) => confirmCtwoCortexPoint(plan, findCtwoGuide(plan)));
  expect([warningsBefore, getCtwoAssessment(editor).warnings]).toEqual([
    ["cortexPointUnconfirmed"],
    [],
  ]);
});

it("ends the distal cut on the cortex after a typed angle", () => {
  const editor = typeWedgeAngle(15);
  // By the law of sines: 180 px × sin 15° / sin 86.31°, at 0.139 mm per pixel.
  expect(getCtwoAssessment(editor).base.value).toBeCloseTo(6.489, 2);
});

it("keeps a typed angle when the cortex point is confirmed", () => {
  const editor = typeWedgeAngle(15).editPlan((plan) =>
    confirmCtwoCortexPoint(plan, findCtwoGuide(plan)),
  );
  expect(getCtwoAssessment(editor).wedgeAngleDeg).toBeCloseTo(15);
});

it("flags bone that is turned by hand beyond its closed wedge", () => {
  const editor = planCtwo().dispatch(NEXT_STEP_ACTION).dispatch(FINISH_ACTION).selectAnnotation(1);
  expect(getCtwoAssessment(setRotation(editor, 30)).combinationWarnings).toEqual([
    "wedgeMovedByHand",
  ]);
});

it("makes no wedge when the TPA is already below the target", () => {
  const editor = runGuide("ctwo", [[450, 630], [580, 640], ...PLATEAU.slice(2), ...WEDGE]);
  expect(editor.plan.fragments).toEqual([]);
});

it("rejects a cortex point that is proximal to the cut", () => {
  const editor = runGuide("ctwo", [...PLATEAU, ...WEDGE.slice(0, 3), [320, 800]]);
  expect(editor.state.openGuide.isRejected).toBe(true);
});
