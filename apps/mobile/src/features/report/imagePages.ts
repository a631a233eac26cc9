import { i18n } from "../../i18n";
import { createImageHeading, createTextBlocks } from "./blocks";
import { createFigureBlock, type CaptionedFigure } from "./figureBlock";
import { sumHeights } from "./markup";
import type { ContentSize } from "./pageFrame";
import { computeSectionsHeight, paginate } from "./paginate";
import { buildPlanSections } from "./planSections";
import type { Page, Report, ReportImage } from "./reportTypes";

/** Figures shrink to this share of the page to keep their tables beside them, and no further. */
const MIN_FIGURE_HEIGHT_FRACTION = 0.56;

function listFigures({ plan, uncutFigure, plannedFigure }: ReportImage): CaptionedFigure[] {
  if (uncutFigure === null) {
    return [{ caption: i18n.t(`common.phase.${plan.image.phase}`), figure: plannedFigure }];
  }
  return [
    { caption: i18n.t("report.figure.uncut"), figure: uncutFigure },
    { caption: i18n.t("report.figure.planned"), figure: plannedFigure },
  ];
}

function listWarnings(image: ReportImage): string[] {
  const warnings: string[] = [];
  if (image.plan.image.mmPerPx === null) warnings.push(i18n.t("report.calibration.missing"));
  if (listFigures(image).some(({ figure }) => figure.hasOmittedLabels)) {
    warnings.push(i18n.t("report.figure.omittedLabels"));
  }
  return warnings;
}

/** Each image starts a page with its figures. Its tables continue on as many pages as they need. */
export function buildImagePages({ images, project }: Report, content: ContentSize): Page[] {
  const { widthPt, heightPt } = content;
  return images.flatMap((image) => {
    const heading = createImageHeading(image, project.limbSide, widthPt);
    const warnings = listWarnings(image).flatMap((text) =>
      createTextBlocks("warning figure-note", text, widthPt),
    );
    const sections = buildPlanSections(image.plan);
    const freeHeightPt =
      heightPt - sumHeights([heading, ...warnings]) - computeSectionsHeight(sections);
    const figures = createFigureBlock(listFigures(image), {
      widthPt,
      heightPt: Math.max(freeHeightPt, heightPt * MIN_FIGURE_HEIGHT_FRACTION),
    });
    return paginate({
      heightPt,
      repeatedBlocks: [heading],
      leadingBlocks: [figures, ...warnings],
      sections,
    });
  });
}
