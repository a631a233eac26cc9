import { writeFileSync } from "node:fs";

import { CATALOGUE_FILE_PATH, generateCatalogueJson } from "./catalogueFile";

writeFileSync(CATALOGUE_FILE_PATH, generateCatalogueJson());
