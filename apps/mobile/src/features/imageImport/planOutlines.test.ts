import { EditorDriver } from "../../../../../packages/planning/src/testing/editorDriver";
import { createTestPlan } from "../../../../../packages/planning/src/testing/fixtures";
import { buildPlanOutlines } from "./planOutlines";

it("puts a line on its anatomy in the mirrored, uncropped source", () => {
  const croppedPlan = createTestPlan({
    sourceWidthPx: 1000,
    sourceHeightPx: 800,
    cropRect: { x: 200, y: 100, w: 500, h: 400 },
    widthPx: 500,
    heightPx: 400,
  });
  const { plan } = new EditorDriver(croppedPlan).draw("line", [50, 50], [150, 50]);

  const [item] = buildPlanOutlines(plan, { mirrored: true, rotationDeg: 0 });

  expect(item.shapes[0].primitives[0].points).toMatchObject([
    { x: 750, y: 150 },
    { x: 650, y: 150 },
  ]);
});
