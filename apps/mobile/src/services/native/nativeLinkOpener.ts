import { openSettings } from "expo-linking";

import type { LinkOpener } from "../linkOpener";

export function createNativeLinkOpener(): LinkOpener {
  return { openAppSettings: () => openSettings() };
}
