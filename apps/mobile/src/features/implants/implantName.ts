import { listImplants, type LimbSide, type Plan } from "@kerf/planning";
import type { Implant } from "@kerf/shared";

import { i18n } from "../../i18n";

export interface ImplantQuantityRow {
  name: string;
  quantity: number;
}

/** A handed plate is named for the limb in the image, however its outline is flipped. */
export function formatImplantName(
  { size, name, isHanded }: Pick<Implant, "size" | "name" | "isHanded">,
  limbSide: LimbSide,
): string {
  const sizedName = `${size} ${name}`;
  return isHanded ? i18n.t(`common.implantList.sided.${limbSide}`, { name: sizedName }) : sizedName;
}

export function buildImplantRows(plan: Plan): ImplantQuantityRow[] {
  return listImplants(plan).map((entry) => ({
    quantity: entry.quantity,
    name:
      entry.kind === "plate"
        ? formatImplantName(entry, plan.image.limbSide)
        : i18n.t("common.implantList.screw", { size: entry.size, length: entry.lengthMm }),
  }));
}
