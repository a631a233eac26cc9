import { IMPLANT_SIZES, type Implant } from "@kerf/shared";

import { transformVector } from "../geometry/matrix";
import { subtractPoints, type Point } from "../geometry/point";
import type { AnnotationEdit, PlanContext } from "./definition";
import { computeImplantMatrix, type PlacedImplant } from "./implant";

export type HoleScrew = NonNullable<PlacedImplant["screws"][number]>;

function findNearest<Item>(
  items: readonly Item[],
  computeError: (item: Item) => number,
): Item | undefined {
  return items.reduce<Item | undefined>(
    (nearest, item) =>
      nearest === undefined || computeError(item) < computeError(nearest) ? item : nearest,
    undefined,
  );
}

/** Returns the next longer (1) or shorter (-1) implant of the same series and size. */
export function findAdjacentLength(
  catalogue: readonly Implant[],
  implant: Implant,
  direction: -1 | 1,
): Implant | undefined {
  const computeStepMm = ({ lengthMm }: Implant) => (lengthMm - implant.lengthMm) * direction;
  const candidates = catalogue.filter(
    (item) =>
      item.series === implant.series && item.size === implant.size && computeStepMm(item) > 0,
  );
  return findNearest(candidates, computeStepMm);
}

/** Returns the most similar implant in the next larger (1) or smaller (-1) size of the series. */
export function findAdjacentSize(
  catalogue: readonly Implant[],
  implant: Implant,
  direction: -1 | 1,
): Implant | undefined {
  const countSizeSteps = ({ size }: Implant) =>
    (IMPLANT_SIZES.indexOf(size) - IMPLANT_SIZES.indexOf(implant.size)) * direction;
  const candidates = catalogue.filter(
    (item) => item.series === implant.series && countSizeSteps(item) > 0,
  );
  const size = findNearest(candidates, countSizeSteps)?.size;
  return findNearest(
    candidates.filter((item) => item.size === size),
    (item) => Math.abs((item.holes ?? item.lengthMm) - (implant.holes ?? implant.lengthMm)),
  );
}

/** Returns the screws that fit the hole, shortest first. A plate's narrower holes take a smaller size. */
export function listHoleScrews(
  catalogue: readonly Implant[],
  plate: Implant,
  holeIndex: number,
): HoleScrew[] {
  const screws = catalogue.filter((item) => item.isScrew);
  const diameterMm = plate.holeDiametersMm[holeIndex] ?? 0;
  const scale = diameterMm / Math.max(...plate.holeDiametersMm);
  const nominalSizeMm = Number(plate.size) * scale;
  const size = findNearest(screws, (screw) => Math.abs(Number(screw.size) - nominalSizeMm))?.size;
  return screws
    .filter((screw) => screw.size === size)
    .map((screw) => ({ size: screw.size, lengthMm: screw.screwLengthMm ?? screw.lengthMm }))
    .sort((first, second) => first.lengthMm - second.lengthMm);
}

/** Returns the screw for the hole whose length is nearest to `lengthMm`, or null if none fits. */
export function findHoleScrew(
  catalogue: readonly Implant[],
  plate: Implant,
  holeIndex: number,
  lengthMm: number,
): HoleScrew | null {
  const screws = listHoleScrews(catalogue, plate, holeIndex);
  return findNearest(screws, (screw) => Math.abs(screw.lengthMm - lengthMm)) ?? null;
}

/** Returns a plate's anchor hole, or the top of a screw's head, in catalogue millimetres. */
function getAnchorPoint({ holeCentres, anchorHoleIndex, lengthMm }: Implant): Point {
  return holeCentres[anchorHoleIndex] ?? { x: 0, y: -lengthMm / 2 };
}

/** Swaps in another implant at the same anchor. Screws keep their position relative to it. */
export function replaceImplant(
  placed: PlacedImplant,
  implant: Implant,
  catalogue: readonly Implant[],
  context: PlanContext,
): AnnotationEdit<PlacedImplant> {
  const offsetMm = subtractPoints(getAnchorPoint(placed.implant), getAnchorPoint(implant));
  const { x, y } = transformVector(computeImplantMatrix(placed, context), offsetMm);
  const { dx, dy, rotDeg } = placed.transform;
  const screws = implant.holeCentres.map((_, holeIndex) => {
    const screw =
      placed.screws[holeIndex - implant.anchorHoleIndex + placed.implant.anchorHoleIndex];
    return screw ? findHoleScrew(catalogue, implant, holeIndex, screw.lengthMm) : null;
  });
  return {
    annotation: {
      ...placed,
      implantId: implant.id,
      implant,
      screws,
      transform: { dx: dx + x, dy: dy + y, rotDeg },
    },
  };
}
