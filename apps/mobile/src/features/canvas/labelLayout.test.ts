import fc from "fast-check";

import { layoutLabels, type Rectangle } from "./labelLayout";

const viewport = { scale: 1, offsetX: 0, offsetY: 0 };
const area = { size: { width: 400, height: 600 }, rightInset: 60, obstacles: [] };

function createLabel(x: number, y: number, directionDeg = 0, text = "50.0 mm") {
  return { text, color: "cyan", anchor: { x, y }, directionDeg };
}

function isOverlapping(first: Rectangle, second: Rectangle) {
  return (
    Math.max(first.x, second.x) < Math.min(first.x + first.width, second.x + second.width) &&
    Math.max(first.y, second.y) < Math.min(first.y + first.height, second.y + second.height)
  );
}

const labelsArbitrary = fc.array(
  fc
    .tuple(
      fc.integer({ min: 0, max: 400 }),
      fc.integer({ min: 0, max: 600 }),
      fc.integer({ min: -180, max: 180 }),
      fc.constantFrom("5.0°", "R 24.0 mm", "10.0° · chord 4.2 mm"),
    )
    .map((parameters) => createLabel(...parameters)),
  { maxLength: 40, size: "max" },
);

describe("layoutLabels", () => {
  it("puts a label beside its anchor in the preferred direction", () => {
    const [rectangle] = layoutLabels([createLabel(100, 100)], viewport, area);
    expect(rectangle).toMatchObject({ x: 112, y: 88, height: 24 });
  });

  it("keeps the distance from the anchor at any zoom", () => {
    const [rectangle] = layoutLabels([createLabel(10, 10)], { ...viewport, scale: 10 }, area);
    expect(rectangle).toMatchObject({ x: 112, y: 88 });
  });

  it("hides a label whose anchor is off screen", () => {
    expect(layoutLabels([createLabel(100, 601)], viewport, area)).toEqual([null]);
  });

  it("shows a label whose anchor is in the right inset", () => {
    const [rectangle] = layoutLabels([createLabel(390, 100)], viewport, area);
    expect(rectangle!.x + rectangle!.width).toBe(336);
  });

  it("puts a label on the opposite side when the preferred side has no room", () => {
    const [rectangle] = layoutLabels([createLabel(300, 100)], viewport, area);
    expect(rectangle!.x + rectangle!.width).toBeCloseTo(288);
  });

  it("puts a one-sided label below its anchor when the preferred side has no room", () => {
    const label = { ...createLabel(300, 100), isOneSided: true };
    const [rectangle] = layoutLabels([label], viewport, area);
    expect(rectangle!.x + rectangle!.width).toBe(336);
    expect(rectangle!.y).toBeGreaterThan(100);
  });

  it("keeps a label below its anchor when the edge only shifts it sideways", () => {
    const [rectangle] = layoutLabels([createLabel(320, 100, 90)], viewport, area);
    expect(rectangle!.y).toBeCloseTo(112);
  });

  it("moves a label further out before it tries the opposite side", () => {
    const obstacle = { x: 100, y: 0, width: 60, height: 600 };
    const obstructedArea = { ...area, obstacles: [obstacle] };
    const [rectangle] = layoutLabels([createLabel(100, 300)], viewport, obstructedArea);
    expect(rectangle!.x).toBe(178);
  });

  it("keeps a label off an obstacle", () => {
    const obstacle = { x: 110, y: 90, width: 40, height: 20 };
    const obstructedArea = { ...area, obstacles: [obstacle] };
    const [rectangle] = layoutLabels([createLabel(100, 100)], viewport, obstructedArea);
    expect(isOverlapping(rectangle!, obstacle)).toBe(false);
  });

  it("shows five labels that share an anchor in a corner", () => {
    const labels = Array.from({ length: 5 }, () => createLabel(0, 0));
    expect(layoutLabels(labels, viewport, area)).not.toContain(null);
  });

  it("shows a label with room around it after many others have found none", () => {
    const crowdedLabels = Array.from({ length: 60 }, () => createLabel(0, 0));
    const rectangles = layoutLabels([...crowdedLabels, createLabel(100, 500)], viewport, area);
    expect(rectangles.at(-1)).toMatchObject({ x: 112, y: 488 });
  });

  it("keeps each aligned label level with its anchor", () => {
    const labels = [100, 110, 120].map((y) => ({
      ...createLabel(200, y, 0, "18"),
      isAligned: true,
    }));
    const centreYs = layoutLabels(labels, viewport, area).map((box) => box!.y + box!.height / 2);
    expect(centreYs.map(Math.round)).toEqual([100, 110, 120]);
  });

  it("narrows a label that is wider than the area", () => {
    const [rectangle] = layoutLabels([createLabel(100, 100, 90, "W".repeat(40))], viewport, area);
    expect(rectangle).toMatchObject({ x: 4, width: 332 });
  });

  it("keeps every label inside the area and out of the right inset", () => {
    fc.assert(
      fc.property(labelsArbitrary, (labels) => {
        const outside = layoutLabels(labels, viewport, area).filter(
          (box) => box && (box.x < 0 || box.y < 0 || box.x + box.width > 340 || box.y > 576),
        );
        expect(outside).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it("never overlaps two labels", () => {
    fc.assert(
      fc.property(labelsArbitrary, (labels) => {
        const boxes = layoutLabels(labels, viewport, area).filter((box) => box !== null);
        const overlapping = boxes.filter((box) =>
          boxes.some((other) => other !== box && isOverlapping(box, other)),
        );
        expect(overlapping).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it("never covers a label's own anchor", () => {
    fc.assert(
      fc.property(labelsArbitrary, (labels) => {
        const covering = layoutLabels(labels, viewport, area).filter(
          (box, index) =>
            box && isOverlapping(box, { ...labels[index]!.anchor, width: 1, height: 1 }),
        );
        expect(covering).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
