import { findDeformity } from "../deformity/solveDeformity";
import type { EditorEnvironment } from "../editor/editorState";
import type { Point } from "../geometry/point";
import type { Plan } from "../plan/planSchema";
import { getGuideStep, GUIDE_STEPS } from "./guideRegistry";
import type { GuideName, GuideProgress } from "./guideSchema";
import type { GuideStep } from "./guideStep";
import { findTpa } from "./tibia";

function isBlocking(step: GuideStep, plan: Plan, progress: GuideProgress): boolean {
  return (
    step.request !== undefined &&
    !step.request.isOptional &&
    !step.request.isFulfilled(plan, progress)
  );
}

/** Goes to the step at `stepIndex`, or to an earlier one whose points the plan still lacks. */
function enterStep(plan: Plan, progress: GuideProgress, stepIndex: number): Plan {
  const steps = GUIDE_STEPS[progress.name];
  const step = steps.find(
    (candidate, index) => index >= stepIndex || isBlocking(candidate, plan, progress),
  );
  if (step === undefined) return plan;
  const points = step.name === progress.stepName ? progress.points : [];
  const guide = { ...progress, stepName: step.name, points };
  return step.enter?.({ ...plan, guide }, guide) ?? { ...plan, guide };
}

function getStepIndex({ name, stepName }: GuideProgress): number {
  return GUIDE_STEPS[name].findIndex((step) => step.name === stepName);
}

/** Resumes the unfinished guide of that name, or starts one from what the plan already holds. */
export function startGuide(plan: Plan, name: GuideName, environment: EditorEnvironment): Plan {
  if (plan.guide?.name === name) return enterStep(plan, plan.guide, getStepIndex(plan.guide));
  const firstAnnotation = name === "deformity" ? findDeformity(plan) : findTpa(plan);
  const annotationId = firstAnnotation?.id ?? environment.createId();
  const progress = { name, stepName: "", points: [], annotationId };
  const steps = GUIDE_STEPS[name];
  return enterStep(
    plan,
    progress,
    steps.findIndex(({ request }) => !request?.isFulfilled(plan, progress)),
  );
}

/** Going back first removes the step's placed points, one at a time. */
export function stepGuide(plan: Plan, direction: -1 | 1): Plan {
  const { guide } = plan;
  if (guide === undefined) return plan;
  if (direction === -1 && guide.points.length > 0) {
    return { ...plan, guide: { ...guide, points: guide.points.slice(0, -1) } };
  }
  return enterStep(plan, guide, getStepIndex(guide) + direction);
}

/** Returns null if `point` completes the step's points but they make nothing. */
export function addGuidePoint(
  plan: Plan,
  point: Point,
  environment: EditorEnvironment,
): Plan | null {
  const request = getGuideStep(plan)?.request;
  if (plan.guide === undefined || request === undefined) return null;
  const progress = { ...plan.guide, points: [...plan.guide.points, point] };
  if (progress.points.length < request.listLandmarks(progress).length)
    return { ...plan, guide: progress };

  const appliedPlan = request.applyPoints(
    { ...plan, guide: { ...progress, points: [] } },
    progress,
    environment,
  );
  if (appliedPlan === null) return null;
  return request.shouldAdvance(appliedPlan, progress) ? stepGuide(appliedPlan, 1) : appliedPlan;
}

export function finishGuide(plan: Plan): Plan {
  const finishedPlan = { ...plan };
  delete finishedPlan.guide;
  return finishedPlan;
}
