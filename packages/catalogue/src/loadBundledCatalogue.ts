import { catalogueSchema, type Catalogue } from "@kerf/shared";

import catalogueJson from "../catalogue.json";

let cachedCatalogue: Catalogue | undefined;

/** Returns the catalogue that ships with the app. The first call parses it; importing does not. */
export function loadBundledCatalogue(): Catalogue {
  cachedCatalogue ??= catalogueSchema.parse(catalogueJson);
  return cachedCatalogue;
}
