import { describe, expect, it } from "vitest";

import { buildPixelLayers } from "../fragments/pixelLayers";
import { transformPoint } from "../geometry/matrix";
import { isPointInPolygon } from "../geometry/polygon";
import { EditorDriver } from "../testing/editorDriver";
import { createTestPlan } from "../testing/fixtures";

const SNAPPING = { isSawSnappingEnabled: true };

/** A 24 mm cut centred on (500, 500), with its arc below the centre. */
function drawCut(editor = new EditorDriver()) {
  return editor.draw("circularCut", [500, 500], [500, 740]);
}

describe("radius", () => {
  it("snaps to the nearest blade", () => {
    const editor = new EditorDriver(createTestPlan(), SNAPPING);
    expect(editor.draw("circularCut", [500, 500], [500, 727]).getValues().radius).toBe("24.0 mm");
  });

  it("is free when snapping is off", () => {
    const editor = new EditorDriver();
    expect(editor.draw("circularCut", [500, 500], [500, 727]).getValues().radius).toBe("22.7 mm");
  });

  it("does not snap without a scale", () => {
    const editor = new EditorDriver(createTestPlan({ mmPerPx: null }), SNAPPING);
    expect(editor.draw("circularCut", [500, 500], [500, 727]).getValues().radius).toBe("227 px");
  });
});

describe("segment", () => {
  it("reports the rotation and the chord", () => {
    const editor = drawCut().dragHandle("rotation", [541.68, 736.35]);
    expect(editor.getValues()).toEqual({ radius: "24.0 mm", rotation: "10.0°", chord: "4.2 mm" });
  });

  it("stays on its arc when its bone is dragged", () => {
    const editor = drawCut().drag([500, 600], [700, 500]);
    expect(editor.plan.fragments[0]).toMatchObject({ rotDeg: -90, dx: 0, dy: 0 });
  });

  it("moves its pixels about the saw's centre", () => {
    const [, segmentLayer] = buildPixelLayers(drawCut().drag([500, 600], [700, 500]).plan);
    expect(transformPoint(segmentLayer.matrix, { x: 500, y: 600 })).toEqual({
      x: expect.closeTo(600),
      y: expect.closeTo(500),
    });
  });

  it("takes its pixels out of the image", () => {
    const { plan } = drawCut();
    expect(buildPixelLayers(plan)[0].excludePolygons).toEqual([plan.fragments[0].polygon]);
  });

  it("holds the saw's centre when the arc is under a half circle", () => {
    const editor = drawCut().dragHandle("arcStart", [670, 670]).dragHandle("arcEnd", [330, 670]);
    expect(isPointInPolygon({ x: 500, y: 500 }, editor.plan.fragments[0].polygon)).toBe(true);
  });

  it("keeps its rotation when the centre moves", () => {
    const editor = drawCut().drag([500, 600], [700, 500]).dragHandle("centre", [520, 480]);
    expect(editor.plan.fragments[0]).toMatchObject({ rotDeg: -90, pivot: { x: 520, y: 480 } });
  });
});

it("keeps the arc's end when its start is dragged", () => {
  const editor = drawCut();
  const { x, y } = editor.getHandlePoint("arcEnd");
  expect(editor.dragHandle("arcStart", [670, 670]).getHandlePoint("arcEnd")).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});
