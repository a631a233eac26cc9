import { DEFAULT_BLADE_RADII_MM, type EditorEnvironment } from "@kerf/planning";
import { v4 as createUuid } from "uuid";

import type { Storage } from "../../storage";
import { colors } from "../../theme";

/** Reads the current preferences, so call it for each action. */
export function createEditorEnvironment(storage: Storage): EditorEnvironment {
  return {
    createId: () => createUuid(),
    getTimestamp: () => new Date().toISOString(),
    colors: colors.canvas,
    bladeRadiiMm: DEFAULT_BLADE_RADII_MM,
    isSawSnappingEnabled: storage.getPreference("isSawSnappingEnabled"),
  };
}
