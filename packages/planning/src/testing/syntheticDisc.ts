import type { Point } from "../geometry/point";
import type { LuminanceImage } from "../scale/luminanceImage";
import { createRandom } from "./random";

interface DiscOptions {
  diameterPx: number;
  blurSigmaPx?: number;
  noiseSigma?: number;
  isInverted?: boolean;
  hasStalk?: boolean;
  /** The width over the height. */
  aspectRatio?: number;
}

const CONTRAST = 150;

/** A logistic curve is within 1% of the Gaussian edge profile. */
function computeCoverage(signedDistancePx: number, sigmaPx: number): number {
  return 1 / (1 + Math.exp((1.702 * signedDistancePx) / sigmaPx));
}

/** Draws a disc off the pixel grid, on a sloping background, with seeded noise. */
export function drawDisc({
  diameterPx,
  blurSigmaPx = 1,
  noiseSigma = 0,
  isInverted = false,
  hasStalk = false,
  aspectRatio = 1,
}: DiscOptions): { image: LuminanceImage; centre: Point } {
  const sidePx = Math.round(diameterPx * 1.3 + 40);
  const centre = { x: sidePx / 2 + 0.3, y: sidePx / 2 - 0.2 };
  const random = createRandom(1);
  const drawUniform = () => random.drawNumber(0, 1);

  const pixels = new Uint8ClampedArray(sidePx ** 2);
  for (let index = 0; index < pixels.length; index++) {
    const x = (index % sidePx) + 0.5 - centre.x;
    const y = Math.floor(index / sidePx) + 0.5 - centre.y;
    const discDistancePx = Math.hypot(x / aspectRatio, y) - diameterPx / 2;
    const stalkDistancePx = hasStalk && y > 0 ? Math.abs(x) - diameterPx / 10 : Infinity;
    const coverage = computeCoverage(Math.min(discDistancePx, stalkDistancePx), blurSigmaPx);
    const noise =
      noiseSigma * Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
    const value = 55 + (20 * x) / sidePx + CONTRAST * coverage + noise;
    pixels[index] = isInverted ? 255 - value : value;
  }
  return {
    image: { luminance: new Uint8Array(pixels), widthPx: sidePx, heightPx: sidePx },
    centre,
  };
}
