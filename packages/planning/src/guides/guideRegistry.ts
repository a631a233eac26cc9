import { DEFORMITY_STEPS } from "../deformity/deformitySteps";
import { buildHandles } from "../display/displayList";
import type { Handle } from "../display/displayTypes";
import { findAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { CTWO_STEPS } from "./ctwoSteps";
import type { GuideName } from "./guideSchema";
import type { GuideStep } from "./guideStep";
import { TPA_STEPS } from "./tpaSteps";
import { TPLO_STEPS } from "./tploSteps";

export const GUIDE_STEPS: Record<GuideName, readonly GuideStep[]> = {
  tpa: TPA_STEPS,
  tplo: TPLO_STEPS,
  ctwo: CTWO_STEPS,
  deformity: DEFORMITY_STEPS,
};

/** The point that the guide is waiting for. `index` counts from 0 within the step. */
export interface GuidePrompt {
  landmark: string;
  index: number;
  count: number;
}

export function getGuideStep({ guide }: Plan): GuideStep | undefined {
  return guide && GUIDE_STEPS[guide.name].find(({ name }) => name === guide.stepName);
}

/** Returns the plan as the canvas draws it in the current step. */
export function buildGuideShownPlan(plan: Plan): Plan {
  return getGuideStep(plan)?.buildShownPlan?.(plan) ?? plan;
}

/** Returns null when the current step asks for no point. */
export function getGuidePrompt(plan: Plan): GuidePrompt | null {
  const { guide } = plan;
  const request = getGuideStep(plan)?.request;
  if (!guide || !request || request.isFulfilled(plan, guide)) return null;
  const landmarks = request.listLandmarks(guide);
  const landmark = landmarks[guide.points.length];
  return landmark === undefined
    ? null
    : { landmark, index: guide.points.length, count: landmarks.length };
}

/** Returns the handles that can be dragged in the current step, by annotation. */
export function listGuideHandles(plan: Plan): { annotationId: string; handles: Handle[] }[] {
  const editables = (plan.guide && getGuideStep(plan)?.listEditables(plan, plan.guide)) ?? [];
  return editables.flatMap(({ annotationId, handleIds }) => {
    const annotation = findAnnotation(plan, annotationId);
    if (annotation === undefined) return [];
    const handles = buildHandles(plan, annotation, "shape").filter(
      ({ id }) => handleIds?.includes(id) ?? true,
    );
    return [{ annotationId, handles }];
  });
}

/** Returns what the canvas shows in an open guide. The selection's handles keep their own ids. */
export function buildGuideHandles(
  plan: Plan,
  selectedId: string | undefined,
  color: string,
): Handle[] {
  if (getGuidePrompt(plan) !== null) {
    return (plan.guide?.points ?? []).map((point, index) => ({
      id: `placed-${index}`,
      role: "point",
      point,
      color,
    }));
  }
  return listGuideHandles(plan).flatMap(({ annotationId, handles }) =>
    annotationId === selectedId
      ? handles
      : handles.map((handle) => ({ ...handle, id: `${annotationId}-${handle.id}` })),
  );
}
