import {
  buildDisplayList,
  buildPixelLayers,
  createUncutPlan,
  findRegistration,
  type Bounds,
  type Plan,
} from "@kerf/planning";

import { i18n } from "../../i18n";
import type { FileSystem } from "../../services/fileSystem";
import type { Services } from "../../services/services";
import type { Project } from "../../storage";
import { removeLabels } from "../export/removeLabels";
import { renderComparisonFigure } from "../export/renderComparisonFigure";
import type { PlanFigure } from "../export/renderFigure";
import { renderPlanFigure } from "../export/renderPlanFigure";
import { findPlanArea } from "../export/planArea";
import { consumeAsDataUri } from "../export/radiographDataUri";
import { selectComparisonPair } from "../compare/comparisonPair";
import { LIST_SEPARATOR } from "./markup";
import { getPaperSize } from "./paperSize";
import { buildReportHtml } from "./reportHtml";
import type { ReportComparison, ReportFigure, ReportImage } from "./reportTypes";

const MAX_FIGURE_SIDE_PX = 1400;
const FULL_SIZE_IMAGE_COUNT = 12;
const OVERLAY_OPACITY_PERCENT = 50;
/** The progress at which the images, and then the comparisons, are rendered. Printing follows. */
const IMAGES_PROGRESS = 0.75;
const COMPARISONS_PROGRESS = 0.9;

interface RasterOptions {
  longSidePx: number;
  format: "jpeg";
}

interface ReportRequest {
  project: Project;
  plans: readonly Plan[];
  /** Leaves out the patient's name, the title, image names, labels and notes. */
  isAnonymous: boolean;
  services: Pick<Services, "fileSystem" | "pdfPrinter">;
  targetPath: string;
  /** `fraction` rises from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Moves a rendered figure from its temporary file into memory. */
async function embedFigure(figure: PlanFigure, fileSystem: FileSystem): Promise<ReportFigure> {
  return {
    size: figure.size,
    dataUri: await consumeAsDataUri(figure, fileSystem),
    overlaySvg: figure.overlay.svg,
    hasOmittedLabels: figure.overlay.omittedLabels.length > 0,
  };
}

/** The whole report crosses to the printer as one string, so many images get smaller figures. */
function getRasterOptions(imageCount: number): RasterOptions {
  const scale = Math.min(1, Math.sqrt(FULL_SIZE_IMAGE_COUNT / imageCount));
  return { longSidePx: Math.round(MAX_FIGURE_SIDE_PX * scale), format: "jpeg" };
}

function serialiseAppearance(plan: Plan): string {
  return JSON.stringify([buildPixelLayers(plan), buildDisplayList(plan)]);
}

async function renderImage(
  plan: Plan,
  title: string,
  fileSystem: FileSystem,
  rasterOptions: RasterOptions,
): Promise<ReportImage> {
  const renderPlan = async (shownPlan: Plan, extent?: Bounds) =>
    embedFigure(
      await renderPlanFigure(shownPlan, fileSystem, { ...rasterOptions, extent }),
      fileSystem,
    );
  const uncutPlan = createUncutPlan(plan);
  const isUnchanged = serialiseAppearance(uncutPlan) === serialiseAppearance(plan);
  const closeUpExtent = findPlanArea(plan);
  return {
    plan,
    title,
    uncutFigure: isUnchanged ? null : await renderPlan(uncutPlan),
    plannedFigure: await renderPlan(plan),
    closeUpFigure: closeUpExtent && (await renderPlan(plan, closeUpExtent)),
  };
}

/** Registered pairs in both modes; without any, the pair that Compare opens with, side by side. */
function listComparisons(images: readonly ReportImage[]): Omit<ReportComparison, "figure">[] {
  const preopImages = images.filter(({ plan }) => plan.image.phase === "preop");
  const postopImages = images.filter(({ plan }) => plan.image.phase === "postop");
  const pairs = preopImages.flatMap((preop) => postopImages.map((postop) => ({ preop, postop })));
  const registeredPairs = pairs.filter(
    ({ preop, postop }) => findRegistration(preop.plan.image, postop.plan.image) !== null,
  );
  if (registeredPairs.length === 0) {
    const defaultPair = selectComparisonPair(images.map(({ plan }) => plan));
    return pairs
      .filter(
        ({ preop, postop }) =>
          preop.plan === defaultPair?.preop && postop.plan === defaultPair.postop,
      )
      .map((pair) => ({ ...pair, mode: "sideBySide" }));
  }
  return registeredPairs.flatMap((pair) => [
    { ...pair, mode: "sideBySide" },
    { ...pair, mode: "overlay" },
  ]);
}

async function renderComparison(
  { preop, postop, mode }: Omit<ReportComparison, "figure">,
  fileSystem: FileSystem,
  rasterOptions: RasterOptions,
): Promise<ReportComparison> {
  const figure = await renderComparisonFigure(
    { preop: preop.plan, postop: postop.plan, mode, opacity: OVERLAY_OPACITY_PERCENT },
    fileSystem,
    rasterOptions,
  );
  return { preop, postop, mode, figure: await embedFigure(figure, fileSystem) };
}

/** Writes the project's PDF to `targetPath`. Only one radiograph is decoded at a time. */
export async function writeReport(request: ReportRequest): Promise<void> {
  const { project, plans, isAnonymous, targetPath, onProgress } = request;
  const { fileSystem, pdfPrinter } = request.services;
  const rasterOptions = getRasterOptions(plans.length);

  const images: ReportImage[] = [];
  for (const plan of plans) {
    const numberedTitle = i18n.t("report.imageNumber", { number: images.length + 1 });
    const title = isAnonymous ? numberedTitle : numberedTitle + LIST_SEPARATOR + plan.image.name;
    images.push(
      await renderImage(isAnonymous ? removeLabels(plan) : plan, title, fileSystem, rasterOptions),
    );
    onProgress((IMAGES_PROGRESS * images.length) / plans.length);
  }

  const comparisons: ReportComparison[] = [];
  for (const comparison of listComparisons(images)) {
    comparisons.push(await renderComparison(comparison, fileSystem, rasterOptions));
  }
  onProgress(COMPARISONS_PROGRESS);

  const paperSize = getPaperSize(pdfPrinter.getRegionCode());
  const html = buildReportHtml({
    project,
    patientName: isAnonymous ? null : project.patientName,
    title: isAnonymous ? null : project.title,
    notes: isAnonymous ? null : project.notes,
    images,
    comparisons,
    date: new Date(),
    paperSize,
  });
  await pdfPrinter.printToFile(html, paperSize, targetPath);
  onProgress(1);
}
