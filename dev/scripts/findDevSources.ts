const DEV_SOURCE_PATTERN = /^\/(dev|node_modules\/@kerf\/(dev|preview))\//;
const ENTRY_SOURCE = "/apps/mobile/index.tsx";

/**
 * Returns the entries of a source map's `sources` that are under dev/. Metro writes them relative
 * to the repository root; without the entry file in that form the check would pass vacuously.
 */
export function findDevSources(sources: string[]): string[] {
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`sources must include ${ENTRY_SOURCE}, received ${sources.length} other paths`);
  }
  return sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
}
