export * from "./display/displayTypes";
export * from "./geometry/angle";
export * from "./geometry/matrix";
export * from "./geometry/point";
export * from "./plan/annotationSchema";
export * from "./plan/imageSchema";
export * from "./plan/orientation";
export * from "./plan/planSchema";
