import {
  createUncutPlan,
  formatQuantity,
  getFragmentOfCut,
  getFragmentTree,
  measureAnnotation,
  type Annotation,
  isCut,
  type Measurement,
  type Plan,
} from "@kerf/planning";

import { i18n } from "../../i18n";
import { buildImplantRows } from "../implants/implantName";
import { getAnnotationTitle } from "../planner/annotationTitle";
import { createValueRow, type RowValue } from "./blocks";
import { createBlock, renderText } from "./markup";
import type { Section } from "./paginate";
import type { Block } from "./reportTypes";

const IMPLANT_ROW_HEIGHT_PT = 18;

function buildValue(plan: Plan, annotation: Annotation, measurement: Measurement): RowValue {
  const value = {
    caption: i18n.t(`planner.measurement.${measurement.name}`),
    text: formatQuantity(measurement),
  };
  if (measurement.name !== "rotation" || measurement.value === 0) return value;
  const { rotDeg } = getFragmentOfCut(getFragmentTree(plan.fragments), annotation.id);
  const direction = rotDeg > 0 ? "clockwise" : "anticlockwise";
  return { ...value, direction: i18n.t(`report.direction.${direction}`) };
}

function listValues(plan: Plan, annotation: Annotation): RowValue[] {
  return measureAnnotation(plan, annotation).map((measurement) =>
    buildValue(plan, annotation, measurement),
  );
}

function createAnnotationRow(plan: Plan, annotation: Annotation, stage?: string): Block {
  const kindTitle = getAnnotationTitle(annotation, plan.image.limbSide, i18n.t);
  const subtitles = [];
  if (stage !== undefined) subtitles.push(stage);
  else if (annotation.label !== null) subtitles.push(kindTitle);
  if (annotation.isHidden) subtitles.push(i18n.t("report.hidden"));
  return createValueRow({
    title: annotation.label ?? kindTitle,
    subtitles,
    color: annotation.color,
    values: listValues(plan, annotation),
  });
}

/** A measurement that the cuts change has a row for each stage. A drawing has no values or row. */
function buildMeasurementRows(plan: Plan): Block[] {
  const uncutPlan = createUncutPlan(plan);
  return plan.annotations
    .filter((annotation) => !isCut(annotation) && annotation.kind !== "implant")
    .flatMap((annotation) => {
      const values = listValues(plan, annotation);
      if (values.length === 0) return [];
      const uncutValues = listValues(uncutPlan, annotation);
      // A TPA already has a value for each stage.
      if (
        annotation.kind === "tpa" ||
        values.every(({ text }, index) => text === uncutValues[index]?.text)
      ) {
        return [createAnnotationRow(plan, annotation)];
      }
      return [
        createAnnotationRow(uncutPlan, annotation, i18n.t("report.figure.uncut")),
        createAnnotationRow(plan, annotation, i18n.t("report.figure.planned")),
      ];
    });
}

/** In the order of use in theatre, so that a long list of measurements never displaces the cuts. */
export function buildPlanSections(plan: Plan): Section[] {
  const cuts = plan.annotations.filter(isCut);
  const implantRows = buildImplantRows(plan).map(({ name, quantity }) =>
    createBlock("row", IMPLANT_ROW_HEIGHT_PT, [
      renderText("count", `${quantity} ×`),
      renderText("name", name),
    ]),
  );
  return [
    {
      heading: i18n.t("report.cuts"),
      hint: i18n.t("report.cutsHint"),
      rows: cuts.map((cut) => createAnnotationRow(plan, cut)),
    },
    { heading: i18n.t("report.implants"), hint: i18n.t("report.implantsHint"), rows: implantRows },
    { heading: i18n.t("report.measurements"), rows: buildMeasurementRows(plan) },
  ];
}
