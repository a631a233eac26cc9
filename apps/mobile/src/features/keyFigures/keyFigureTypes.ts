import type { Quantity } from "@kerf/planning";

export interface KeyFigure {
  caption: string;
  quantity: Quantity;
}

export interface ExplainedFigure extends KeyFigure {
  explanation: string;
}

/** One guided procedure or measurement, as text for the surgeon. */
export interface PlanSummary {
  kind: "tpa" | "tplo" | "ctwo" | "deformity";
  /** False for a measurement alone, which needs no theatre sheet. */
  hasGuidedCut: boolean;
  description: string | null;
  /** At most four, so that they fit in one row. */
  figures: KeyFigure[];
  /** Further values for use in theatre. */
  details: ExplainedFigure[];
  warnings: string[];
}
