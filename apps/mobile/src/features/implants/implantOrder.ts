import { IMPLANT_TYPES, type Implant, type ImplantSize, type ImplantType } from "@kerf/shared";

import type { Procedure } from "../../storage";
import { hasUsualSize } from "./bodyWeightBands";

const PROCEDURE_TYPES: Record<Procedure, ImplantType[]> = {
  TPLO: ["tplo"],
  CTWO: ["ctwo"],
  fracture: [
    "multiHole",
    "bridge",
    "distalRadius",
    "diaphysealFemur",
    "tPlate",
    "ilium",
    "acetabular",
    "maxillofacial",
  ],
  arthrodesis: ["dorsalPancarpal", "medialPancarpal", "pantarsal", "partialTarsal"],
  other: [],
};

/** Returns every type, those of `procedure` first. */
export function listTypesForProcedure(procedure: Procedure): ImplantType[] {
  return [...new Set([...PROCEDURE_TYPES[procedure], ...IMPLANT_TYPES])];
}

/** Returns the only type of `procedure`, or "all" when it has several or none. */
export function getDefaultType(procedure: Procedure): ImplantType | "all" {
  const [firstType, ...otherTypes] = PROCEDURE_TYPES[procedure];
  return firstType !== undefined && otherTypes.length === 0 ? firstType : "all";
}

interface ImplantOrder {
  recentImplantIds: readonly string[];
  types: readonly ImplantType[];
  usualSizes: readonly ImplantSize[];
}

/** Sorts by recency, then type, then usual size. Ties keep the catalogue's order. */
export function sortImplants(
  implants: readonly Implant[],
  { recentImplantIds, types, usualSizes }: ImplantOrder,
): Implant[] {
  return implants
    .map((implant) => {
      const recentIndex = recentImplantIds.indexOf(implant.id);
      return {
        implant,
        recencyRank: recentIndex === -1 ? recentImplantIds.length : recentIndex,
        typeRank: types.indexOf(implant.type),
        sizeRank: hasUsualSize(implant, usualSizes) ? 0 : 1,
      };
    })
    .sort(
      (first, second) =>
        first.recencyRank - second.recencyRank ||
        first.typeRank - second.typeRank ||
        first.sizeRank - second.sizeRank,
    )
    .map(({ implant }) => implant);
}
