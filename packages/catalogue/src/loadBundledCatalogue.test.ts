import { catalogueSchema, IMPLANT_TYPES, type Implant } from "@kerf/shared";
import { describe, expect, it } from "vitest";

import { loadBundledCatalogue } from "./loadBundledCatalogue";

type Point = Implant["outline"][number];
type Edge = [Point, Point];

const { implants } = loadBundledCatalogue();
const plates = implants.filter(({ isScrew }) => !isScrew);
const screws = implants.filter(({ isScrew }) => isScrew);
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

function listFailingIds(items: Implant[], isValid: (implant: Implant) => boolean) {
  return items.filter((implant) => !isValid(implant)).map(({ id }) => id);
}

function listSizes(items: Implant[]) {
  return [...new Set(items.map(({ size }) => size))].join(" ");
}

describe("loadBundledCatalogue", () => {
  it("returns what the schema would parse", () => {
    expect(catalogueSchema.parse(loadBundledCatalogue())).toEqual(loadBundledCatalogue());
  });

  it("returns the same object on every call", () => {
    expect(loadBundledCatalogue()).toBe(loadBundledCatalogue());
  });

  it("names the support channel", () => {
    expect(loadBundledCatalogue().supportChannel).toBe("support@kerf.example");
  });

  it("has unique ids", () => {
    expect(new Set(implants.map(({ id }) => id)).size).toBe(implants.length);
  });

  it("has one plate that is exactly 50 mm long", () => {
    const matches = plates.filter(({ lengthMm }) => lengthMm === 50);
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
    const multiHolePlates = plates.filter(({ type }) => type === "multiHole");
    expect(new Set(multiHolePlates.map(({ size, widthMm }) => `${size}: ${widthMm}`))).toEqual(
      new Set(["2.0: 5.5", "2.4: 6.5", "2.7: 7.5", "3.5: 11"]),
    );
  });

  it("has every type in each of its sizes", () => {
    const sizesByType = Object.fromEntries(
      IMPLANT_TYPES.map((type) => [type, listSizes(implants.filter((item) => item.type === type))]),
    );
    expect(sizesByType).toEqual({
      tplo: "2.0 2.4 2.7 3.5",
      ctwo: "2.0 2.4 2.7 3.5",
      multiHole: "2.0 2.4 2.7 3.5",
      bridge: "2.0 2.4 2.7 3.5",
      distalRadius: "2.0 2.4 2.7 3.5",
      diaphysealFemur: "2.0 2.4 2.7 3.5",
      tPlate: "2.0 2.4 2.7 3.5",
      ilium: "2.0 2.4 2.7 3.5",
      acetabular: "2.0 2.4 2.7 3.5",
      dorsalPancarpal: "2.4 2.7 3.5",
      medialPancarpal: "2.0 2.4 2.7 3.5",
      pantarsal: "2.0 2.7 3.5",
      partialTarsal: "2.0 2.7 3.5",
      maxillofacial: "2.0 2.4",
      lockingScrew: "2.0 2.4 2.7 3.5",
    });
  });

  it("marks the asymmetric series as handed", () => {
    const handedSeries = plates.filter(({ isHanded }) => isHanded).map(({ series }) => series);
    expect([...new Set(handedSeries)]).toEqual([
      "tplo-3",
      "tplo-4",
      "ctwo",
      "diaphysealFemur",
      "ilium-3",
      "ilium-4",
      "medialPancarpal",
      "pantarsal-140",
      "pantarsal-120",
      "maxillofacial-L",
    ]);
  });

  it("has one implant for each length of a series and size", () => {
    const keys = implants.map(({ series, size, lengthMm }) => `${series} ${size} ${lengthMm}`);
    expect(new Set(keys).size).toBe(implants.length);
  });

  it("has unique names within a size", () => {
    expect(new Set(implants.map(({ size, name }) => `${size} ${name}`)).size).toBe(implants.length);
  });

  it.each([
    ["2.0", 6, 30, 13],
    ["2.4", 6, 40, 18],
    ["2.7", 8, 50, 22],
    ["3.5", 10, 60, 26],
  ])("has %s screws from %i to %i mm in %i lengths", (size, minMm, maxMm, lengthCount) => {
    const lengthsMm = screws.filter((screw) => screw.size === size).map(({ lengthMm }) => lengthMm);
    expect([lengthsMm[0], lengthsMm.at(-1), lengthsMm.length]).toEqual([minMm, maxMm, lengthCount]);
  });
});

