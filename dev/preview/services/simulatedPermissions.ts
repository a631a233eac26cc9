import type { ImageOrigin } from "../../../apps/mobile/src/services/imagePicker";

const STORAGE_KEYS: Record<ImageOrigin, string> = {
  camera: "preview:cameraDenied",
  library: "preview:libraryDenied",
};

export function isPermissionGranted(origin: ImageOrigin): boolean {
  return sessionStorage.getItem(STORAGE_KEYS[origin]) === null;
}

export function denyPermission(origin: ImageOrigin): void {
  sessionStorage.setItem(STORAGE_KEYS[origin], "true");
}

export function grantAllPermissions(): void {
  for (const key of Object.values(STORAGE_KEYS)) sessionStorage.removeItem(key);
}
