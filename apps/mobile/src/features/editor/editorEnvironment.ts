import { getMinTuberosityWidthMm, type EditorEnvironment } from "@kerf/planning";
import { v4 as createUuid } from "uuid";

import type { Storage } from "../../storage";
import { colors } from "../../theme";

const UNKNOWN_PATIENT = { species: "other", bodyWeightKg: null };

/** Reads the current preferences, so call it for each action. Only the guides need `projectId`. */
export function createEditorEnvironment(storage: Storage, projectId?: string): EditorEnvironment {
  const project = projectId === undefined ? undefined : storage.getProject(projectId);
  return {
    createId: () => createUuid(),
    getTimestamp: () => new Date().toISOString(),
    colors: { ...colors.canvas, measurement: storage.getPreference("defaultLineColor") },
    bladeRadiiMm: storage.getPreference("bladeRadiiMm"),
    isSawSnappingEnabled: storage.getPreference("isSawSnappingEnabled"),
    defaultTargetTpaDeg: storage.getPreference("defaultTargetTpaDeg"),
    minTuberosityWidthMm: getMinTuberosityWidthMm(
      project?.status === "ready" ? project.value : UNKNOWN_PATIENT,
    ),
  };
}
