/** In PostScript points, 72 to the inch. */
export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

export interface PdfPrinter {
  /** The phone's region as an ISO 3166-1 alpha-2 code, which decides the paper size. */
  getRegionCode(): string | null;
  /**
   * Writes `html` as a PDF without margins to `targetPath`, a `FileSystem` path. Each child of the
   * body is one page, and images are data URIs.
   */
  printToFile(html: string, paperSize: PaperSize, targetPath: string): Promise<void>;
}
