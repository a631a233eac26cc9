import { expect, it } from "vitest";

import { buildDisplayList } from "../display/displayList";
import { EditorDriver } from "../testing/editorDriver";

it("measures a circle from its centre", () => {
  const editor = new EditorDriver().selectTool("circle").drag([500, 500], [530, 540]);
  expect(editor.getValues()).toEqual({ radius: "5.0 mm", diameter: "10.0 mm" });
});

it("measures a circle through three rim points", () => {
  const editor = new EditorDriver().draw("circleFromRim", [630, 500], [550, 620], [380, 450]);
  expect(editor.getValues()).toEqual({ radius: "13.0 mm", diameter: "26.0 mm" });
});

it("rejects three rim points in a line", () => {
  const editor = new EditorDriver().draw("circleFromRim", [100, 100], [200, 200], [300, 300]);
  expect(editor.state.drawing.isRejected).toBe(true);
});

it("keeps its radius when its centre is dragged", () => {
  const editor = new EditorDriver()
    .draw("circle", [500, 500], [600, 500])
    .dragHandle("0", [300, 320]);
  expect(editor.getValues().radius).toBe("10.0 mm");
});

it("keeps its radius when a cut through it moves", () => {
  const editor = new EditorDriver().draw("circle", [500, 600], [500, 900]);
  editor.draw("circularCut", [500, 500], [500, 740]).drag([500, 680], [680, 500]);
  expect(editor.getValues(0).radius).toBe("30.0 mm");
});

it("shows a long text apart from its values", () => {
  const editor = new EditorDriver().draw("circle", [500, 500], [600, 500]).dispatch({
    type: "editSelection",
    createEdit: (annotation) => ({
      annotation: { ...annotation, label: "Femoral head, best fit" },
    }),
  });
  expect(buildDisplayList(editor.plan)[0].labels).toMatchObject([
    { text: "R 10.0 mm · Ø 20.0 mm" },
    { text: "Femoral head, best fit" },
  ]);
});
