import { escapeXmlText } from "../export/xmlText";
import { createBlock, renderBox } from "./markup";
import type { ContentSize } from "./pageFrame";
import type { Block, ReportFigure } from "./reportTypes";

const FIGURE_GAP_PT = 8;
const CAPTION_HEIGHT_PT = 20;

export interface CaptionedFigure {
  caption: string;
  figure: ReportFigure;
}

interface FigureGrid {
  /** Printed points per figure point. */
  scale: number;
  cellWidthPt: number;
  cellHeightPt: number;
  heightPt: number;
}

function computeGrid(
  figures: readonly CaptionedFigure[],
  columnCount: number,
  maxSize: ContentSize,
): FigureGrid {
  const rowCount = figures.length / columnCount;
  const divideLength = (lengthPt: number, count: number) =>
    Math.floor((lengthPt - (count - 1) * FIGURE_GAP_PT) / count);
  const cellWidthPt = divideLength(maxSize.widthPt, columnCount);
  const maxPictureHeightPt = divideLength(maxSize.heightPt, rowCount) - CAPTION_HEIGHT_PT;
  const figureWidth = Math.max(...figures.map(({ figure }) => figure.size.width));
  const figureHeight = Math.max(...figures.map(({ figure }) => figure.size.height));
  const scale = Math.min(cellWidthPt / figureWidth, maxPictureHeightPt / figureHeight);
  const cellHeightPt = Math.round(figureHeight * scale) + CAPTION_HEIGHT_PT;
  const heightPt = rowCount * cellHeightPt + (rowCount - 1) * FIGURE_GAP_PT;
  return { scale, cellWidthPt, cellHeightPt, heightPt };
}

function formatSizeStyle(widthPt: number, heightPt: number): string {
  return `width:${widthPt.toFixed(2)}pt;height:${heightPt.toFixed(2)}pt`;
}

function renderFigure({ caption, figure }: CaptionedFigure, grid: FigureGrid): string {
  const { size, dataUri, overlaySvg } = figure;
  return renderBox(
    "figure-frame",
    [
      renderBox("figure-caption", [escapeXmlText(caption)], `height:${CAPTION_HEIGHT_PT}pt`),
      renderBox(
        "figure",
        [`<img alt="" src="${dataUri}">`, overlaySvg],
        formatSizeStyle(size.width * grid.scale, size.height * grid.scale),
      ),
    ],
    formatSizeStyle(grid.cellWidthPt, grid.cellHeightPt),
  );
}

/** Lays `figures` out in a row or in a column, whichever prints them larger. */
export function createFigureBlock(
  figures: readonly CaptionedFigure[],
  maxSize: ContentSize,
): Block {
  const row = computeGrid(figures, figures.length, maxSize);
  const column = computeGrid(figures, 1, maxSize);
  const grid = column.scale > row.scale ? column : row;
  return createBlock(
    "figures",
    grid.heightPt,
    figures.map((figure) => renderFigure(figure, grid)),
  );
}
