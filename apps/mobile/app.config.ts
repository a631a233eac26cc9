import type { ExpoConfig } from "expo/config";

import { colors } from "./src/theme/tokens";

const APPLICATION_ID = "vet.kerf.app";

const config: ExpoConfig = {
  name: "Kerf",
  slug: "kerf",
  scheme: "kerf",
  version: "0.1.0",
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "light",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: colors.primary,
    },
    // The system photo picker needs no media permission, and the app draws over no other app.
    blockedPermissions: [
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VIDEO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-image",
    [
      "expo-image-picker",
      {
        cameraPermission: "Kerf uses the camera to photograph a radiograph for planning.",
        photosPermission: "Kerf opens the radiographs that you choose from your photo library.",
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: colors.primary },
    ],
  ],
};

export default config;
