import { loadBundledCatalogue } from "@kerf/catalogue";

import { EMPTY_IMPLANT_FILTER, filterImplants, type ImplantFilter } from "./filterImplants";

const { implants } = loadBundledCatalogue();

function listMatchingIds(filter: Partial<ImplantFilter>) {
  return filterImplants(implants, { ...EMPTY_IMPLANT_FILTER, ...filter }).map(({ id }) => id);
}

describe("filterImplants", () => {
  it("returns every implant for a blank query", () => {
    expect(listMatchingIds({ query: "  " })).toHaveLength(implants.length);
  });

  it("combines size and type", () => {
    expect(listMatchingIds({ size: "2.7", type: "tplo" })).toEqual(["tplo-2.7-standard"]);
  });

  it.each(["2.4 tplo", "TPLO 2,4", " tplo, 2.4mm ", "2.4 mm tp"])(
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
    expect(listMatchingIds({ query })).toEqual(["multiHole-2.4-6"]);
  });

  it.each(["multi-hole", "multi hole", "multihole"])("matches the spelling %j", (name) => {
    expect(listMatchingIds({ query: `3.5 ${name} 4` })).toEqual(["multiHole-3.5-4"]);
  });

  it("keeps matching while a size is half typed", () => {
    expect(listMatchingIds({ query: "broad 3." })).toEqual(["tplo-3.5-broad"]);
  });

  it("returns nothing when one term does not match", () => {
    expect(listMatchingIds({ query: "tplo titanium" })).toEqual([]);
  });
});
