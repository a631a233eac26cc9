import { formatQuantity } from "@kerf/planning";

import { i18n } from "../../i18n";
import { wrapText } from "../export/wrapText";
import { buildImplantRows } from "../implants/implantName";
import type { ExplainedFigure, PlanSummary } from "../keyFigures/keyFigureTypes";
import { summarisePlan } from "../keyFigures/summarisePlan";
import { createImageHeading } from "./blocks";
import { createFigureBlock } from "./figureBlock";
import { createFigureTiles } from "./figureTiles";
import { createBlock, LIST_SEPARATOR, renderBox, renderText, sumHeights } from "./markup";
import type { ContentSize } from "./pageFrame";
import { computeSectionsHeight, paginateSections, type Section } from "./paginate";
import { THEATRE_TEXT } from "./reportStyles";
import type { Block, Page, Report, ReportFigure, ReportImage } from "./reportTypes";
import { listScaleWarnings } from "./scaleWarnings";

const TITLE_HEIGHT_PT = 40;
const DETAIL_HEIGHT_PT = 42;
const DETAILS_WIDTH_PT = 250;
const COLUMN_GAP_PT = 14;
const MIN_FIGURE_HEIGHT_PT = 140;
const WARNING_PADDING_PT = 10;
const IMPLANT_COUNT_WIDTH_PT = 34;
const ROW_PADDING_PT = 6;
const GAP = createBlock("gap", 8, []);

function createLargeText(className: string, text: string, widthPt: number): Block {
  const lines = wrapText(text, widthPt, THEATRE_TEXT.fontSizePt);
  return createBlock(`large ${className}`, lines.length * THEATRE_TEXT.lineHeightPt, [
    renderText("lines", lines.join("\n")),
  ]);
}

function createWarningBlocks(warnings: readonly string[], widthPt: number): Block[] {
  if (warnings.length === 0) return [];
  const rows = warnings.map((text) =>
    createLargeText("warning", text, widthPt - 2 * WARNING_PADDING_PT),
  );
  const heightPt = sumHeights(rows) + (rows.length + 1) * ROW_PADDING_PT;
  return [
    createBlock(
      "warnings",
      heightPt,
      rows.map(({ html }) => html),
    ),
    GAP,
  ];
}

function createDetailRow({ caption, quantity, explanation }: ExplainedFigure): Block {
  return createBlock("detail", DETAIL_HEIGHT_PT, [
    renderBox("detail-line", [
      renderText("detail-caption", caption),
      renderText("detail-value", formatQuantity(quantity)),
    ]),
    renderText("secondary", explanation),
  ]);
}

/** The details, with the figure beside them if `freeHeightPt` or their own height allows it. */
function createDetailColumns(
  details: readonly ExplainedFigure[],
  figure: ReportFigure,
  { widthPt, heightPt: freeHeightPt }: ContentSize,
): Block {
  const rows = details.map(createDetailRow);
  const rowsHtml = rows.map(({ html }) => html);
  const detailColumn =
    rows.length === 0 ? "" : renderBox("column", rowsHtml, `width:${DETAILS_WIDTH_PT}pt`);
  const maxSize = {
    widthPt: rows.length === 0 ? widthPt : widthPt - DETAILS_WIDTH_PT - COLUMN_GAP_PT,
    heightPt: Math.max(freeHeightPt, sumHeights(rows)),
  };
  if (maxSize.heightPt < MIN_FIGURE_HEIGHT_PT) {
    return createBlock("columns", sumHeights(rows), [detailColumn]);
  }
  const figureBlock = createFigureBlock(
    [{ caption: i18n.t("report.figure.planned"), figure }],
    maxSize,
  );
  return createBlock("columns", Math.max(figureBlock.heightPt, sumHeights(rows)), [
    detailColumn,
    figureBlock.html,
  ]);
}

function buildImplantSection({ plan }: ReportImage, widthPt: number): Section {
  const rows = buildImplantRows(plan).map(({ name, quantity }) => {
    const nameBlock = createLargeText("name", name, widthPt - IMPLANT_COUNT_WIDTH_PT);
    return createBlock("row large", nameBlock.heightPt + ROW_PADDING_PT, [
      renderText("count", `${quantity} ×`),
      nameBlock.html,
    ]);
  });
  return { heading: i18n.t("report.implants"), hint: i18n.t("report.implantsHint"), rows };
}

/** One page, unless the implants overflow it: none is ever left out. */
function buildTheatreSheet(
  image: ReportImage,
  { kind, description, figures, details, warnings }: PlanSummary,
  { project }: Report,
  { widthPt, heightPt }: ContentSize,
): Page[] {
  const { limbSide } = image.plan.image;
  const title = [i18n.t(`keyFigures.title.${kind}`), i18n.t(`export.caption.limbSide.${limbSide}`)];
  const titleBlock = createBlock("theatre-heading", TITLE_HEIGHT_PT, [
    renderText("theatre-title", title.join(LIST_SEPARATOR)),
    renderText("section-title", i18n.t("report.theatreSheet")),
  ]);
  const scaleWarnings = listScaleWarnings(image.plan.image);
  const summaryBlocks = [
    ...(description === null ? [] : [createLargeText("strong", description, widthPt)]),
    createFigureTiles(figures),
    ...createWarningBlocks([...scaleWarnings, ...warnings], widthPt),
  ];
  const imageHeading = createImageHeading(image, project.limbSide, widthPt);
  const sections = [buildImplantSection(image, widthPt)];
  const usedHeightPt =
    sumHeights([titleBlock, ...summaryBlocks, imageHeading]) + computeSectionsHeight(sections);
  const columns = createDetailColumns(details, image.closeUpFigure ?? image.plannedFigure, {
    widthPt,
    heightPt: heightPt - usedHeightPt,
  });
  return paginateSections({
    heightPt,
    repeatedBlocks: [{ ...titleBlock, limbSide }],
    leadingBlocks: [...summaryBlocks, imageHeading, columns],
    sections,
  });
}

/** A sheet for each guided cut on a preop image. */
export function buildTheatrePages(report: Report, content: ContentSize): Page[] {
  return report.images.flatMap((image) =>
    summarisePlan(image.plan, report.project)
      .filter(({ hasGuidedCut }) => hasGuidedCut)
      .flatMap((summary) => buildTheatreSheet(image, summary, report, content)),
  );
}
