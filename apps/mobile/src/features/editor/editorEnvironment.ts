import type { EditorEnvironment } from "@kerf/planning";
import { v4 as createUuid } from "uuid";

import type { Storage } from "../../storage";
import { colors } from "../../theme";

/** Reads the current preferences, so call it for each action. */
export function createEditorEnvironment(storage: Storage): EditorEnvironment {
  return {
    createId: () => createUuid(),
    getTimestamp: () => new Date().toISOString(),
    colors: { ...colors.canvas, measurement: storage.getPreference("defaultLineColor") },
    bladeRadiiMm: storage.getPreference("bladeRadiiMm"),
    isSawSnappingEnabled: storage.getPreference("isSawSnappingEnabled"),
  };
}
