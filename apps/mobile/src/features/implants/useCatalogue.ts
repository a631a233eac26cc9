import type { Catalogue } from "@kerf/shared";
import { useSyncExternalStore } from "react";

import { useCatalogueSource } from "../catalogueUpdate/CatalogueProvider";

/** Returns the catalogue in use. It is the same object until an update replaces it. */
export function useCatalogue(): Catalogue {
  const { subscribe, getCatalogue } = useCatalogueSource();
  return useSyncExternalStore(subscribe, getCatalogue);
}
