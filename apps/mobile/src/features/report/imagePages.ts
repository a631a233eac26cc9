import { i18n } from "../../i18n";
import { createImageHeading, createTextBlocks } from "./blocks";
import { createFigureBlock, type CaptionedFigure } from "./figureBlock";
import { sumHeights } from "./markup";
import type { ContentSize } from "./pageFrame";
import { computeSectionsHeight, paginateSections } from "./paginate";
import { buildPlanSections } from "./planSections";
import type { Block, Page, Report, ReportFigure, ReportImage } from "./reportTypes";
import { listScaleWarnings } from "./scaleWarnings";

/** Figures shrink to this share of the page to keep their tables beside them, and no further. */
const MIN_FIGURE_HEIGHT_FRACTION = 0.48;
/** Applies when the tables need further pages anyway. */
const DEFAULT_FIGURE_HEIGHT_FRACTION = 0.66;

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
  const warnings = listScaleWarnings(image.plan.image);
  if (listFigures(image).some(({ figure }) => figure.hasOmittedLabels)) {
    warnings.push(i18n.t("report.figure.omittedLabels"));
  }
  return warnings;
}

function buildPlanPages(image: ReportImage, heading: Block, content: ContentSize): Page[] {
  const { widthPt, heightPt } = content;
  const warnings = listWarnings(image).flatMap((text) =>
    createTextBlocks("warning figure-note", text, widthPt),
  );
  const sections = buildPlanSections(image.plan);
  const freeHeightPt =
    heightPt - sumHeights([heading, ...warnings]) - computeSectionsHeight(sections);
  const isSinglePage = freeHeightPt >= heightPt * MIN_FIGURE_HEIGHT_FRACTION;
  const figures = createFigureBlock(listFigures(image), {
    widthPt,
    heightPt: isSinglePage ? freeHeightPt : heightPt * DEFAULT_FIGURE_HEIGHT_FRACTION,
  });
  return paginateSections({
    heightPt,
    repeatedBlocks: [heading],
    leadingBlocks: [figures, ...warnings],
    sections,
  });
}

function buildCloseUpPage(figure: ReportFigure, heading: Block, content: ContentSize): Page {
  const maxSize = { ...content, heightPt: content.heightPt - heading.heightPt };
  return [
    heading,
    createFigureBlock([{ caption: i18n.t("report.figure.closeUp"), figure }], maxSize),
  ];
}

/** For each image: its figures, its tables on as many pages as they need, then its close-up. */
export function buildImagePages({ images, project }: Report, content: ContentSize): Page[] {
  return images.flatMap((image) => {
    const heading = createImageHeading(image, project.limbSide, content.widthPt);
    const pages = buildPlanPages(image, heading, content);
    if (image.closeUpFigure === null) return pages;
    return [...pages, buildCloseUpPage(image.closeUpFigure, heading, content)];
  });
}
