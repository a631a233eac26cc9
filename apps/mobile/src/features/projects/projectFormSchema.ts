import { parseDecimal } from "@kerf/planning";
import { z } from "zod";

import { i18n } from "../../i18n";
import {
  MAX_BODY_WEIGHT_KG,
  MIN_BODY_WEIGHT_KG,
  projectFieldsSchema,
  type ProjectFields,
} from "../../storage";

const WEIGHT_UNIT_PATTERN = /kg/;

const optionalTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === "" ? null : text));

// NaN fails the field's number schema, whereas null would pass as "no weight".
const weightTextSchema = optionalTextSchema.transform((text) =>
  text === null ? null : (parseDecimal(text, WEIGHT_UNIT_PATTERN) ?? NaN),
);

const { shape } = projectFieldsSchema;

/** Converts typed text to `ProjectFields`, under the limits that storage declares. */
export const projectFormSchema = projectFieldsSchema.extend({
  patientName: optionalTextSchema.pipe(shape.patientName),
  bodyWeightKg: weightTextSchema.pipe(shape.bodyWeightKg),
  notes: optionalTextSchema.pipe(shape.notes),
});

export type ProjectFormValues = z.input<typeof projectFormSchema>;

export const getProjectFormError: z.core.$ZodErrorMap = (issue) => {
  if (issue.path?.[0] === "bodyWeightKg") {
    return i18n.t("projects.form.errors.bodyWeight", {
      min: MIN_BODY_WEIGHT_KG,
      max: MAX_BODY_WEIGHT_KG,
    });
  }
  if (issue.code === "too_big")
    return i18n.t("projects.form.errors.tooLong", { max: issue.maximum });
  return i18n.t("projects.form.errors.titleRequired");
};

export function createFormValues(project: ProjectFields | null): ProjectFormValues {
  return {
    title: project?.title ?? "",
    patientName: project?.patientName ?? "",
    species: project?.species ?? "dog",
    bodyWeightKg: project?.bodyWeightKg?.toString() ?? "",
    // No side is assumed: a wrong default would be printed on every export.
    limbSide: project?.limbSide ?? "none",
    procedure: project?.procedure ?? "TPLO",
    notes: project?.notes ?? "",
  };
}
