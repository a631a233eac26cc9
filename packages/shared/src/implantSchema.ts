import { z } from "zod";

/** Nominal screw diameters in millimetres, as strings so that "2.0" keeps its decimal. */
export const IMPLANT_SIZES = ["2.0", "2.4", "2.7", "3.5"] as const;

/** In display order. */
export const IMPLANT_TYPES = [
  "tplo",
  "ctwo",
  "multiHole",
  "bridge",
  "distalRadius",
  "diaphysealFemur",
  "tPlate",
  "ilium",
  "acetabular",
  "dorsalPancarpal",
  "medialPancarpal",
  "pantarsal",
  "partialTarsal",
  "maxillofacial",
  "lockingScrew",
] as const;

const dimensionMmSchema = z.number().positive();
const pointMmSchema = z.object({ x: z.number(), y: z.number() });

/**
 * Coordinates are in millimetres from the centre of the outline's bounding box. The long axis is y,
 * with the proximal end at negative y.
 */
export const implantSchema = z
  .object({
    id: z.string().min(1),
    type: z.enum(IMPLANT_TYPES),
    /** Shared, across sizes, by the implants that differ only in length or hole count. */
    series: z.string().min(1),
    size: z.enum(IMPLANT_SIZES),
    name: z.string().min(1),
    /** The hole count; null for a screw. */
    holes: z.int().positive().nullable().default(null),
    /** The height of the outline's bounding box. */
    lengthMm: dimensionMmSchema,
    /** The width of the outline's bounding box, which includes any head or bend. */
    widthMm: dimensionMmSchema,
    thicknessMm: dimensionMmSchema,
    /** A simple polygon; the first point is not repeated at the end. */
    outline: z.array(pointMmSchema).min(3),
    holeCentres: z.array(pointMmSchema),
    /** Parallel to `holeCentres`. */
    holeDiametersMm: z.array(dimensionMmSchema),
    /** The hole that stays where it is when the planner steps to another item of the series. */
    anchorHoleIndex: z.int().min(0).default(0),
    /** Whether left and right versions exist. The one entry is drawn with cranial at negative x. */
    isHanded: z.boolean(),
    isScrew: z.boolean(),
    /** Null for a plate. */
    screwLengthMm: dimensionMmSchema.nullable().default(null),
  })
  .refine((implant) => implant.holeDiametersMm.length === implant.holeCentres.length, {
    path: ["holeDiametersMm"],
    error: "holeDiametersMm must have the same length as holeCentres",
  })
  .refine((implant) => (implant.holes ?? 0) === implant.holeCentres.length, {
    path: ["holes"],
    error: "holes must equal the length of holeCentres",
  });

export type Implant = z.infer<typeof implantSchema>;
export type ImplantSize = Implant["size"];
export type ImplantType = Implant["type"];
