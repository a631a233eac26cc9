import {
  composeMatrices,
  createRotationMatrix,
  createTranslationMatrix,
  type Point,
  transformPoint,
} from "@kerf/planning";
import { createBoneLayers, LANDMARKS_MM } from "./anatomy/bones";
import { createSoftTissueLayers } from "./anatomy/softTissues";
import { computeSmoothstep, interpolateLinearly } from "./rendering/interpolation";
import { type Layer, maskLayer, transformLayer } from "./rendering/layer";
import { sampleValueNoise } from "./rendering/noise";
import { createSyntheticRadiograph } from "./syntheticRadiograph";

/** Where the two fracture lines that bound the butterfly fragment meet, in mm. */
const FRACTURE_APEX: Point = { x: 51, y: 165 };
const FRACTURE_SLOPE = 1.5;
/** Farther from a fracture line than this, its noise cannot change the side that a point is on. */
const IRREGULAR_ZONE_MM = 2;
const LIMB_CENTRE_X_MM = 70;
const SWELLING_FRACTION = 0.14;
const DISTAL_DISPLACEMENT = composeMatrices(
  createRotationMatrix(-10, FRACTURE_APEX),
  createTranslationMatrix({ x: 6.5, y: -6 }),
);
const BUTTERFLY_DISPLACEMENT = composeMatrices(
  createRotationMatrix(9, FRACTURE_APEX),
  createTranslationMatrix({ x: -2.5, y: 2.5 }),
);

/** Returns the distance distal to an irregular line through the apex, negative proximal to it. */
function sampleDistalOffset(x: number, y: number, slope: number): number {
  const offsetMm = y - FRACTURE_APEX.y - slope * (x - FRACTURE_APEX.x);
  if (Math.abs(offsetMm) > IRREGULAR_ZONE_MM) return offsetMm;
  return offsetMm - 1.3 * sampleValueNoise(x / 2, slope) - 0.4 * sampleValueNoise(x / 0.6, 0);
}

function applyFracture(layer: Layer): Layer[] {
  const sampleMainOffset = (x: number, y: number) => sampleDistalOffset(x, y, FRACTURE_SLOPE);
  const sampleBranchOffset = (x: number, y: number) => sampleDistalOffset(x, y, -FRACTURE_SLOPE);
  const proximal = maskLayer(layer, (x, y) => -sampleMainOffset(x, y));
  const remainder = maskLayer(layer, sampleMainOffset);
  const butterfly = maskLayer(remainder, (x, y) => -sampleBranchOffset(x, y));
  const distal = maskLayer(remainder, sampleBranchOffset);
  return [
    proximal,
    transformLayer(butterfly, BUTTERFLY_DISPLACEMENT),
    transformLayer(distal, DISTAL_DISPLACEMENT),
  ];
}

function displaceSoftTissuePoint(point: Point): Point {
  const displaced = transformPoint(DISTAL_DISPLACEMENT, point);
  const weight = computeSmoothstep(FRACTURE_APEX.y - 25, FRACTURE_APEX.y + 55, point.y);
  const swelling =
    SWELLING_FRACTION * (1 - computeSmoothstep(0, 60, Math.abs(point.y - FRACTURE_APEX.y)));
  return {
    x: interpolateLinearly(point.x, displaced.x, weight) + swelling * (point.x - LIMB_CENTRE_X_MM),
    y: interpolateLinearly(point.y, displaced.y, weight),
  };
}

/** A displaced mid-shaft fracture of the tibia and fibula, with a cranial butterfly fragment. */
export const FRACTURED_TIBIA = createSyntheticRadiograph({
  id: "tibia-fracture",
  title: "Tibial shaft fracture",
  landmarksMm: {
    ...LANDMARKS_MM,
    talusCentre: transformPoint(DISTAL_DISPLACEMENT, LANDMARKS_MM.talusCentre),
  },
  createLayers() {
    const { femur, tibia, fibula, tarsus } = createBoneLayers();
    return [
      ...createSoftTissueLayers(displaceSoftTissuePoint),
      ...femur,
      ...[...tibia, fibula].flatMap(applyFracture),
      ...tarsus.map((layer) => transformLayer(layer, DISTAL_DISPLACEMENT)),
    ];
  },
});
