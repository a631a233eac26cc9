import { useEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { v4 as createUuid } from "uuid";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { useServices } from "../../services/ServicesContext";
import { EXPORTS_DIRECTORY } from "../../storage";
import { FILE_TYPES } from "./shareFileName";
import type { ShareFormat } from "./shareParameters";

/** From the bottom safe area to the top of the footer's button. */
const BUTTON_TOP_OFFSET_PT = 62;

interface ExportJob {
  format: ShareFormat;
  fileName: string;
  writeFile: (targetPath: string, onProgress: (fraction: number) => void) => Promise<void>;
}

export interface FileSharing {
  run: (job: ExportJob) => void;
  reset: () => void;
  isPending: boolean;
  hasFailed: boolean;
  error: unknown;
  /** From 0 to 1 while the file is written, and otherwise null. */
  progress: number | null;
}

/** Writes a file and opens the share sheet with it, unless the screen was left in the meantime. */
export function useFileSharing(): FileSharing {
  const { shareSheet } = useServices();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [progress, setProgress] = useState<number | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const action = useAsyncAction(async ({ format, fileName, writeFile }: ExportJob) => {
    // Each export has its own directory, since a recipient may still be reading an earlier one.
    const path = `${EXPORTS_DIRECTORY}/${createUuid()}/${fileName}`;
    setProgress(0);
    await writeFile(path, setProgress).finally(() => setProgress(null));
    if (!isMountedRef.current) return;
    const anchor = {
      x: windowSize.width / 2,
      y: windowSize.height - insets.bottom - BUTTON_TOP_OFFSET_PT,
    };
    await shareSheet.shareFile({ path, mimeType: FILE_TYPES[format].mimeType, anchor });
  });
  return { ...action, progress };
}
