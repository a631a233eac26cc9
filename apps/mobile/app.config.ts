import type { ExpoConfig } from "expo/config";
import { z } from "zod";

import { colors } from "./src/theme/tokens";

const APPLICATION_ID = "vet.kerf.app";

/** Both stores reject an upload that repeats an earlier build number. */
const BUILD_NUMBER = 1;

/** Names that RFC 2606 reserves for examples and tests, with their subdomains. */
const RESERVED_DOMAIN = /(^|[.@])(example|invalid|localhost|test|example\.(com|net|org))$/i;

const developmentSettingsSchema = z.object({
  KERF_API_URL: z.url({ protocol: /^https?$/, error: "must be an HTTP or HTTPS URL" }).optional(),
  KERF_SUPPORT_CHANNEL: z.email("must be an email address").optional(),
});

const releaseSettingsSchema = z.object({
  KERF_API_URL: z.url({ protocol: /^https$/, error: "must be an HTTPS URL in a release" }),
  KERF_SUPPORT_CHANNEL: z
    .email("must be an email address in a release")
    .refine((address) => !RESERVED_DOMAIN.test(address), "must not use an example domain"),
});

/** `createNativeServices` reads the result from `extra`. An empty variable counts as unset. */
function readBuildSettings(): { apiUrl?: string; supportChannel?: string } {
  const variables = {
    KERF_API_URL: process.env.KERF_API_URL?.trim() || undefined,
    KERF_SUPPORT_CHANNEL: process.env.KERF_SUPPORT_CHANNEL?.trim() || undefined,
  };
  const isRelease = process.env.KERF_RELEASE === "1";
  const schema = isRelease ? releaseSettingsSchema : developmentSettingsSchema;
  const { data, error } = schema.safeParse(variables);
  if (error) {
    const problems = error.issues.map(({ path, message }) => {
      const name = path[0] as keyof typeof variables;
      return `${name} ${message}, received ${variables[name] ?? "nothing"}`;
    });
    throw new Error(problems.join("\n"));
  }
  return {
    apiUrl: data.KERF_API_URL?.replace(/\/+$/, ""),
    supportChannel: data.KERF_SUPPORT_CHANNEL,
  };
}

const config: ExpoConfig = {
  name: "Kerf",
  slug: "kerf",
  scheme: "kerf",
  version: "0.1.0",
  platforms: ["ios", "android"],
  // In landscape, a phone's keyboard leaves no room for a form or a panel. An iPad still rotates.
  orientation: "portrait",
  icon: "./assets/icon.png",
  userInterfaceStyle: "light",
  extra: readBuildSettings(),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: colors.primary,
    },
    // Libraries and Expo's template declare these for features that the app does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VIDEO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // The canvas positions its labels from the left edge.
    ["expo-localization", { supportsRTL: false }],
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
    // The plugin's backup rules would leave the projects out of Android's device backup.
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: colors.primary },
    ],
  ],
};

export default config;
