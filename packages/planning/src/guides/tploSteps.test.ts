import { loadBundledCatalogue } from "@kerf/catalogue";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildEditorHandles } from "../editor/editorGraphics";
import { applyAnnotationEdit } from "../plan/editPlan";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import {
  BACK,
  EXITS,
  FINISH,
  measurePlannedTpaDeg,
  NEXT,
  PLATEAU,
  runGuide,
  similarityArbitrary,
  TUBEROSITY,
  WEDGE,
} from "../testing/tibialPlans";
import { assessTplo } from "./assessTplo";
import { placeGuidePlate } from "./guidePlate";
import { buildGuideShownPlan } from "./guideRegistry";
import { findTploGuide } from "./tibia";
import { confirmTploExits } from "./tploSteps";

const DELETE = { type: "deleteSelection" };

const planTplo = (transform) => runGuide("tplo", [...PLATEAU, ...TUBEROSITY], transform);
const getTplo = ({ plan }) => assessTplo(plan, findTploGuide(plan), 10);

function setRotation(editor, rotDeg) {
  return editor.dispatch({
    type: "editSelection",
    createEdit: (annotation, { tree }) => ({
      annotation,
      fragment: { ...tree.fragments[0], rotDeg },
    }),
  });
}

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
  expect(getTplo(planTplo()).radius.value).toBeCloseTo(18);
});

it("has no D2, D3 or safe point before the exits are placed", () => {
  expect(getTplo(planTplo())).toMatchObject({ d2: null, d3: null, safePoint: null });
});

it("rejects exits that are far from the cut", () => {
  expect(planTplo().dispatch(NEXT).tap([200, 300], EXITS[1]).state.openGuide.isRejected).toBe(true);
});

it("takes the exits in either order", () => {
  const measureD2 = (exits) =>
    getTplo(
      planTplo()
        .dispatch(NEXT)
        .tap(...exits),
    ).d2;
  expect(measureD2([EXITS[1], EXITS[0]])).toEqual(measureD2(EXITS));
});

it("withdraws the exits when the cut moves", () => {
  const editor = planTplo()
    .dispatch(NEXT)
    .tap(...EXITS)
    .dispatch(BACK)
    .dispatch(BACK);
  expect(getTplo(editor.dragHandle("centre", [520, 640]))).toMatchObject({
    exitStatus: "unconfirmed",
    d2: null,
  });
});

it("measures again once the exits are confirmed", () => {
  const editor = planTplo()
    .dispatch(NEXT)
    .tap(...EXITS)
    .dispatch(BACK)
    .dispatch(BACK)
    .dragHandle("centre", [520, 640]);
  expect(
    getTplo(editor.editPlan((plan) => confirmTploExits(plan, findTploGuide(plan)))).exitStatus,
  ).toBe("confirmed");
});

it("flags a rotation past the safe point", () => {
  const editor = planTplo().dispatch(NEXT).tap([395, 680], EXITS[1]);
  expect(getTplo(editor).warnings).toEqual(["pastSafePoint"]);
});

it("flags a narrow tuberosity", () => {
  expect(getTplo(planTplo().dragHandle("centre", [475, 630])).warnings).toContain(
    "narrowTuberosity",
  );
});

it("follows a rotation that the surgeon overrides", () => {
  const editor = setRotation(planTplo(), -15);
  expect(getTplo(editor)).toMatchObject({
    isOverridden: true,
    plannedTpaDeg: expect.closeTo(9.95, 1),
  });
});

it("says when the saw is too far from the plateau", () => {
  expect(getTplo(planTplo().dragHandle("centre", [480, 1000])).noSolutionReason).toBe(
    "plateauOutsideSegment",
  );
});

it("places the plate without a warning at any rotation, scale and mirroring", () => {
  fc.assert(
    fc.property(similarityArbitrary, (transform) => {
      expect(getTplo(placeTploPlate(planTplo(transform))).plateWarnings).toEqual([]);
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
  expect(getTplo(editor).plateWarnings).toContain(warning);
});

it("flags a rotation that steepens the plateau", () => {
  const editor = setRotation(planTplo(), 15);
  expect(getTplo(editor).warnings).toEqual(["reverseRotation"]);
});

it("shows the segment unrotated while the exits are placed", () => {
  expect(buildGuideShownPlan(planTplo().dispatch(NEXT).plan).fragments[0].rotDeg).toBe(0);
});

it("offers no exit handles outside the guide", () => {
  const { plan, state } = planTplo()
    .dispatch(NEXT)
    .tap(...EXITS)
    .dispatch(FINISH)
    .selectAnnotation(2);
  expect(buildEditorHandles(plan, state, {}).map(({ id }) => id)).toEqual(["0", "1"]);
});

it("reuses the cut of a deleted guide", () => {
  const editor = planTplo().dispatch(FINISH).selectAnnotation(2).dispatch(DELETE);
  editor.dispatch({ type: "openGuide", name: "tplo" }).tap(...TUBEROSITY);
  expect(editor.plan.fragments).toMatchObject([{ rotDeg: expect.closeTo(-19.94, 1) }]);
});

it("takes over the plate of a deleted guide", () => {
  const editor = placeTploPlate(planTplo()).dispatch(FINISH);
  const { plateId } = findTploGuide(editor.plan);
  editor.selectAnnotation(1).dispatch(DELETE);
  editor.dispatch({ type: "openGuide", name: "tplo" }).tap(...TUBEROSITY);
  expect(findTploGuide(editor.plan).plateId).toBe(plateId);
});

it("loses its distances when its cut is deleted", () => {
  expect(findTploGuide(planTplo().dispatch({ type: "deleteSelection" }).plan)).toBeUndefined();
});

describe("a TPLO to 15° and then a CTWO to 5°", () => {
  function planBoth() {
    const editor = planTplo().editPlan((plan) =>
      applyAnnotationEdit(plan, { annotation: { ...findTploGuide(plan), targetTpaDeg: 15 } }),
    );
    return editor
      .dispatch(FINISH)
      .dispatch({ type: "openGuide", name: "ctwo" })
      .tap(...WEDGE)
      .dispatch(NEXT)
      .dispatch(FINISH);
  }

  it("still have a solution for the TPLO", () => {
    expect(getTplo(planBoth())).toMatchObject({ noSolutionReason: null, isOverridden: false });
  });

  it("keep the TPLO's share when the saw moves", () => {
    const editor = planBoth().selectAnnotation(1).dragHandle("centre", [520, 635]);
    expect(getTplo(editor).rotationDeg).toBeCloseTo(10, 0);
  });

  it("solve the wedge again when the rotation is set by hand", () => {
    const editor = setRotation(planBoth().selectAnnotation(1), -6);
    expect(measurePlannedTpaDeg(editor)).toBeCloseTo(5, 4);
  });
});
