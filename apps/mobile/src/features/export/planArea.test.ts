import type { Annotation } from "@kerf/planning";

import { createTestPlan } from "../../../../../packages/planning/src/testing/fixtures";
import { findPlanArea } from "./planArea";

const PLAN = createTestPlan({ widthPx: 1000, heightPx: 2000 });
const BASE = { color: "#FFFFFF", strokeWidth: 1, label: null, isHidden: false };

function createLine(startY: number, endY: number) {
  const points = [startY, endY].map((y) => ({ x: 500, y, fragmentId: null }));
  return { ...BASE, id: "line", kind: "line", points } as Annotation;
}

it("is null without annotations", () => {
  expect(findPlanArea(PLAN)).toBeNull();
});

it("pads a small plan to a square", () => {
  expect(findPlanArea({ ...PLAN, annotations: [createLine(400, 800)] })).toEqual({
    minX: 200,
    minY: 300,
    maxX: 800,
    maxY: 900,
  });
});

it("covers at least a fifth of the image's longer side", () => {
  expect(findPlanArea({ ...PLAN, annotations: [createLine(590, 610)] })).toMatchObject({
    minY: 400,
    maxY: 800,
  });
});

it("is null when the plan fills the image", () => {
  expect(findPlanArea({ ...PLAN, annotations: [createLine(200, 1800)] })).toBeNull();
});
