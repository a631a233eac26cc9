import type { Point } from "@kerf/planning";
import type { Implant } from "@kerf/shared";

export interface HoleGroup {
  diameterMm: number;
  centres: Point[];
}

/** Groups the holes by diameter, in the order of each diameter's first hole. */
export function groupHolesByDiameter({ holeCentres, holeDiametersMm }: Implant): HoleGroup[] {
  return [...new Set(holeDiametersMm)].map((diameterMm) => ({
    diameterMm,
    centres: holeCentres.filter((_, holeIndex) => holeDiametersMm[holeIndex] === diameterMm),
  }));
}
