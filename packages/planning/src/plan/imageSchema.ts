import { z } from "zod";

import { pointSchema } from "./pointSchema";

export const MAX_IMAGE_SIDE_PX = 4096;
export const MIN_GAMMA = 0.25;
export const MAX_GAMMA = 4;
export const MAX_IMAGE_NAME_LENGTH = 60;

export const limbSideSchema = z.enum(["left", "right", "none"]);
export const phaseSchema = z.enum(["preop", "postop"]);

const sideLengthSchema = z.int().min(1).max(MAX_IMAGE_SIDE_PX);
const adjustmentSchema = z.int().min(-100).max(100);

const landmarkPairSchema = z
  .tuple([pointSchema, pointSchema])
  .refine(([first, second]) => first.x !== second.x || first.y !== second.y, {
    error: "the two points of a registration must differ",
  });

/** Points and mirroring refer to the source files, so they hold after any crop or mirror. */
const registrationSchema = z.object({
  preopImageId: z.uuid(),
  preopPoints: landmarkPairSchema,
  postopPoints: landmarkPairSchema,
  isMirrored: z.boolean(),
});

export const planImageSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid(),
  name: z.string().min(1).max(MAX_IMAGE_NAME_LENGTH),
  phase: phaseSchema,
  limbSide: limbSideSchema,

  /** A photo of a screen or film whose perspective was not corrected, so its geometry may be out. */
  isUncorrectedPhoto: z.boolean().optional(),

  // Paths are relative to the project's directory.
  sourceUri: z.string(),
  processedUri: z.string(),
  thumbnailUri: z.string(),

  sourceWidthPx: sideLengthSchema,
  sourceHeightPx: sideLengthSchema,
  widthPx: sideLengthSchema,
  heightPx: sideLengthSchema,

  // The source is mirrored, rotated clockwise into its bounding box, then cropped.
  mirrored: z.boolean(),
  rotationDeg: z.number().min(-180).max(180),
  cropRect: z.object({ x: z.int(), y: z.int(), w: z.int().min(1), h: z.int().min(1) }),

  brightness: adjustmentSchema,
  contrast: adjustmentSchema,
  /** Above 1 brightens the mid-tones. */
  gamma: z.number().min(MIN_GAMMA).max(MAX_GAMMA),
  greyscale: z.boolean(),
  inverted: z.boolean(),

  mmPerPx: z.number().positive().nullable(),
  calibrationLine: z
    .object({ x1: z.number(), y1: z.number(), x2: z.number(), y2: z.number() })
    .nullable(),

  /** Aligns this image, as the postop one, with each preop image at most once. */
  registrations: z.array(registrationSchema).default([]),

  createdAt: z.iso.datetime(),
});

export type LimbSide = z.infer<typeof limbSideSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type PlanImage = z.infer<typeof planImageSchema>;
export type ImageOrientation = Pick<PlanImage, "mirrored" | "rotationDeg" | "cropRect">;
export type ImageAdjustments = Pick<
  PlanImage,
  "brightness" | "contrast" | "gamma" | "greyscale" | "inverted"
>;

export const DEFAULT_IMAGE_ADJUSTMENTS: ImageAdjustments = {
  brightness: 0,
  contrast: 0,
  gamma: 1,
  greyscale: false,
  inverted: false,
};
