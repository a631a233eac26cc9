import { formatQuantity } from "@kerf/planning";

import {
  addCtwo,
  addDeformity,
  addPostopTpa,
  addPreopTpa,
  addTplo,
  startTplo,
} from "../../../../../dev/testing/guidedPlans";
import { planTwoGuides } from "../../../../../packages/planning/src/testing/tibialPlans";
import { summarisePlan } from "./summarisePlan";

const DOG = { species: "dog", bodyWeightKg: 22, limbSide: "left" } as const;

function formatFigures(figures) {
  return figures.map(({ caption, quantity }) => `${caption} ${formatQuantity(quantity)}`);
}

function changeScale(plan, mmPerPx) {
  return { ...plan, image: { ...plan.image, mmPerPx } };
}

it.each([
  ["a TPA", addPreopTpa, ["TPA 24.9°"]],
  ["a TPLO", addTplo, ["TPA 24.9°", "Blade 18.0 mm", "Chord 6.2 mm", "Planned TPA 5.0°"]],
  ["a CTWO", addCtwo, ["TPA 24.9°", "Wedge 24.4°", "Base 10.6 mm", "Planned TPA 5.0°"]],
])("gives the figures of %s once", (_, createPlan, expectedFigures) => {
  const summaries = summarisePlan(createPlan(), DOG);

  expect(summaries.map(({ figures }) => formatFigures(figures))).toEqual([expectedFigures]);
});

it("names a deformity and its wedge", () => {
  expect(summarisePlan(addDeformity(), DOG)[0].description).toBe(
    "14.0° varus, lateral closing wedge",
  );
});

it("gives no summary of a postop image", () => {
  expect(summarisePlan(addPostopTpa(), DOG)).toEqual([]);
});

it("withholds D2, D3 and the safe point until the exits are confirmed", () => {
  expect(formatFigures(summarisePlan(startTplo(), DOG)[0].details)).toEqual([
    "Rotation 19.9°",
    "D1 12.9 mm",
  ]);
});

it("warns of an unfinished guide", () => {
  expect(summarisePlan(startTplo(), DOG)[0].warnings).toEqual([
    "This guide has not been finished.",
  ]);
});

it("warns of a plan on the opposite limb", () => {
  expect(summarisePlan(addTplo(), { ...DOG, limbSide: "right" })[0].warnings).toEqual([
    "This image is of the opposite limb to the project’s.",
  ]);
});

it("warns of an overridden rotation", () => {
  const plan = addTplo();
  const fragments = plan.fragments.map((fragment) => ({ ...fragment, rotDeg: -10 }));

  expect(summarisePlan({ ...plan, fragments }, DOG)[0].warnings).toEqual([
    "This plan misses its target TPA of 5.0°.",
  ]);
});

it.each([
  ["dog", [expect.stringContaining("under 10 mm")]],
  ["cat", []],
] as const)("judges a D1 of 7.4 mm by the limit for a %s", (species, expectedWarnings) => {
  const [{ warnings }] = summarisePlan(changeScale(addTplo(), 0.08), { ...DOG, species });

  expect(warnings).toEqual(expectedWarnings);
});

it("says on both sheets that a TPLO and a CTWO go together", () => {
  const { plan } = planTwoGuides("tplo", "ctwo");
  const expectedWarnings = expect.arrayContaining([
    "The planned TPA needs both cuts: the TPLO and the CTWO.",
  ]);
  expect(summarisePlan(plan, DOG).map(({ warnings }) => warnings)).toEqual([
    expectedWarnings,
    expectedWarnings,
  ]);
});
