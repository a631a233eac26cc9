import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";

import type { FileSystem } from "../fileSystem";
import type { PdfPrinter } from "../pdfPrinter";

export function createNativePdfPrinter(fileSystem: Pick<FileSystem, "importFile">): PdfPrinter {
  return {
    getRegionCode: () => getLocales()[0].regionCode,
    async printToFile(html, { widthPt, heightPt }, targetPath) {
      // Without `textZoom`, Android applies the system's font scale and the text overflows its page.
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        textZoom: 100,
      });
      await fileSystem.importFile(uri, targetPath);
    },
  };
}
