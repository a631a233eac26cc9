import type { CameraMetadata } from "./cameraMetadata";

export type ImageOrigin = "camera" | "library";

/** A temporary copy of the chosen image. The caller deletes it: it may hold a GPS position. */
export interface PickedImage {
  uri: string;
  mimeType: string | null;
  /** Null unless the file's EXIF shows that a camera took it. */
  camera: CameraMetadata | null;
}

export interface ImagePicker {
  /** Shows the system prompt on first use, and resolves to whether access is granted. */
  requestPermission(origin: ImageOrigin): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  pickImage(origin: ImageOrigin): Promise<PickedImage | null>;
  /** Returns, once, the image that was picked while Android had destroyed the app's activity. */
  getPendingImage(): Promise<PickedImage | null>;
}
