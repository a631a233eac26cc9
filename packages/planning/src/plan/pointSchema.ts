import { z } from "zod";

export const pointSchema = z.object({ x: z.number(), y: z.number() });

/** A point in uncut-image pixels that moves with `fragmentId`; null is the uncut remainder. */
export const anchoredPointSchema = pointSchema.extend({ fragmentId: z.string().nullable() });

export type AnchoredPoint = z.infer<typeof anchoredPointSchema>;
