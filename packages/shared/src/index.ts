export * from "./api";
export { catalogueSchema, type Catalogue } from "./catalogueSchema";
export {
  IMPLANT_SIZES,
  IMPLANT_TYPES,
  implantSchema,
  type Implant,
  type ImplantSize,
  type ImplantType,
} from "./implantSchema";
export { isNewerCatalogue } from "./isNewerCatalogue";
