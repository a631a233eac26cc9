import { hasImplausibleScale, type LimbSide } from "@kerf/planning";

import { i18n } from "../../i18n";
import { areOppositeLimbs } from "../keyFigures/limbSides";
import { createBlock, renderBox, renderText } from "./markup";
import {
  BODY_TEXT,
  ROW_TITLE_WIDTH_PT,
  TITLE_TEXT,
  VALUE_HEIGHT_PT,
  VALUES_PER_LINE,
} from "./reportStyles";
import type { Block, ReportImage } from "./reportTypes";
import { wrapText } from "../export/wrapText";

const ROW_PADDING_PT = 6;
/** The badges, and the space above and below the heading. */
const IMAGE_HEADING_EXTRA_HEIGHT_PT = 35;

export interface RowValue {
  caption: string;
  text: string;
  direction?: string;
}

interface ValueRow {
  title: string;
  subtitles?: readonly string[];
  color?: string;
  values: readonly RowValue[];
}

/** Returns one block a line, so that a page can break anywhere in `text`. */
export function createTextBlocks(className: string, text: string, widthPt: number): Block[] {
  return wrapText(text, widthPt, BODY_TEXT.fontSizePt).map((line) =>
    createBlock("line", BODY_TEXT.lineHeightPt, [renderText(className, line)]),
  );
}

function renderValue({ caption, text, direction }: RowValue): string {
  const parts = [renderText("number", text)];
  if (direction !== undefined) parts.push(renderText("direction", direction));
  return renderBox("value", [renderText("caption", caption), renderBox("quantity", parts)]);
}

export function createValueRow({ title, subtitles = [], color, values }: ValueRow): Block {
  const wrapTitle = (text: string) => wrapText(text, ROW_TITLE_WIDTH_PT, BODY_TEXT.fontSizePt);
  const titleLines = wrapTitle(title);
  const subtitleLines = subtitles.flatMap(wrapTitle);
  const heightPt = Math.max(
    (titleLines.length + subtitleLines.length) * BODY_TEXT.lineHeightPt,
    Math.ceil(values.length / VALUES_PER_LINE) * VALUE_HEIGHT_PT,
  );
  return createBlock("row", heightPt + ROW_PADDING_PT, [
    color === undefined ? "" : renderBox("swatch", [], `background:${color}`),
    renderBox("row-title", [
      renderText("strong", titleLines.join("\n")),
      renderText("secondary", subtitleLines.join("\n")),
    ]),
    renderBox("values", values.map(renderValue)),
  ]);
}

export function createImageHeading(
  { plan, title }: ReportImage,
  projectLimbSide: LimbSide,
  widthPt: number,
  mirrored = plan.image.mirrored,
): Block {
  const { limbSide, phase, mmPerPx, isUncorrectedPhoto } = plan.image;
  const isOppositeLimb = areOppositeLimbs(limbSide, projectLimbSide);
  const badges = [
    renderText("badge", i18n.t(`common.phase.${phase}`)),
    renderText("badge", i18n.t(`export.caption.limbSide.${limbSide}`)),
    isOppositeLimb ? renderText("badge warning", i18n.t("report.oppositeLimb")) : "",
    mirrored ? renderText("badge warning", i18n.t("export.caption.mirrored")) : "",
    mmPerPx === null ? renderText("badge warning", i18n.t("export.caption.notCalibrated")) : "",
    hasImplausibleScale(plan.image)
      ? renderText("badge warning", i18n.t("planner.implausibleScale"))
      : "",
    isUncorrectedPhoto ? renderText("badge warning", i18n.t("imageImport.uncorrectedPhoto")) : "",
  ];
  const lines = wrapText(title, widthPt, TITLE_TEXT.fontSizePt);
  const block = createBlock(
    "image-heading",
    lines.length * TITLE_TEXT.lineHeightPt + IMAGE_HEADING_EXTRA_HEIGHT_PT,
    [renderText("title", lines.join("\n")), renderBox("badges", badges)],
  );
  return { ...block, limbSide };
}
