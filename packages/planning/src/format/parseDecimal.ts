const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a number as people type it: with a decimal point or comma, with spaces, and followed by
 * the unit that `unitPattern` matches in any letter case. Returns null for anything else.
 */
export function parseDecimal(text: string, unitPattern?: RegExp): number | null {
  const withoutUnit = unitPattern
    ? text.replace(new RegExp(`(${unitPattern.source})\\s*$`, "i"), "")
    : text;
  const normalised = withoutUnit
    .trim()
    .replace(/\s*[.,]\s*/, ".")
    .replace(/^[−–-]\s*/, "-");
  if (!DECIMAL_PATTERN.test(normalised)) return null;
  const value = Number(normalised) + 0;
  return Number.isFinite(value) ? value : null;
}
