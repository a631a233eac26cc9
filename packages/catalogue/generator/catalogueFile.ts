import { fileURLToPath } from "node:url";

import { buildCatalogue } from "./buildCatalogue";

export const CATALOGUE_FILE_PATH = fileURLToPath(new URL("../catalogue.json", import.meta.url));

/** Returns compact JSON with one implant per line, so that a diff shows which implants changed. */
export function generateCatalogueJson(): string {
  return `${JSON.stringify(buildCatalogue()).replaceAll('{"id":', '\n{"id":')}\n`;
}