describe("every implant", () => {
  it("has an outline that does not cross itself", () => {
    const isSimple = ({ outline }: Implant) => {
      const edges = listEdges(outline);
      return edges.every(
        (edge, index) => !edges.slice(index + 1).some((other) => areCrossing(edge, other)),
      );
    };
    expect(listFailingIds(implants, isSimple)).toEqual([]);
  });

  it("has no repeated vertex", () => {
    const hasUniqueVertices = ({ outline }: Implant) =>
      new Set(outline.map(({ x, y }) => `${x},${y}`)).size === outline.length;
    expect(listFailingIds(implants, hasUniqueVertices)).toEqual([]);
  });

  it("has at most 320 vertices", () => {
    expect(listFailingIds(implants, ({ outline }) => outline.length <= 320)).toEqual([]);
  });

  it.each([
    ["lengthMm", "y"],
    ["widthMm", "x"],
  ] as const)("spans %s about %s = 0", (dimension, axis) => {
    const isCentred = (implant: Implant) => {
      const { min, max } = getRange(implant.outline, axis);
      return min === -implant[dimension] / 2 && max === implant[dimension] / 2;
    };
    expect(listFailingIds(implants, isCentred)).toEqual([]);
  });
});

describe("every plate", () => {
  it("has as many hole centres as holes", () => {
    expect(listFailingIds(plates, (plate) => plate.holeCentres.length === plate.holes)).toEqual([]);
  });

  it("has every hole inside the outline", () => {
    const containsHoles = ({ holeCentres, outline }: Implant) =>
      holeCentres.every((centre) => isInsideOutline(centre, outline));
    expect(listFailingIds(plates, containsHoles)).toEqual([]);
  });

  it("has at least 0.9 mm of metal between each hole and the edge", () => {
    const hasEdgeMargin = (plate: Implant) =>
      listHoles(plate).every((hole) =>
        listEdges(plate.outline).every(
          (edge) => measureDistanceToEdge(hole, edge) - hole.radiusMm >= 0.9,
        ),
      );
    expect(listFailingIds(plates, hasEdgeMargin)).toEqual([]);
  });

  it("has at least 1 mm of metal between holes", () => {
    const hasHoleGaps = (plate: Implant) =>
      listHoles(plate).every((hole, index, holes) =>
        holes
          .slice(index + 1)
          .every(
            (other) =>
              Math.hypot(hole.x - other.x, hole.y - other.y) - hole.radiusMm - other.radiusMm >= 1,
          ),
      );
    expect(listFailingIds(plates, hasHoleGaps)).toEqual([]);
  });
});

describe("every screw", () => {
  it("includes its head in screwLengthMm", () => {
    expect(listFailingIds(screws, (screw) => screw.screwLengthMm === screw.lengthMm)).toEqual([]);
  });

  it("has its head at negative y", () => {
    const isWidestAtNegativeY = ({ outline, widthMm }: Implant) =>
      outline.filter(({ x }) => x === widthMm / 2).every(({ y }) => y < 0);
    expect(listFailingIds(screws, isWidestAtNegativeY)).toEqual([]);
  });
});

describe.each(tploPlates)("TPLO plate $id", ({ holeCentres }) => {
  const proximalFirstHoles = [...holeCentres].sort((first, second) => first.y - second.y);
  const headHoles = proximalFirstHoles.slice(0, holeCentres.length / 2);
  const shaftHoles = proximalFirstHoles.slice(holeCentres.length / 2);

  it("offsets the head caudally, to positive x", () => {
    expect(getRange(headHoles, "x").min).toBeGreaterThan(getRange(shaftHoles, "x").max);
  });

  it("has a hole-free neck longer than the shaft's pitch", () => {
    const shaftRange = getRange(shaftHoles, "y");
    const holePitchMm = (shaftRange.max - shaftRange.min) / (shaftHoles.length - 1);
    expect(shaftRange.min - getRange(headHoles, "y").max).toBeGreaterThan(holePitchMm);
  });
});
