import { createRotationMatrix, transformPoint } from "@kerf/planning";
import { createBoneLayers, LANDMARKS_MM } from "./anatomy/bones";
import { createSoftTissueLayers } from "./anatomy/softTissues";
import { createTploPlateLayer } from "./anatomy/tploPlate";
import { type Layer, maskLayer, transformLayer } from "./rendering/layer";
import { createSyntheticRadiograph } from "./syntheticRadiograph";

const SAW_CENTRE = LANDMARKS_MM.intercondylarEminence;
const SAW_RADIUS_MM = 21;
const OSTEOTOMY_GAP_MM = 0.35;
/** Anticlockwise, which moves the segment's cranial edge distally. */
const SEGMENT_ROTATION = createRotationMatrix(-21, SAW_CENTRE);

function sampleSegmentDepth(x: number, y: number): number {
  return SAW_RADIUS_MM - Math.sqrt((x - SAW_CENTRE.x) ** 2 + (y - SAW_CENTRE.y) ** 2);
}

function applyOsteotomy(layer: Layer): Layer[] {
  return [
    transformLayer(maskLayer(layer, sampleSegmentDepth), SEGMENT_ROTATION),
    maskLayer(layer, (x, y) => -sampleSegmentDepth(x, y) - OSTEOTOMY_GAP_MM),
  ];
}

/** The preoperative tibia after a TPLO that leaves a tibial plateau angle of 5°. */
export const POSTOP_TIBIA = createSyntheticRadiograph({
  id: "tibia-postop",
  title: "Tibia after TPLO",
  landmarksMm: {
    ...LANDMARKS_MM,
    cranialPlateau: transformPoint(SEGMENT_ROTATION, LANDMARKS_MM.cranialPlateau),
    caudalPlateau: transformPoint(SEGMENT_ROTATION, LANDMARKS_MM.caudalPlateau),
  },
  createLayers() {
    const { femur, tibia, fibula, tarsus } = createBoneLayers();
    return [
      ...createSoftTissueLayers(),
      ...femur,
      ...tibia.flatMap(applyOsteotomy),
      fibula,
      ...tarsus,
      createTploPlateLayer(),
    ];
  },
});
