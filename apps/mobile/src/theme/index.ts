export * from "./appearance";
export { colors, radii, shadows } from "./tokens";
export * from "./typography";
