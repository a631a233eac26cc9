import { z } from "zod";

import { limbTemplateSchema } from "../limbTemplate/limbTemplateSchema";
import { annotationSchema } from "./annotationSchema";
import { planImageSchema, type PlanImage } from "./imageSchema";
import { pointSchema } from "./pointSchema";
import { guideProgressSchema } from "../guides/guideSchema";

const cutFragmentSchema = z.object({
  id: z.uuid(),
  cutId: z.uuid(),
  /** The fragment whose transform this one composes with; null is the image. */
  parentId: z.uuid().nullable(),
  /** In uncut-image pixels, like `pivot`. */
  polygon: z.array(pointSchema).min(3),
  /** Bone that the cut removes, such as a closed wedge. */
  excisedPolygon: z.array(pointSchema).min(3).nullable(),
  /** Siblings that both have this keep the pixels where they overlap, as broken bone does. */
  sharesPixels: z.boolean(),
  // The fragment is rotated by `rotDeg` about `pivot`, then translated by `dx` and `dy`.
  pivot: pointSchema,
  rotDeg: z.number(),
  dx: z.number(),
  dy: z.number(),
});

export const planSchema = z.object({
  image: planImageSchema,
  /** In ascending `z`. */
  annotations: z.array(annotationSchema),
  /** In order of creation, which decides the pixels that each fragment holds. */
  fragments: z.array(cutFragmentSchema),
  /** A planning aid that no export draws. */
  limbTemplate: limbTemplateSchema.optional(),
  guide: guideProgressSchema.optional(),
});

export type CutFragment = z.infer<typeof cutFragmentSchema>;
export type Plan = z.infer<typeof planSchema>;

export function createEmptyPlan(image: PlanImage): Plan {
  return { image, annotations: [], fragments: [] };
}
