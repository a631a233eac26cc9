import { FRACTURED_TIBIA } from "./fracturedTibia";
import { POSTOP_TIBIA } from "./postopTibia";
import { PREOP_TIBIA } from "./preopTibia";
import type { SyntheticRadiograph } from "./syntheticRadiograph";

export const SYNTHETIC_RADIOGRAPHS: readonly SyntheticRadiograph[] = [
  PREOP_TIBIA,
  POSTOP_TIBIA,
  FRACTURED_TIBIA,
];
