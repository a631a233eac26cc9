import type { Implant } from "@kerf/shared";
import { describe, expect, it } from "vitest";

import { loadBundledCatalogue } from "./loadBundledCatalogue";

type Point = Implant["outline"][number];
type Edge = [Point, Point];

const { implants } = loadBundledCatalogue();
const tploPlates = implants.filter(({ type }) => type === "tplo");

function listEdges(outline: Point[]): Edge[] {
  return outline.map((point, index) => [outline.at(index - 1) ?? point, point]);
}

function computeOrientation([start, end]: Edge, point: Point) {
  return Math.sign(
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x),
  );
}

function isStraddling(edge: Edge, [start, end]: Edge) {
  return computeOrientation(edge, start) * computeOrientation(edge, end) < 0;
}

function areCrossing(first: Edge, second: Edge) {
  return isStraddling(first, second) && isStraddling(second, first);
}

function isInsideOutline(point: Point, outline: Point[]) {
  const ray: Edge = [point, { x: 1000, y: Math.PI }];
  return listEdges(outline).filter((edge) => areCrossing(edge, ray)).length % 2 === 1;
}

function measureDistanceToEdge(point: Point, [start, end]: Edge) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(point.x - start.x - fraction * dx, point.y - start.y - fraction * dy);
}

function listHoles({ holeCentres, holeDiametersMm }: Implant) {
  return holeCentres.map((centre, index) => ({
    ...centre,
    radiusMm: (holeDiametersMm[index] ?? NaN) / 2,
  }));
}

function getRange(points: Point[], axis: keyof Point) {
  const values = points.map((point) => point[axis]);
  return { min: Math.min(...values), max: Math.max(...values) };
}

describe("loadBundledCatalogue", () => {
  it("returns the same object on every call", () => {
    expect(loadBundledCatalogue()).toBe(loadBundledCatalogue());
  });

  it("names the support channel", () => {
    expect(loadBundledCatalogue().supportChannel).toBe("support@kerf.example");
  });

  it("has unique ids", () => {
    expect(new Set(implants.map(({ id }) => id)).size).toBe(implants.length);
  });

  it("has one multi-hole plate that is exactly 50 mm long", () => {
    const matches = implants.filter(({ lengthMm }) => lengthMm === 50);
    expect(matches.map(({ id }) => id)).toEqual(["multiHole-2.4-6"]);
  });

  it("has TPLO plates in every size at their nominal lengths", () => {
    expect(tploPlates.map(({ size, lengthMm, holes }) => [size, lengthMm, holes])).toEqual([
      ["2.0", 28, 6],
      ["2.4", 38, 6],
      ["2.7", 46, 6],
      ["3.5", 55, 6],
      ["3.5", 66, 6],
      ["3.5", 80, 8],
    ]);
  });

  it("gives multi-hole plates the nominal width of their size", () => {
    const plates = implants.filter(({ type }) => type === "multiHole");
    expect(new Set(plates.map(({ size, widthMm }) => `${size}: ${widthMm}`))).toEqual(
      new Set(["2.0: 5.5", "2.4: 6.5", "2.7: 7.5", "3.5: 11"]),
    );
  });
});

describe.each(implants)("$id", (implant) => {
  const edges = listEdges(implant.outline);
  const holes = listHoles(implant);

  it("has an outline that does not cross itself", () => {
    expect(edges.filter((edge) => edges.some((other) => areCrossing(edge, other)))).toEqual([]);
  });

  it("has no repeated vertex", () => {
    const vertexKeys = implant.outline.map(({ x, y }) => `${x},${y}`);
    expect(new Set(vertexKeys).size).toBe(vertexKeys.length);
  });

  it("has at most 160 vertices", () => {
    expect(implant.outline.length).toBeLessThanOrEqual(160);
  });

  it("spans lengthMm about y = 0", () => {
    expect(getRange(implant.outline, "y")).toEqual({
      min: -implant.lengthMm / 2,
      max: implant.lengthMm / 2,
    });
  });

  it("spans widthMm about x = 0", () => {
    expect(getRange(implant.outline, "x")).toEqual({
      min: -implant.widthMm / 2,
      max: implant.widthMm / 2,
    });
  });

  it("has every hole inside the outline", () => {
    expect(holes.filter((hole) => !isInsideOutline(hole, implant.outline))).toEqual([]);
  });

  it("has at least 0.9 mm of metal between each hole and the edge", () => {
    const marginsMm = holes.flatMap((hole) =>
      edges.map((edge) => measureDistanceToEdge(hole, edge) - hole.radiusMm),
    );
    expect(Math.min(...marginsMm)).toBeGreaterThanOrEqual(0.9);
  });

  it("has at least 1 mm of metal between holes", () => {
    const gapsMm = holes.flatMap((hole, index) =>
      holes
        .slice(index + 1)
        .map(
          (other) =>
            Math.hypot(hole.x - other.x, hole.y - other.y) - hole.radiusMm - other.radiusMm,
        ),
    );
    expect(Math.min(...gapsMm)).toBeGreaterThanOrEqual(1);
  });
});

describe.each(tploPlates)("TPLO plate $id", ({ holeCentres, isHanded }) => {
  const proximalFirstHoles = [...holeCentres].sort((first, second) => first.y - second.y);
  const headHoles = proximalFirstHoles.slice(0, holeCentres.length / 2);
  const shaftHoles = proximalFirstHoles.slice(holeCentres.length / 2);

  it("is handed", () => {
    expect(isHanded).toBe(true);
  });

  it("offsets the head caudally, to positive x", () => {
    expect(getRange(headHoles, "x").min).toBeGreaterThan(getRange(shaftHoles, "x").max);
  });

  it("has a hole-free neck longer than the shaft's pitch", () => {
    const shaftRange = getRange(shaftHoles, "y");
    const holePitchMm = (shaftRange.max - shaftRange.min) / (shaftHoles.length - 1);
    expect(shaftRange.min - getRange(headHoles, "y").max).toBeGreaterThan(holePitchMm);
  });
});
