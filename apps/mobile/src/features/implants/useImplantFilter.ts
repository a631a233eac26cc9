import type { ImplantType } from "@kerf/shared";
import { useState } from "react";

import type { ImplantFilter } from "./filterImplants";

/** The size and type that the surgeon has chosen. */
export type FilterChoices = Partial<Omit<ImplantFilter, "query">>;

export interface ImplantFilterOptions {
  /** Applies only while the query is blank and the surgeon has chosen no type. */
  defaultType: ImplantType | "all";
  choices: FilterChoices;
  onChoicesChange: (choices: FilterChoices) => void;
}

export interface ImplantFilterState {
  filter: ImplantFilter;
  updateFilter: (changes: Partial<ImplantFilter>) => void;
}

/**
 * Holds the query. Call it inside a sheet: a portal passes props on one commit late, which would
 * make the native search field revert each keystroke.
 */
export function useImplantFilter({
  defaultType,
  choices,
  onChoicesChange,
}: ImplantFilterOptions): ImplantFilterState {
  const [query, setQuery] = useState("");
  const type = choices.type ?? (query.trim() === "" ? defaultType : "all");

  function updateFilter({ query: newQuery, ...newChoices }: Partial<ImplantFilter>): void {
    if (newQuery !== undefined) setQuery(newQuery);
    if (Object.keys(newChoices).length > 0) onChoicesChange({ ...choices, ...newChoices });
  }

  return { filter: { query, size: choices.size ?? "all", type }, updateFilter };
}
