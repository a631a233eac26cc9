import { openSettings, openURL } from "expo-linking";

import type { LinkOpener } from "../linkOpener";

export function createNativeLinkOpener(): LinkOpener {
  return {
    openAppSettings: () => openSettings(),
    async openUrl(url) {
      await openURL(url);
    },
  };
}
