import { router } from "expo-router";
import { create } from "zustand";

import type { ImageOrigin, PickedImage } from "../../services/imagePicker";
import type { PendingCapture } from "../../storage";

export interface ImportRequest extends PendingCapture {
  origin: ImageOrigin;
  pickedImage: PickedImage;
}

// Not route parameters: the import consumes the picked file, so a link must not be able to name one.
export const useImportRequest = create<{ request: ImportRequest | null }>(() => ({
  request: null,
}));

export function openImportScreen(request: ImportRequest): void {
  useImportRequest.setState({ request });
  router.navigate(`/projects/${request.projectId}/import`);
}

export function clearImportRequest(): void {
  useImportRequest.setState({ request: null });
}
