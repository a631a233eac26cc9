// Coordinates are in mm, in the frame of bones.ts.
import type { Point } from "@kerf/planning";
import type { Layer } from "../rendering/layer";
import { parsePoints } from "../rendering/outline";
import { createSoftTissueLayer } from "../rendering/softTissueLayer";

const SOFT_TISSUES = [
  // Skin.
  {
    outline: `190,-25 150,-3 120,9 92,18.5 70,24 57,27.5 48,36 39,54 30,69 26.8,80 27,100 27.5,125
      30,152 34.5,182 36,210 33.5,230 26,241 12,244.5 -15,245.5 -50,246 -54,257 -50,268 -10,268
      20,270 48,270.5 66,272 75,269 78,259 77.5,240 78,215 82,188 91,162 102,143 114,135 134,135
      160,138 195,138 205,60`,
    attenuation: 0.24,
    taperMm: 5,
  },
  // Quadriceps.
  {
    outline: "66,30 90,22 120,12 150,0 190,-18 200,30 170,48 125,46 95,42 76,37",
    attenuation: 0.3,
    taperMm: 17,
  },
  // Hamstrings.
  {
    outline: "74,72 84,52 105,42 140,38 200,35 205,90 195,133 160,133 130,129 106,126 90,110 78,92",
    attenuation: 0.42,
    taperMm: 44,
  },
  // Gastrocnemius.
  {
    outline: `76,60 88,58 99,76 104,104 101,134 89,160 79,186 73,222 66,186 57,160 55,125 60,96
      70,78`,
    attenuation: 0.25,
    taperMm: 19,
    fade: { start: { x: 80, y: 135 }, end: { x: 85, y: 40 } },
  },
  // Cranial tibial and digital flexor muscles.
  {
    outline: "50,72 66,80 70,120 66,165 60,205 55,236 42,236 38.5,205 35,175 30.5,145 30,115 36,88",
    attenuation: 0.12,
    taperMm: 12,
  },
  // Common calcanean tendon, and the fat cranial to it.
  {
    outline: "68,165 85,165 77.5,205 74.6,230 74.6,256 69,256 68.6,230 69,203",
    attenuation: 0.1,
    taperMm: 3,
    fade: { start: { x: 74, y: 215 }, end: { x: 76, y: 170 } },
  },
  {
    outline: "64,192 68,205 68.5,230 68,251 61,250 57.5,238 57.5,215",
    attenuation: -0.11,
    taperMm: 5,
    fade: { start: { x: 63, y: 232 }, end: { x: 63, y: 190 } },
  },
  // Patellar tendon, and the infrapatellar fat pad.
  {
    outline: "50,41 53,46 44,59 35.5,74 31,78 32,70 41,55",
    attenuation: 0.05,
    taperMm: 2,
  },
  { outline: "52.5,48 54,56 53,63 46,64.5 39,68 45,58", attenuation: -0.04, taperMm: 3 },
  // Joint capsule.
  {
    outline: "55,44 66,33 82,42 86,62 78,82 64,88 46,74 50,56",
    attenuation: 0.13,
    taperMm: 10,
  },
];

/** `displacePoint` deforms the outlines, so that they can follow a displaced bone. */
export function createSoftTissueLayers(displacePoint = (point: Point): Point => point): Layer[] {
  return SOFT_TISSUES.map((tissue) =>
    createSoftTissueLayer({ ...tissue, outline: parsePoints(tissue.outline).map(displacePoint) }),
  );
}
