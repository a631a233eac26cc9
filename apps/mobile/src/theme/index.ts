export * from "./appearance";
export { colors, fonts, radii, shadows } from "./tokens";
export * from "./typography";
