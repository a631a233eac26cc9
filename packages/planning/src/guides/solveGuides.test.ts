import { describe, expect, it } from "vitest";

import { updateWedge } from "../annotations/wedgeEdits";
import {
  DELETE_ACTION,
  getCtwoAssessment,
  getTploAssessment,
  measurePlannedTpaDeg,
  planTwoGuides,
  setRotation,
  TUBEROSITY,
} from "../testing/tibialPlans";
import { listTibialGuides } from "./tibia";

const FIRST_CUT_INDEX = 1;
const FIRST_GUIDE_INDEX = 2;
const SECOND_CUT_INDEX = 3;
const REOPEN_WEDGE_ACTION = {
  type: "editSelection",
  createEdit: (wedge, context) => updateWedge(wedge, { correction: "none" }, context),
};

describe("a TPLO and then a CTWO", () => {
  const selectTploCut = () => planTwoGuides("tplo", "ctwo").selectAnnotation(FIRST_CUT_INDEX);

  it("still have a solution for the TPLO", () => {
    expect(getTploAssessment(selectTploCut())).toMatchObject({
      noSolutionReason: null,
      isOverridden: false,
    });
  });

  it("keep the TPLO's share when the saw moves", () => {
    expect(
      getTploAssessment(selectTploCut().dragHandle("centre", [520, 635])).rotationDeg,
    ).toBeCloseTo(10, 0);
  });

  it("solve the wedge again when the rotation is set by hand", () => {
    const editor = setRotation(selectTploCut(), -6);
    expect(measurePlannedTpaDeg(editor)).toBeCloseTo(5, 4);
  });

  it("solve the wedge again when the TPLO's cut is deleted", () => {
    expect(measurePlannedTpaDeg(selectTploCut().dispatch(DELETE_ACTION))).toBeCloseTo(5, 4);
  });

  it("flag the TPLO's cut once its guide is deleted", () => {
    const editor = selectTploCut().selectAnnotation(FIRST_GUIDE_INDEX).dispatch(DELETE_ACTION);
    expect(getCtwoAssessment(editor).combinationWarnings).toEqual(["unguidedCut"]);
  });

  it("tell the TPLO when they miss the final target", () => {
    const editor = selectTploCut();
    expect(getTploAssessment(setRotation(editor, -30)).combinationWarnings).toEqual([
      "finalTargetMissed",
    ]);
  });

  it("keep their order when the TPLO's guide is run again", () => {
    const editor = selectTploCut().selectAnnotation(FIRST_GUIDE_INDEX).dispatch(DELETE_ACTION);
    editor.dispatch({ type: "openGuide", name: "tplo" }).tap(...TUBEROSITY);
    expect(listTibialGuides(editor.plan)).toMatchObject([
      { kind: "tploGuide" },
      { kind: "ctwoGuide" },
    ]);
  });

  it("compare the wedge with the TPA that the TPLO leaves, minus 5°", () => {
    expect(getCtwoAssessment(selectTploCut()).subtractionRuleDeg).toBeCloseTo(10);
  });
});

describe("a CTWO and then a TPLO", () => {
  it("reach the second target together", () => {
    expect(measurePlannedTpaDeg(planTwoGuides("ctwo", "tplo"))).toBeCloseTo(5, 4);
  });

  it("keep the target when a landmark moves while the wedge is shown open", () => {
    const editor = planTwoGuides("ctwo", "tplo")
      .selectAnnotation(FIRST_CUT_INDEX)
      .dispatch(REOPEN_WEDGE_ACTION);
    editor.selectAnnotation(0).dragHandle("3", [420, 2092]);
    expect(getTploAssessment(editor).plannedTpaDeg).toBeCloseTo(5, 4);
  });

  it("keep a rotation that was set by hand when the CTWO's guide is deleted", () => {
    const editor = setRotation(
      planTwoGuides("ctwo", "tplo").selectAnnotation(SECOND_CUT_INDEX),
      -6,
    );
    editor.selectAnnotation(FIRST_GUIDE_INDEX).dispatch(DELETE_ACTION);
    expect(getTploAssessment(editor).rotationDeg).toBe(6);
  });

  it("keep the TPLO's figures while the wedge is shown open", () => {
    const editor = planTwoGuides("ctwo", "tplo")
      .selectAnnotation(FIRST_CUT_INDEX)
      .dispatch(REOPEN_WEDGE_ACTION);
    expect(getTploAssessment(editor)).toMatchObject({
      rotationDeg: expect.closeTo(10, 1),
      plannedTpaDeg: expect.closeTo(5, 4),
      isOverridden: false,
    });
  });
});
