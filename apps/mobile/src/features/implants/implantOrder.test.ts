import { loadBundledCatalogue } from "@kerf/catalogue";

import { getDefaultType, listTypesForProcedure, sortImplants } from "./implantOrder";

const { implants } = loadBundledCatalogue();
const tploOrder = { recentImplantIds: [], types: listTypesForProcedure("TPLO"), usualSizes: [] };

it.each([
  ["TPLO", "tplo"],
  ["CTWO", "ctwo"],
  ["fracture", "all"],
  ["other", "all"],
] as const)("gives the procedure %s the default type %s", (procedure, expectedType) => {
  expect(getDefaultType(procedure)).toBe(expectedType);
});

it("lists the procedure's types first", () => {
  const types = listTypesForProcedure("arthrodesis");
  expect(sortImplants(implants, { ...tploOrder, types })[0].type).toBe("dorsalPancarpal");
});

it("lists the usual size first within a type", () => {
  expect(sortImplants(implants, { ...tploOrder, usualSizes: ["2.7"] })[0].id).toBe(
    "tplo-2.7-standard",
  );
});

it("lists recent implants first and ignores an id that left the catalogue", () => {
  const recentImplantIds = ["multiHole-2.4-6", "withdrawn", "tplo-3.5-broad"];
  const sortedIds = sortImplants(implants, { ...tploOrder, recentImplantIds }).map(({ id }) => id);
  expect(sortedIds.slice(0, 3)).toEqual(["multiHole-2.4-6", "tplo-3.5-broad", "tplo-2.0-standard"]);
});
