import { IMPLANT_SIZES, implantSchema } from "@kerf/shared";
import { z } from "zod";

import { deformityFields } from "../deformity/deformitySchema";
import { anchoredPointSchema, pointSchema } from "./pointSchema";

export const MAX_LABEL_LENGTH = 40;

const baseSchema = z.object({
  id: z.uuid(),
  imageId: z.uuid(),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  strokeWidth: z.number().positive().max(10),
  label: z.string().max(MAX_LABEL_LENGTH).nullable(),
  /** Hides the lines and labels. A hidden cut still moves its bone. */
  isHidden: z.boolean(),
  z: z.int(),
  updatedAt: z.iso.datetime(),
});

const lineSchema = baseSchema.extend({
  kind: z.literal("line"),
  points: z.tuple([anchoredPointSchema, anchoredPointSchema]),
});

const circleSchema = baseSchema.extend({
  kind: z.literal("circle"),
  /** The centre and a rim point, or three rim points. */
  points: z.union([
    z.tuple([anchoredPointSchema, anchoredPointSchema]),
    z.tuple([anchoredPointSchema, anchoredPointSchema, anchoredPointSchema]),
  ]),
});

const angleSchema = baseSchema.extend({
  kind: z.literal("angle"),
  /** The vertex is the second point. */
  points: z.tuple([anchoredPointSchema, anchoredPointSchema, anchoredPointSchema]),
  isTriangle: z.boolean(),
});

const lineAngleSchema = baseSchema.extend({
  kind: z.literal("lineAngle"),
  /** The ends of the first line, then of the second. */
  points: z.tuple([
    anchoredPointSchema,
    anchoredPointSchema,
    anchoredPointSchema,
    anchoredPointSchema,
  ]),
});

const freeDrawSchema = baseSchema.extend({
  kind: z.literal("freeDraw"),
  points: z.array(anchoredPointSchema).min(2),
});

/** Its outline is the polygon of its fragment. */
const freeCutSchema = baseSchema.extend({ kind: z.literal("freeCut") });

const wedgeCutSchema = baseSchema.extend({
  kind: z.literal("wedgeCut"),
  /** The apex, the end of the proximal arm and the end of the distal arm. */
  points: z.tuple([pointSchema, pointSchema, pointSchema]),
  /** `closing` removes the wedge; `opening` cuts along the proximal arm and opens the angle. */
  correction: z.enum(["none", "closing", "opening"]),
  /** Whether a closed wedge slides along the cut until the ends of its arms meet. */
  areEndsAligned: z.boolean(),
  /** Until the outline is edited, the fragment is everything beyond the cut. */
  isOutlineEdited: z.boolean(),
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
  /** Parallel to `implant.holeCentres`; null is an empty hole. */
  screws: z.array(
    z.object({ size: z.enum(IMPLANT_SIZES), lengthMm: z.number().positive() }).nullable(),
  ),
});

const tpaSchema = baseSchema.extend({
  kind: z.literal("tpa"),
  /** The cranial and caudal margins of the plateau, the eminence and the centre of the talus. */
  points: z.tuple([
    anchoredPointSchema,
    anchoredPointSchema,
    anchoredPointSchema,
    anchoredPointSchema,
  ]),
});

/** Ties a TPA to the cut that is solved to correct it. Its points are in uncut-image pixels. */
const tibialGuideSchema = baseSchema.extend({
  tpaId: z.uuid(),
  cutId: z.uuid(),
  /** May name a plate that has been deleted. */
  plateId: z.uuid().nullable(),
  targetTpaDeg: z.number(),
  /** The patellar tendon insertion, then a point on the crest (TPLO) or the cranial cortex (CTWO). */
  points: z.tuple([pointSchema, pointSchema]),
});

const tploGuideSchema = tibialGuideSchema.extend({
  kind: z.literal("tploGuide"),
  /** Where the cut leaves the bone: cranial, then caudal. */
  exits: z.tuple([pointSchema, pointSchema]).nullable(),
});

const ctwoGuideSchema = tibialGuideSchema.extend({ kind: z.literal("ctwoGuide") });

const deformitySchema = baseSchema.extend({ kind: z.literal("deformity"), ...deformityFields });

export const annotationSchema = z.discriminatedUnion("kind", [
  lineSchema,
  circleSchema,
  angleSchema,
  lineAngleSchema,
  freeDrawSchema,
  freeCutSchema,
  wedgeCutSchema,
  circularCutSchema,
  implantAnnotationSchema,
  tpaSchema,
  tploGuideSchema,
  ctwoGuideSchema,
  deformitySchema,
]);

export type AnnotationBase = z.infer<typeof baseSchema>;
export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationKind = Annotation["kind"];
export type AnnotationOfKind<Kind extends AnnotationKind> = Extract<Annotation, { kind: Kind }>;

export function isCut({ kind }: Annotation): boolean {
  return kind === "freeCut" || kind === "wedgeCut" || kind === "circularCut";
}
