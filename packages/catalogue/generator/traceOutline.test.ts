import { getBoundsD } from "clipper2-ts";
import { describe, expect, it } from "vitest";

import { createDisc, mergeShapes } from "./shapes";
import { traceOutline } from "./traceOutline";

describe("traceOutline", () => {
  it("keeps the bounding box of the shape", () => {
    const outline = traceOutline(createDisc({ centre: { x: 0, y: 0 }, radiusMm: 5 }));
    expect(getBoundsD(outline)).toEqual({ left: -5, right: 5, top: -5, bottom: 5 });
  });

  it("rejects a shape with disconnected parts", () => {
    const discs = [0, 20].map((y) => createDisc({ centre: { x: 0, y }, radiusMm: 5 }));
    expect(() => traceOutline(mergeShapes(discs))).toThrow("exactly 1 boundary, received 2");
  });
});
