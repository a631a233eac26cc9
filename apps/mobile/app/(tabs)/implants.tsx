export { ImplantCatalogueScreen as default } from "../../src/features/implants/ImplantCatalogueScreen";
