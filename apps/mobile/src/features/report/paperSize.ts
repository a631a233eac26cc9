import type { PaperSize } from "../../services/pdfPrinter";

const A4: PaperSize = { widthPt: 595, heightPt: 842 };
const LETTER: PaperSize = { widthPt: 612, heightPt: 792 };

/** From the Unicode CLDR's `paperSize` data. */
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
