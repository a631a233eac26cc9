import type { Point } from "@kerf/planning";
import { createDistanceField } from "./distanceField";
import { computeSmoothstep } from "./interpolation";
import { type Fade, fadeLayer, type Layer } from "./layer";
import { sampleValueNoise } from "./noise";
import { smoothOutline } from "./outline";

export interface SoftTissue {
  /** Control points in mm. */
  outline: readonly Point[];
  /** Attenuation at full thickness. Negative for fat, which displaces denser tissue. */
  attenuation: number;
  /** Distance inside the outline at which the tissue reaches full thickness. */
  taperMm: number;
  fade?: Fade;
}

const CELL_SIZE_MM = 1.5;

export function createSoftTissueLayer({ outline, attenuation, taperMm, fade }: SoftTissue): Layer {
  const field = createDistanceField(smoothOutline(outline), CELL_SIZE_MM);

  function sampleAttenuation(x: number, y: number): number {
    const depthMm = field.sampleDepth(x, y);
    if (depthMm <= 0) return 0;
    const fraction = Math.min(1, depthMm / taperMm);
    const thickness = 0.05 * computeSmoothstep(0, 1.5, depthMm) + 0.95 * fraction * (2 - fraction);
    const fibres = sampleValueNoise((x + 0.3 * y) / 4, (y - 0.3 * x) / 19);
    return attenuation * thickness * (1 + 0.02 * fibres);
  }

  const layer = { bounds: field.bounds, sampleAttenuation };
  return fade ? fadeLayer(layer, fade) : layer;
}
