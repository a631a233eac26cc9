// Coordinates are in mm, in the frame of bones.ts.
import { createDistanceField } from "../rendering/distanceField";
import { computeEdgeCoverage, type Layer } from "../rendering/layer";
import { parsePoints, smoothOutline } from "../rendering/outline";

const PLATE_OUTLINE = `51,76 55.5,72.6 61,74.5 66.5,75.6 68,80 64.5,84.5 60,90 56.6,97 55.3,108 54.4,120
  53.6,131 49.2,135.5 44.6,131 44.8,120 45.4,108 46.6,97 49,87`;
const SCREW_CENTRES = "55.4,77.6 63.4,79.4 57,85 51,104 49.9,116.5 49.1,129";
const CELL_SIZE_MM = 0.5;
const HOLE_RADIUS_MM = 2.9;
const SCREW_HEAD_RADIUS_MM = 2.55;
const SCREW_RECESS_RADIUS_MM = 1.1;
const PLATE_ATTENUATION = 2.1;
const SCREW_ATTENUATION = 3.6;

/** A six-hole plate on the medial tibia, with its screws seen end-on. */
export function createTploPlateLayer(): Layer {
  const field = createDistanceField(smoothOutline(parsePoints(PLATE_OUTLINE)), CELL_SIZE_MM);
  const screwCentres = parsePoints(SCREW_CENTRES);

  function sampleAttenuation(x: number, y: number): number {
    const plateCoverage = computeEdgeCoverage(field.sampleDepth(x, y));
    if (plateCoverage === 0) return 0;
    const screwDistanceMm = Math.min(
      ...screwCentres.map((centre) => Math.hypot(x - centre.x, y - centre.y)),
    );
    const holeCoverage = computeEdgeCoverage(HOLE_RADIUS_MM - screwDistanceMm);
    const headCoverage = computeEdgeCoverage(SCREW_HEAD_RADIUS_MM - screwDistanceMm);
    const recessCoverage = computeEdgeCoverage(SCREW_RECESS_RADIUS_MM - screwDistanceMm);
    return (
      PLATE_ATTENUATION * (plateCoverage - 0.8 * holeCoverage) +
      SCREW_ATTENUATION * (headCoverage - 0.72 * recessCoverage)
    );
  }

  return { bounds: field.bounds, sampleAttenuation };
}
