import { describe, expect, it, vi } from "vitest";

import { computeDistance } from "../geometry/point";
import { createDiscSource } from "../testing/discSource";
import { searchBallMarker } from "./markerSearch";

describe("searchBallMarker", () => {
  it.each([60, 82, 200, 245, 600])(
    "measures a %i px ball from a tap near its rim",
    (diameterPx) => {
      const { source, centre } = createDiscSource({ diameterPx });
      const ball = searchBallMarker(source, { x: centre.x + diameterPx * 0.4, y: centre.y });
      expect(Math.abs((2 * ball!.radiusPx) / diameterPx - 1)).toBeLessThan(0.005);
    },
  );

  it("returns the centre in the source's pixels", () => {
    const { source, centre } = createDiscSource({ diameterPx: 60 });
    expect(computeDistance(searchBallMarker(source, centre)!.centre, centre)).toBeLessThan(0.1);
  });

  it("reads one 200 px square for a small ball", () => {
    const { source, centre } = createDiscSource({ diameterPx: 60 });
    const readRgba = vi.fn(source.readRgba);
    searchBallMarker({ ...source, readRgba }, centre);
    expect(readRgba.mock.calls).toMatchObject([[{ width: 200, height: 200 }]]);
  });

  it("finds nothing outside the image", () => {
    const { source } = createDiscSource({ diameterPx: 60 });
    expect(searchBallMarker(source, { x: -1, y: 100 })).toBeNull();
  });
});
