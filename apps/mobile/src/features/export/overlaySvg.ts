import type { DisplayItem, Label, Point, Shape } from "@kerf/planning";

import { i18n } from "../../i18n";
import { colors, fonts } from "../../theme/tokens";
import {
  estimateLabelWidth,
  LABEL_FONT_SIZE_PT,
  LABEL_HEIGHT_PT,
  layoutLabels,
  type Rectangle,
} from "../canvas/labelLayout";
import { buildLeaderPath, LEADER_WIDTH_PT } from "../canvas/leaderPath";
import { formatPolyline } from "../canvas/pathData";
import { computeScaleBarLength } from "../canvas/scaleBarLength";
import { buildShapePath, DASH_PATTERN_PT, OUTLINE_EXTRA_WIDTH_PT } from "../canvas/shapePath";
import { convertImageToScreen, type Viewport } from "../canvas/viewport";
import { FIGURE_MARGIN_PT, type FigureLayout } from "./figureLayout";
import { escapeXmlText, serialiseElement, type Attributes } from "./xmlText";

const SCALE_BAR_MAX_LENGTH_PT = 150;
const SCALE_BAR_TEXT_WIDTH_PT = 70;
const SCALE_BAR_END_HEIGHT_PT = 7;
const SCALE_BAR_BOTTOM_PT = 16;
const LEADER_STROKE = {
  color: colors.dark.heading,
  strokeWidthPt: LEADER_WIDTH_PT,
  isDashed: false,
};
/** From the middle of a digit to its baseline. */
const BASELINE_OFFSET_PT = 0.33 * LABEL_FONT_SIZE_PT;

/** Names one of a figure's images. */
export interface FigureHeading {
  text: string;
  /** The middle of the image's top edge, in image pixels. */
  anchor: Point;
}

/** A graphic that labels keep clear of. */
interface FixedGraphic {
  markup: string;
  rectangle: Rectangle;
}

export interface Overlay {
  /** An SVG document whose user units are the figure's points. */
  svg: string;
  /** The text of labels that are outside the figure or have no free position. */
  omittedLabels: string[];
}

function serialiseText(text: string, attributes: Attributes): string {
  const font = { "font-family": fonts.bold, "font-size": LABEL_FONT_SIZE_PT };
  return serialiseElement("text", { ...font, ...attributes }, escapeXmlText(text));
}

function serialiseStroke(
  pathData: string,
  { color, strokeWidthPt, isDashed }: Pick<Shape, "color" | "strokeWidthPt" | "isDashed">,
): string {
  const path = {
    d: pathData,
    fill: "none",
    "stroke-linecap": "round",
    "stroke-linejoin": "round",
    ...(isDashed && { "stroke-dasharray": DASH_PATTERN_PT.join(" ") }),
  };
  const outline = serialiseElement("path", {
    ...path,
    stroke: colors.canvas.outline,
    "stroke-width": strokeWidthPt + OUTLINE_EXTRA_WIDTH_PT,
  });
  return (
    outline + serialiseElement("path", { ...path, stroke: color, "stroke-width": strokeWidthPt })
  );
}

function serialiseShape(shape: Shape, viewport: Viewport): string {
  const pathData = buildShapePath(shape.primitives, viewport);
  const fill = serialiseElement("path", {
    d: pathData,
    fill: shape.color,
    "fill-opacity": shape.fillOpacity,
    "fill-rule": "evenodd",
  });
  const stroke = serialiseStroke(pathData, shape);
  return (shape.fillOpacity > 0 ? fill : "") + (shape.strokeWidthPt > 0 ? stroke : "");
}

function serialiseLeader(label: Label, rectangle: Rectangle, viewport: Viewport): string {
  const anchor = convertImageToScreen(label.anchor, viewport);
  return serialiseStroke(buildLeaderPath(anchor, rectangle), LEADER_STROKE);
}

function serialiseLabel(label: Pick<Label, "text" | "color">, rectangle: Rectangle): string {
  const background = serialiseElement("rect", {
    ...rectangle,
    rx: rectangle.height / 2,
    fill: colors.canvas.labelBackground,
  });
  const text = serialiseText(label.text, {
    x: rectangle.x + rectangle.width / 2,
    y: rectangle.y + rectangle.height / 2 + BASELINE_OFFSET_PT,
    "text-anchor": "middle",
    fill: label.color,
  });
  return background + text;
}

