import { mapPoints, resolvePoints } from "../annotations/anchoredPoints";
import { createCircularCut, resizeCircularCut } from "../annotations/circularCutGeometry";
import { convertToCutPoint, getAnnotationOfKind } from "../annotations/references";
import { createPlanContext } from "../annotations/registry";
import type { Tpa } from "../annotations/tpa";
import { getSaw, projectOntoSaw, type TploGuide } from "../annotations/tploGuide";
import type { EditorEnvironment } from "../editor/editorState";
import {
  computeDirectionDeg,
  computeDistance,
  computePolarPoint,
  type Point,
} from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import { applyAnnotationEdit } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { findSafePoint } from "../procedures/tplo";
import { adoptCrossingPlate } from "./guidePlate";
import type { GuideProgress } from "./guideSchema";
import { createGuideContext, getPoint, type GuideStep } from "./guideStep";
import { solveGuides } from "./solveGuides";
import { findTploGuide, resetCutMotions } from "./tibia";
import { plateauStep } from "./tpaSteps";

const TUBEROSITY_MARGIN_MM = 2;
/** An exit may be touched this far from the cut, as a fraction of its radius. */
const MAX_EXIT_OFFSET_FRACTION = 0.3;

/** Returns the largest blade that leaves the margin, or else the one that leaves the most tuberosity. */
function chooseBladeRadiusPx(
  centre: Point,
  [tendonInsertion, crestPoint]: TploGuide["points"],
  mmPerPx: number,
  environment: EditorEnvironment,
): number {
  const radiiPx = environment.bladeRadiiMm.map((radiusMm) => radiusMm / mmPerPx);
  const fittingRadiiPx = radiiPx.filter((radiusPx) => {
    const safePoint = findSafePoint({ centre, radiusPx }, tendonInsertion, crestPoint);
    const widthMm = safePoint ? computeDistance(tendonInsertion, safePoint) * mmPerPx : 0;
    return widthMm >= environment.minTuberosityWidthMm + TUBEROSITY_MARGIN_MM;
  });
  return fittingRadiiPx.length > 0 ? Math.max(...fittingRadiiPx) : Math.min(...radiiPx);
}

/** Returns the circular cut around the eminence, such as one whose guide was deleted. */
function findPlateauCut(
  plan: Plan,
  { points: [, , eminence] }: Tpa,
): AnnotationOfKind<"circularCut"> | undefined {
  return plan.annotations
    .filter((annotation) => annotation.kind === "circularCut")
    .findLast(({ points: [centre], radiusPx }) => computeDistance(centre, eminence) < radiusPx);
}

/** Centres a new saw on the eminence. A cut that is already there is snapped to a blade instead. */
function ensurePlateauCut(
  plan: Plan,
  tpa: Tpa,
  crest: TploGuide["points"],
  mmPerPx: number,
  environment: EditorEnvironment,
): { cutPlan: Plan; cutId: string } {
  const context = createGuideContext(plan, "cut", environment);
  const existingCut = findPlateauCut(plan, tpa);
  if (existingCut !== undefined) {
    const edit = resizeCircularCut(
      { ...existingCut, isHidden: false },
      existingCut.radiusPx,
      context,
      true,
    );
    return { cutPlan: applyAnnotationEdit(plan, edit), cutId: existingCut.id };
  }
  const [, , eminence, talus] = resolvePoints(context.tree, tpa.points);
  const radiusPx = chooseBladeRadiusPx(eminence, crest, mmPerPx, environment);
  const rimPoint = computePolarPoint(eminence, radiusPx, computeDirectionDeg(eminence, talus));
  const cutPlan = applyAnnotationEdit(plan, createCircularCut(eminence, rimPoint, context));
  return { cutPlan, cutId: context.base.id };
}

function createTplo(
  plan: Plan,
  progress: GuideProgress,
  environment: EditorEnvironment,
): Plan | null {
  const { mmPerPx } = plan.image;
  if (mmPerPx === null) return null;
  const tpa = getAnnotationOfKind(plan, progress.annotationId, "tpa");
  const crest: TploGuide["points"] = [getPoint(progress, 0), getPoint(progress, 1)];
  const { cutPlan, cutId } = ensurePlateauCut(plan, tpa, crest, mmPerPx, environment);

  const context = createGuideContext(cutPlan, "measurement", environment);
  const guide: TploGuide = {
    ...context.base,
    kind: "tploGuide",
    tpaId: tpa.id,
    cutId,
    plateId: null,
    targetTpaDeg: environment.defaultTargetTpaDeg,
    points: mapPoints(crest, (point) => convertToCutPoint(context, cutId, point)),
    exits: null,
  };
  const solvedPlan = solveGuides(plan, applyAnnotationEdit(cutPlan, { annotation: guide }));
  return adoptCrossingPlate(solvedPlan, guide);
}

