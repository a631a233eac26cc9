import { useEffect, useState } from "react";

import type { PickedImage } from "../../services/imagePicker";
import { useServices } from "../../services/ServicesContext";
import { deleteTemporaryFiles } from "./imageFiles";
import { UnreadableImageError, writeSourceImage, type SourceImage } from "./writeSourceImage";

type SourceState =
  | { status: "opening" }
  | { status: "ready"; source: SourceImage }
  | { status: "failed"; reason: "unreadable" | "unsaved" };

/** Converts `pickedImage` to a temporary source file, which is deleted on unmount. */
export function useSourceImage(pickedImage: PickedImage): SourceState {
  const { fileSystem, imageProcessor } = useServices();
  const [state, setState] = useState<SourceState>({ status: "opening" });

  useEffect(() => {
    const pendingState = writeSourceImage({ fileSystem, imageProcessor }, pickedImage).then(
      (source): SourceState => ({ status: "ready", source }),
      (error: unknown): SourceState => ({
        status: "failed",
        reason: error instanceof UnreadableImageError ? "unreadable" : "unsaved",
      }),
    );
    void pendingState.then(setState);

    return () => {
      void pendingState.then(async (result) => {
        if (result.status === "ready") await deleteTemporaryFiles(fileSystem, [result.source.path]);
      });
    };
  }, [fileSystem, imageProcessor, pickedImage]);

  return state;
}
