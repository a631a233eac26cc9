import { z } from "zod";

export const SHARE_FORMATS = ["png", "pdf", "bundle"] as const;

const optionalIdSchema = z.string().optional().catch(undefined);

const shareParametersSchema = z.object({
  format: z.enum(SHARE_FORMATS).catch("png"),
  imageId: optionalIdSchema,
  preopId: optionalIdSchema,
  postopId: optionalIdSchema,
  mode: z.enum(["overlay", "sideBySide"]).catch("sideBySide"),
  opacity: z.coerce.number().min(0).max(100).transform(Math.round).catch(50),
  preopView: z.enum(["plan", "uncut"]).catch("plan"),
});

export type ShareFormat = (typeof SHARE_FORMATS)[number];
export type ShareParameters = z.infer<typeof shareParametersSchema>;

/** A missing or invalid route parameter takes its default. */
export function parseShareParameters(parameters: object): ShareParameters {
  return shareParametersSchema.parse(parameters);
}
