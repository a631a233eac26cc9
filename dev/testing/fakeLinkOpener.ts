import type { LinkOpener } from "../../apps/mobile/src/services/linkOpener";

export interface FakeLinkOpener extends LinkOpener {
  settingsOpenCount: number;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    settingsOpenCount: 0,
    async openAppSettings() {
      linkOpener.settingsOpenCount += 1;
    },
  };
  return linkOpener;
}
