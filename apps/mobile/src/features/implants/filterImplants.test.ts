import { loadBundledCatalogue } from "@kerf/catalogue";

import {
  createSearchIndex,
  EMPTY_IMPLANT_FILTER,
  filterImplants,
  type ImplantFilter,
} from "./filterImplants";

const { implants } = loadBundledCatalogue();
const searchIndex = createSearchIndex(implants);

function listMatches(filter: Partial<ImplantFilter>) {
  return filterImplants(searchIndex, { ...EMPTY_IMPLANT_FILTER, ...filter });
}

function listMatchingIds(filter: Partial<ImplantFilter>) {
  return listMatches(filter).map(({ id }) => id);
}

function listMatchingScrews(query: string) {
  return listMatches({ query }).map(({ size, screwLengthMm }) => `${size} × ${screwLengthMm}`);
}

describe("filterImplants", () => {
  it("returns every implant for a blank query", () => {
    expect(listMatchingIds({ query: "  " })).toHaveLength(implants.length);
  });

  it("finds every plate as a locking plate", () => {
    const plates = implants.filter(({ isScrew }) => !isScrew);
    expect(listMatches({ query: "locking plate" })).toEqual(plates);
  });

  it.each([
    ["femoral", "diaphysealFemur"],
    ["acetabulum", "acetabular"],
    ["mandible", "maxillofacial"],
  ])("finds %s plates under the type %s", (query, expectedType) => {
    expect(new Set(listMatches({ query }).map(({ type }) => type))).toEqual(
      new Set([expectedType]),
    );
  });

  it("combines size and type", () => {
    expect(listMatchingIds({ size: "2.7", type: "tplo" })).toEqual(["tplo-2.7-standard"]);
  });

  it.each(["2.4 tplo", "TPLO 2,4", " tplo, 2.4mm ", "2.4 mm tplo plates", "left 2.4 tplo"])(
    "finds the 2.4 TPLO plate for %j",
    (query) => {
      expect(listMatchingIds({ query })).toEqual(["tplo-2.4-standard"]);
    },
  );

  it.each(["8 hole", "8 holes", "8-hole", "8h"])("reads %j as a hole count", (query) => {
    expect(listMatchingIds({ query, type: "tplo" })).toEqual(["tplo-3.5-broad"]);
  });

  it("does not read a hole count as a size", () => {
    expect(listMatchingIds({ query: "2 holes" })).toEqual([]);
  });

  it.each(["50", "50 mm", "50,0mm"])("reads %j as a length", (query) => {
    expect(listMatchingIds({ query, size: "2.4", type: "multiHole" })).toEqual(["multiHole-2.4-6"]);
  });

  it("finds a screw length in every size", () => {
    expect(listMatchingScrews("screw 24")).toEqual([
      "2.0 × 24",
      "2.4 × 24",
      "2.7 × 24",
      "3.5 × 24",
    ]);
  });

  it.each(["screws 3.5x24", "screw 3,5 × 24 mm", "3.5mm x 24mm screw"])(
    "reads %j as a screw's size and length",
    (query) => {
      expect(listMatchingScrews(query)).toEqual(["3.5 × 24"]);
    },
  );

  it.each(["t plate", "T-plate"])("finds only T plates for %j", (query) => {
    expect(new Set(listMatches({ query }).map(({ type }) => type))).toEqual(new Set(["tPlate"]));
  });

  it.each(["multi-hole", "multi hole", "multihole"])("matches the spelling %j", (name) => {
    expect(listMatchingIds({ query: `3.5 ${name} 4` })).toEqual(["multiHole-3.5-4"]);
  });

  it("keeps matching while a size is half typed", () => {
    expect(listMatchingIds({ query: "broad tplo 3." })).toEqual(["tplo-3.5-broad"]);
  });

  it("returns nothing when one term does not match", () => {
    expect(listMatchingIds({ query: "tplo titanium" })).toEqual([]);
  });
});
