import { colors } from "../../theme";
import type { Caption } from "./caption";
import { FIGURE_MARGIN_PT } from "./figureLayout";
import type { PlanFigure } from "./renderFigure";
import { escapeXmlText, serialiseElement } from "./xmlText";
import { wrapText } from "./wrapText";

const LINE_HEIGHT_EM = 1.45;
const CAPTION_PADDING_PT = 14;
/** The viewer does not have the app's font. */
const FONT_STYLE = "text{font-family:Helvetica,Arial,sans-serif;font-weight:600}";
/** The characters that XML 1.0 forbids, even as entities. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

interface TextLine {
  text: string;
  fontSize: number;
  color: string;
}

function listCaptionLines(caption: Caption, widthPt: number): TextLine[] {
  const { heading, text, textSecondary, warning } = colors.dark;
  const badgeText = caption.badges.map(({ label }) => label).join(" · ");
  const hasWarning = caption.badges.some(({ isWarning }) => isWarning);
  const paragraphs = [
    { text: caption.heading, fontSize: 20, color: heading },
    { text: `${caption.subheading} · ${caption.date}`, fontSize: 13, color: textSecondary },
    { text: badgeText, fontSize: 14, color: hasWarning ? warning : heading },
    ...caption.notes.map((note) => ({ text: note, fontSize: 12, color: text })),
  ];
  return paragraphs.flatMap((paragraph) =>
    wrapText(paragraph.text, widthPt, paragraph.fontSize).map((line) => ({
      ...paragraph,
      text: line,
    })),
  );
}

/** Returns an SVG document of the radiograph at `radiographUri`, its overlay and the caption. */
export function buildPictureSvg(
  { size, overlay }: Pick<PlanFigure, "size" | "overlay">,
  radiographUri: string,
  caption: Caption,
): string {
  const { width } = size;
  let baseline = size.height + CAPTION_PADDING_PT;
  let captionMarkup = "";
  for (const { text, fontSize, color } of listCaptionLines(caption, width - 2 * FIGURE_MARGIN_PT)) {
    baseline += Math.round(fontSize * LINE_HEIGHT_EM);
    const attributes = { x: FIGURE_MARGIN_PT, y: baseline, "font-size": fontSize, fill: color };
    captionMarkup += serialiseElement("text", attributes, escapeXmlText(text));
  }
  const height = baseline + FIGURE_MARGIN_PT;

  const content = [
    serialiseElement("style", {}, FONT_STYLE),
    serialiseElement("rect", { width, height, fill: colors.dark.surface }),
    serialiseElement("image", { ...size, "xlink:href": radiographUri }),
    serialiseElement("svg", { ...size }, overlay.svg),
    captionMarkup,
  ].join("");
  const rootAttributes = {
    xmlns: "http://www.w3.org/2000/svg",
    "xmlns:xlink": "http://www.w3.org/1999/xlink",
    viewBox: `0 0 ${width} ${height}`,
  };
  return serialiseElement("svg", rootAttributes, content).replace(INVALID_XML_CHARACTERS, "");
}
