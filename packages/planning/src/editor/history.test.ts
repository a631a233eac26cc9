import { expect, it } from "vitest";

import { EditorDriver } from "../testing/editorDriver";

const UNDO = { type: "undo" } as const;
const REDO = { type: "redo" } as const;

function drawLines(lineCount) {
  const editor = new EditorDriver();
  for (let index = 0; index < lineCount; index++) editor.draw("line", [0, index], [100, index]);
  return editor;
}

it("leaves two of three shapes after two undos and a redo", () => {
  const editor = drawLines(3).dispatch(UNDO).dispatch(UNDO).dispatch(REDO);
  expect(editor.plan.annotations).toHaveLength(2);
});

it("keeps 50 steps", () => {
  const editor = drawLines(55);
  for (let stepCount = 0; stepCount < 55; stepCount++) editor.dispatch(UNDO);
  expect(editor.plan.annotations).toHaveLength(5);
});

it("records a drag of many moves as one step", () => {
  const editor = drawLines(1).drag([100, 0], [120, 0], [140, 0], [160, 0]).dispatch(UNDO);
  expect(editor.getValues()).toEqual({ length: "10.0 mm" });
});

it("discards the redo steps on a new edit", () => {
  const editor = drawLines(2).dispatch(UNDO).draw("line", [0, 500], [100, 500]);
  expect(editor.state.history.future).toEqual([]);
});

it("deselects an annotation that undo removes", () => {
  expect(drawLines(1).dispatch(UNDO).state.selection).toBeNull();
});
