import { getSourceSize, reorientPlan } from "@kerf/planning";
import { useNavigation } from "expo-router";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { useServices } from "../../services/ServicesContext";
import { useStorage } from "../../storage";
import type { EditorStore } from "../editor/editorStore";
import { mirrorOrientation } from "../imageImport/cropOrientation";
import { writeReorientedFiles } from "../imageImport/writeReorientedFiles";

export type MirrorAction = ReturnType<typeof useAsyncAction<[]>>;

/** Flips the image and its plan left to right, as one undo step. */
export function useMirrorAction(store: EditorStore): MirrorAction {
  const services = useServices();
  const storage = useStorage();
  const navigation = useNavigation();

  return useAsyncAction(async () => {
    const { image } = store.getState().history.present;
    const orientation = mirrorOrientation(getSourceSize(image), image);
    const reorientation = await writeReorientedFiles(services, storage, image, orientation);
    // Leaving cancels the change, because another screen may be editing the stored plan.
    if (!navigation.isFocused()) return;
    // Read again, to keep any edit that was made while the files were written.
    const plan = reorientPlan(store.getState().history.present, reorientation);
    store.dispatch({ type: "replacePlan", plan });
  });
}
