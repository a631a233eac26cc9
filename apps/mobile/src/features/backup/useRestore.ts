import type { BackupSummary } from "@kerf/shared";
import { useEffect, useRef, useState } from "react";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { useServices } from "../../services/ServicesContext";
import { useStorage } from "../../storage";
import { BundleError } from "../bundle/bundleError";
import { BackupRequestError } from "./backupRequests";
import { restoreBackup, type RestoreOutcome } from "./restoreBackup";

type RestoreFailure = "offline" | "timeout" | "downloadFailed" | "newer" | "damaged" | "storage";

export type RestoreResult =
  { status: RestoreOutcome } | { status: "failed"; failure: RestoreFailure };

interface RestoreProgress {
  projectId: string;
  completedCount: number;
  totalCount: number;
}

export interface Restore {
  start: (backups: BackupSummary[]) => void;
  stop: () => void;
  /** Null unless a restore is running. */
  progress: RestoreProgress | null;
  /** By project id. */
  results: Readonly<Record<string, RestoreResult>>;
}

function getRestoreFailure(error: unknown): RestoreFailure {
  if (error instanceof BackupRequestError) {
    // A download rejects in the same way for a server error and for a full disk.
    return error.reason === "unavailable" ? "downloadFailed" : error.reason;
  }
  if (error instanceof BundleError) return error.reason === "newer" ? "newer" : "damaged";
  return "storage";
}

/** Restores one backup at a time, continues past a failure, and stops when the screen is left. */
export function useRestore(backupKey: string): Restore {
  const services = useServices();
  const storage = useStorage();
  const [progress, setProgress] = useState<RestoreProgress | null>(null);
  const [results, setResults] = useState<Restore["results"]>({});
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAsyncAction(async (backups: BackupSummary[]) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    for (const [index, backup] of backups.entries()) {
      const { projectId } = backup;
      setProgress({ projectId, completedCount: index, totalCount: backups.length });
      const result = await restoreBackup({ services, storage, backup, backupKey, signal }).then(
        (status): RestoreResult => ({ status }),
        (error): RestoreResult | null =>
          signal.aborted ? null : { status: "failed", failure: getRestoreFailure(error) },
      );
      if (result !== null) setResults((current) => ({ ...current, [projectId]: result }));
      if (signal.aborted) break;
    }
    setProgress(null);
  });

  return { start: action.run, stop: () => controllerRef.current?.abort(), progress, results };
}
