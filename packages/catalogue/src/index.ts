export { loadBundledCatalogue } from "./loadBundledCatalogue";
