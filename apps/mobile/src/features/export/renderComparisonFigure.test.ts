import { PNG } from "pngjs";

import { createFakeServices } from "../../../../../dev/testing/createFakeServices";
import { enableSkiaOffscreen } from "../../../../../dev/testing/enableSkiaOffscreen";
import { seedImage, seedProject } from "../../../../../dev/testing/seedProject";
import { renderComparisonFigure, type Comparison } from "./renderComparisonFigure";

/** Compares a gradient that is white at the bottom with its inverse. */
async function renderGradients(mode: Comparison["mode"], opacity: number) {
  const services = createFakeServices();
  const project = await seedProject(services);
  const preop = await seedImage(services, project.id);
  const postop = await seedImage(services, project.id, { phase: "postop", inverted: true });
  const comparison = { preop, postop, mode, opacity };
  const figure = await renderComparisonFigure(comparison, services.fileSystem, { longSidePx: 200 });
  return PNG.sync.read(Buffer.from(await services.fileSystem.readBytes(figure.radiographPath)));
}

function readLuminance({ width, height, data }: PNG, xFraction: number, yFraction: number) {
  return data[4 * (Math.round(yFraction * height) * width + Math.round(xFraction * width))];
}

beforeAll(() => {
  enableSkiaOffscreen();
  // `drawAsPicture` awaits the commit of its own React root, which `act` would defer.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

it("has the requested long side", async () => {
  expect((await renderGradients("sideBySide", 50)).width).toBe(200);
});

it("blends both images equally at 50%", async () => {
  expect(readLuminance(await renderGradients("overlay", 50), 0.5, 0.2)).toBeCloseTo(127.5, -0.5);
});

it("draws the postop image opaque and to the right when side by side", async () => {
  const png = await renderGradients("sideBySide", 0);

  expect(readLuminance(png, 0.25, 0.1)).toBeLessThan(40);
  expect(readLuminance(png, 0.75, 0.1)).toBeGreaterThan(215);
});
