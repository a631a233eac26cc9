import type { LimbSide } from "@kerf/planning";
import { format } from "date-fns/format";

import { i18n } from "../../i18n";
import type { PaperSize } from "../../services/pdfPrinter";
import { createBlock, LIST_SEPARATOR, renderBox, renderText } from "./markup";
import {
  BODY_TEXT,
  FOOTER_HEIGHT_PT,
  LIMB_SIDE_WIDTH_PT,
  PAGE_PADDING_PT,
  PAGE_TOLERANCE_PT,
  PATIENT_TEXT,
} from "./reportStyles";
import type { Block, Page, Report } from "./reportTypes";
import { wrapText } from "../export/wrapText";

const HEADER_GAP_PT = 10;

/** The space between a page's header and footer. */
export interface ContentSize {
  widthPt: number;
  heightPt: number;
}

function computeContentWidth({ widthPt }: PaperSize): number {
  return widthPt - 2 * PAGE_PADDING_PT;
}

function formatCaseDetails({ procedure, species, bodyWeightKg }: Report["project"]): string {
  const details: string[] = [
    procedure === "other"
      ? i18n.t("report.otherProcedure")
      : i18n.t(`common.procedure.${procedure}`),
  ];
  if (species !== "other") details.push(i18n.t(`common.species.${species}`));
  if (bodyWeightKg !== null) {
    details.push(i18n.t("projects.detail.bodyWeight", { weight: bodyWeightKg }));
  }
  return details.join(LIST_SEPARATOR);
}

/** Every page names the patient and the limb, because pages are pinned up separately. */
export function buildHeader(
  { project, patientName, title, date, paperSize }: Report,
  limbSide = project.limbSide,
): Block {
  const widthPt = computeContentWidth(paperSize) - LIMB_SIDE_WIDTH_PT - HEADER_GAP_PT;
  const heading = patientName || title || i18n.t("report.title");
  const headingLines = wrapText(heading, widthPt, PATIENT_TEXT.fontSizePt);
  const titleLines = patientName && title ? wrapText(title, widthPt, BODY_TEXT.fontSizePt) : [];
  const documentType = [i18n.t("export.caption.appName"), format(date, "d MMM yyyy")];
  const heightPt =
    headingLines.length * PATIENT_TEXT.lineHeightPt +
    (titleLines.length + 2) * BODY_TEXT.lineHeightPt +
    HEADER_GAP_PT;

  return createBlock("header", heightPt, [
    renderBox("identity", [
      renderText("document-type", documentType.join(LIST_SEPARATOR)),
      renderText("patient", headingLines.join("\n")),
      renderText("strong", formatCaseDetails(project)),
      renderText("secondary", titleLines.join("\n")),
    ]),
    renderText(
      limbSide === "none" ? "limb-side unset" : "limb-side",
      i18n.t(`export.caption.limbSide.${limbSide}`),
    ),
  ]);
}

export function computeContentSize(paperSize: PaperSize, header: Block): ContentSize {
  const frameHeightPt = 2 * PAGE_PADDING_PT + header.heightPt + FOOTER_HEIGHT_PT;
  return {
    widthPt: computeContentWidth(paperSize),
    heightPt: paperSize.heightPt - PAGE_TOLERANCE_PT - frameHeightPt,
  };
}

/** Returns the side that the images on `page` share, if there is one. */
function findPageLimbSide(page: Page): LimbSide | undefined {
  const sides = new Set(page.map(({ limbSide }) => limbSide));
  if (sides.has("left") === sides.has("right")) return undefined;
  return sides.has("left") ? "left" : "right";
}

/** Pages print their own numbers, since WebKit supports no CSS page counters. */
export function renderPages(pages: readonly Page[], report: Report): string {
  const pageCount = pages.length;
  const renderPage = (page: Page, index: number): string =>
    renderBox("page", [
      buildHeader(report, findPageLimbSide(page)).html,
      ...page.map((block) => block.html),
      renderBox("footer", [
        renderText("caption", i18n.t("report.footer")),
        renderText("caption", i18n.t("report.pageNumber", { pageNumber: index + 1, pageCount })),
      ]),
    ]);
  return pages.map(renderPage).join("");
}
