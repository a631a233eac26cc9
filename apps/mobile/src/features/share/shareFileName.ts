import { format as formatDate } from "date-fns/format";

import { i18n } from "../../i18n";
import type { Project } from "../../storage";
import { buildExportFileName } from "../export/exportFileName";
import type { ShareFormat } from "./shareParameters";

export const FILE_TYPES: Record<ShareFormat, { extension: string; mimeType: string }> = {
  png: { extension: "png", mimeType: "image/png" },
  pdf: { extension: "pdf", mimeType: "application/pdf" },
  bundle: { extension: "zip", mimeType: "application/zip" },
};

/** What the name and the content of every shared file are built from. */
export interface ShareSource {
  project: Project;
  isAnonymous: boolean;
  date: Date;
}

/** `contentLabel` says what the file holds, such as "Preop" or "Report". */
export function buildShareFileName(
  { project, isAnonymous, date }: ShareSource,
  contentLabel: string,
  format: ShareFormat,
): string {
  const nameParts = isAnonymous
    ? [i18n.t(`export.caption.anonymousHeading.${project.procedure}`)]
    : [project.patientName ?? "", project.title];
  const parts = [...nameParts, contentLabel, formatDate(date, "yyyy-MM-dd")];
  return buildExportFileName(parts, FILE_TYPES[format].extension);
}
