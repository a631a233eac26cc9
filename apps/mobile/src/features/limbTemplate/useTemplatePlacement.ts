import {
  getDisplayedPlan,
  resolveTemplatePlacement,
  type PlanImage,
  type TemplatePlacement,
} from "@kerf/planning";
import { useMemo, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useStorage } from "../../storage";
import type { EditorStore } from "../editor/editorStore";

/** Returns the template as it is displayed, also during a drag, or null if none can be shown. */
export function useTemplatePlacement(store: EditorStore): TemplatePlacement | null {
  const template = useStore(store, (state) => getDisplayedPlan(state).limbTemplate);
  const planImage = useStore(store, (state) => state.history.present.image);
  const templateImage = useStoredImage(template?.imageId);
  return useMemo(
    () => resolveTemplatePlacement(template, planImage, templateImage),
    [template, planImage, templateImage],
  );
}

/** Subscribes to one image record only, so that an autosave of the open plan causes no render. */
function useStoredImage(imageId: string | undefined): PlanImage | null {
  const storage = useStorage();
  return useSyncExternalStore(storage.subscribe, () => {
    const plan = imageId === undefined ? null : storage.getPlan(imageId);
    return plan?.status === "ready" ? plan.value.image : null;
  });
}
