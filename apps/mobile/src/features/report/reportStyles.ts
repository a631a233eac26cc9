import type { PaperSize } from "../../services/pdfPrinter";
import { colors } from "../../theme/tokens";

export const PAGE_PADDING_PT = 32;
export const FOOTER_HEIGHT_PT = 24;
/** A page is this much shorter than its paper, so that rounding never adds a blank sheet. */
export const PAGE_TOLERANCE_PT = 4;

export const BODY_TEXT = { fontSizePt: 10, lineHeightPt: 14 };
export const TITLE_TEXT = { fontSizePt: 13, lineHeightPt: 17 };
export const THEATRE_TEXT = { fontSizePt: 13, lineHeightPt: 16 };
export const PATIENT_TEXT = { fontSizePt: 20, lineHeightPt: 24 };

export const LIMB_SIDE_WIDTH_PT = 150;
export const ROW_TITLE_WIDTH_PT = 140;
const VALUE_WIDTH_PT = 94;
export const VALUES_PER_LINE = 4;
export const VALUE_HEIGHT_PT = 24;

function formatFont({ fontSizePt, lineHeightPt }: typeof BODY_TEXT): string {
  return `font-size: ${fontSizePt}pt; line-height: ${lineHeightPt}pt`;
}

/**
 * A page is as wide as its paper in CSS points. Android prints that at true size; WebKit, whose
 * printed points are larger, shrinks the document until its width fits.
 */
export function buildStyleSheet({ widthPt, heightPt }: PaperSize): string {
  return `
@page { size: ${widthPt}pt ${heightPt}pt; margin: 0 }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html { -webkit-text-size-adjust: none }
body { margin: 0; color: ${colors.text}; ${formatFont(BODY_TEXT)}; white-space: pre }
body, svg text { font-family: "Helvetica Neue", Roboto, Arial, sans-serif }
svg text { font-weight: 700 }

.page { position: relative; width: ${widthPt}pt; height: ${heightPt - PAGE_TOLERANCE_PT}pt;
  padding: ${PAGE_PADDING_PT}pt; page-break-inside: avoid }
.page + .page { page-break-before: always }
.header { display: flex; justify-content: space-between; align-items: flex-start;
  border-bottom: 1.5pt solid ${colors.heading} }
.document-type { color: ${colors.accentText}; font-weight: 700 }
.patient { ${formatFont(PATIENT_TEXT)}; font-weight: 700; color: ${colors.heading} }
.limb-side { flex: none; width: ${LIMB_SIDE_WIDTH_PT}pt; border: 2pt solid ${colors.primary};
  border-radius: 10pt; background: ${colors.primary}; color: ${colors.onPrimary}; text-align: center;
  font-size: 19pt; line-height: 46pt; font-weight: 700; text-transform: uppercase }
.limb-side.unset { border-color: ${colors.warning}; background: ${colors.warningTint};
  color: ${colors.warning} }
.footer { position: absolute; left: ${PAGE_PADDING_PT}pt; right: ${PAGE_PADDING_PT}pt;
  bottom: ${PAGE_PADDING_PT}pt; display: flex; justify-content: space-between }

.strong { font-weight: 700 }
.secondary { color: ${colors.textSecondary} }
.caption { font-size: 8pt; line-height: 10pt; color: ${colors.textSecondary} }
.warning { color: ${colors.warning}; font-weight: 700 }
.title { ${formatFont(TITLE_TEXT)}; font-weight: 700; color: ${colors.heading} }
.image-heading { padding-top: 10pt }
.badges { display: flex; padding-top: 3pt }
.badge { margin-right: 4pt; padding: 0 7pt; border: 0.75pt solid ${colors.borderStrong};
  border-radius: 8pt; font-size: 9pt; line-height: 13pt; font-weight: 700; color: ${colors.heading} }
.badge.warning { border-color: ${colors.warning}; background: ${colors.warningTint};
  color: ${colors.warning} }

.figures { display: flex; flex-wrap: wrap; justify-content: space-between; align-content: space-between }
.figure-frame { display: flex; flex-direction: column; border-radius: 8pt; overflow: hidden;
  background: ${colors.canvas.background} }
.figure-caption { padding: 0 10pt; background: ${colors.dark.surface}; color: ${colors.dark.heading};
  font-weight: 700; display: flex; align-items: center }
.figure-note { padding-top: 4pt }
.figure { position: relative; margin: auto }
.figure img, .figure svg { position: absolute; left: 0; top: 0; width: 100%; height: 100% }

.section-heading { display: flex; justify-content: space-between; align-items: baseline;
  padding-top: 12pt; border-bottom: 0.75pt solid ${colors.borderStrong} }
.section-title { font-size: 11pt; font-weight: 700; color: ${colors.accentText} }
.row { display: flex; align-items: center; border-bottom: 0.5pt solid ${colors.border} }
.swatch { flex: none; width: 7pt; height: 7pt; margin-right: 6pt; border-radius: 50%;
  border: 0.5pt solid ${colors.textSecondary} }
.row-title { flex: none; width: ${ROW_TITLE_WIDTH_PT}pt }
.values { display: flex; flex-wrap: wrap; flex: none; width: ${VALUES_PER_LINE * VALUE_WIDTH_PT + 1}pt; margin-left: auto }
.value { width: ${VALUE_WIDTH_PT}pt; height: ${VALUE_HEIGHT_PT}pt }
.quantity { display: flex; align-items: baseline; font-size: 11.5pt; font-weight: 700;
  color: ${colors.heading} }
.direction { margin-left: 3pt; font-size: 8pt }
.count { width: 34pt; font-weight: 700; color: ${colors.heading} }

.theatre-heading { display: flex; justify-content: space-between; align-items: baseline; padding-top: 10pt }
.theatre-title { font-size: 22pt; line-height: 28pt; font-weight: 700; color: ${colors.heading} }
.large { ${formatFont(THEATRE_TEXT)} }
.tiles { display: flex; padding: 8pt 0 }
.tile { flex: 1; padding: 7pt 0 0 10pt; border-radius: 8pt; background: ${colors.accentTint} }
.tile + .tile { margin-left: 6pt }
.tile-caption { font-size: 11pt; font-weight: 700; color: ${colors.accentText} }
.tile-value { font-size: 26pt; line-height: 34pt; font-weight: 700; color: ${colors.heading} }
.warnings { display: flex; flex-direction: column; justify-content: space-evenly; padding-left: 10pt;
  border-radius: 8pt; background: ${colors.warningTint} }
.columns { display: flex; justify-content: space-between }
.detail { padding-top: 2pt; border-top: 0.5pt solid ${colors.borderStrong} }
.detail-line { display: flex; justify-content: space-between; align-items: baseline; line-height: 22pt;
  font-weight: 700; color: ${colors.heading} }
.detail-caption { font-size: 14pt }
.detail-value { font-size: 20pt }
`;
}
