import { normaliseSignedAngleDeg } from "../geometry/angle";
import { invertMatrix, transformPoint } from "../geometry/matrix";
import { addPoints, type Point } from "../geometry/point";
import type { PlanImage } from "../plan/imageSchema";
import { computeSourceToProcessedMatrix } from "../plan/orientation";
import type { Plan } from "../plan/planSchema";
import type { LimbTemplate } from "./limbTemplateSchema";
import {
  computeTemplateAxisDeg,
  computeTemplateMatrix,
  computeTemplatePivot,
  computeTemplateRotationDeg,
  DOWN_DIRECTION_DEG,
  type CalibratedImage,
  type TemplatePlacement,
} from "./templatePlacement";

const DEFAULT_OPACITY_PERCENT = 50;

function convertProcessedToSource(image: PlanImage, point: Point): Point {
  return transformPoint(invertMatrix(computeSourceToProcessedMatrix(image)), point);
}

function computeCentreInSource(image: PlanImage): Point {
  return convertProcessedToSource(image, { x: image.widthPx / 2, y: image.heightPx / 2 });
}

/** Returns an upright, centred template, which is mirrored if it shows the opposite limb. */
export function createLimbTemplate(
  planImage: CalibratedImage,
  templateImage: CalibratedImage,
): LimbTemplate {
  const limbSides = [planImage.limbSide, templateImage.limbSide];
  const template = {
    imageId: templateImage.id,
    pivot: computeCentreInSource(templateImage),
    position: computeCentreInSource(planImage),
    mirrored: limbSides.includes("left") && limbSides.includes("right"),
    rotationDeg: 0,
    opacityPercent: DEFAULT_OPACITY_PERCENT,
  };
  return setTemplateRotation({ template, planImage, templateImage }, 0);
}

export function setLimbTemplate(plan: Plan, limbTemplate: LimbTemplate): Plan {
  return { ...plan, limbTemplate };
}

/** Deletes the key, so that the result equals the plan that storage reads back. */
export function removeLimbTemplate(plan: Plan): Plan {
  const result = { ...plan };
  delete result.limbTemplate;
  return result;
}

/** `offset` is in processed pixels of the plan's image. */
export function translateTemplate(placement: TemplatePlacement, offset: Point): LimbTemplate {
  const target = addPoints(computeTemplatePivot(placement), offset);
  return { ...placement.template, position: convertProcessedToSource(placement.planImage, target) };
}

/** Rotates about the pivot until `computeTemplateRotationDeg` returns `rotationDeg`. */
export function setTemplateRotation(
  placement: TemplatePlacement,
  rotationDeg: number,
): LimbTemplate {
  const { template, planImage } = placement;
  const screenChangeDeg = rotationDeg + DOWN_DIRECTION_DEG - computeTemplateAxisDeg(placement);
  const sourceChangeDeg = planImage.mirrored ? -screenChangeDeg : screenChangeDeg;
  return {
    ...template,
    rotationDeg: normaliseSignedAngleDeg(template.rotationDeg + sourceChangeDeg),
  };
}

/** Reflects the template in its own vertical axis through the pivot. */
export function flipTemplate(placement: TemplatePlacement): LimbTemplate {
  const template = { ...placement.template, mirrored: !placement.template.mirrored };
  return setTemplateRotation({ ...placement, template }, computeTemplateRotationDeg(placement));
}

/** Moves the pivot to `target`, in processed pixels of the plan's image. The picture stays still. */
export function moveTemplatePivot(placement: TemplatePlacement, target: Point): LimbTemplate {
  const templatePoint = transformPoint(invertMatrix(computeTemplateMatrix(placement)), target);
  return {
    ...placement.template,
    pivot: convertProcessedToSource(placement.templateImage, templatePoint),
    position: convertProcessedToSource(placement.planImage, target),
  };
}
