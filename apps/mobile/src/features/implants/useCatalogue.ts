import { loadBundledCatalogue } from "@kerf/catalogue";
import type { Catalogue } from "@kerf/shared";

/** Returns the catalogue in use. The first call parses it; later calls return the same object. */
export function useCatalogue(): Catalogue {
  return loadBundledCatalogue();
}
