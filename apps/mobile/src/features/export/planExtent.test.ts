import { createTranslationMatrix, type DisplayItem, type Primitive } from "@kerf/planning";

import { computePlanExtent } from "./planExtent";

const IMAGE_SIZE = { widthPx: 100, heightPx: 200 };

function buildItem(primitive: Primitive): DisplayItem {
  const shape = { color: "#FFFFFF", strokeWidthPt: 1, isDashed: false, fillOpacity: 0 };
  return { id: "item", shapes: [{ ...shape, primitives: [primitive] }], labels: [] };
}

function buildLayer(offsetX: number, polygonLeft: number) {
  const polygon = [
    { x: polygonLeft, y: 10 },
    { x: 50, y: 10 },
    { x: 50, y: 60 },
  ];
  const matrix = createTranslationMatrix({ x: offsetX, y: 0 });
  return { id: "fragment", matrix, includePolygons: [polygon], excludePolygons: [] };
}

it("is the image when nothing lies outside it", () => {
  expect(computePlanExtent(IMAGE_SIZE, [buildLayer(0, 10)], [])).toEqual({
    minX: 0,
    minY: 0,
    maxX: 100,
    maxY: 200,
  });
});

it("includes a fragment that was moved off the image", () => {
  expect(computePlanExtent(IMAGE_SIZE, [buildLayer(-80, 10)], []).minX).toBe(-70);
});

it("excludes the part of a fragment's polygon that holds no pixels", () => {
  expect(computePlanExtent(IMAGE_SIZE, [buildLayer(-20, -500)], []).minX).toBe(-20);
});

it("includes an outline that leaves the image", () => {
  const item = buildItem({ kind: "polyline", points: [{ x: 50, y: 320 }], isClosed: true });

  expect(computePlanExtent(IMAGE_SIZE, [], [item]).maxY).toBe(320);
});

it("includes only the drawn part of an arc", () => {
  const centre = { x: 50, y: 100 };
  const item = buildItem({ kind: "arc", centre, radiusPx: 80, startDeg: -45, sweepDeg: 90 });

  expect(computePlanExtent(IMAGE_SIZE, [], [item])).toMatchObject({ minX: 0, maxX: 130 });
});
