import { useFonts } from "expo-font";
import { Stack, type ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorScreen } from "../src/components/layout/ErrorScreen";
import { ModalBackground } from "../src/components/layout/ModalBackground";
import { BackupProvider } from "../src/features/backup/BackupProvider";
import { DisclaimerGate } from "../src/features/disclaimer/DisclaimerGate";
import { PendingCaptureRecovery } from "../src/features/imageImport/PendingCaptureRecovery";
import { SupportProvider } from "../src/features/support/SupportProvider";
import { i18n } from "../src/i18n";
import { StorageProvider } from "../src/storage";
import { colors } from "../src/theme";
import { fontAssets } from "../src/theme/fontAssets";
import { paperThemes } from "../src/theme/paperTheme";
import { UploadQueueProvider } from "../src/features/uploadQueue/UploadQueueProvider";
import { CatalogueProvider } from "../src/features/catalogueUpdate/CatalogueProvider";

void SplashScreen.preventAutoHideAsync();

/** Hides the splash screen once the fonts have loaded or failed, and returns true from then on. */
function useSplashScreen(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);
  return isReady;
}

/** Catches errors of the providers, above which there is no screen to return to. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement | null {
  const isReady = useSplashScreen();
  if (!isReady) return null;
  return <ErrorScreen retry={retry} hasNavigator={false} />;
}

export const unstable_settings = { screenErrorBoundary: ErrorScreen };

/** Mounts once storage is open. */
function AppContent(): ReactElement | null {
  const isReady = useSplashScreen();
  if (!isReady) return null;
  return (
    <DisclaimerGate>
      <ModalBackground>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        />
      </ModalBackground>
      <PendingCaptureRecovery />
    </DisclaimerGate>
  );
}

export default function RootLayout(): ReactElement {
  // Sheets and dialogs render in PaperProvider's portal, so every app context goes above it.
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: "hidden" }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StorageProvider>
              <CatalogueProvider>
                <UploadQueueProvider>
                  <SupportProvider>
                    <BackupProvider>
                      <PaperProvider theme={paperThemes.light}>
                        <AppContent />
                      </PaperProvider>
                    </BackupProvider>
                  </SupportProvider>
                </UploadQueueProvider>
              </CatalogueProvider>
            </StorageProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
