export { resizeCircularCut } from "./annotations/circularCutGeometry";
export type {
  AnnotationEdit,
  HandleMode,
  Measurement,
  MeasurementName,
} from "./annotations/definition";
export { createPolyline } from "./annotations/graphics";
export { flipImplant, rotateImplant, type PlacedImplant } from "./annotations/implant";
export * from "./annotations/implantEdits";
export { isFragmentMovedByHand, measureAnnotation, resetFragment } from "./annotations/registry";
export * from "./annotations/sawBlades";
export { setWedgeAngle, swapWedgeSide, updateWedge } from "./annotations/wedgeEdits";
export {
  computeWedgeAngleDeg,
  MAX_WEDGE_ANGLE_DEG,
  MIN_WEDGE_ANGLE_DEG,
} from "./annotations/wedgeGeometry";
export * from "./deformity";
export { buildDisplayList } from "./display/displayList";
export * from "./display/displayTypes";
export { findAnnotationIdsAtPoint, findCutIdAtPoint } from "./display/hitTest";
export * from "./editor/calibrationEditor";
export * from "./editor/editorGraphics";
export * from "./editor/editorState";
export * from "./editor/reduceEditor";
export { DRAG_THRESHOLD_PT } from "./editor/reducePointerEvent";
export * from "./editor/tools";
export * from "./format/parseDecimal";
export * from "./format/quantity";
export { setFragmentRotation } from "./fragments/fragmentMotion";
export { getFragmentOfCut, getFragmentTree } from "./fragments/fragmentTree";
export * from "./fragments/pixelLayers";
export * from "./geometry/angle";
export * from "./geometry/arc";
export * from "./geometry/matrix";
export { computeSignedArea } from "./geometry/outline";
export * from "./geometry/point";
export * from "./geometry/polygon";
export type { LimbTemplate } from "./limbTemplate/limbTemplateSchema";
export * from "./limbTemplate/templateDrag";
export * from "./limbTemplate/templateEdits";
export * from "./limbTemplate/templatePlacement";
export * from "./plan/annotationSchema";
export * from "./plan/calibration";
export { findAnnotation } from "./plan/editPlan";
export * from "./plan/implantList";
export * from "./plan/imageSchema";
export * from "./plan/orientation";
export * from "./plan/planIntegrity";
export * from "./plan/planSchema";
export * from "./plan/reorientPlan";
export * from "./plan/uncutPlan";
export * from "./registration/landmarkEditor";
export * from "./registration/registration";
export * from "./guides";
export { detectBallMarker } from "./scale/ballMarker";
export type { Circle } from "./scale/circleFit";
export type { LuminanceImage } from "./scale/luminanceImage";
export * from "./scale/markerSearch";
export * from "./scale/perspective";
