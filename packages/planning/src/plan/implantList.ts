import type { ImplantSize } from "@kerf/shared";

import type { Plan } from "./planSchema";

export type ImplantListEntry = { size: ImplantSize; quantity: number } & (
  { kind: "plate"; name: string; isHanded: boolean } | { kind: "screw"; lengthMm: number }
);

/** Counts what to lay out in theatre: plates in order of placement, then screws by size and length. */
export function listImplants({ annotations }: Plan): ImplantListEntry[] {
  const plates = new Map<string, ImplantListEntry>();
  const screws = new Map<string, ImplantListEntry & { kind: "screw" }>();

  function countScrew(size: ImplantSize, lengthMm: number): void {
    const key = `${size} ${lengthMm}`;
    screws.set(key, {
      kind: "screw",
      size,
      lengthMm,
      quantity: (screws.get(key)?.quantity ?? 0) + 1,
    });
  }

  for (const annotation of annotations) {
    if (annotation.kind !== "implant") continue;
    const { id, size, name, lengthMm, screwLengthMm, isHanded, isScrew } = annotation.implant;
    if (isScrew) {
      countScrew(size, screwLengthMm ?? lengthMm);
      continue;
    }
    const quantity = (plates.get(id)?.quantity ?? 0) + 1;
    plates.set(id, { kind: "plate", size, name, isHanded, quantity });
    for (const screw of annotation.screws) {
      if (screw !== null) countScrew(screw.size, screw.lengthMm);
    }
  }
  const sortedScrews = [...screws.values()].sort(
    (first, second) => Number(second.size) - Number(first.size) || first.lengthMm - second.lengthMm,
  );
  return [...plates.values(), ...sortedScrews];
}
