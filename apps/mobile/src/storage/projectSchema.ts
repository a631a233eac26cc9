import { limbSideSchema } from "@kerf/planning";
import { z } from "zod";

export const MAX_TITLE_LENGTH = 80;
const MAX_PATIENT_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 2000;
export const MIN_BODY_WEIGHT_KG = 0.1;
export const MAX_BODY_WEIGHT_KG = 200;

export const speciesSchema = z.enum(["dog", "cat", "other"]);
export const procedureSchema = z.enum(["TPLO", "CTWO", "fracture", "arthrodesis", "other"]);

/** The fields that the surgeon edits. */
export const projectFieldsSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  patientName: z.string().max(MAX_PATIENT_NAME_LENGTH).nullable(),
  species: speciesSchema,
  limbSide: limbSideSchema,
  procedure: procedureSchema,
  bodyWeightKg: z.number().min(MIN_BODY_WEIGHT_KG).max(MAX_BODY_WEIGHT_KG).nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH).nullable(),
});

export const projectSchema = projectFieldsSchema.extend({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

/** What the list shows of a project's images. Derived from its plans. */
export const indexEntrySchema = z.object({
  /** The first readable image's thumbnail, relative to the project's directory. */
  thumbnailUri: z.string().nullable(),
  imageCount: z.int().min(0),
  hasPostopImage: z.boolean(),
  hasUncalibratedImage: z.boolean(),
  /** The uncut TPA of each preop image that has one, in order of addition. */
  preopTpas: z.array(z.object({ limbSide: limbSideSchema, tpaDeg: z.number() })),
});

export type Species = z.infer<typeof speciesSchema>;
export type Procedure = z.infer<typeof procedureSchema>;
export type ProjectFields = z.infer<typeof projectFieldsSchema>;
export type Project = z.infer<typeof projectSchema>;
export type IndexEntry = z.infer<typeof indexEntrySchema>;
export type ProjectSummary = Project & IndexEntry;
