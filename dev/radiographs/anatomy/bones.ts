// A large dog's hindlimb in mediolateral projection, cranial to the left. Coordinates are in mm.
import type { Point } from "@kerf/planning";
import { type Bone, createBoneLayer } from "../rendering/boneLayer";
import type { Layer } from "../rendering/layer";

export interface TibialLandmarks {
  cranialPlateau: Point;
  caudalPlateau: Point;
  intercondylarEminence: Point;
  talusCentre: Point;
  patellarTendonInsertion: Point;
}

/** The four proximal landmarks are control points of the tibia's outline. */
export const LANDMARKS_MM: TibialLandmarks = {
  cranialPlateau: { x: 50.5, y: 65.25 },
  caudalPlateau: { x: 71.25, y: 77.45 },
  intercondylarEminence: { x: 62, y: 70 },
  talusCentre: { x: 48, y: 250 },
  patellarTendonInsertion: { x: 31, y: 78 },
};

const TIBIA: Bone[] = [
  {
    outline: `50.5,65.25 54.5,66.4 58.5,68.8 62,70 64.5,72.8 68.5,75.2 71.25,77.45 71.2,80.5 68,84
      63.5,89 60.5,97 58.3,110 56.6,130 55.5,155 54.6,185 54,215 54.4,232 56,241 56.3,246.5
      54.6,247.6 51.8,244.4 47.8,243.2 43.8,244.4 40.8,245.8 39.3,242.5 41,234 42.3,215 43,185
      42.8,158 40.8,136 37.2,118 33.2,105 31.6,97 31.4,87 30.6,81 31,78 34.5,74 39,69 44.5,66`,
    radiusMm: 6.2,
    shaft: { start: { x: 48, y: 88 }, end: { x: 48, y: 250 }, cortexMm: 2.4 },
  },
  // Condyles, which overhang the shaft caudally.
  {
    outline: `50.5,65.5 56,67.8 63,72.3 68.5,75.4 71,77.6 70.6,80.6 67.6,84 63.2,89 59.8,97 55,108
      48,106 44,85 45,70`,
    radiusMm: 2.6,
    fade: { start: { x: 68, y: 84 }, end: { x: 49, y: 86 } },
  },
  // Subchondral bone of the medial plateau.
  {
    outline: "50.5,65.4 56,67.8 63,72.2 71,77.5 66,82 56,77 49,70",
    radiusMm: 2.2,
    fade: { start: { x: 61, y: 71 }, end: { x: 58.6, y: 75.2 } },
  },
  // Medial malleolus.
  {
    outline: "41.5,236 47,234 54,236 54.5,245 49,250.5 44.5,249.5 40.8,244.5",
    radiusMm: 2,
    fade: { start: { x: 48, y: 246 }, end: { x: 48, y: 236 } },
  },
];

const FIBULA: Bone = {
  outline: `65.5,84.5 69,82 71.6,85 69.2,93 66,108 62,130 57.5,155 54,190 52.2,225 53,243 51.8,250
    48.5,250 48,240 49.2,222 51,190 54.2,155 58.8,129 62.4,107 64.2,93`,
  radiusMm: 2.2,
  shaft: { start: { x: 68, y: 70 }, end: { x: 50, y: 262 }, cortexMm: 0.75 },
};

