import { expect, it } from "vitest";

import { buildDisplayList } from "../display/displayList";
import { EditorDriver } from "../testing/editorDriver";

function traceJitteryLine() {
  const path = Array.from({ length: 100 }, (_, index) => [
    100 + index * 3,
    100 + (index % 2) * 0.6,
  ]);
  return new EditorDriver().selectTool("freeDraw").drag([100, 100], ...path);
}

it("reduces a jittery straight stroke to its two ends", () => {
  expect(traceJitteryLine().selected.points).toHaveLength(2);
});

it("makes nothing from a tap", () => {
  expect(new EditorDriver().draw("freeDraw", [100, 100]).state.history.past).toEqual([]);
});

it("shows the surgeon's text as its label", () => {
  const createEdit = (annotation) => ({ annotation: { ...annotation, label: "Fissure" } });
  const { plan } = traceJitteryLine().dispatch({ type: "editSelection", createEdit });
  expect(buildDisplayList(plan)[0].labels).toMatchObject([{ text: "Fissure" }]);
});

it("is left out of the display list when hidden", () => {
  const editor = traceJitteryLine();
  editor.dispatch({ type: "setHidden", annotationId: editor.selected.id, isHidden: true });
  expect(buildDisplayList(editor.plan)).toEqual([]);
});
