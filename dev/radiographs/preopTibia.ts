import { createBoneLayers, LANDMARKS_MM } from "./anatomy/bones";
import { createSoftTissueLayers } from "./anatomy/softTissues";
import { createSyntheticRadiograph } from "./syntheticRadiograph";

/** An intact tibia with a tibial plateau angle of 26°. */
export const PREOP_TIBIA = createSyntheticRadiograph({
  id: "tibia-preop",
  title: "Tibia, mediolateral",
  landmarksMm: LANDMARKS_MM,
  createLayers() {
    const { femur, tibia, fibula, tarsus } = createBoneLayers();
    return [...createSoftTissueLayers(), ...femur, ...tibia, fibula, ...tarsus];
  },
});
