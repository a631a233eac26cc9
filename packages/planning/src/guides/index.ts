export type { CtwoGuide } from "../annotations/ctwoGuide";
export { measureTpa, type Tpa } from "../annotations/tpa";
export type { TploGuide } from "../annotations/tploGuide";
export { applyAnnotationEdit } from "../plan/editPlan";
export { solveCtwoWedge } from "../procedures/ctwo";
export { measureTibialPlateauAngle, type TibialLandmarks } from "../procedures/tibialPlateauAngle";
export { solveTploRotation } from "../procedures/tplo";
export * from "./assessCtwo";
export * from "./assessTplo";
export { confirmCtwoCortexPoint } from "./ctwoSteps";
export { findGuidePlate, placeGuidePlate, type PlateWarning } from "./guidePlate";
export {
  buildGuideHandles,
  buildGuideShownPlan,
  getGuidePrompt,
  type GuidePrompt,
} from "./guideRegistry";
export type { GuideName, GuideProgress } from "./guideSchema";
export * from "./reducePlanner";
export { solveCtwo, solveTplo } from "./solveGuides";
export {
  EXCESSIVE_TPA_DEG,
  findCtwoGuide,
  findTpa,
  findTploGuide,
  MAX_TARGET_TPA_DEG,
  measureClosedTpa,
  MIN_TARGET_TPA_DEG,
  swapReversedLandmarks,
  type TibialGuide,
} from "./tibia";
export { confirmTploExits } from "./tploSteps";
