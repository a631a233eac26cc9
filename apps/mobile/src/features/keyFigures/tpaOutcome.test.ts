import { createUncutPlan, formatQuantity } from "@kerf/planning";

import {
  addCtwo,
  addPostopTpa,
  addPreopTpa,
  addTplo,
} from "../../../../../dev/testing/guidedPlans";
import { createTestPlan } from "../../../../../packages/planning/src/testing/fixtures";
import { listTpaOutcomeFigures } from "./tpaOutcome";

function formatOutcome(preop, postop = addPostopTpa()) {
  return listTpaOutcomeFigures(preop, postop).map(
    ({ caption, quantity }) => `${caption} ${formatQuantity(quantity)}`,
  );
}

it("gives the TPA before, planned and achieved", () => {
  expect(formatOutcome(addTplo())).toEqual([
    "TPA before 24.9°",
    "Planned TPA 5.0°",
    "Achieved TPA 5.7°",
  ]);
});

it("takes a CTWO that is shown open as closed", () => {
  expect(formatOutcome(createUncutPlan(addCtwo()))).toContain("Planned TPA 5.0°");
});

it("gives no planned TPA without a cut", () => {
  expect(formatOutcome(addPreopTpa())).toEqual(["TPA before 24.9°", "Achieved TPA 5.7°"]);
});

it("gives nothing without a postop TPA", () => {
  expect(formatOutcome(addTplo(), createTestPlan({ phase: "postop" }))).toEqual([]);
});

it("gives nothing for opposite limbs", () => {
  const postop = addPostopTpa(createTestPlan({ phase: "postop", limbSide: "right" }));

  expect(formatOutcome(addTplo(), postop)).toEqual([]);
});
