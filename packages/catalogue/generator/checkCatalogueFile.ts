import { readFileSync } from "node:fs";

import { CATALOGUE_FILE_PATH, generateCatalogueJson } from "./catalogueFile";

if (readFileSync(CATALOGUE_FILE_PATH, "utf8") !== generateCatalogueJson()) {
  console.error(`${CATALOGUE_FILE_PATH} is stale: run "npm run generate -w @kerf/catalogue".`);
  process.exitCode = 1;
}
