import type { LimbSide, Plan } from "@kerf/planning";

import type { PaperSize } from "../../services/pdfPrinter";
import type { Project } from "../../storage";
import type { Size } from "../canvas/viewport";
import type { Comparison } from "../export/renderComparisonFigure";

/** A picture and an SVG overlay that cover the same rectangle. */
export interface ReportFigure {
  size: Size;
  dataUri: string;
  overlaySvg: string;
  hasOmittedLabels: boolean;
}

export interface ReportImage {
  plan: Plan;
  /** "Image 2", followed by the image's name unless the report is anonymous. */
  title: string;
  /** Null if it would be the same as `plannedFigure`. */
  uncutFigure: ReportFigure | null;
  plannedFigure: ReportFigure;
  /** The cuts and implants, enlarged. Null if they already fill the image. */
  closeUpFigure: ReportFigure | null;
}

export interface ReportComparison {
  preop: ReportImage;
  postop: ReportImage;
  mode: Comparison["mode"];
  figure: ReportFigure;
}

/** Everything that is printed. An anonymous report holds no text that the surgeon typed. */
export interface Report {
  project: Pick<Project, "species" | "limbSide" | "procedure" | "bodyWeightKg">;
  patientName: string | null;
  title: string | null;
  notes: string | null;
  images: readonly ReportImage[];
  comparisons: readonly ReportComparison[];
  date: Date;
  paperSize: PaperSize;
}

/** Markup that is never split between pages. */
export interface Block {
  html: string;
  heightPt: number;
  /** The side of the image that the block is about. The header of its page shows it. */
  limbSide?: LimbSide;
}

/** The blocks between a page's header and footer. */
export type Page = readonly Block[];
