import { expect, it } from "vitest";

import { buildDisplayList } from "../display/displayList";
import { computeBounds } from "../geometry/polygon";
import { calibratePlan } from "../plan/calibration";
import { EditorDriver } from "../testing/editorDriver";
import { createTestPlan, TEST_PLATE } from "../testing/fixtures";
import { flipImplant } from "./implant";

function placePlate(editor = new EditorDriver()) {
  return editor.dispatch({ type: "placeImplant", implant: TEST_PLATE, centre: { x: 500, y: 500 } });
}

function getPrimitives(plan) {
  return buildDisplayList(plan)[0].shapes[0].primitives;
}

function getOutlineBounds(plan) {
  return computeBounds(getPrimitives(plan)[0].points);
}

it("draws a 50 mm plate 500 px long at 0.1 mm per pixel", () => {
  expect(getOutlineBounds(placePlate().plan)).toEqual({
    minX: 450,
    maxX: 550,
    minY: 250,
    maxY: 750,
  });
});

it("is not placed on an image without a scale", () => {
  const editor = placePlate(new EditorDriver(createTestPlan({ mmPerPx: null })));
  expect(editor.plan.annotations).toEqual([]);
});

it("is rescaled about its centre by a new calibration", () => {
  const calibration = { start: { x: 0, y: 0 }, end: { x: 100, y: 0 }, lengthMm: 25 };
  const plan = calibratePlan(placePlate().plan, calibration);
  expect(getOutlineBounds(plan)).toEqual({ minX: 480, maxX: 520, minY: 400, maxY: 600 });
});

it("follows a drag on its body", () => {
  const editor = placePlate().drag([500, 400], [530, 390]);
  expect(editor.selected.transform).toEqual({ dx: 530, dy: 490, rotDeg: 0 });
});

it("points at its rotation handle", () => {
  const editor = placePlate().dragHandle("rotation", [100, 500]);
  expect(editor.selected.transform).toEqual({ dx: 500, dy: 500, rotDeg: 90 });
});

it("points a screw's head at its rotation handle", () => {
  const implant = { ...TEST_PLATE, isScrew: true };
  const editor = new EditorDriver().dispatch({
    type: "placeImplant",
    implant,
    centre: { x: 500, y: 500 },
  });
  expect(editor.dragHandle("rotation", [500, 100]).selected.transform.rotDeg).toBe(0);
});

it("reflects its holes when flipped", () => {
  const editor = placePlate().dispatch({ type: "editSelection", createEdit: flipImplant });
  expect(getPrimitives(editor.plan)[1].centre).toEqual({ x: 480, y: 350 });
});
