import fc from "fast-check";

import { convertImageToScreen } from "../canvas/viewport";
import { computeFigureLayout } from "./figureLayout";

it.each([
  { name: "portrait", maxX: 2000, maxY: 3000, expectedSize: { width: 450, height: 675 } },
  { name: "very narrow", maxX: 20, maxY: 4096, expectedSize: { width: 450, height: 675 } },
  { name: "very wide", maxX: 4096, maxY: 20, expectedSize: { width: 800, height: 225 } },
  { name: "tiny", maxX: 1, maxY: 1, expectedSize: { width: 675, height: 675 } },
])("fills the export's long side with a $name image", ({ maxX, maxY, expectedSize }) => {
  expect(computeFigureLayout({ minX: 0, minY: 0, maxX, maxY }, true).size).toEqual(expectedSize);
});

it("keeps any extent clear of the figure's edges and of the scale bar", () => {
  const offset = fc.integer({ min: -5000, max: 0 });
  const length = fc.integer({ min: 1, max: 10_000 });
  const property = fc.property(offset, offset, length, length, (minX, minY, width, height) => {
    const extent = { minX, minY, maxX: minX + width, maxY: minY + height };
    const { size, viewport } = computeFigureLayout(extent, true);
    const topLeft = convertImageToScreen({ x: minX, y: minY }, viewport);
    const bottomRight = convertImageToScreen({ x: extent.maxX, y: extent.maxY }, viewport);

    expect(Math.min(topLeft.x, topLeft.y, size.width - bottomRight.x)).toBeGreaterThan(19);
    expect(size.height - bottomRight.y).toBeGreaterThan(39);
  });

  fc.assert(property, { seed: 1 });
});
