import { describe, expect, it } from "vitest";

import { setWedgeAngle } from "../annotations/wedgeEdits";
import {
  assessPlan,
  createDistalShaft,
  editDeformity,
  placeVarusCut,
  stepForward,
} from "../testing/deformityPlans";
import { moveCutToBisector, setDeformityWedgeType } from "./deformityEdits";
import { solveDeformity } from "./solveDeformity";

describe("the wedge for 20° of varus in a bone 20 mm wide", () => {
  it("closes laterally, with a base of 20 × sin 20°", () => {
    expect(assessPlan(placeVarusCut()).wedge).toMatchObject({
      type: "closing",
      side: "lateral",
      size: { value: expect.closeTo(6.84), unit: "mm" },
    });
  });

  it("is cut across the bone's width", () => {
    expect(assessPlan(placeVarusCut()).wedge.cutLength.value).toBeCloseTo(19.696);
  });

  it("opens medially, with a gap of 40 × sin 10°", () => {
    expect(
      assessPlan(editDeformity(placeVarusCut(), setDeformityWedgeType, "opening")).wedge,
    ).toMatchObject({
      type: "opening",
      side: "medial",
      size: { value: expect.closeTo(6.946), unit: "mm" },
    });
  });

  it("snaps to a bisector 3 mm away", () => {
    expect(assessPlan(placeVarusCut(30)).wedge.hasOffset).toBe(false);
  });

  it("leaves an offset of 20 × sin 10° when it is 10 mm from the bisector", () => {
    expect(assessPlan(placeVarusCut(100)).wedge.offset.value).toBeCloseTo(3.473);
  });

  it("leaves no offset once it is moved to the bisector", () => {
    expect(
      assessPlan(editDeformity(placeVarusCut(100), moveCutToBisector)).wedge.offset.value,
    ).toBeCloseTo(0);
  });

  it("is rejected beyond both axes", () => {
    expect(placeVarusCut(380).state.openGuide).toEqual({ isRejected: true });
  });

  it("corrects nothing when it is dragged beyond both axes", () => {
    const editor = placeVarusCut()
      .dragHandle("cortex-0", [400, 60])
      .dragHandle("cortex-1", [600, 40]);
    expect(assessPlan(editor).wedge.problem).toBe("cutOutsideAxes");
  });

  it("is solved again when a landmark moves", () => {
    const editor = placeVarusCut().dispatch({ type: "stepGuide", direction: -1 });
    const { x, y } = createDistalShaft(20)[0];
    editor.dragHandle("distal-1", [x + 100, y + 100]);
    expect(assessPlan(editor).wedge.angleDeg).toBeCloseTo(45);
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
      expect(assessPlan(overrideWedge()).wedge).toMatchObject({
        problem: "overridden",
        residualDeg: expect.closeTo(5),
      });
    });

    it("can be solved again", () => {
      expect(assessPlan(editDeformity(overrideWedge(), solveDeformity)).wedge.angleDeg).toBeCloseTo(
        20,
      );
    });
  });

  it("leaves the axes when it is deleted", () => {
    const editor = stepForward(placeVarusCut()).selectAnnotation(1);
    expect(assessPlan(editor.dispatch({ type: "deleteSelection" }))).toMatchObject({
      angulation: { angleDeg: expect.closeTo(20) },
      wedge: null,
    });
  });
});
