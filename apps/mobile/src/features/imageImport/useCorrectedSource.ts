import type { PerspectiveCorrection } from "@kerf/planning";
import type { SkImage } from "@shopify/react-native-skia";
import { useEffect, useRef, useState } from "react";

import { useServices } from "../../services/ServicesContext";
import { createTemporaryPath } from "../../storage";
import { encodeCorrectedImage } from "../perspective/encodeCorrectedImage";
import { deleteTemporaryFiles } from "./imageFiles";
import type { SourceImage } from "./writeSourceImage";

interface CorrectedSourceState {
  correctedSource: SourceImage | null;
  /** `image` is the decoded original. It is not used after the call returns its promise. */
  applyCorrection: (image: SkImage, correction: PerspectiveCorrection) => Promise<void>;
  removeCorrection: () => void;
}

/** Writes perspective corrections of `original` to temporary files, which are deleted on unmount. */
export function useCorrectedSource(original: SourceImage): CorrectedSourceState {
  const { fileSystem } = useServices();
  const [correctedSource, setCorrectedSource] = useState<SourceImage | null>(null);
  const writesRef = useRef<{ path: string; completion: Promise<void> }[]>([]);

  useEffect(() => {
    const writes = writesRef.current;
    return () => {
      const paths = writes.map(({ path }) => path);
      void Promise.allSettled(writes.map(({ completion }) => completion)).then(() =>
        deleteTemporaryFiles(fileSystem, paths),
      );
    };
  }, [fileSystem]);

  async function applyCorrection(image: SkImage, correction: PerspectiveCorrection): Promise<void> {
    const extension = original.path.endsWith(".png") ? "png" : "jpg";
    const path = createTemporaryPath(extension);
    const completion = fileSystem.writeBytes(
      path,
      encodeCorrectedImage(image, correction, extension),
    );
    writesRef.current.push({ path, completion });
    await completion;
    const { widthPx, heightPx } = correction;
    setCorrectedSource({ path, size: { widthPx, heightPx } });
  }

  return { correctedSource, applyCorrection, removeCorrection: () => setCorrectedSource(null) };
}
