import type { LinkOpener } from "../../../apps/mobile/src/services/linkOpener";
import { grantAllPermissions } from "./simulatedPermissions";

export function createBrowserLinkOpener(): LinkOpener {
  return {
    async openAppSettings() {
      if (window.confirm("Preview settings: allow access to the camera and photos?")) {
        grantAllPermissions();
      }
    },
    async openUrl(url) {
      window.open(url, "_self");
    },
  };
}
