import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { invertMatrix, transformPoint } from "../geometry/matrix";
import { computeDistance, type Point } from "../geometry/point";
import type { PlanImage } from "../plan/imageSchema";
import { createEmptyPlan, planSchema } from "../plan/planSchema";
import { computeReorientationMatrix, reorientPlan, type Reorientation } from "../plan/reorientPlan";
import { createTestPlan, PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import type { LimbTemplate } from "./limbTemplateSchema";
import { buildTemplateHandles, dragTemplate } from "./templateDrag";
import {
  createLimbTemplate,
  flipTemplate,
  moveTemplatePivot,
  removeLimbTemplate,
  setLimbTemplate,
  setTemplateRotation,
  translateTemplate,
} from "./templateEdits";
import {
  computeTemplateMatrix,
  computeTemplateRotationDeg,
  isTemplateMirrored,
  resolveTemplatePlacement,
  type CalibratedImage,
  type TemplatePlacement,
} from "./templatePlacement";

const TEMPLATE_IMAGE_ID = "00000000-0000-4000-8000-0000000000aa";

function createImage(overrides: Partial<CalibratedImage> = {}): CalibratedImage {
  return { ...createTestPlan().image, mmPerPx: 0.1, ...overrides };
}

function createPlacement(overrides: Partial<CalibratedImage> = {}): TemplatePlacement {
  const planImage = createImage();
  const templateImage = createImage({ id: TEMPLATE_IMAGE_ID, ...overrides });
  return { template: createLimbTemplate(planImage, templateImage), planImage, templateImage };
}

function mapPoint(placement: TemplatePlacement, point: Point, template = placement.template) {
  return transformPoint(computeTemplateMatrix({ ...placement, template }), point);
}

function expectSamePoint(actual: Point, expected: Point) {
  expect(computeDistance(actual, expected)).toBeLessThan(1e-6);
}

function reorientImage(image: PlanImage, reorientation: Reorientation) {
  return reorientPlan(createEmptyPlan(image), reorientation).image as CalibratedImage;
}

function dragFinger(placement: TemplatePlacement, startPoint: Point, currentPoint: Point) {
  const handles = buildTemplateHandles(placement, "#FFFFFF");
  return dragTemplate(placement, handles, { startPoint, currentPoint, scale: 1 });
}

describe("a new template", () => {
  it.each([
    ["right", true],
    ["left", false],
    ["none", false],
  ] as const)("of side %s over a left limb has mirrored = %s", (limbSide, expectedMirrored) => {
    expect(isTemplateMirrored(createPlacement({ limbSide }))).toBe(expectedMirrored);
  });

  it("is not flipped back if its image was already mirrored", () => {
    const placement = createPlacement({ limbSide: "right", mirrored: true });
    expectSamePoint(mapPoint(placement, { x: 600, y: 400 }), { x: 600, y: 400 });
  });

  it("is upright if its image was rotated", () => {
    const placement = createPlacement({ rotationDeg: 90 });
    expectSamePoint(mapPoint(placement, { x: 500, y: 400 }), { x: 500, y: 400 });
  });

  it("is drawn twice as large if its pixels are twice as long", () => {
    const placement = createPlacement({ mmPerPx: 0.2 });
    expectSamePoint(mapPoint(placement, { x: 600, y: 500 }), { x: 700, y: 500 });
  });
});

describe("resolveTemplatePlacement", () => {
  const { template, planImage, templateImage } = createPlacement();

  it.each([
    ["the template's image is deleted", planImage, null],
    ["the template's image has no scale", planImage, { ...templateImage, mmPerPx: null }],
    ["the plan's image has no scale", { ...planImage, mmPerPx: null }, templateImage],
  ])("returns null if %s", (_description, image, storedImage) => {
    expect(resolveTemplatePlacement(template, image, storedImage)).toBeNull();
  });
});

describe("edits", () => {
  const placement = createPlacement();

  it("moves the template by a drag away from the handles", () => {
    const template = dragFinger(placement, { x: 100, y: 100 }, { x: 130, y: 80 });
    expectSamePoint(mapPoint(placement, { x: 0, y: 0 }, template), { x: 30, y: -20 });
  });

  it("rotates the template by a drag of the rotation handle", () => {
    const template = dragFinger(placement, { x: 505, y: 750 }, { x: 255, y: 500 });
    expect(computeTemplateRotationDeg({ ...placement, template })).toBe(90);
  });

  it("rotates about a dragged pivot", () => {
    const moved = dragFinger(placement, { x: 500, y: 500 }, { x: 200, y: 100 });
    const template = setTemplateRotation({ ...placement, template: moved }, 90);
    expectSamePoint(mapPoint(placement, { x: 300, y: 100 }, template), { x: 200, y: 200 });
  });

  it("flips a rotated template in its own axis", () => {
    const template = flipTemplate({ ...placement, template: setTemplateRotation(placement, 90) });
    expectSamePoint(mapPoint(placement, { x: 600, y: 400 }, template), { x: 600, y: 400 });
  });

  it("leaves no key in a plan whose template is removed", () => {
    const plan = setLimbTemplate(createTestPlan(), placement.template);
    expect(removeLimbTemplate(plan)).not.toHaveProperty("limbTemplate");
  });
});

describe("properties", () => {
  const coordinate = fc.integer({ min: 0, max: 1000 });
  const point = fc.record({ x: coordinate, y: coordinate });
  const angleDeg = fc.integer({ min: -1799, max: 1800 }).map((tenths) => tenths / 10);
  const reorientation = fc
    .tuple(fc.boolean(), angleDeg, point, fc.constantFrom(400, 250))
    .map(([mirrored, rotationDeg, corner, sidePx]) => ({
      mirrored,
      rotationDeg,
      cropRect: { ...corner, w: 400, h: 400 },
      widthPx: sidePx,
      heightPx: sidePx,
      processedUri: "next.jpg",
      thumbnailUri: "next-thumbnail.jpg",
    }));
  const image = fc
    .tuple(fc.integer({ min: 3, max: 50 }), reorientation)
    .map(([hundredths, changes]) => createImage({ ...changes, mmPerPx: hundredths / 100 }));
  const template: fc.Arbitrary<LimbTemplate> = fc.record({
    imageId: fc.constant(TEMPLATE_IMAGE_ID),
    pivot: point,
    position: point,
    mirrored: fc.boolean(),
    rotationDeg: angleDeg,
    opacityPercent: fc.constant(50),
  });
  const placement = fc.record({ template, planImage: image, templateImage: image });

  function assertProperty<Value>(
    arbitrary: fc.Arbitrary<Value>,
    check: (placement: TemplatePlacement, point: Point, value: Value) => void,
  ) {
    fc.assert(fc.property(placement, point, arbitrary, check), PROPERTY_TEST_PARAMETERS);
  }

  it("keeps every length in mm", () => {
    assertProperty(point, (placement, start, end) => {
      const lengthPx = computeDistance(mapPoint(placement, start), mapPoint(placement, end));
      const expectedLengthMm = computeDistance(start, end) * placement.templateImage.mmPerPx;
      expect(lengthPx * placement.planImage.mmPerPx).toBeCloseTo(expectedLengthMm, 6);
    });
  });

  it("stays on the anatomy when the plan's image is reoriented", () => {
    assertProperty(reorientation, (placement, point, changes) => {
      const planImage = reorientImage(placement.planImage, changes);
      const matrix = computeReorientationMatrix(placement.planImage, planImage);
      const expectedPoint = transformPoint(matrix, mapPoint(placement, point));
      expectSamePoint(mapPoint({ ...placement, planImage }, point), expectedPoint);
    });
  });

  it("stays on the anatomy when the template's image is reoriented", () => {
    assertProperty(reorientation, (placement, point, changes) => {
      const templateImage = reorientImage(placement.templateImage, changes);
      const matrix = computeReorientationMatrix(placement.templateImage, templateImage);
      const expectedPoint = mapPoint(placement, transformPoint(invertMatrix(matrix), point));
      expectSamePoint(mapPoint({ ...placement, templateImage }, point), expectedPoint);
    });
  });

  it("is kept by reorientPlan and planSchema", () => {
    assertProperty(reorientation, ({ template }, _point, changes) => {
      const plan = reorientPlan(setLimbTemplate(createTestPlan(), template), changes);
      expect(planSchema.parse(plan).limbTemplate).toEqual(template);
    });
  });

  it("reads back the rotation that was set", () => {
    assertProperty(angleDeg, (placement, _point, rotationDeg) => {
      const template = setTemplateRotation(placement, rotationDeg);
      expect(computeTemplateRotationDeg({ ...placement, template })).toBe(rotationDeg);
    });
  });

  it("translates by pixels of the displayed image", () => {
    assertProperty(point, (placement, point, offset) => {
      const { x, y } = mapPoint(placement, point);
      const movedPoint = mapPoint(placement, point, translateTemplate(placement, offset));
      expectSamePoint(movedPoint, { x: x + offset.x, y: y + offset.y });
    });
  });

  it("does not move when its pivot moves", () => {
    assertProperty(point, (placement, point, target) => {
      const template = moveTemplatePivot(placement, target);
      expectSamePoint(mapPoint(placement, point, template), mapPoint(placement, point));
    });
  });
});
