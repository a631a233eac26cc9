import { roundRotationDeg } from "../geometry/angle";
import {
  composeMatrices,
  computeMatrixScale,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
  invertMatrix,
  transformDirectionDeg,
  transformPoint,
  type Matrix,
} from "../geometry/matrix";
import { scalePoint, type Point } from "../geometry/point";
import type { PlanImage } from "../plan/imageSchema";
import { computeSourceToProcessedMatrix } from "../plan/orientation";
import type { LimbTemplate } from "./limbTemplateSchema";

export const DOWN_DIRECTION_DEG = 90;

export type CalibratedImage = PlanImage & { mmPerPx: number };

/** A template with the current records of the two images that it relates. */
export interface TemplatePlacement {
  template: LimbTemplate;
  planImage: CalibratedImage;
  templateImage: CalibratedImage;
}

export function isImageCalibrated(image: PlanImage): image is CalibratedImage {
  return image.mmPerPx !== null;
}

/** Returns null without a template, or if its image is deleted or either image has no scale. */
export function resolveTemplatePlacement(
  template: LimbTemplate | undefined,
  planImage: PlanImage,
  templateImage: PlanImage | null,
): TemplatePlacement | null {
  if (template === undefined || templateImage === null) return null;
  if (!isImageCalibrated(planImage) || !isImageCalibrated(templateImage)) return null;
  return { template, planImage, templateImage };
}

function computeSourceMmPerPx(image: CalibratedImage): number {
  return image.mmPerPx * computeMatrixScale(computeSourceToProcessedMatrix(image));
}

/** Maps processed pixels of the template's image to those of the plan's, keeping lengths in mm. */
export function computeTemplateMatrix(placement: TemplatePlacement): Matrix {
  const { template, planImage, templateImage } = placement;
  const scale = computeSourceMmPerPx(templateImage) / computeSourceMmPerPx(planImage);
  return composeMatrices(
    invertMatrix(computeSourceToProcessedMatrix(templateImage)),
    createTranslationMatrix(scalePoint(template.pivot, -1)),
    createScaleMatrix(template.mirrored ? -scale : scale, scale),
    createRotationMatrix(template.rotationDeg),
    createTranslationMatrix(template.position),
    computeSourceToProcessedMatrix(planImage),
  );
}

/** Returns the pivot in processed pixels of the plan's image. */
export function computeTemplatePivot({ template, planImage }: TemplatePlacement): Point {
  return transformPoint(computeSourceToProcessedMatrix(planImage), template.position);
}

/** Returns the on-screen direction of the template image's downward axis. */
export function computeTemplateAxisDeg(placement: TemplatePlacement): number {
  return transformDirectionDeg(computeTemplateMatrix(placement), DOWN_DIRECTION_DEG);
}

/** Returns the clockwise rotation on screen, to 0.1°. At 0 the template's image is upright. */
export function computeTemplateRotationDeg(placement: TemplatePlacement): number {
  return roundRotationDeg(computeTemplateAxisDeg(placement) - DOWN_DIRECTION_DEG);
}

/** Whether the screen shows a mirror image of the template's radiograph as it was imported. */
export function isTemplateMirrored({ template, planImage }: TemplatePlacement): boolean {
  return template.mirrored !== planImage.mirrored;
}
