import type { ImplantType } from "@kerf/shared";
import { useState } from "react";

import type { ImplantFilter } from "./filterImplants";

export interface ImplantFilterState {
  filter: ImplantFilter;
  updateFilter: (changes: Partial<ImplantFilter>) => void;
}

/** `defaultType` applies only while the query is blank and the surgeon has chosen no type. */
export function useImplantFilter(defaultType: ImplantType | "all"): ImplantFilterState {
  const [choices, setChoices] = useState<Partial<ImplantFilter>>({});
  const { query = "", size = "all" } = choices;
  const type = choices.type ?? (query.trim() === "" ? defaultType : "all");
  return {
    filter: { query, size, type },
    updateFilter: (changes) => setChoices((previous) => ({ ...previous, ...changes })),
  };
}
