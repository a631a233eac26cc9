import { createContext, useContext } from "react";

import { colors } from "./tokens";

/** Screens that show a radiograph are dark; all others are light. */
export type Appearance = "light" | "dark";
export type Palette = typeof colors.dark;
export type ColorRole = keyof Palette;

export const palettes: Record<Appearance, Palette> = { light: colors, dark: colors.dark };

export const AppearanceContext = createContext<Appearance>("light");

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function usePalette(): Palette {
  return palettes[useAppearance()];
}
