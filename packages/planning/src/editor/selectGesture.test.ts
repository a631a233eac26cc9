import { expect, it } from "vitest";

import { EditorDriver } from "../testing/editorDriver";

function drawLine() {
  return new EditorDriver().draw("line", [100, 100], [500, 100]);
}

function drawDeselectedLine() {
  return drawLine().tap([800, 800]);
}

it("deselects on a tap away from every shape", () => {
  expect(drawDeselectedLine().state.selection).toBeNull();
});

it("selects a shape within 22 pt of a tap, at any zoom", () => {
  const editor = drawDeselectedLine();
  editor.scale = 0.25;
  expect(editor.tap([300, 185]).selected.kind).toBe("line");
});

it("selects the nearer of two shapes", () => {
  const editor = drawLine().draw("line", [100, 120], [500, 120]).tap([300, 105]);
  expect(editor.selected.id).toBe(editor.plan.annotations[0].id);
});

it("pans instead of dragging a shape that is not selected", () => {
  expect(drawDeselectedLine().sendPointer("down", [300, 100]).state.gesture.kind).toBe("pan");
});

it("drags the selected shape", () => {
  expect(drawLine().drag([300, 100], [310, 150]).selected.points).toMatchObject([
    { x: 110, y: 150 },
    { x: 510, y: 150 },
  ]);
});

it("moves a grabbed handle by the finger's offset, without a jump", () => {
  const editor = drawLine().drag([510, 112], [610, 112]);
  expect(editor.selected.points[1]).toMatchObject({ x: 600, y: 100 });
});

it("makes no undo step from a tap on a handle", () => {
  expect(drawLine().drag([500, 100], [502, 101]).state.history.past).toHaveLength(1);
});

it("restores the handle when a second finger cancels the drag", () => {
  const editor = drawLine().sendPointer("down", [500, 100]).sendPointer("move", [600, 100]);
  editor.dispatch({ type: "pointer", event: { type: "cancel" } }).sendPointer("up", [600, 100]);
  expect(editor.getValues()).toEqual({ length: "40.0 mm" });
});

it("nudges the selected handle by one pixel", () => {
  const editor = drawLine().tap([500, 100]);
  editor.dispatch({ type: "nudgeSelection", offset: { x: 1, y: 0 } });
  expect(editor.getValues()).toEqual({ length: "40.1 mm" });
});
