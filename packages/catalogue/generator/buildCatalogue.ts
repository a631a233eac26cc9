import { catalogueSchema, type Catalogue } from "@kerf/shared";

import { buildMultiHolePlates } from "./plates/multiHolePlates";
import { buildTploPlates } from "./plates/tploPlates";

/** Update `version` and `updatedAt` whenever an implant changes. */
export function buildCatalogue(): Catalogue {
  return catalogueSchema.parse({
    version: "1.0.0",
    updatedAt: "2027-01-10T00:00:00Z",
    supportChannel: "support@kerf.example",
    implants: [...buildTploPlates(), ...buildMultiHolePlates()],
  });
}