const FEMUR: Bone[] = [
  {
    outline: `63,68.3 57.5,64.5 54.8,57 55.5,48.5 60,41 68,36 78,34.3 92,33.5 115,31.5 140,31 170,33
      172,40 170,47 140,44.8 115,45 97,47.5 85,51.5 77.5,56.5 76.3,62 73.5,66.8 68.5,69`,
    radiusMm: 7,
    shaft: { start: { x: 72, y: 44 }, end: { x: 220, y: 34 }, cortexMm: 2.1 },
  },
  // The second condyle, nearly superimposed.
  {
    outline: "64,67.2 58.8,63.4 56.2,56.5 57.5,47 68,44 77,49 77.4,55.5 77.3,61 74.6,66 69.4,68.2",
    radiusMm: 3,
    fade: { start: { x: 66, y: 66 }, end: { x: 66, y: 47 } },
  },
  // Roof of the intercondylar fossa.
  {
    outline: "57,57.5 61,56.6 65,57.4 69,55.4 74,55 80,52.6 76,50.5 66,52 59,53",
    radiusMm: 1.5,
    fade: { start: { x: 66, y: 57.5 }, end: { x: 65.3, y: 52.5 } },
  },
  // Patella.
  {
    outline: "51.4,44.6 52.2,38.4 57,33 63.6,30.4 67.8,33.2 63,36.8 57.6,41.8 53.6,47",
    radiusMm: 7,
  },
  // Fabellae.
  { outline: "78.6,59.5 81,56.8 85,57.5 86.3,61 83.5,63.6 79.8,63", radiusMm: 3.2 },
  { outline: "78.2,60.6 80.4,57.6 84.6,59 84.8,63.4 80.2,64.8", radiusMm: 1.4 },
];

const TARSUS: Bone[] = [
  // Trochlea of the talus: a circle about the talusCentre landmark.
  {
    outline: "48,244 52.24,245.76 54,250 52.24,254.24 48,256 43.76,254.24 42,250 43.76,245.76",
    radiusMm: 4.5,
  },
  // Body and head of the talus.
  {
    outline: "48,247.5 50.5,252 46,257 38,257.5 31.5,257.8 29.8,253.5 31.5,248.8 36,249.4 42,249",
    radiusMm: 5.6,
    fade: { start: { x: 38, y: 253 }, end: { x: 54, y: 251 } },
  },
  // Calcaneus.
  {
    outline: `31,257 39,255.6 46,253 53,251.5 60,254.3 66.5,256 70.5,255.6 72.4,260 71,265.5
      66,267.4 56,265.6 44,265.4 33,264.8 30.2,262.5`,
    radiusMm: 6,
    shaft: { start: { x: 22, y: 258 }, end: { x: 76, y: 262 }, cortexMm: 1.3 },
  },
  // Central, third and fourth tarsal bones.
  {
    outline: "23.4,248.6 26.5,248.8 29.8,248.2 28.9,253.5 29.4,258.4 26,259 23,258 23.6,253.5",
    radiusMm: 6,
  },
  { outline: "15.2,249 19,249.5 22.8,248.8 23.2,253.5 22.6,258 15.2,258.4 15,253.5", radiusMm: 6 },
  {
    outline: "16,255.5 22,255 28.6,256 29.3,262.5 26,265 21,263.6 16,264 15.3,260",
    radiusMm: 3.4,
    fade: { start: { x: 22, y: 262 }, end: { x: 22, y: 254 } },
  },
  // Metatarsals.
  {
    outline: "14.4,249 14.6,253.5 14,258 6,256.6 -10,256 -40,256 -42,253 -40,250 -10,250 6,249.6",
    radiusMm: 3.2,
    shaft: { start: { x: 28, y: 253 }, end: { x: -80, y: 253 }, cortexMm: 1.4 },
  },
  {
    outline:
      "14.3,254 14.4,259 13.4,263.6 6,262 -10,261 -40,262 -42,259 -40,255.5 -10,254.6 6,254.4",
    radiusMm: 3.2,
    shaft: { start: { x: 28, y: 258 }, end: { x: -80, y: 258 }, cortexMm: 1.4 },
  },
];

interface BoneLayers {
  femur: Layer[];
  tibia: Layer[];
  fibula: Layer;
  tarsus: Layer[];
}

export function createBoneLayers(): BoneLayers {
  return {
    femur: FEMUR.map(createBoneLayer),
    tibia: TIBIA.map(createBoneLayer),
    fibula: createBoneLayer(FIBULA),
    tarsus: TARSUS.map(createBoneLayer),
  };
}
