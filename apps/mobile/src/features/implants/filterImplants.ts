import type { Implant, ImplantSize, ImplantType } from "@kerf/shared";

export interface ImplantFilter {
  query: string;
  size: ImplantSize | "all";
  type: ImplantType | "all";
}

export const EMPTY_IMPLANT_FILTER: ImplantFilter = { query: "", size: "all", type: "all" };

/** A number with the word that follows it, if any, or a word alone: "3.5", "6 holes", "tplo". */
const TERM_PATTERN = /(\d+(?:\.\d+)?)[\s-]*(holes?|hol?|h\b|mm?\b)?|\p{L}+/gu;

type ImplantPredicate = (implant: Implant) => boolean;

/** Returns the implants that match the size, the type and every term of the query. */
export function filterImplants(implants: Implant[], filter: ImplantFilter): Implant[] {
  const predicates = parseQuery(filter.query);
  return implants.filter(
    (implant) =>
      (filter.size === "all" || implant.size === filter.size) &&
      (filter.type === "all" || implant.type === filter.type) &&
      predicates.every((isMatch) => isMatch(implant)),
  );
}

function parseQuery(query: string): ImplantPredicate[] {
  const normalisedQuery = query.toLowerCase().replace(/(\d),(\d)/g, "$1.$2");
  return Array.from(normalisedQuery.matchAll(TERM_PATTERN), ([term, digits, unit]) =>
    digits === undefined ? createWordPredicate(term) : createNumberPredicate(digits, unit),
  );
}

function createWordPredicate(word: string): ImplantPredicate {
  // Without its hyphens, "Multi-hole" also matches "multihole".
  return ({ name }) => name.toLowerCase().replaceAll("-", "").includes(word);
}

function createNumberPredicate(digits: string, unit: string | undefined): ImplantPredicate {
  const value = Number(digits);
  const hasHoleCount: ImplantPredicate = ({ holes }) => holes === value;
  const hasDimension: ImplantPredicate = ({ size, lengthMm }) =>
    Number(size) === value || lengthMm === value;

  if (unit?.startsWith("h")) return hasHoleCount;
  if (unit?.startsWith("m")) return hasDimension;
  // A bare number may be the start of a size that is still being typed.
  return (implant) =>
    hasHoleCount(implant) || hasDimension(implant) || implant.size.startsWith(digits);
}
