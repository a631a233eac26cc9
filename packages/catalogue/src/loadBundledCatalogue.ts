import type { Catalogue } from "@kerf/shared";

/**
 * Returns the catalogue that ships with the app. The first call evaluates the file, and the module
 * cache serves later calls. A test validates the file against `catalogueSchema`.
 */
export function loadBundledCatalogue(): Catalogue {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates an `import` at start-up.
  return require("../catalogue.json") as Catalogue;
}