/** Puts `exits`, in uncut-image pixels, on the cut, which confirms them. */
function setExits(plan: Plan, guide: TploGuide, exits: TploGuide["exits"]): Plan {
  const saw = getSaw(guide, createPlanContext(plan));
  const annotation = {
    ...guide,
    exits: exits && mapPoints(exits, (exit) => projectOntoSaw(saw, exit)),
  };
  return applyAnnotationEdit(plan, { annotation });
}

/** Returns null if a point is far from the cut. The cranial one may come first or second. */
function placeExits(plan: Plan, progress: GuideProgress): Plan | null {
  const guide = findTploGuide(plan);
  if (guide === undefined) return null;
  const context = createPlanContext(plan);
  const { centre, radiusPx } = getSaw(guide, context);
  const [first, second] = mapPoints(
    [getPoint(progress, 0), getPoint(progress, 1)] as const,
    (point) => convertToCutPoint(context, guide.cutId, point),
  );
  const isNearCut = (exit: Point) =>
    Math.abs(computeDistance(centre, exit) / radiusPx - 1) <= MAX_EXIT_OFFSET_FRACTION;
  if (!isNearCut(first) || !isNearCut(second)) return null;
  const [tendonInsertion] = guide.points;
  const isFirstCranial =
    computeDistance(tendonInsertion, first) <= computeDistance(tendonInsertion, second);
  return setExits(plan, guide, isFirstCranial ? [first, second] : [second, first]);
}

/** Confirms the exits where their handles are now, after the cut has moved. */
export function confirmTploExits(plan: Plan, guide: TploGuide): Plan {
  return setExits(plan, guide, guide.exits);
}

function createEditableLister(
  getEditable: (guide: TploGuide) => ReturnType<GuideStep["listEditables"]>,
): GuideStep["listEditables"] {
  return (plan) => {
    const guide = findTploGuide(plan);
    return guide ? getEditable(guide) : [];
  };
}

/** The cortex meets the cut twice on rotated bone, so the exits are placed before the rotation. */
function buildUnrotatedPlan(plan: Plan): Plan {
  const guide = findTploGuide(plan);
  if (guide === undefined) return plan;
  const annotations = plan.annotations.filter(({ kind }) => kind !== "implant");
  return resetCutMotions({ ...plan, annotations }, [guide.cutId]);
}

export const TPLO_STEPS: readonly GuideStep[] = [
  plateauStep,
  {
    name: "tuberosity",
    request: {
      listLandmarks: () => ["tendonInsertion", "crestPoint"],
      isFulfilled: (plan) => findTploGuide(plan) !== undefined,
      applyPoints: createTplo,
      shouldAdvance: () => true,
    },
    listEditables: createEditableLister(({ id }) => [{ annotationId: id, handleIds: ["0", "1"] }]),
  },
  {
    name: "blade",
    listEditables: createEditableLister(({ cutId }) => [
      { annotationId: cutId, handleIds: ["centre", "radius"] },
    ]),
  },
  {
    name: "exits",
    request: {
      listLandmarks: () => ["cranialExit", "caudalExit"],
      isOptional: true,
      isFulfilled: (plan) => Boolean(findTploGuide(plan)?.exits),
      applyPoints: placeExits,
      shouldAdvance: () => true,
    },
    listEditables: createEditableLister(({ id }) => [{ annotationId: id, handleIds: ["2", "3"] }]),
    buildShownPlan: buildUnrotatedPlan,
  },
  {
    name: "rotation",
    listEditables: createEditableLister(({ cutId }) => [
      { annotationId: cutId, handleIds: ["rotation"] },
    ]),
  },
  {
    name: "plate",
    listEditables: createEditableLister(({ plateId }) =>
      plateId ? [{ annotationId: plateId }] : [],
    ),
  },
  { name: "review", listEditables: () => [] },
];
