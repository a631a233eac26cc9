import {
  computeComparisonMatrix,
  findLandmarks,
  findScaleMismatchPercent,
  formatQuantity,
  hasImplausibleScale,
  isShownMirrored,
  type Plan,
  type PlanImage,
} from "@kerf/planning";
import { format } from "date-fns/format";

import { i18n } from "../../i18n";
import type { Project } from "../../storage";
import { buildImplantRows } from "../implants/implantName";
import type { KeyFigure } from "../keyFigures/keyFigureTypes";
import { summarisePlan } from "../keyFigures/summarisePlan";
import type { Comparison } from "./renderComparisonFigure";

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
  project: Pick<
    Project,
    "title" | "patientName" | "species" | "procedure" | "bodyWeightKg" | "limbSide"
  >;
  /** Leaves out the patient's name, the title and the names of images. */
  isAnonymous: boolean;
  omittedLabels: readonly string[];
  date: Date;
}

const LIST_SEPARATOR = " · ";

function buildAccuracyBadges(image: PlanImage): CaptionBadge[] {
  const badges: CaptionBadge[] = [];
  if (hasImplausibleScale(image)) {
    badges.push({ label: i18n.t("planner.implausibleScale"), isWarning: true });
  }
  if (image.isUncorrectedPhoto) {
    badges.push({ label: i18n.t("imageImport.uncorrectedPhoto"), isWarning: true });
  }
  return badges;
}

function buildBadges({ image }: Plan): CaptionBadge[] {
  const badges = [{ label: i18n.t(`export.caption.limbSide.${image.limbSide}`), isWarning: false }];
  if (image.mirrored) badges.push({ label: i18n.t("export.caption.mirrored"), isWarning: true });
  badges.push({ label: i18n.t(`common.phase.${image.phase}`), isWarning: false });
  if (image.mmPerPx === null) {
    badges.push({ label: i18n.t("export.caption.notCalibrated"), isWarning: true });
  }
  badges.push(...buildAccuracyBadges(image));
  return badges;
}

function formatFigures(figures: readonly KeyFigure[]): string {
  return figures
    .map(({ caption, quantity }) => `${caption} ${formatQuantity(quantity)}`)
    .join(LIST_SEPARATOR);
}

/** The picture labels only the planned TPA, so these give the TPA before, and any warnings. */
function buildGuideNotes(plan: Plan, project: CaptionSource["project"]): string[] {
  const summaries = summarisePlan(plan, project).filter(({ figures }) => figures.length > 0);
  const warnings = new Set(summaries.flatMap((summary) => summary.warnings));
  return [
    ...summaries.map(({ figures }) => formatFigures(figures)),
    ...[...warnings].map((warning) => i18n.t("export.caption.warning", { warning })),
  ];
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

function buildComparisonBadges(image: PlanImage, isMirrored: boolean): CaptionBadge[] {
  const phase = i18n.t(`common.phase.${image.phase}`);
  const badges = [{ label: i18n.t(`export.caption.limbSide.${image.limbSide}`), isWarning: false }];
  if (isMirrored) badges.push({ label: i18n.t("export.caption.mirrored"), isWarning: true });
  badges.push(...buildAccuracyBadges(image));
  return badges.map((badge) => ({ ...badge, label: phase + LIST_SEPARATOR + badge.label }));
}

function buildNotes(plan: Plan, omittedLabels: readonly string[]): string[] {
  const notes = buildImplantNotes(plan);
  if (omittedLabels.length > 0) {
    const labels = omittedLabels.join(LIST_SEPARATOR);
    notes.push(i18n.t("export.caption.omittedLabels", { labels }));
  }
  return notes;
}

function buildTitleBlock(
  { project, isAnonymous, date }: CaptionSource,
  subject: string,
): Pick<Caption, "heading" | "subheading" | "date"> {
  const { patientName, title, species, procedure } = project;
  const dateText = format(date, "d MMM yyyy");
  if (isAnonymous) {
    const heading = i18n.t(`export.caption.anonymousHeading.${procedure}`);
    const subheading = i18n.t(`export.caption.anonymousSubheading.${species}`);
    return { heading, subheading, date: dateText };
  }
  return {
    heading: patientName || title,
    subheading: patientName ? title + LIST_SEPARATOR + subject : subject,
    date: dateText,
  };
}

export function buildCaption({ plan, ...source }: CaptionSource & { plan: Plan }): Caption {
  return {
    ...buildTitleBlock(source, plan.image.name),
    badges: buildBadges(plan),
    notes: [...buildGuideNotes(plan, source.project), ...buildNotes(plan, source.omittedLabels)],
  };
}

export function buildComparisonCaption(
  { preop, postop, mode, opacity }: Comparison,
  source: CaptionSource,
  tpaFigures: readonly KeyFigure[],
): Caption {
  // The alignment may mirror the postop image, or mirror it back.
  const matrix = computeComparisonMatrix(preop.image, postop.image);
  const badges = [
    ...buildComparisonBadges(preop.image, preop.image.mirrored),
    ...buildComparisonBadges(postop.image, isShownMirrored(postop.image, matrix)),
  ];
  if (findLandmarks(preop.image, postop.image) === null) {
    badges.push({ label: i18n.t("export.caption.notAligned"), isWarning: true });
  }
  if (findScaleMismatchPercent(preop.image, postop.image) !== null) {
    badges.push({ label: i18n.t("export.caption.scaleMismatch"), isWarning: true });
  }
  if (preop.image.mmPerPx === null) {
    badges.push({ label: i18n.t("export.caption.notCalibrated"), isWarning: true });
  }
  return {
    ...buildTitleBlock(source, i18n.t("export.comparison")),
    badges,
    notes: [
      ...(tpaFigures.length > 0 ? [formatFigures(tpaFigures)] : []),
      i18n.t(`export.caption.mode.${mode}`, { opacity }),
      ...buildNotes(preop, source.omittedLabels),
    ],
  };
}