function buildScaleBar(mmPerPx: number, { size, viewport }: FigureLayout): FixedGraphic {
  const { lengthMm, lengthPt } = computeScaleBarLength(
    mmPerPx,
    viewport.scale,
    SCALE_BAR_MAX_LENGTH_PT,
  );
  const left = FIGURE_MARGIN_PT;
  const right = left + lengthPt;
  const bottom = size.height - SCALE_BAR_BOTTOM_PT;
  const top = bottom - SCALE_BAR_END_HEIGHT_PT;
  const middle = (top + bottom) / 2;
  const bar = serialiseElement("path", {
    d: formatPolyline([
      { x: left, y: top },
      { x: left, y: bottom },
      { x: right, y: bottom },
      { x: right, y: top },
    ]),
    fill: "none",
    stroke: colors.dark.heading,
    "stroke-width": 1.5,
  });
  const text = serialiseText(i18n.t("canvas.scaleBarLength", { lengthMm }), {
    x: right + 8,
    y: bottom + 1,
    fill: colors.dark.heading,
  });
  const rectangle = {
    x: left,
    y: bottom - LABEL_FONT_SIZE_PT,
    width: lengthPt + SCALE_BAR_TEXT_WIDTH_PT,
    height: LABEL_FONT_SIZE_PT + SCALE_BAR_BOTTOM_PT,
  };
  // A close-up has bone, not the black margin, behind the bar.
  const background = serialiseElement("path", {
    d: formatPolyline([
      { x: left, y: middle },
      { x: right + SCALE_BAR_TEXT_WIDTH_PT - LABEL_HEIGHT_PT / 2, y: middle },
    ]),
    stroke: colors.canvas.background,
    "stroke-width": LABEL_HEIGHT_PT,
    "stroke-linecap": "round",
  });
  return { markup: background + bar + text, rectangle };
}

function buildHeading({ text, anchor }: FigureHeading, viewport: Viewport): FixedGraphic {
  const { x, y } = convertImageToScreen(anchor, viewport);
  const width = estimateLabelWidth(text);
  const rectangle = {
    x: x - width / 2,
    y: y - LABEL_HEIGHT_PT / 2,
    width,
    height: LABEL_HEIGHT_PT,
  };
  return { markup: serialiseLabel({ text, color: colors.dark.heading }, rectangle), rectangle };
}

/** Serialises a display list with its labels, and a scale bar unless `mmPerPx` is null. */
export function buildOverlay(
  items: readonly DisplayItem[],
  layout: FigureLayout,
  mmPerPx: number | null,
  headings: readonly FigureHeading[] = [],
): Overlay {
  const { size, viewport } = layout;
  const fixedGraphics = headings.map((heading) => buildHeading(heading, viewport));
  if (mmPerPx !== null) fixedGraphics.push(buildScaleBar(mmPerPx, layout));
  const labels = items.flatMap((item) => item.labels);
  const obstacles = fixedGraphics.map(({ rectangle }) => rectangle);
  const rectangles = layoutLabels(labels, viewport, { size, rightInset: 0, obstacles });
  const placedLabels = labels.flatMap((label, index) => {
    const rectangle = rectangles[index];
    return rectangle ? [{ label, rectangle }] : [];
  });

  const content = [
    ...items.flatMap((item) => item.shapes).map((shape) => serialiseShape(shape, viewport)),
    ...placedLabels.map(({ label, rectangle }) => serialiseLeader(label, rectangle, viewport)),
    ...placedLabels.map(({ label, rectangle }) => serialiseLabel(label, rectangle)),
    ...fixedGraphics.map(({ markup }) => markup),
  ].join("");
  return {
    svg: serialiseElement("svg", { viewBox: `0 0 ${size.width} ${size.height}` }, content),
    omittedLabels: labels.filter((_, index) => !rectangles[index]).map((label) => label.text),
  };
}
