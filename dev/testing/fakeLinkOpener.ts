import type { LinkOpener } from "../../apps/mobile/src/services/linkOpener";

export interface FakeLinkOpener extends LinkOpener {
  settingsOpenCount: number;
  openedUrls: string[];
  /** Set to false for a phone without a mail app. */
  canOpenUrls: boolean;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    settingsOpenCount: 0,
    openedUrls: [],
    canOpenUrls: true,
    async openAppSettings() {
      linkOpener.settingsOpenCount += 1;
    },
    async openUrl(url) {
      if (!linkOpener.canOpenUrls) throw new Error(`No app can open ${url}`);
      linkOpener.openedUrls.push(url);
    },
  };
  return linkOpener;
}
