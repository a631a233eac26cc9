import { z } from "zod";

import { anchoredPointSchema, pointSchema } from "../plan/pointSchema";

export const MIN_JOINT_ANGLE_DEG = 45;
export const MAX_JOINT_ANGLE_DEG = 135;

/** The normal angle between a joint line and its axis, and the side on which it is measured. */
const jointReferenceSchema = z.object({
  angleDeg: z.number().min(MIN_JOINT_ANGLE_DEG).max(MAX_JOINT_ANGLE_DEG),
  /** In the sagittal plane, "lateral" stands for cranial and "medial" for caudal throughout. */
  side: z.enum(["lateral", "medial"]),
});

export const deformitySetupSchema = z.object({
  plane: z.enum(["frontal", "sagittal"]),
  /** Null for an axis that runs through two mid-shaft points. */
  jointReferences: z.object({
    proximal: jointReferenceSchema.nullable(),
    distal: jointReferenceSchema.nullable(),
  }),
});

/** Two mid-shaft points, or two points on the joint line and the joint's centre. */
const axisPointsSchema = z.union([
  z.tuple([anchoredPointSchema, anchoredPointSchema]),
  z.tuple([anchoredPointSchema, anchoredPointSchema, anchoredPointSchema]),
]);

export const deformityFields = {
  setup: deformitySetupSchema,
  axisPoints: z.object({ proximal: axisPointsSchema, distal: axisPointsSchema }),
  /** Whether lateral is clockwise on screen from the distal direction. */
  isLateralClockwise: z.boolean(),
  osteotomy: z
    .object({
      /** May name a wedge cut that has been deleted. */
      cutId: z.uuid(),
      wedgeType: z.enum(["closing", "opening"]),
      /** One on each cortex, in uncut-image pixels. */
      cortexPoints: z.tuple([pointSchema, pointSchema]),
    })
    .nullable(),
};

export type JointReference = z.infer<typeof jointReferenceSchema>;
export type DeformitySetup = z.infer<typeof deformitySetupSchema>;
export type BoneSide = JointReference["side"];
export type BoneEnd = keyof DeformitySetup["jointReferences"];
export type WedgeType = NonNullable<z.infer<typeof deformityFields.osteotomy>>["wedgeType"];

export const BONE_ENDS: readonly BoneEnd[] = ["proximal", "distal"];
