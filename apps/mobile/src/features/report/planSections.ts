import {
  formatQuantity,
  getFragmentOfCut,
  getFragmentTree,
  measureAnnotation,
  type Annotation,
  type AnnotationKind,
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

const CUT_KINDS: readonly AnnotationKind[] = ["circularCut", "wedgeCut", "freeCut"];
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

/** Returns no row for an annotation without values, such as a drawing. */
function buildAnnotationRows(plan: Plan, annotations: readonly Annotation[]): Block[] {
  return annotations.flatMap((annotation) => {
    const measurements = measureAnnotation(plan, annotation);
    if (measurements.length === 0) return [];
    const kindTitle = getAnnotationTitle(annotation, plan.image.limbSide, i18n.t);
    const subtitles = annotation.label === null ? [] : [kindTitle];
    if (annotation.isHidden) subtitles.push(i18n.t("report.hidden"));
    return createValueRow({
      title: annotation.label ?? kindTitle,
      subtitles,
      color: annotation.color,
      values: measurements.map((measurement) => buildValue(plan, annotation, measurement)),
    });
  });
}

/** In the order of use in theatre, so that a long list of measurements never displaces the cuts. */
export function buildPlanSections(plan: Plan): Section[] {
  const cuts = plan.annotations.filter(({ kind }) => CUT_KINDS.includes(kind));
  const measurements = plan.annotations.filter(
    ({ kind }) => !CUT_KINDS.includes(kind) && kind !== "implant",
  );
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
      rows: buildAnnotationRows(plan, cuts),
    },
    { heading: i18n.t("report.implants"), hint: i18n.t("report.implantsHint"), rows: implantRows },
    { heading: i18n.t("report.measurements"), rows: buildAnnotationRows(plan, measurements) },
  ];
}
