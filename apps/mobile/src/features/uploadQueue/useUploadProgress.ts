import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { UploadKind } from "./uploadJob";
import { getJobKey } from "./uploadQueue";
import { useUploadQueue } from "./UploadQueueProvider";

export interface UploadProgress {
  /** `paused`: the retries are used up, and only the surgeon's Retry sends it. */
  status: "sending" | "offline" | "waiting" | "paused";
  /** Whether an attempt has failed, so that a Retry button is worth offering. */
  canRetry: boolean;
  /** The reason for the wait and the next attempt, in the surgeon's words. */
  description: string;
}

/** Returns null if the queue has no job for the subject. */
export function useUploadProgress(kind: UploadKind, subjectId: string): UploadProgress | null {
  const { t } = useTranslation();
  const { store } = useUploadQueue();
  const key = getJobKey(kind, subjectId);
  const job = useStore(store, (state) => state.jobs.get(key));
  const isSending = useStore(store, (state) => state.sendingKey === key);
  const isConnected = useStore(store, (state) => state.isConnected);

  if (job === undefined) return null;
  if (isSending) return { status: "sending", canRetry: false, description: t("uploads.sending") };
  const reason = job.lastFailure && t(`uploads.failure.${job.lastFailure}`);
  if (job.nextAttemptAtMs === null) {
    return { status: "paused", canRetry: true, description: t("uploads.paused", { reason }) };
  }
  if (!isConnected)
    return { status: "offline", canRetry: false, description: t("uploads.offline") };
  if (reason === null)
    return { status: "waiting", canRetry: false, description: t("uploads.waiting") };
  const time = format(job.nextAttemptAtMs, "HH:mm");
  return {
    status: "waiting",
    canRetry: true,
    description: t("uploads.nextAttempt", { reason, time }),
  };
}
