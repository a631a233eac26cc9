import { implantSchema } from "@kerf/shared";
import { z } from "zod";

import { anchoredPointSchema, pointSchema } from "./pointSchema";

export const MAX_LABEL_LENGTH = 40;

const baseSchema = z.object({
  id: z.uuid(),
  imageId: z.uuid(),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  strokeWidth: z.number().positive().max(10),
  label: z.string().max(MAX_LABEL_LENGTH).nullable(),
  z: z.int(),
  updatedAt: z.iso.datetime(),
});

const lineSchema = baseSchema.extend({
  kind: z.literal("line"),
  points: z.tuple([anchoredPointSchema, anchoredPointSchema]),
});

const circularCutSchema = baseSchema.extend({
  kind: z.literal("circularCut"),
  /** The saw's centre. */
  points: z.tuple([pointSchema]),
  radiusPx: z.number().positive(),
  /** The blade that the radius is snapped to; it is kept when the image is recalibrated. */
  bladeRadiusMm: z.number().positive().nullable(),
  arcStartDeg: z.number(),
  /** Clockwise from `arcStartDeg`. */
  arcSweepDeg: z.number().positive().max(360),
});

const implantAnnotationSchema = baseSchema.extend({
  kind: z.literal("implant"),
  implantId: z.string(),
  /** A copy of the catalogue entry, so that a catalogue update never alters a plan. */
  implant: implantSchema,
  /** `dx` and `dy` are the implant's centre in image pixels. */
  transform: z.object({ dx: z.number(), dy: z.number(), rotDeg: z.number() }),
  /** Whether the outline is reflected in its long axis. */
  isFlipped: z.boolean(),
});

export const annotationSchema = z.discriminatedUnion("kind", [
  lineSchema,
  circularCutSchema,
  implantAnnotationSchema,
]);

export type AnnotationBase = z.infer<typeof baseSchema>;
export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationKind = Annotation["kind"];
export type AnnotationOfKind<Kind extends AnnotationKind> = Extract<Annotation, { kind: Kind }>;
