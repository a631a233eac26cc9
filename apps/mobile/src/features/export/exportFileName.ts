/** At four UTF-8 bytes a character, two full parts and a date fit the 255-byte limit of a name. */
const MAX_PART_LENGTH = 26;

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;
/** Marks that follow no letter, such as the variation selector of an emoji. */
const DETACHED_MARKS = /(^| )\p{M}+/gu;

function sanitisePart(part: string): string {
  const words = part.normalize("NFC").replace(UNSAFE_CHARACTERS, " ").replace(DETACHED_MARKS, " ");
  const characters = Array.from(words.trim().replace(/ +/g, "-"));
  return characters.slice(0, MAX_PART_LENGTH).join("").replace(/-$/, "");
}

/** Joins `parts` into a name of letters and digits in any script, hyphens and underscores. */
export function buildExportFileName(parts: readonly string[], extension: string): string {
  const safeParts = parts.map(sanitisePart).filter((part) => part !== "");
  return `${safeParts.join("_")}.${extension}`;
}
