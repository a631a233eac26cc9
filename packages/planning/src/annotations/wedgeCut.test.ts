import { describe, expect, it } from "vitest";

import { findFragmentIdAtPoint } from "../fragments/anchoring";
import { getFragmentTree } from "../fragments/fragmentTree";
import { transformPoint } from "../geometry/matrix";
import { createUncutPlan } from "../plan/uncutPlan";
import { EditorDriver } from "../testing/editorDriver";
import { setWedgeAngle, swapWedgeSide, updateWedge } from "./wedgeEdits";

/** A 36.9° wedge with a horizontal 20 mm proximal arm and a 25 mm distal arm. */
function drawWedge(editor = new EditorDriver()) {
  return editor.draw("wedgeCut", [600, 500], [400, 500], [400, 650]);
}

function editSelectedWedge(editor, createEdit) {
  return editor.dispatch({ type: "editSelection", createEdit });
}

function update(editor, changes) {
  return editSelectedWedge(editor, (wedge, context) => updateWedge(wedge, changes, context));
}

function getPlannedPosition({ plan }, x, y, fragmentIndex = 0) {
  const matrix = getFragmentTree(plan.fragments).getMatrix(plan.fragments[fragmentIndex].id);
  const point = transformPoint(matrix, { x, y });
  return [Math.round(point.x), Math.round(point.y)];
}

function isOnFragment({ plan }, x, y) {
  return findFragmentIdAtPoint(getFragmentTree(plan.fragments), { x, y }) !== null;
}

it("measures the angle and the base", () => {
  expect(drawWedge().getValues()).toMatchObject({ wedgeAngle: "36.9°", base: "15.0 mm" });
});

it("takes a typed angle", () => {
  const editor = editSelectedWedge(drawWedge(), (wedge, context) =>
    setWedgeAngle(wedge, 20, context),
  );
  expect(editor.getValues().wedgeAngle).toBe("20.0°");
});

it("rejects an angle over 90°", () => {
  const editor = new EditorDriver().draw("wedgeCut", [500, 500], [400, 400], [600, 520]);
  expect(editor.state.drawing.isRejected).toBe(true);
});

describe("distal fragment", () => {
  it("is the lower side, whichever arm was drawn first", () => {
    const editor = new EditorDriver().draw("wedgeCut", [600, 500], [400, 650], [400, 500]);
    expect([isOnFragment(editor, 500, 900), isOnFragment(editor, 500, 100)]).toEqual([true, false]);
  });

  it("is the upper side after a swap", () => {
    const editor = editSelectedWedge(drawWedge(), swapWedgeSide);
    expect([isOnFragment(editor, 500, 900), isOnFragment(editor, 500, 100)]).toEqual([false, true]);
  });

  it("loses the bone outside an edited outline", () => {
    const editor = drawWedge().dispatch({ type: "setHandleMode", handleMode: "outline" });
    expect(isOnFragment(editor.drag([1000, 1000], [600, 1000]), 950, 950)).toBe(false);
  });

  it("keeps an edited outline when the angle changes", () => {
    const editor = drawWedge().dispatch({ type: "setHandleMode", handleMode: "outline" });
    editSelectedWedge(editor.drag([1000, 1000], [600, 1000]), (wedge, context) =>
      setWedgeAngle(wedge, 30, context),
    );
    expect([isOnFragment(editor, 950, 950), isOnFragment(editor, 400, 630)]).toEqual([false, true]);
  });
});

describe("correction", () => {
  it("closes by turning the distal arm onto the proximal arm", () => {
    const editor = update(drawWedge(), { correction: "closing" });
    expect(getPlannedPosition(editor, 400, 650)).toEqual([350, 500]);
  });

  it("slides until the ends of the arms meet", () => {
    const editor = update(drawWedge(), { correction: "closing", areEndsAligned: true });
    expect(getPlannedPosition(editor, 400, 650)).toEqual([400, 500]);
  });

  it("reopens", () => {
    const editor = update(update(drawWedge(), { correction: "closing" }), { correction: "none" });
    expect(getPlannedPosition(editor, 400, 650)).toEqual([400, 650]);
  });

  it("shows the gap of an opening wedge", () => {
    expect(update(drawWedge(), { correction: "opening" }).getValues().gap).toBe("12.6 mm");
  });

  it("is undone in the uncut plan", () => {
    const { plan } = update(drawWedge(), { correction: "closing" });
    expect(getPlannedPosition({ plan: createUncutPlan(plan) }, 400, 650)).toEqual([400, 650]);
  });
});

describe("an earlier fragment", () => {
  it("moves with the wedge when it is distal", () => {
    const editor = new EditorDriver().draw("circularCut", [600, 750], [600, 800]);
    update(drawWedge(editor), { correction: "closing" });
    expect(getPlannedPosition(editor, 600, 750)).toEqual([450, 700]);
  });

  it("stays when it is proximal", () => {
    const editor = new EditorDriver().draw("circularCut", [500, 200], [500, 300]);
    update(drawWedge(editor), { correction: "closing" });
    expect(getPlannedPosition(editor, 500, 200)).toEqual([500, 200]);
  });

  it("returns to the image when the wedge is deleted", () => {
    const editor = new EditorDriver().draw("circularCut", [600, 750], [600, 800]);
    update(drawWedge(editor), { correction: "closing" }).dispatch({ type: "deleteSelection" });
    expect(getPlannedPosition(editor, 600, 750)).toEqual([600, 750]);
  });
});

it("gives a later fragment to the image when the sides are swapped", () => {
  const editor = drawWedge().draw("circularCut", [600, 750], [600, 800]).selectAnnotation(0);
  expect(editSelectedWedge(editor, swapWedgeSide).plan.fragments[1].parentId).toBeNull();
});

it("does not let one arm be dragged past the other", () => {
  expect(drawWedge().dragHandle("distalEnd", [400, 400]).getValues().wedgeAngle).toBe("36.9°");
});

it("keeps a movement by hand when the angle changes", () => {
  const editor = update(drawWedge(), { correction: "closing" });
  editor.dispatch({ type: "setHandleMode", handleMode: "fragment" }).drag([300, 700], [330, 700]);
  editSelectedWedge(editor, (wedge, context) => setWedgeAngle(wedge, 30, context));
  expect(editor.getValues()).toMatchObject({ rotation: "30.0°", displacement: "3.0 mm" });
});
