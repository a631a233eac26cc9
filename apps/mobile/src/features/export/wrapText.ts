/** Upper bounds of the advance widths, in em, of Helvetica, Arial and Roboto at any weight. */
const CHARACTER_WIDTHS: readonly (readonly [pattern: RegExp, widthEm: number])[] = [
  [/\p{Mn}/u, 0],
  [/[ .,'ijlI]/, 0.3],
  [/[:;!()frt·-]/, 0.38],
  [/[mwMW@%]/, 1.02],
  [/[0-9aceksvxyz]/, 0.58],
  [/[a-z]/, 0.62],
  [/[!-~]/, 0.8],
  [/[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}]/u, 1.05],
  [/\p{Script=Han}/u, 1],
];
/** Covers emoji and the remaining scripts. */
const DEFAULT_WIDTH_EM = 1.4;

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce((sum, character) => {
    const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return sum + (entry?.[1] ?? DEFAULT_WIDTH_EM);
  }, 0);
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const segments = paragraph
    .split(/( )/)
    .flatMap((word) => (estimateWidthEm(word) > maxWidthEm ? Array.from(word) : [word]));
  const lines: string[] = [];
  let line = "";
  let lineWidthEm = 0;
  for (const segment of segments) {
    const widthEm = estimateWidthEm(segment);
    if (lineWidthEm + widthEm > maxWidthEm && segment.trim() !== "") {
      lines.push(line.trimEnd());
      line = "";
      lineWidthEm = 0;
    }
    line += segment;
    lineWidthEm += widthEm;
  }
  return [...lines, line.trimEnd()];
}

/**
 * Breaks `text` into lines no wider than `widthPt`. Pages are numbered before the print engine lays
 * them out, so the height of every text must be known in advance.
 */
export function wrapText(text: string, widthPt: number, fontSizePt: number): string[] {
  return text
    .replaceAll("\t", " ")
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .flatMap((paragraph) => wrapParagraph(paragraph, widthPt / fontSizePt));
}
