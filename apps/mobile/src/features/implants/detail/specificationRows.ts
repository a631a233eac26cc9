import type { Implant } from "@kerf/shared";
import type { TFunction } from "i18next";

import { BODY_WEIGHT_BANDS, isSizedByBodyWeight } from "../bodyWeightBands";
import { formatMillimetres } from "../formatMillimetres";
import { groupHolesByDiameter } from "./holeGroups";

type SpecificationRow = [label: string, value: string];

export function listSpecificationRows(implant: Implant, t: TFunction): SpecificationRow[] {
  const rows: SpecificationRow[] = [
    [t("implants.detail.size"), formatMillimetres(Number(implant.size))],
    ...(implant.isScrew ? listScrewRows(implant, t) : listPlateRows(implant, t)),
  ];
  if (isSizedByBodyWeight(implant)) {
    rows.push([t("implants.detail.bodyWeight"), formatBodyWeightBand(implant, t)]);
  }
  return rows;
}

function listScrewRows({ lengthMm, widthMm }: Implant, t: TFunction): SpecificationRow[] {
  return [
    [t("implants.detail.screwLength"), formatMillimetres(lengthMm)],
    [t("implants.detail.headDiameter"), formatMillimetres(widthMm)],
  ];
}

function listPlateRows(implant: Implant, t: TFunction): SpecificationRow[] {
  const holeGroups = groupHolesByDiameter(implant).map(({ centres, diameterMm }) =>
    t("implants.detail.holeGroup", {
      holeCount: centres.length,
      diameter: formatMillimetres(diameterMm),
    }),
  );
  return [
    [t("implants.detail.length"), formatMillimetres(implant.lengthMm)],
    [t("implants.detail.width"), formatMillimetres(implant.widthMm)],
    [t("implants.detail.thickness"), formatMillimetres(implant.thicknessMm)],
    [t("implants.detail.holeCount"), String(implant.holeCentres.length)],
    [t("implants.detail.holeDiameters"), holeGroups.join("\n")],
    [t("implants.detail.side"), t(`implants.detail.${implant.isHanded ? "handed" : "notHanded"}`)],
  ];
}

function formatBodyWeightBand({ size }: Implant, t: TFunction): string {
  const { minKg, maxKg } = BODY_WEIGHT_BANDS[size];
  if (minKg === 0) return t("implants.detail.weightUpTo", { maxKg });
  if (maxKg === Infinity) return t("implants.detail.weightOver", { minKg });
  return t("implants.detail.weightRange", { minKg, maxKg });
}
