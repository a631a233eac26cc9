import type { Implant, ImplantSize, ImplantType } from "@kerf/shared";

export interface ImplantFilter {
  query: string;
  size: ImplantSize | "all";
  type: ImplantType | "all";
}

export const EMPTY_IMPLANT_FILTER: ImplantFilter = { query: "", size: "all", type: "all" };

interface SearchEntry {
  implant: Implant;
  /** Lower-case words, with a space before and after each. */
  text: string;
  /** The size, and the length both to one decimal and to the nearest millimetre. */
  dimensionsMm: number[];
}

export type SearchIndex = readonly SearchEntry[];

type SearchPredicate = (entry: SearchEntry) => boolean;

/** A number with the word that follows it, if any, or a word alone: "3.5", "6 holes", "tplo". */
const TERM_PATTERN = /(\d+(?:\.\d+)?)[\s-]*(holes?|hol?|h\b|mm?\b)?|\p{L}+/gu;

/** Words that surgeons use for a type, and that its names lack. */
const TYPE_KEYWORDS: Partial<Record<ImplantType, string>> = {
  multiHole: "straight",
  distalRadius: "radial",
  diaphysealFemur: "femoral",
  ilium: "ilial pelvis pelvic",
  acetabular: "acetabulum pelvis pelvic",
  dorsalPancarpal: "carpus",
  medialPancarpal: "carpus",
  pantarsal: "tarsus hock",
  partialTarsal: "tarsus hock",
  ctwo: "tibial",
  tplo: "tibial",
  maxillofacial: "mandible mandibular jaw",
};

export function createSearchIndex(implants: readonly Implant[]): SearchIndex {
  return implants.map((implant) => {
    const { name, type, size, lengthMm, isHanded } = implant;
    // `type` adds the unspaced spellings, such as "multihole" and "tplate". Every implant locks.
    const words = `${name} ${type} ${TYPE_KEYWORDS[type] ?? ""} locking ${isHanded ? "left right" : ""}`;
    return {
      implant,
      text: ` ${words.toLowerCase().replace(/[-,]/g, " ")} `,
      dimensionsMm: [Number(size), Number(lengthMm.toFixed(1)), Math.round(lengthMm)],
    };
  });
}

/** Returns the implants that match the size, the type and every term of the query, in index order. */
export function filterImplants(searchIndex: SearchIndex, filter: ImplantFilter): Implant[] {
  const predicates = parseQuery(filter.query);
  return searchIndex
    .filter(
      (entry) =>
        (filter.size === "all" || entry.implant.size === filter.size) &&
        (filter.type === "all" || entry.implant.type === filter.type) &&
        predicates.every((isMatch) => isMatch(entry)),
    )
    .map(({ implant }) => implant);
}

function parseQuery(query: string): SearchPredicate[] {
  const normalisedQuery = query
    .toLowerCase()
    .replace(/(\d),(\d)/g, "$1.$2")
    // The multiplication sign in "3.5 x 24" is not a term.
    .replace(/(\d|mm) ?x/g, "$1 ");
  const terms = [...normalisedQuery.matchAll(TERM_PATTERN)];
  return terms.map(([term, digits, unit], termIndex) =>
    digits === undefined
      ? createWordPredicate(term, termIndex === terms.length - 1)
      : createNumberPredicate(digits, unit),
  );
}

function createWordPredicate(word: string, isLastTerm: boolean): SearchPredicate {
  // A letter before another term is a whole word, as in "T plate"; the last may be half typed.
  const isWholeWord = word.length === 1 && !isLastTerm;
  const singularWord = word.replace(/^(plate|screw)s$/, "$1");
  const substring = isWholeWord ? ` ${word} ` : singularWord;
  return ({ text }) => text.includes(substring);
}

function createNumberPredicate(digits: string, unit: string | undefined): SearchPredicate {
  const value = Number(digits);
  const hasHoleCount: SearchPredicate = ({ implant }) => implant.holes === value;
  const hasDimension: SearchPredicate = ({ dimensionsMm }) => dimensionsMm.includes(value);

  if (unit?.startsWith("h")) return hasHoleCount;
  if (unit?.startsWith("m")) return hasDimension;
  // A bare number may be the start of a size that is still being typed, or a plate's bend.
  return (entry) =>
    hasHoleCount(entry) ||
    hasDimension(entry) ||
    entry.implant.size.startsWith(digits) ||
    entry.text.includes(`(${digits}°`);
}
