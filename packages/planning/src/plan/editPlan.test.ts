import { describe, expect, it } from "vitest";

import { EditorDriver } from "../testing/editorDriver";

function drawCut(editor) {
  return editor.draw("circularCut", [500, 500], [500, 740]);
}

/** Moves the bone at (500, 600) to (600, 500). */
function rotateSegment(editor) {
  return editor.drag([500, 680], [680, 500]);
}

describe("a line across a cut", () => {
  function drawLineThenRotate() {
    const editor = new EditorDriver().draw("line", [500, 600], [600, 900]);
    return rotateSegment(drawCut(editor));
  }

  it("follows the bone that it was on before the cut", () => {
    expect(drawLineThenRotate().getValues(0)).toEqual({ length: "40.0 mm" });
  });

  it("follows the bone when it is drawn on a moved segment", () => {
    const editor = rotateSegment(drawCut(new EditorDriver())).draw("line", [600, 500], [500, 900]);
    editor.selectAnnotation(0).drag([680, 500], [500, 680]);
    expect(editor.getValues(1)).toEqual({ length: "30.0 mm" });
  });

  it("returns with its bone when the cut is deleted", () => {
    const editor = drawLineThenRotate().dispatch({ type: "deleteSelection" });
    expect(editor.getValues(0)).toEqual({ length: "31.6 mm" });
  });

  it("keeps a point in the gap when the cut is nudged", () => {
    const editor = rotateSegment(drawCut(new EditorDriver())).draw("line", [350, 600], [350, 900]);
    editor.selectAnnotation(0).dispatch({ type: "nudgeSelection", offset: { x: 1, y: 0 } });
    expect(editor.getValues(1)).toEqual({ length: "30.0 mm" });
  });

  it("is released when the cut no longer holds its point", () => {
    const editor = drawLineThenRotate().dragHandle("centre", [500, 100]);
    expect(editor.getValues(0)).toEqual({ length: "31.6 mm" });
  });
});

describe("a cut on a moved segment", () => {
  function drawNestedCut() {
    return rotateSegment(drawCut(new EditorDriver())).draw("circularCut", [600, 500], [650, 500]);
  }

  it("belongs to that segment", () => {
    const [outer, inner] = drawNestedCut().plan.fragments;
    expect(inner.parentId).toBe(outer.id);
  });

  it("passes to the image when the outer cut is deleted", () => {
    const editor = drawNestedCut().selectAnnotation(0).dispatch({ type: "deleteSelection" });
    expect(editor.plan.fragments).toMatchObject([{ parentId: null }]);
  });
});
