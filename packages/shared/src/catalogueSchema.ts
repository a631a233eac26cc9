import { z } from "zod";

import { implantSchema } from "./implantSchema";

export const catalogueSchema = z.object({
  version: z.string().min(1),
  updatedAt: z.iso.datetime(),
  /** The support team's email address. */
  supportChannel: z.email(),
  implants: z
    .array(implantSchema)
    .min(1)
    .refine((implants) => new Set(implants.map(({ id }) => id)).size === implants.length, {
      error: "implants must have unique ids",
    }),
});

export type Catalogue = z.infer<typeof catalogueSchema>;
