import { EditorDriver } from "../../../../../packages/planning/src/testing/editorDriver";
import { createTestPlan, TEST_PLATE } from "../../../../../packages/planning/src/testing/fixtures";
import { findCloseUpExtent } from "./closeUpExtent";

function placePlate(mmPerPx: number) {
  const driver = new EditorDriver(createTestPlan({ mmPerPx }));
  return driver.dispatch({ type: "placeImplant", implant: TEST_PLATE, centre: { x: 500, y: 400 } })
    .plan;
}

it("returns a square with a margin around a small plate", () => {
  expect(findCloseUpExtent(placePlate(0.25))).toEqual({
    minX: 350,
    minY: 250,
    maxX: 650,
    maxY: 550,
  });
});

it("returns null for a plate that spans half the image", () => {
  expect(findCloseUpExtent(placePlate(0.1))).toBeNull();
});

it("returns null for a plan with only measurements", () => {
  const { plan } = new EditorDriver().draw("line", [100, 100], [200, 100]);

  expect(findCloseUpExtent(plan)).toBeNull();
});
