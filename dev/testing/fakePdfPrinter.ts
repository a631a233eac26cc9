import type { FileSystem } from "../../apps/mobile/src/services/fileSystem";
import type { PaperSize, PdfPrinter } from "../../apps/mobile/src/services/pdfPrinter";

interface FakePdfPrinter extends PdfPrinter {
  printJobs: { html: string; paperSize: PaperSize; targetPath: string }[];
}

/** Records each job. The written file holds only the PDF header. */
export function createFakePdfPrinter(fileSystem: FileSystem): FakePdfPrinter {
  const printJobs: FakePdfPrinter["printJobs"] = [];
  return {
    printJobs,
    getRegionCode: () => "GB",
    async printToFile(html, paperSize, targetPath) {
      await fileSystem.writeText(targetPath, "%PDF-1.7\n");
      printJobs.push({ html, paperSize, targetPath });
    },
  };
}
