import { scalePoint } from "@kerf/planning";
import type { TibialLandmarks } from "./anatomy/bones";
import {
  type CalibrationMarker,
  type LuminanceImage,
  MM_PER_PX,
  renderLayers,
} from "./rendering/detector";
import type { Layer } from "./rendering/layer";

export interface SyntheticRadiograph {
  id: string;
  title: string;
  mmPerPx: number;
  marker: CalibrationMarker;
  /** In image pixels. */
  landmarks: TibialLandmarks;
  /** Returns the same pixels on every call. */
  render(): LuminanceImage;
}

interface Scene {
  id: string;
  title: string;
  landmarksMm: TibialLandmarks;
  createLayers(): Layer[];
}

const MARKER: CalibrationMarker = { centre: { x: 960, y: 1400 }, diameterMm: 25 };

export function createSyntheticRadiograph(scene: Scene): SyntheticRadiograph {
  const convertLandmarkToPx = (name: keyof TibialLandmarks) =>
    scalePoint(scene.landmarksMm[name], 1 / MM_PER_PX);
  return {
    id: scene.id,
    title: scene.title,
    mmPerPx: MM_PER_PX,
    marker: MARKER,
    landmarks: {
      cranialPlateau: convertLandmarkToPx("cranialPlateau"),
      caudalPlateau: convertLandmarkToPx("caudalPlateau"),
      intercondylarEminence: convertLandmarkToPx("intercondylarEminence"),
      talusCentre: convertLandmarkToPx("talusCentre"),
      patellarTendonInsertion: convertLandmarkToPx("patellarTendonInsertion"),
    },
    render: () => renderLayers(scene.createLayers(), MARKER),
  };
}
