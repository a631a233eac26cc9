import { z } from "zod";

import { pointSchema } from "../plan/pointSchema";

/**
 * Another image of the project, laid over a plan. Every value relates the two source files, so a
 * crop, rotation or mirror of either image changes none. The scale follows from the calibrations.
 */
export const limbTemplateSchema = z.object({
  imageId: z.uuid(),
  /** The centre of rotation, in source pixels of the template's image. */
  pivot: pointSchema,
  /** The position of `pivot`, in source pixels of the plan's image. */
  position: pointSchema,
  // The template's source is mirrored about `pivot`, then rotated clockwise.
  mirrored: z.boolean(),
  rotationDeg: z.number().min(-180).max(180),
  opacityPercent: z.int().min(0).max(100),
});

export type LimbTemplate = z.infer<typeof limbTemplateSchema>;
