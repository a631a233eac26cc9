import type { ReactElement, ReactNode } from "react";
import { ThemeProvider } from "react-native-paper";

import { AppearanceContext, type Appearance } from "./appearance";
import { paperThemes } from "./paperTheme";

interface AppearanceProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function AppearanceProvider({
  appearance,
  children,
}: AppearanceProviderProps): ReactElement {
  return (
    <AppearanceContext value={appearance}>
      <ThemeProvider theme={paperThemes[appearance]}>{children}</ThemeProvider>
    </AppearanceContext>
  );
}
