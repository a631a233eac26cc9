import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { computeDistance } from "../geometry/point";
import { measureTibialPlateauAngle } from "../procedures/tibialPlateauAngle";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import { computePerspectiveCorrection } from "./perspective";

const PHOTO = { widthPx: 3024, heightPx: 4032, focalLength35mm: 26 };
const FOCAL_LENGTH_PX = (26 / 43.27) * 5040;

// A 160 × 280 mm film, in mm from its centre, with a 25 mm ball and a tibia whose TPA is 26.0°.
const FILM_CORNERS = [
  [-80, -140],
  [80, -140],
  [80, 140],
  [-80, 140],
];
const BALL_EDGES = [
  [27.5, 35],
  [52.5, 35],
];
const LANDMARKS = [
  [-31.235, -85.48],
  [-8.765, -74.52],
  [-20, -80],
  [-20, 110],
];

/** Projects a point of the film, tilted about an axis in its plane, through a pinhole 260 mm away. */
function photographPoint([x, y], tiltDeg, axisDeg) {
  const [tiltRad, axisRad] = [tiltDeg, axisDeg].map((angleDeg) => (angleDeg * Math.PI) / 180);
  const offsetMm = y * Math.cos(axisRad) - x * Math.sin(axisRad);
  const shorteningMm = offsetMm * (1 - Math.cos(tiltRad));
  const scale = FOCAL_LENGTH_PX / (260 + offsetMm * Math.sin(tiltRad));
  return {
    x: 1512 + (x + shorteningMm * Math.sin(axisRad)) * scale,
    y: 2016 + (y - shorteningMm * Math.cos(axisRad)) * scale,
  };
}

const cornerError = fc.record({
  distancePx: fc.constantFrom(0, 1, 2),
  directionRad: fc.nat(62).map((tenths) => tenths / 10),
});

/** Maps a point of the film to the corrected image, with the corners touched up to 2 px out. */
const correction = fc
  .tuple(
    fc.integer({ min: 0, max: 20 }),
    fc.nat(359),
    fc.array(cornerError, { minLength: 4, maxLength: 4 }),
  )
  .map(([tiltDeg, axisDeg, errors]) => {
    const corners = FILM_CORNERS.map((corner, index) => {
      const { x, y } = photographPoint(corner, tiltDeg, axisDeg);
      const { distancePx, directionRad } = errors[index];
      return {
        x: x + distancePx * Math.cos(directionRad),
        y: y + distancePx * Math.sin(directionRad),
      };
    });
    const [a, b, c, d, e, f, g, h, i] = computePerspectiveCorrection({
      ...PHOTO,
      corners,
    }).homographyMatrix;
    return (filmPoint) => {
      const { x, y } = photographPoint(filmPoint, tiltDeg, axisDeg);
      return {
        x: (a * x + b * y + c) / (g * x + h * y + i),
        y: (d * x + e * y + f) / (g * x + h * y + i),
      };
    };
  });

describe("a photo tilted up to 20° in any direction", () => {
  it("gives the TPA within 0.5°", () => {
    fc.assert(
      fc.property(correction, (correctPoint) => {
        const [cranialPlateau, caudalPlateau, intercondylarEminence, talusCentre] =
          LANDMARKS.map(correctPoint);
        expect(
          measureTibialPlateauAngle({
            cranialPlateau,
            caudalPlateau,
            intercondylarEminence,
            talusCentre,
          }),
        ).toBeCloseTo(26, 0);
      }),
      PROPERTY_TEST_PARAMETERS,
    );
  });

  it("gives the 190 mm tibia within 0.5%, by the ball's scale", () => {
    fc.assert(
      fc.property(correction, (correctPoint) => {
        const mmPerPx = 25 / computeDistance(...BALL_EDGES.map(correctPoint));
        const lengthMm = computeDistance(...LANDMARKS.slice(2).map(correctPoint)) * mmPerPx;
        expect(Math.abs(lengthMm / 190 - 1)).toBeLessThan(0.005);
      }),
      PROPERTY_TEST_PARAMETERS,
    );
  });
});

it("refuses a corner that is 20 mm along the film's edge, when the focal length is known", () => {
  const corners = FILM_CORNERS.with(2, [60, 140]).map((corner) => photographPoint(corner, 15, 40));
  expect(computePerspectiveCorrection({ ...PHOTO, corners })).toBeNull();
});

function correctCorners(...positions) {
  return computePerspectiveCorrection({
    widthPx: 1000,
    heightPx: 1000,
    corners: positions.map(([x, y]) => ({ x, y })),
  });
}

it("only crops a rectangle that faces the camera", () => {
  expect(correctCorners([100, 200], [700, 200], [700, 600], [100, 600])).toEqual({
    homographyMatrix: [1, 0, -100, 0, 1, -200, 0, 0, 1].map((value) => expect.closeTo(value, 9)),
    widthPx: 600,
    heightPx: 400,
  });
});

it.each([
  [
    "crossed",
    [
      [0, 0],
      [900, 900],
      [900, 0],
      [0, 900],
    ],
  ],
  [
    "anticlockwise",
    [
      [0, 0],
      [0, 900],
      [900, 900],
      [900, 0],
    ],
  ],
  [
    "concave",
    [
      [0, 0],
      [900, 0],
      [200, 200],
      [0, 900],
    ],
  ],
  [
    "collinear",
    [
      [0, 0],
      [450, 0],
      [900, 0],
      [0, 900],
    ],
  ],
  [
    "coincident",
    [
      [0, 0],
      [0, 0],
      [900, 900],
      [0, 900],
    ],
  ],
  [
    "too few",
    [
      [0, 0],
      [900, 0],
      [900, 900],
    ],
  ],
])("refuses %s corners", (_description, positions) => {
  expect(correctCorners(...positions)).toBeNull();
});
