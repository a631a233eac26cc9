import type translation from "../../../i18n/en.json";
import type { BoneDrawingProps } from "../drawings/BoneDrawing";

type TibialLandmark = keyof typeof translation.guides.landmark;

const PLATEAU_PATH = "M18 10L56 29";
const CREST_PATH = "M11.3 17L14.6 45";
const SAW_PATH = "M16.5 13A19.5 19.5 0 0 0 51 27.5";
const PROXIMAL_CUT_PATH = "M13.2 37L38.5 42";
const WEDGE_PATH = `${PROXIMAL_CUT_PATH}L18 49`;

export const LANDMARK_DRAWINGS: Record<TibialLandmark, BoneDrawingProps> = {
  cranialPlateau: { bone: "proximalTibia", mark: { x: 26, y: 14 }, linePath: PLATEAU_PATH },
  caudalPlateau: { bone: "proximalTibia", mark: { x: 48, y: 25 }, linePath: PLATEAU_PATH },
  intercondylarEminence: {
    bone: "proximalTibia",
    mark: { x: 36, y: 15.5 },
    linePath: "M36 15.5L31 64",
  },
  talusCentre: { bone: "wholeTibia", mark: { x: 31, y: 53.5 }, linePath: "M34 6L31 53.5" },
  tendonInsertion: { bone: "proximalTibia", mark: { x: 12, y: 24 } },
  crestPoint: { bone: "proximalTibia", mark: { x: 13.8, y: 38.5 }, linePath: CREST_PATH },
  cranialExit: { bone: "proximalTibia", mark: { x: 16.8, y: 18.2 }, cutPath: SAW_PATH },
  caudalExit: { bone: "proximalTibia", mark: { x: 47, y: 31.5 }, cutPath: SAW_PATH },
  wedgeApex: { bone: "proximalTibia", mark: { x: 38.5, y: 42 }, cutPath: WEDGE_PATH },
  proximalCutEnd: { bone: "proximalTibia", mark: { x: 13.2, y: 37 }, cutPath: WEDGE_PATH },
  cranialCortexPoint: { bone: "proximalTibia", mark: { x: 18, y: 49 }, cutPath: WEDGE_PATH },
};

export function isTibialLandmark(name: string): name is TibialLandmark {
  return name in LANDMARK_DRAWINGS;
}
