import { expect, it } from "vitest";

import { reorientPlan } from "../plan/reorientPlan";
import { EditorDriver } from "../testing/editorDriver";
import { getMagnifierPoint } from "./editorGraphics";

const CANCEL = { type: "pointer", event: { type: "cancel" } } as const;

function startLine() {
  return new EditorDriver().selectTool("line");
}

it("drags a line out", () => {
  expect(startLine().drag([100, 100], [400, 500]).getValues()).toEqual({ length: "50.0 mm" });
});

it("taps a line point by point", () => {
  expect(startLine().tap([100, 100], [400, 500]).getValues()).toEqual({ length: "50.0 mm" });
});

it("places the second point where the finger lifts", () => {
  const editor = startLine().tap([100, 100]).drag([300, 100], [250, 100]);
  expect(editor.getValues()).toEqual({ length: "15.0 mm" });
});

it("selects the new annotation", () => {
  const editor = startLine().drag([100, 100], [400, 500]);
  expect(editor.selected).toBe(editor.plan.annotations[0]);
});

it("returns to the select tool", () => {
  expect(startLine().drag([100, 100], [400, 500]).state.drawing).toBeNull();
});

it("keeps the draft out of the committed plan until the finger lifts", () => {
  const editor = startLine().sendPointer("down", [100, 100]).sendPointer("move", [400, 500]);
  expect([editor.state.draft.annotations.length, editor.plan.annotations.length]).toEqual([1, 0]);
});

it("makes no undo step from a drag of a few points", () => {
  expect(startLine().drag([100, 100], [106, 103]).state.history.past).toEqual([]);
});

it("makes no undo step from a double tap", () => {
  expect(startLine().tap([100, 100], [103, 101]).state.history.past).toEqual([]);
});

it("draws a short line when zoomed in", () => {
  const editor = startLine();
  editor.scale = 8;
  expect(editor.drag([100, 100], [105, 100]).getValues()).toEqual({ length: "0.5 mm" });
});

it("keeps the placed points when a second finger cancels the drag", () => {
  const editor = startLine().tap([100, 100]).sendPointer("down", [300, 300]).dispatch(CANCEL);
  expect(editor.state).toMatchObject({
    draft: null,
    drawing: { placedPoints: [{ x: 100, y: 100 }] },
  });
});

it("mirrors the placed points with the image", () => {
  const editor = startLine().tap([100, 100]);
  const { image } = editor.plan;
  editor.dispatch({
    type: "replacePlan",
    plan: reorientPlan(editor.plan, { ...image, mirrored: true }),
  });
  expect(editor.state.drawing.placedPoints).toEqual([{ x: image.widthPx - 100, y: 100 }]);
});

it("removes the last placed point on undo", () => {
  const editor = startLine().tap([100, 100]).dispatch({ type: "undo" });
  expect(editor.state.drawing.placedPoints).toEqual([]);
});

it("magnifies the point under the finger", () => {
  const editor = startLine().sendPointer("down", [100, 100]).sendPointer("move", [130, 120]);
  expect(getMagnifierPoint(editor.state.gesture)).toEqual({ x: 130, y: 120 });
});
