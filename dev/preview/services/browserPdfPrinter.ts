import { toJpeg } from "html-to-image";
import { PDFDocument } from "@cantoo/pdf-lib";

import type { FileSystem } from "../../../apps/mobile/src/services/fileSystem";
import type { PaperSize, PdfPrinter } from "../../../apps/mobile/src/services/pdfPrinter";

const CSS_PIXELS_PER_POINT = 96 / 72;

/** Appends an offscreen frame of the paper's size, and resolves when `html` has loaded in it. */
function loadFrame(html: string, { widthPt, heightPt }: PaperSize): Promise<HTMLIFrameElement> {
  const frame = document.createElement("iframe");
  frame.style.cssText = "position: fixed; left: 100%; top: 0; border: 0";
  frame.width = String(Math.round(widthPt * CSS_PIXELS_PER_POINT));
  frame.height = String(Math.round(heightPt * CSS_PIXELS_PER_POINT));
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** A browser prints only through a dialog, so each page of this PDF is a picture of its element. */
export function createBrowserPdfPrinter(fileSystem: FileSystem): PdfPrinter {
  return {
    getRegionCode: () => new Intl.Locale(navigator.language).region ?? null,
    async printToFile(html, paperSize, targetPath) {
      const frame = await loadFrame(html, paperSize);
      try {
        const pdf = await PDFDocument.create();
        for (const element of frame.contentDocument!.querySelectorAll<HTMLElement>("body > *")) {
          // html-to-image copies no computed style into an SVG, so the page takes the style sheet.
          element.append(element.ownerDocument.querySelector("style")!.cloneNode(true));
          const options = {
            pixelRatio: 2,
            quality: 0.9,
            backgroundColor: "white",
            skipFonts: true,
          };
          const image = await pdf.embedJpg(await toJpeg(element, options));
          const { width, height } = image.scaleToFit(paperSize.widthPt, paperSize.heightPt);
          const page = pdf.addPage([paperSize.widthPt, paperSize.heightPt]);
          page.drawImage(image, { y: paperSize.heightPt - height, width, height });
        }
        await fileSystem.writeBytes(targetPath, await pdf.save());
      } finally {
        frame.remove();
      }
    },
  };
}
