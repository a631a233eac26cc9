import { i18n } from "../../i18n";
import { escapeXmlText } from "../export/xmlText";
import { buildClosingPages } from "./closingPages";
import { buildComparisonPages } from "./comparisonPages";
import { buildImagePages } from "./imagePages";
import { buildHeader, computeContentSize, renderPages } from "./pageFrame";
import { buildStyleSheet } from "./reportStyles";
import type { Report } from "./reportTypes";
import { buildTheatrePages } from "./theatrePages";

/** One function for each type of page, in the order of printing. */
const PAGE_BUILDERS = [buildTheatrePages, buildImagePages, buildComparisonPages, buildClosingPages];

export function buildReportHtml(report: Report): string {
  const contentSize = computeContentSize(report.paperSize, buildHeader(report));
  const pages = PAGE_BUILDERS.flatMap((buildPages) => buildPages(report, contentSize));
  return [
    `<!DOCTYPE html><html lang="${i18n.language}"><head><meta charset="utf-8">`,
    `<title>${escapeXmlText(i18n.t("report.title"))}</title>`,
    `<style>${buildStyleSheet(report.paperSize)}</style></head>`,
    `<body>${renderPages(pages, report)}</body></html>`,
  ].join("");
}
