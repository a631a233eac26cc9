import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { palettes, type Appearance, type Palette } from "./appearance";
import { fonts } from "./tokens";

function createPaperTheme(palette: Palette, isDark: boolean): MD3Theme {
  return {
    ...MD3LightTheme,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: fonts.medium, fontWeight: "normal", letterSpacing: 0 },
    }),
    colors: {
      primary: palette.accent,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.accentTint,
      onPrimaryContainer: palette.accentText,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.surfaceMuted,
      onSecondaryContainer: palette.heading,
      tertiary: palette.accentStrong,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.accentTint,
      onTertiaryContainer: palette.accentText,
      error: palette.danger,
      onError: palette.surface,
      errorContainer: palette.dangerTint,
      onErrorContainer: palette.danger,
      background: palette.page,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.surface,
      onSurfaceVariant: palette.textSecondary,
      surfaceDisabled: palette.surfaceMuted,
      onSurfaceDisabled: palette.textSecondary,
      inverseSurface: palette.text,
      inverseOnSurface: palette.surface,
      inversePrimary: palette.accentTint,
      outline: palette.borderStrong,
      outlineVariant: palette.border,
      shadow: palette.backdrop,
      scrim: palette.backdrop,
      backdrop: palette.backdrop,
      elevation: {
        level0: "transparent",
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}

export const paperThemes: Record<Appearance, MD3Theme> = {
  light: createPaperTheme(palettes.light, false),
  dark: createPaperTheme(palettes.dark, true),
};
