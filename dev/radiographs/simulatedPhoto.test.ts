import { describe, expect, it } from "vitest";
import { PREOP_TIBIA } from "./preopTibia";
import { simulatePhoto } from "./simulatedPhoto";
import { TILTED_PHOTO } from "./tiltedPhoto";

describe("simulatePhoto", () => {
  it("only magnifies and centres an untilted film", () => {
    const setup = { tiltDeg: 0, tiltDirectionDeg: 0, focalLength35mm: 26 };

    expect(simulatePhoto(PREOP_TIBIA, setup).corners[0]).toEqual({
      x: expect.closeTo(680),
      y: expect.closeTo(560),
    });
  });

  it("draws the marker's edge where it projects it", { timeout: 60_000 }, () => {
    const { luminance, widthPx } = TILTED_PHOTO.render();
    const readAtMarkerRadius = (radiusPx: number) => {
      const { centre } = PREOP_TIBIA.marker;
      const { x, y } = TILTED_PHOTO.projectPoint({ x: centre.x + radiusPx, y: centre.y });
      return luminance[Math.floor(y) * widthPx + Math.floor(x)];
    };

    expect(readAtMarkerRadius(98)).toBe(250);
    expect(readAtMarkerRadius(102)).toBeLessThan(20);
  });
});
