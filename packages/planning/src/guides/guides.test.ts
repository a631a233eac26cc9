import { loadBundledCatalogue } from "@kerf/catalogue";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { measureTpa } from "../annotations/tpa";
import { getFragmentTree } from "../fragments/fragmentTree";
import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  transformPoint,
} from "../geometry/matrix";
import { EditorDriver } from "../testing/editorDriver";
import { createTestPlan, PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import { assessCtwo } from "./assessCtwo";
import { assessTplo } from "./assessTplo";
import { confirmCtwoCortexPoint } from "./ctwoSteps";
import { placeGuidePlate } from "./guidePlate";
import { getGuidePrompt } from "./guideRegistry";
import { findCtwoGuide, findTpa, findTploGuide } from "./tibia";
import { confirmTploExits } from "./tploSteps";

// A tibia with a TPA of 24.9°, at 0.139 mm per pixel.
const PLATEAU = [
  [450, 614],
  [580, 686],
  [515, 630],
  [412, 2092],
];
const TUBEROSITY = [
  [317, 708],
  [322, 880],
];
const EXITS = [
  [386, 625],
  [530, 759],
];
const WEDGE = [
  [317, 708],
  [505, 900],
  [325, 900],
  [345, 1000],
];

const NEXT = { type: "stepGuide", direction: 1 };
const BACK = { type: "stepGuide", direction: -1 };

const similarity = fc.record({
  rotationDeg: fc.integer({ min: -180, max: 180 }),
  scale: fc.double({ min: 0.3, max: 3, noNaN: true }),
  sign: fc.constantFrom(-1, 1),
});

function runGuide(name, landmarks, { rotationDeg = 0, scale = 1, sign = 1 } = {}) {
  const matrix = composeMatrices(
    createScaleMatrix(sign * scale, scale),
    createRotationMatrix(rotationDeg),
  );
  const positions = landmarks.map(([x, y]) => Object.values(transformPoint(matrix, { x, y })));
  return new EditorDriver(createTestPlan({ mmPerPx: 0.139 / scale }))
    .dispatch({ type: "openGuide", name })
    .tap(...positions);
}

const planTplo = (transform) => runGuide("tplo", [...PLATEAU, ...TUBEROSITY], transform);
const planCtwo = (transform) => runGuide("ctwo", [...PLATEAU, ...WEDGE], transform);
const getTplo = ({ plan }) => assessTplo(plan, findTploGuide(plan), 10);
const getCtwo = ({ plan }) => assessCtwo(plan, findCtwoGuide(plan));

function measurePlannedTpaDeg({ plan }) {
  return measureTpa(findTpa(plan), getFragmentTree(plan.fragments)).plannedTpaDeg;
}

function editPlan(editor, edit) {
  return editor.dispatch({ type: "editPlan", editPlan: edit });
}

function placeTploPlate(editor) {
  const implant = loadBundledCatalogue().implants.find(({ id }) => id === "tplo-2.7-standard");
  return editPlan(editor, (plan, environment) =>
    placeGuidePlate(plan, findTploGuide(plan), implant, environment),
  );
}

describe("progress", () => {
  it("resumes at the next landmark after leaving", () => {
    const { plan } = runGuide("tpa", PLATEAU.slice(0, 2)).dispatch({ type: "leaveGuide" });
    const editor = new EditorDriver(plan).dispatch({ type: "openGuide", name: "tpa" });
    expect(getGuidePrompt(editor.plan).landmark).toBe("intercondylarEminence");
  });

  it("asks for the last landmark again on going back", () => {
    expect(getGuidePrompt(runGuide("tpa", PLATEAU.slice(0, 2)).dispatch(BACK).plan).landmark).toBe(
      "caudalPlateau",
    );
  });

  it("stays on reversed landmarks", () => {
    const [cranial, caudal, ...axis] = PLATEAU;
    expect(runGuide("tplo", [caudal, cranial, ...axis]).plan.guide.stepName).toBe("plateau");
  });

  it("reuses a TPA that is already measured", () => {
    const editor = runGuide("tpa", PLATEAU)
      .dispatch({ type: "finishGuide" })
      .dispatch({ type: "openGuide", name: "tplo" });
    expect(getGuidePrompt(editor.plan).landmark).toBe("tendonInsertion");
  });
});

describe("TPLO", () => {
  it("reaches the target through the fragment tree at any rotation, scale and mirroring", () => {
    fc.assert(
      fc.property(similarity, fc.integer({ min: -25, max: 25 }), (transform, offsetPx) => {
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
    expect(planTplo().dispatch(NEXT).tap([200, 300], EXITS[1]).state.openGuide.isRejected).toBe(
      true,
    );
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
      getTplo(editPlan(editor, (plan) => confirmTploExits(plan, findTploGuide(plan)))).exitStatus,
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
    const editor = planTplo().dispatch({
      type: "editSelection",
      createEdit: (annotation, { tree }) => ({
        annotation,
        fragment: { ...tree.fragments[0], rotDeg: -15 },
      }),
    });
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
      fc.property(similarity, (transform) => {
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

  it("loses its distances when its cut is deleted", () => {
    expect(findTploGuide(planTplo().dispatch({ type: "deleteSelection" }).plan)).toBeUndefined();
  });
});

describe("CTWO", () => {
  it("reaches the target through the fragment tree at any rotation, scale and mirroring", () => {
    fc.assert(
      fc.property(similarity, (transform) => {
        expect(measurePlannedTpaDeg(planCtwo(transform).dispatch(NEXT))).toBeCloseTo(5, 4);
      }),
      PROPERTY_TEST_PARAMETERS,
    );
  });

  it("solves again when the alignment changes", () => {
    const editor = planCtwo()
      .dispatch(NEXT)
      .selectAnnotation(1)
      .dispatch({
        type: "editSelection",
        createEdit: (wedge) => ({ annotation: { ...wedge, areEndsAligned: false } }),
      });
    expect(measurePlannedTpaDeg(editor)).toBeCloseTo(5, 4);
  });

  it("asks for the cortex point to be confirmed at the distal exit", () => {
    const editor = planCtwo();
    const warningsBefore = getCtwo(editor).warnings;
    editPlan(editor, (plan) => confirmCtwoCortexPoint(plan, findCtwoGuide(plan)));
    expect([warningsBefore, getCtwo(editor).warnings]).toEqual([["cortexPointUnconfirmed"], []]);
  });

  it("makes no wedge when the TPA is already below the target", () => {
    const editor = runGuide("ctwo", [[450, 630], [580, 640], ...PLATEAU.slice(2), ...WEDGE]);
    expect(editor.plan.fragments).toEqual([]);
  });

  it("rejects a cortex point that is proximal to the cut", () => {
    const editor = runGuide("ctwo", [...PLATEAU, ...WEDGE.slice(0, 3), [320, 800]]);
    expect(editor.state.openGuide.isRejected).toBe(true);
  });
});
