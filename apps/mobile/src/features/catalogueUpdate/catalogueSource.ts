import { loadBundledCatalogue } from "@kerf/catalogue";
import { catalogueSchema, isNewerCatalogue, type Catalogue } from "@kerf/shared";
import { z } from "zod";

import type { Services } from "../../services/services";
import { createRecordStore, parseJson } from "../../storage/recordStore";
import { runWithTimeout } from "../../services/runWithTimeout";

const TIMEOUT_MS = 10_000;
const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;
const RECORD_ID = "latest";
const NOT_MODIFIED_STATUS = 304;

const lastCheckSchema = z.object({ timeMs: z.number(), entityTag: z.string().nullable() });
/** Enough to compare versions, without the cost of validating every outline. */
const catalogueHeaderSchema = catalogueSchema.omit({ implants: true });

export type UpdateResult = "updated" | "current" | "unavailable";

export interface CatalogueSource {
  /** The newer of the bundled and the downloaded catalogue, parsed on first use. */
  getCatalogue(): Catalogue;
  subscribe(listener: () => void): () => void;
  /** Never rejects: on any failure the catalogue in use stays. */
  checkForUpdate(): Promise<UpdateResult>;
  /** Does nothing while offline, or within a day of the last check. */
  checkForUpdateIfDue(): Promise<void>;
}

export function createCatalogueSource({
  keyValueStore,
  downloadClient,
  networkMonitor,
}: Pick<Services, "keyValueStore" | "downloadClient" | "networkMonitor">): CatalogueSource {
  const downloads = createRecordStore(keyValueStore, "catalogue", catalogueSchema);
  const checks = createRecordStore(keyValueStore, "catalogueCheck", lastCheckSchema);
  const listeners = new Set<() => void>();

  function getCatalogue(): Catalogue {
    const bundled = loadBundledCatalogue();
    const downloaded = downloads.read(RECORD_ID);
    return downloaded.status === "ready" && isNewerCatalogue(downloaded.value, bundled)
      ? downloaded.value
      : bundled;
  }

  function getLastCheck(): z.infer<typeof lastCheckSchema> {
    const record = checks.read(RECORD_ID);
    return record.status === "ready" ? record.value : { timeMs: 0, entityTag: null };
  }

  async function downloadCatalogue(signal: AbortSignal): Promise<UpdateResult> {
    const { entityTag } = getLastCheck();
    checks.write(RECORD_ID, { timeMs: Date.now(), entityTag });
    const response = await downloadClient.fetchCatalogue(entityTag, signal);
    if (response.status === NOT_MODIFIED_STATUS) return "current";
    if (response.status !== 200) return "unavailable";

    const body = parseJson(response.body);
    const isNewer = isNewerCatalogue(catalogueHeaderSchema.parse(body), getCatalogue());
    if (isNewer) {
      downloads.write(RECORD_ID, catalogueSchema.parse(body));
      listeners.forEach((listener) => listener());
    }
    checks.write(RECORD_ID, { timeMs: Date.now(), entityTag: response.entityTag });
    return isNewer ? "updated" : "current";
  }

  function checkForUpdate(): Promise<UpdateResult> {
    return runWithTimeout(downloadCatalogue, TIMEOUT_MS).catch(() => "unavailable");
  }

  return {
    getCatalogue,
    checkForUpdate,
    async checkForUpdateIfDue() {
      const isConnected = await networkMonitor.isConnected().catch(() => false);
      // The absolute value allows for a clock that has been set back.
      const isDue = Math.abs(Date.now() - getLastCheck().timeMs) >= CHECK_INTERVAL_MS;
      if (isConnected && isDue) await checkForUpdate();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
