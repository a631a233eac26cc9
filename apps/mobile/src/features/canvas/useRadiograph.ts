import { Skia, type SkImage } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";

import type { FileSystem } from "../../services/fileSystem";
import { useServices } from "../../services/ServicesContext";

export type Radiograph =
  | { status: "loading" }
  | { status: "failed"; retry: () => void }
  | { status: "ready"; image: SkImage };

const LOADING: Radiograph = { status: "loading" };

/** Skia's `useImage` is not used, because it stays null for ever after a failed read. */
export async function decodeRadiograph(fileSystem: FileSystem, path: string): Promise<SkImage> {
  const data = Skia.Data.fromBytes(await fileSystem.readBytes(path));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (image === null) throw new Error(`path is not a decodable JPEG or PNG, received ${path}`);
  return image;
}

/**
 * Decodes the file at a `FileSystem` path, and disposes of the image when it is no longer used.
 * A null path stays "loading".
 */
export function useRadiograph(path: string | null): Radiograph {
  const { fileSystem } = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<{ path: string; radiograph: Radiograph } | null>(null);

  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    const retry = (): void => setAttemptCount(attemptCount + 1);
    const decoding = decodeRadiograph(fileSystem, path).catch(() => null);
    void decoding.then((image) => {
      if (!isCurrent) return;
      setResult({
        path,
        radiograph: image ? { status: "ready", image } : { status: "failed", retry },
      });
    });
    return () => {
      isCurrent = false;
      setResult(null);
      void decoding.then((image) => image?.dispose());
    };
  }, [attemptCount, fileSystem, path]);

  return result?.path === path ? result.radiograph : LOADING;
}
