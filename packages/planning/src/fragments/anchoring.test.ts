import fc from "fast-check";
import { expect, it } from "vitest";

import { computeDistance } from "../geometry/point";
import { EditorDriver } from "../testing/editorDriver";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import { anchorPoint, resolvePoint } from "./anchoring";
import { getFragmentTree } from "./fragmentTree";
import { getRegion, isPointInRegion } from "./regions";

const coordinate = fc.integer({ min: 0, max: 1000 });
const position = fc.tuple(coordinate, coordinate);
const point = fc.record({ x: coordinate, y: coordinate });

/** A tree of up to four rotated circular cuts, which may overlap or nest. */
const tree = fc.array(fc.tuple(position, position, position), { maxLength: 4 }).map((cuts) => {
  const editor = new EditorDriver();
  for (const [centre, rimPoint, target] of cuts) {
    editor.draw("circularCut", centre, rimPoint);
    if (editor.state.selection !== null) editor.dragHandle("rotation", target);
  }
  return getFragmentTree(editor.plan.fragments);
});

it("anchors a point without moving it", () => {
  fc.assert(
    fc.property(tree, point, (fragmentTree, plannedPoint) => {
      const resolved = resolvePoint(fragmentTree, anchorPoint(fragmentTree, plannedPoint));
      expect(computeDistance(resolved, plannedPoint)).toBeLessThan(1e-8);
    }),
    PROPERTY_TEST_PARAMETERS,
  );
});

it("gives each pixel of the image to exactly one owner", () => {
  fc.assert(
    fc.property(tree, point, (fragmentTree, uncutPoint) => {
      const ownerIds = [null, ...fragmentTree.fragments.map(({ id }) => id)].filter((id) =>
        isPointInRegion(uncutPoint, getRegion(fragmentTree, id)),
      );
      expect(ownerIds).toHaveLength(1);
    }),
    PROPERTY_TEST_PARAMETERS,
  );
});
