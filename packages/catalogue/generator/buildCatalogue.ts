import { catalogueSchema, IMPLANT_TYPES, type Catalogue } from "@kerf/shared";

import { buildLockingScrews } from "./lockingScrews";
import { buildArthrodesisPlates } from "./plates/arthrodesisPlates";
import { buildBridgePlates } from "./plates/bridgePlates";
import { buildAcetabularPlates, buildDiaphysealFemurPlates } from "./plates/curvedPlates";
import { buildHeadedPlates } from "./plates/headedPlates";
import { buildMaxillofacialPlates } from "./plates/maxillofacialPlates";
import { buildMultiHolePlates } from "./plates/multiHolePlates";
import { buildTploPlates } from "./plates/tploPlates";

/** Update `version` and `updatedAt` whenever an implant changes. */
export function buildCatalogue(): Catalogue {
  const implants = [
    ...buildTploPlates(),
    ...buildMultiHolePlates(),
    ...buildBridgePlates(),
    ...buildHeadedPlates(),
    ...buildDiaphysealFemurPlates(),
    ...buildAcetabularPlates(),
    ...buildArthrodesisPlates(),
    ...buildMaxillofacialPlates(),
    ...buildLockingScrews(),
  ];
  return catalogueSchema.parse({
    version: "1.0.0",
    updatedAt: "2027-01-10T00:00:00Z",
    supportChannel: "support@kerf.example",
    implants: IMPLANT_TYPES.flatMap((type) => implants.filter((implant) => implant.type === type)),
  });
}
