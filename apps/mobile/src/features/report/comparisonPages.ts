import {
  computeComparisonMatrix,
  isShownMirrored,
  findRegistration,
  findScaleMismatchPercent,
  formatDecimal,
} from "@kerf/planning";

import { i18n } from "../../i18n";
import { listTpaOutcomeFigures } from "../keyFigures/tpaOutcome";
import { createImageHeading, createTextBlocks } from "./blocks";
import { createFigureBlock } from "./figureBlock";
import { createFigureTiles } from "./figureTiles";
import { sumHeights } from "./markup";
import type { ContentSize } from "./pageFrame";
import type { Block, Page, Report, ReportComparison } from "./reportTypes";

function createAlignmentNotes({ preop, postop }: ReportComparison, widthPt: number): Block[] {
  const isAligned = findRegistration(preop.plan.image, postop.plan.image) !== null;
  const status = i18n.t(isAligned ? "report.comparison.aligned" : "report.comparison.notAligned");
  const notes = createTextBlocks("secondary figure-note", status, widthPt);
  const mismatchPercent = findScaleMismatchPercent(preop.plan.image, postop.plan.image);
  if (mismatchPercent === null) return notes;
  const percent = formatDecimal(Math.abs(mismatchPercent));
  const warning = i18n.t("report.comparison.scaleMismatch", { percent });
  return [...notes, ...createTextBlocks("warning figure-note", warning, widthPt)];
}

export function buildComparisonPages(
  { comparisons, project }: Report,
  { widthPt, heightPt }: ContentSize,
): Page[] {
  return comparisons.map((comparison) => {
    const { preop, postop, mode, figure } = comparison;
    const matrix = computeComparisonMatrix(preop.plan.image, postop.plan.image);
    const headings = [
      createImageHeading(preop, project.limbSide, widthPt),
      createImageHeading(
        postop,
        project.limbSide,
        widthPt,
        isShownMirrored(postop.plan.image, matrix),
      ),
    ];
    const tpaFigures = listTpaOutcomeFigures(preop.plan, postop.plan);
    const tiles = tpaFigures.length > 0 ? [createFigureTiles(tpaFigures)] : [];
    const notes = createAlignmentNotes(comparison, widthPt);
    const figureBlock = createFigureBlock(
      [{ caption: i18n.t(`report.comparison.${mode}`), figure }],
      { widthPt, heightPt: heightPt - sumHeights([...tiles, ...headings, ...notes]) },
    );
    return [...tiles, ...headings, figureBlock, ...notes];
  });
}
