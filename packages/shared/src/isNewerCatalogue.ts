import type { Catalogue } from "./catalogueSchema";

type VersionedCatalogue = Pick<Catalogue, "version">;

function parseVersionNumbers(version: string): number[] {
  return (version.match(/\d+/g) ?? []).map(Number);
}

/** Compares the numbers in `version` from left to right, so "1.10" is newer than "1.9.3". */
export function isNewerCatalogue(
  candidate: VersionedCatalogue,
  current: VersionedCatalogue,
): boolean {
  const candidateNumbers = parseVersionNumbers(candidate.version);
  const currentNumbers = parseVersionNumbers(current.version);
  for (const [index, candidateNumber] of candidateNumbers.entries()) {
    const currentNumber = currentNumbers[index] ?? 0;
    if (candidateNumber !== currentNumber) return candidateNumber > currentNumber;
  }
  return false;
}
