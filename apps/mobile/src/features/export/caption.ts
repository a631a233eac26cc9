import type { Plan } from "@kerf/planning";
import { format } from "date-fns/format";

import { i18n } from "../../i18n";
import type { Project } from "../../storage";
import { buildImplantRows } from "../implants/implantName";

export interface CaptionBadge {
  label: string;
  isWarning: boolean;
}

export interface Caption {
  heading: string;
  subheading: string;
  date: string;
  badges: CaptionBadge[];
  notes: string[];
}

interface CaptionSource {
  project: Pick<Project, "title" | "patientName">;
  plan: Plan;
  omittedLabels: readonly string[];
  date: Date;
}

const LIST_SEPARATOR = " · ";

function buildBadges({ image }: Plan): CaptionBadge[] {
  const badges = [{ label: i18n.t(`export.caption.limbSide.${image.limbSide}`), isWarning: false }];
  if (image.mirrored) badges.push({ label: i18n.t("export.caption.mirrored"), isWarning: true });
  badges.push({ label: i18n.t(`common.phase.${image.phase}`), isWarning: false });
  if (image.mmPerPx === null) {
    badges.push({ label: i18n.t("export.caption.notCalibrated"), isWarning: true });
  }
  return badges;
}

function buildImplantNotes(plan: Plan): string[] {
  const rows = buildImplantRows(plan);
  if (rows.length === 0) return [];
  const names = rows
    .map(({ name, quantity }) =>
      quantity === 1 ? name : i18n.t("export.caption.repeatedImplant", { name, quantity }),
    )
    .join(LIST_SEPARATOR);
  const count = rows.reduce((sum, row) => sum + row.quantity, 0);
  return [i18n.t("export.caption.implants", { count, names })];
}

export function buildCaption({ project, plan, omittedLabels, date }: CaptionSource): Caption {
  const { patientName, title } = project;
  const notes = buildImplantNotes(plan);
  if (omittedLabels.length > 0) {
    const labels = omittedLabels.join(LIST_SEPARATOR);
    notes.push(i18n.t("export.caption.omittedLabels", { labels }));
  }
  return {
    heading: patientName || title,
    subheading: patientName ? title + LIST_SEPARATOR + plan.image.name : plan.image.name,
    date: format(date, "d MMM yyyy"),
    badges: buildBadges(plan),
    notes,
  };
}
