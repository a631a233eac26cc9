import { computeDistance, type Point } from "@kerf/planning";
import { createDistanceField } from "./distanceField";
import { computeSmoothstep, interpolateLinearly } from "./interpolation";
import { computePathLengthMm, type Fade, fadeLayer, type Layer } from "./layer";
import { sampleValueNoise } from "./noise";
import { parsePoints, smoothOutline } from "./outline";

/** The diaphysis: the cortex thickens from `start` and thins again towards `end`. */
interface Shaft {
  start: Point;
  end: Point;
  cortexMm: number;
}

export interface Bone {
  /** Control points in mm, as "x,y x,y". */
  outline: string;
  /** Half of the bone's thickness along the beam. */
  radiusMm: number;
  shaft?: Shaft;
  fade?: Fade;
}

const CELL_SIZE_MM = 0.6;
const METAPHYSIS_LENGTH_MM = 36;
const EPIPHYSEAL_CORTEX_MM = 0.55;
const CORTEX_ATTENUATION_PER_MM = 0.125;
const CANCELLOUS_ATTENUATION_PER_MM = 0.041;
const MARROW_ATTENUATION_PER_MM = 0.003;

/** Models a bone as a cortical shell, filled with trabeculae at its ends and marrow in its shaft. */
export function createBoneLayer({ outline, radiusMm, shaft, fade }: Bone): Layer {
  const field = createDistanceField(smoothOutline(parsePoints(outline)), CELL_SIZE_MM);
  const origin = shaft?.start ?? { x: 0, y: 0 };
  const shaftLengthMm = shaft ? computeDistance(shaft.start, shaft.end) : 0;
  const axis = shaft
    ? { x: (shaft.end.x - origin.x) / shaftLengthMm, y: (shaft.end.y - origin.y) / shaftLengthMm }
    : { x: 0.96, y: 0.28 };

  function sampleAttenuation(x: number, y: number): number {
    const depthMm = field.sampleDepth(x, y);
    if (depthMm <= 0) return 0;
    const axialMm = (x - origin.x) * axis.x + (y - origin.y) * axis.y;
    const transverseMm = (y - origin.y) * axis.x - (x - origin.x) * axis.y;
    const distanceFromEndMm = Math.min(axialMm, shaftLengthMm - axialMm);
    const shaftWeight = computeSmoothstep(0, METAPHYSIS_LENGTH_MM, distanceFromEndMm);
    const cortexMm =
      interpolateLinearly(EPIPHYSEAL_CORTEX_MM, shaft?.cortexMm ?? 0, shaftWeight) *
      (1 + 0.1 * sampleValueNoise(axialMm / 7, transverseMm / 1.2));
    const totalPathMm = computePathLengthMm(depthMm, radiusMm);
    const innerPathMm = computePathLengthMm(depthMm - cortexMm, radiusMm - cortexMm);
    const texture = sampleTrabeculae(axialMm, transverseMm);
    const innerAttenuationPerMm = interpolateLinearly(
      CANCELLOUS_ATTENUATION_PER_MM * (1 + 0.36 * texture),
      MARROW_ATTENUATION_PER_MM * (1 + texture),
      shaftWeight,
    );
    return (
      (totalPathMm - innerPathMm) * CORTEX_ATTENUATION_PER_MM + innerPathMm * innerAttenuationPerMm
    );
  }

  const layer = { bounds: field.bounds, sampleAttenuation };
  return fade ? fadeLayer(layer, fade) : layer;
}

/** Returns two crossing families of struts along the bone's axis, over a coarser mottle. */
function sampleTrabeculae(axialMm: number, transverseMm: number): number {
  const mottle = sampleValueNoise(axialMm / 6, transverseMm / 3.5);
  const warpedMm = transverseMm + 0.5 * mottle;
  return (
    0.3 * mottle +
    0.45 * sampleValueNoise(axialMm / 1.7, (warpedMm + 0.25 * axialMm) / 0.34) +
    0.35 * sampleValueNoise(axialMm / 1.1, (warpedMm - 0.35 * axialMm) / 0.3) +
    0.35 * sampleValueNoise(axialMm / 0.36, warpedMm / 0.45)
  );
}
