import fc from "fast-check";
import { expect, it } from "vitest";

import { EditorDriver } from "../testing/editorDriver";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import { editedPlan } from "../testing/planArbitrary";
import { isPlanConsistent } from "./planIntegrity";

const { plan } = new EditorDriver()
  .draw("circularCut", [500, 500], [500, 700])
  .draw("line", [500, 600], [0, 0]);

it("accepts every plan that the editor makes", () => {
  fc.assert(fc.property(editedPlan, isPlanConsistent), PROPERTY_TEST_PARAMETERS);
});

it.each([
  ["a cut without a fragment", { fragments: [] }],
  [
    "a fragment that is its own parent",
    { fragments: [{ ...plan.fragments[0], parentId: plan.fragments[0].id }] },
  ],
  ["a point on a missing fragment", { annotations: plan.annotations.slice(1), fragments: [] }],
])("rejects %s", (_description, changes) => {
  expect(isPlanConsistent({ ...plan, ...changes })).toBe(false);
});
