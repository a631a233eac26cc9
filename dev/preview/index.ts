// Installs the loader that a dynamic import needs in an exported build.
import "expo";
import "../../apps/mobile/global.css";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";

// Skia reads `global.CanvasKit` when its module is evaluated, so the app is imported afterwards.
async function loadPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { startPreview } = await import("./startPreview");
  await startPreview();
}

void loadPreview();
