import { describe, expect, it } from "vitest";

import { buildPixelLayers } from "../fragments/pixelLayers";
import { transformPoint } from "../geometry/matrix";
import { computeSignedArea } from "../geometry/outline";
import { EditorDriver } from "../testing/editorDriver";
import { resetFragment } from "./registry";

const SQUARE = [
  [100, 100],
  [300, 100],
  [300, 300],
  [100, 300],
];

function tapOutline(...positions) {
  return new EditorDriver()
    .draw("freeCut", ...positions)
    .dispatch({ type: "finishOutline", scale: 1 });
}

function movePivot(editor, target) {
  const { x, y } = editor.getHandlePoint("pivot");
  return editor.tap([x, y]).dragHandle("pivot", target);
}

function getArea({ plan }) {
  return Math.abs(computeSignedArea(plan.fragments[0].polygon));
}

function getPlannedPosition({ plan }, x, y) {
  const point = transformPoint(buildPixelLayers(plan)[1].matrix, { x, y });
  return [Math.round(point.x), Math.round(point.y)];
}

describe("outline", () => {
  it("closes on a tap at its first point", () => {
    expect(getArea(new EditorDriver().draw("freeCut", ...SQUARE, [105, 103]))).toBe(40_000);
  });

  it("cannot be finished with two points", () => {
    expect(tapOutline([100, 100], [300, 100]).plan.fragments).toEqual([]);
  });

  it("is rejected when it has no area", () => {
    expect(tapOutline([100, 100], [200, 101], [300, 100]).state.drawing.isRejected).toBe(true);
  });

  it("starts where a short slide of the first touch ends", () => {
    const editor = new EditorDriver().selectTool("freeCut").drag([100, 100], [115, 120]);
    expect(editor.state.drawing.placedPoints).toEqual([{ x: 115, y: 120 }]);
  });

  it("is not made by a small loop of the first touch", () => {
    const editor = new EditorDriver()
      .selectTool("freeCut")
      .drag([200, 230], [215, 240], [200, 248], [208, 232]);
    expect(editor.plan.fragments).toEqual([]);
  });

  it("is rejected when a long trace has no area", () => {
    const editor = new EditorDriver().selectTool("freeCut").drag([100, 100], [300, 100]);
    expect(editor.state.drawing).toMatchObject({ isRejected: true, placedPoints: [] });
  });

  it("is the whole square when its corners are tapped in a crossing order", () => {
    expect(getArea(tapOutline([100, 100], [300, 300], [300, 100], [100, 300]))).toBe(40_000);
  });

  it("loses the tails of a trace that overshoots its start", () => {
    const editor = new EditorDriver().selectTool("freeCut");
    editor.drag([60, 100], [300, 100], [300, 300], [100, 300], [100, 60]);
    expect(Math.min(...editor.plan.fragments[0].polygon.map(({ x }) => x))).toBeCloseTo(100, -1);
  });

  it("is edited in the fragment's own pixels after a move", () => {
    const editor = tapOutline(...SQUARE).drag([150, 230], [550, 230]);
    editor
      .dispatch({ type: "setHandleMode", handleMode: "outline" })
      .dragHandle("vertex-0", [480, 90]);
    expect(editor.plan.fragments[0].polygon[0]).toEqual({ x: 80, y: 90 });
  });

  it("gains a vertex when the middle of an edge is dragged", () => {
    const editor = tapOutline(...SQUARE).dispatch({ type: "setHandleMode", handleMode: "outline" });
    expect(getArea(editor.dragHandle("edge-0", [200, 50]))).toBe(45_000);
  });
});

describe("fragment", () => {
  it("shows its displacement after a drag", () => {
    const editor = tapOutline(...SQUARE).drag([150, 230], [180, 270]);
    expect(editor.getValues()).toEqual({ rotation: "0.0°", displacement: "5.0 mm" });
  });

  it("moves on a drag from its unselected pivot", () => {
    const editor = tapOutline(...SQUARE).drag([200, 200], [260, 280]);
    expect(editor.getValues().displacement).toBe("10.0 mm");
  });

  it("rotates about a pivot that was moved", () => {
    const editor = movePivot(tapOutline(...SQUARE), [300, 300]).dragHandle("rotation", [500, 100]);
    expect(getPlannedPosition(editor, 100, 300)).toEqual([300, 100]);
  });

  it("stays where it is when its pivot moves", () => {
    const editor = tapOutline(...SQUARE).dragHandle("rotation", [260, 50]);
    const expectedPosition = getPlannedPosition(editor, 100, 300);
    expect(getPlannedPosition(movePivot(editor, [600, 600]), 100, 300)).toEqual(expectedPosition);
  });

  it("keeps its displacement when its pivot moves", () => {
    const editor = tapOutline(...SQUARE).dragHandle("rotation", [260, 50]);
    expect(movePivot(editor, [600, 600]).getValues().displacement).toBe("0.0 mm");
  });

  it("returns to its bone on reset", () => {
    const editor = tapOutline(...SQUARE).drag([150, 230], [180, 270]);
    editor.dispatch({ type: "editSelection", createEdit: resetFragment });
    expect(getPlannedPosition(editor, 100, 300)).toEqual([100, 300]);
  });
});
