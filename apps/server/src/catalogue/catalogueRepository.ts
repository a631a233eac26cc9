import { createHash } from "node:crypto";

import { loadBundledCatalogue } from "@kerf/catalogue";
import { catalogueSchema, isNewerCatalogue, type Catalogue } from "@kerf/shared";
import { z } from "zod";

import { runExclusiveTransaction } from "../database/runExclusiveTransaction";
import type { Database } from "../database/schema";

interface SerialisedCatalogue {
  version: string;
  etag: string;
  json: string;
}

function serialiseCatalogue(catalogue: Catalogue): SerialisedCatalogue {
  const json = JSON.stringify(catalogue);
  return {
    version: catalogue.version,
    etag: `"${createHash("sha256").update(json).digest("hex")}"`,
    json,
  };
}

const BUNDLED_CATALOGUE = serialiseCatalogue(loadBundledCatalogue());

export function parseCatalogueJson(json: string): Catalogue {
  const result = catalogueSchema.safeParse(JSON.parse(json));
  if (!result.success)
    throw new Error(`The catalogue is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Returns the last published catalogue, unless a server upgrade has bundled a newer one since. */
export async function loadLatestCatalogue(database: Database): Promise<SerialisedCatalogue> {
  const published = await database
    .selectFrom("catalogues")
    .select(["version", "etag", "json"])
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  return published && !isNewerCatalogue(BUNDLED_CATALOGUE, published)
    ? published
    : BUNDLED_CATALOGUE;
}

export function publishCatalogue(database: Database, catalogue: Catalogue): Promise<void> {
  return runExclusiveTransaction(database, "catalogue", async (transaction) => {
    const current = await loadLatestCatalogue(transaction);
    if (!isNewerCatalogue(catalogue, current)) {
      throw new Error(
        `version must be newer than ${current.version}, received ${catalogue.version}`,
      );
    }
    await transaction.insertInto("catalogues").values(serialiseCatalogue(catalogue)).execute();
  });
}
