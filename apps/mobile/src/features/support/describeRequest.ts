import { i18n } from "../../i18n";
import type { UploadProgress } from "../uploadQueue/useUploadProgress";
import type { SupportRequest } from "./supportRequest";

/** Returns the sentence that explains the status: the reason for a wait, or what happens next. */
export function describeRequest(request: SupportRequest, progress: UploadProgress | null): string {
  const { status, transport, failure, replyTo } = request;
  if (status === "draft") return i18n.t("support.description.draft");
  if (status === "failed") return i18n.t(`uploads.failure.${failure ?? "invalidRequest"}`);
  if (transport === "mail") return i18n.t(`support.description.mail.${status}`);
  if (status === "queued") return progress?.description ?? i18n.t("uploads.waiting");
  if (replyTo === "") return i18n.t("support.description.sent");
  return i18n.t("support.description.sentWithReplyTo", { replyTo });
}
