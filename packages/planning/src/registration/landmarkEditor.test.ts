import { expect, it } from "vitest";

import { createTestEnvironment, createTestPlan } from "../testing/fixtures";
import {
  createLandmarkEditorState,
  getLandmarkPoints,
  reduceLandmarkEditor,
} from "./landmarkEditor";

const environment = createTestEnvironment();
const { image } = createTestPlan();

function dragPointer(state, start, end) {
  const events = [
    { type: "down", point: start, scale: 1 },
    { type: "move", point: end, scale: 1 },
    { type: "up", point: end, scale: 1 },
  ];
  return events.reduce(
    (current, event) => reduceLandmarkEditor(current, { type: "pointer", event }, environment),
    state,
  );
}

it("starts without landmarks on a calibrated image", () => {
  expect(getLandmarkPoints(createLandmarkEditorState(image, null, environment))).toEqual([]);
});

it("places one landmark where a slide ends", () => {
  const initialState = createLandmarkEditorState(image, null, environment);
  const state = dragPointer(initialState, { x: 100, y: 100 }, { x: 160, y: 100 });
  expect(getLandmarkPoints(state)).toEqual([{ x: 160, y: 100 }]);
});

it("moves only the stored landmark that is dragged", () => {
  const first = { x: 100, y: 100 };
  const initialState = createLandmarkEditorState(image, [first, { x: 100, y: 800 }], environment);
  const state = dragPointer(initialState, { x: 100, y: 800 }, { x: 150, y: 820 });
  expect(getLandmarkPoints(state)).toMatchObject([first, { x: 150, y: 820 }]);
});
