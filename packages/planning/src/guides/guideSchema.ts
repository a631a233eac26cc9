import { z } from "zod";

import { deformitySetupSchema } from "../deformity/deformitySchema";
import { pointSchema } from "../plan/pointSchema";

/** An unfinished guide. It is part of the plan, so it can be undone, left and resumed. */
export const guideProgressSchema = z.object({
  name: z.enum(["tpa", "tplo", "ctwo", "deformity"]),
  stepName: z.string(),
  /** The points placed so far in this step, in planned positions. */
  points: z.array(pointSchema),
  /** The id of the guide's first annotation, which may not exist yet. For a tibia it is the TPA. */
  annotationId: z.uuid(),
  /** The answers that decide which landmarks the deformity guide asks for. */
  deformitySetup: deformitySetupSchema.optional(),
});

export type GuideProgress = z.infer<typeof guideProgressSchema>;
export type GuideName = GuideProgress["name"];
