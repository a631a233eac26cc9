export * from "./assessDeformity";
export type { Deformity } from "./deformityAxes";
export {
  getDeformitySetup,
  moveCutToBisector,
  setDeformitySetup,
  setDeformityWedgeType,
  swapDeformitySides,
} from "./deformityEdits";
export {
  MAX_JOINT_ANGLE_DEG,
  MIN_JOINT_ANGLE_DEG,
  type BoneEnd,
  type BoneSide,
  type DeformitySetup,
  type JointReference,
} from "./deformitySchema";
export type { DeformityLandmark } from "./deformitySteps";
export { FRONTAL_JOINT_PRESETS } from "./jointPresets";
export { findDeformity, solveDeformity } from "./solveDeformity";
