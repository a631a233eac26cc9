import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { measureAnnotation } from "../annotations/registry";
import { buildDisplayList, buildHandles } from "../display/displayList";
import { buildPixelLayers } from "../fragments/pixelLayers";
import { normaliseAngleDeg } from "../geometry/angle";
import { composeMatrices, invertMatrix, transformPoint } from "../geometry/matrix";
import { computeDistance } from "../geometry/point";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import { editedPlan, editorSteps, runEditorSteps } from "../testing/planArbitrary";
import { annotationSchema } from "./annotationSchema";
import { computeSourceToProcessedMatrix } from "./orientation";
import { planSchema } from "./planSchema";
import { reorientPlan } from "./reorientPlan";
import { createUncutPlan } from "./uncutPlan";

const reorientation = fc
  .record({
    mirrored: fc.boolean(),
    rotationDeg: fc.integer({ min: -180, max: 180 }),
    offsetPx: fc.nat(300),
    // A crop is downscaled when its rotation makes it larger than the maximum side.
    sidePx: fc.constantFrom(600, 450),
  })
  .map(({ offsetPx, sidePx, ...orientation }) => ({
    ...orientation,
    cropRect: { x: offsetPx, y: offsetPx, w: 600, h: 600 },
    widthPx: sidePx,
    heightPx: sidePx,
    processedUri: "reoriented.jpg",
    thumbnailUri: "reoriented.png",
  }));

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), PROPERTY_TEST_PARAMETERS);
}

function listNumbers(value) {
  if (typeof value === "number") return [value];
  return typeof value === "object" && value !== null
    ? Object.values(value).flatMap(listNumbers)
    : [];
}

/** Replaces each number with a matcher that allows for floating-point error. */
function approximate(value) {
  return JSON.parse(JSON.stringify(value), (key, item) => {
    if (typeof item !== "number") return item;
    if (!key.endsWith("Deg")) return expect.closeTo(item, 6);
    return { asymmetricMatch: (actual) => normaliseAngleDeg(actual - item + 1e-6) < 2e-6 };
  });
}

function measurePlan(plan) {
  return plan.annotations.map((annotation) => measureAnnotation(plan, annotation));
}

function mirrorPlan(plan) {
  return reorientPlan(plan, { ...plan.image, mirrored: !plan.image.mirrored });
}

it("generates every annotation kind", () => {
  const plans = fc.sample(editedPlan, PROPERTY_TEST_PARAMETERS);
  const kinds = new Set(plans.flatMap((plan) => plan.annotations.map(({ kind }) => kind)));
  expect(kinds).toEqual(new Set(annotationSchema.options.map(({ shape }) => shape.kind.value)));
});

describe("any plan", () => {
  it("is restored by mirroring twice", () => {
    assertProperty(editedPlan, (plan) => {
      expect(mirrorPlan(mirrorPlan(plan))).toEqual(approximate(plan));
    });
  });

  it("is restored by undoing and redoing every step", () => {
    assertProperty(editorSteps, (steps) => {
      const editor = runEditorSteps(steps).dispatch({ type: "selectTool", tool: "select" });
      const { plan } = editor;
      for (const type of ["undo", "redo"]) steps.forEach(() => editor.dispatch({ type }));
      expect(editor.plan).toBe(plan);
    });
  });

  it("keeps every value when it is reoriented", () => {
    assertProperty(editedPlan, reorientation, (plan, changes) => {
      expect(measurePlan(reorientPlan(plan, changes))).toEqual(approximate(measurePlan(plan)));
    });
  });

  it("keeps each fragment on the same anatomy when it is reoriented", () => {
    const computeSourceMotion = (plan, layer) => {
      const sourceMatrix = computeSourceToProcessedMatrix(plan.image);
      const matrix = composeMatrices(sourceMatrix, layer.matrix, invertMatrix(sourceMatrix));
      return transformPoint(matrix, { x: 123, y: 456 });
    };
    assertProperty(editedPlan, reorientation, (plan, changes) => {
      const reoriented = reorientPlan(plan, changes);
      const distances = buildPixelLayers(reoriented).map((layer, index) =>
        computeDistance(
          computeSourceMotion(reoriented, layer),
          computeSourceMotion(plan, buildPixelLayers(plan)[index]),
        ),
      );
      expect(Math.max(...distances)).toBeLessThan(1e-6);
    });
  });

  it("survives being saved and loaded", () => {
    assertProperty(editedPlan, (plan) => {
      expect(planSchema.parse(JSON.parse(JSON.stringify(planSchema.parse(plan))))).toEqual(plan);
    });
  });

  it("has only finite values, graphics and handles", () => {
    assertProperty(editedPlan, (plan) => {
      const handles = plan.annotations.flatMap((annotation) =>
        ["shape", "fragment", "outline"].map((mode) => buildHandles(plan, annotation, mode)),
      );
      const derived = [plan, createUncutPlan(plan)].map((value) => [
        measurePlan(value),
        buildDisplayList(value),
        buildPixelLayers(value),
      ]);
      expect(listNumbers([derived, handles]).filter((value) => !Number.isFinite(value))).toEqual(
        [],
      );
    });
  });

  it("makes at most one undo step for each action", () => {
    assertProperty(editorSteps, (steps) => {
      const editor = runEditorSteps([]);
      for (const step of steps) {
        const stepCount = editor.state.history.past.length;
        step(editor);
        expect(editor.state.history.past.length - stepCount).toBeLessThanOrEqual(1);
      }
    });
  });
});
