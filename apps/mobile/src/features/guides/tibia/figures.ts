import { measureAngle, type CtwoAssessment, type TploAssessment } from "@kerf/planning";
import type { TFunction } from "i18next";

import type { GuideFigure } from "../shell/FigureRow";

type TpaFigureName = "tpa" | "plannedTpa";
type TploFigureName =
  TpaFigureName | "blade" | "rotation" | "chord" | "safeChord" | "d1" | "d2" | "d3";
type CtwoFigureName =
  | TpaFigureName
  | "wedge"
  | "subtractionRule"
  | "base"
  | "insertionToCut"
  | "proximalCut"
  | "distalCut"
  | "lengthChange";

function buildTpaFigures(
  { tpaDeg, plannedTpaDeg }: TploAssessment | CtwoAssessment,
  t: TFunction,
): Record<TpaFigureName, GuideFigure> {
  return {
    tpa: { caption: t("guides.figure.tpaBefore"), quantity: measureAngle(tpaDeg) },
    plannedTpa: {
      caption: t("planner.measurement.plannedTpa"),
      quantity: measureAngle(plannedTpaDeg),
      color: "measurement",
    },
  };
}

export function buildTploFigures(
  assessment: TploAssessment,
  t: TFunction,
): Record<TploFigureName, GuideFigure> {
  return {
    ...buildTpaFigures(assessment, t),
    blade: { caption: t("guides.figure.blade"), quantity: assessment.radius, color: "cut" },
    rotation: {
      caption: t("planner.measurement.rotation"),
      quantity: measureAngle(assessment.rotationDeg),
    },
    chord: { caption: t("planner.measurement.chord"), quantity: assessment.chord, color: "cut" },
    safeChord: {
      caption: t("guides.figure.safeChord"),
      quantity: assessment.safePoint?.chord ?? null,
    },
    d1: { caption: t("planner.measurement.d1"), quantity: assessment.d1 },
    d2: { caption: t("planner.measurement.d2"), quantity: assessment.d2 },
    d3: { caption: t("planner.measurement.d3"), quantity: assessment.d3 },
  };
}

export function buildCtwoFigures(
  assessment: CtwoAssessment,
  t: TFunction,
): Record<CtwoFigureName, GuideFigure> {
  return {
    ...buildTpaFigures(assessment, t),
    wedge: {
      caption: t("guides.figure.wedge"),
      quantity: measureAngle(assessment.wedgeAngleDeg),
      color: "cut",
    },
    subtractionRule: {
      caption: t("guides.figure.subtractionRule"),
      quantity: measureAngle(assessment.subtractionRuleDeg),
    },
    base: { caption: t("planner.measurement.base"), quantity: assessment.base, color: "cut" },
    insertionToCut: {
      caption: t("planner.measurement.insertionToCut"),
      quantity: assessment.insertionToCut,
    },
    proximalCut: {
      caption: t("planner.measurement.proximalCut"),
      quantity: assessment.proximalCut,
    },
    distalCut: { caption: t("planner.measurement.distalCut"), quantity: assessment.distalCut },
    lengthChange: { caption: t("guides.figure.lengthChange"), quantity: assessment.lengthChange },
  };
}
