import { router } from "expo-router";
import { useState } from "react";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import type { Autosaver } from "./autosaver";

export interface SavedNavigation {
  navigate: (path: string) => void;
  /** The path that was not opened because the plan could not be saved, or null. */
  blockedPath: string | null;
  dismissFailure: () => void;
}

/** Opens a screen that reads the stored plan, once the plan is saved. */
export function useSavedNavigation(autosaver: Autosaver, onLeave: () => void): SavedNavigation {
  const [blockedPath, setBlockedPath] = useState<string | null>(null);
  const action = useAsyncAction(async (path: string) => {
    const isSaved = await autosaver.flush();
    setBlockedPath(isSaved ? null : path);
    if (!isSaved) return;
    onLeave();
    router.navigate(path);
  });
  return { navigate: action.run, blockedPath, dismissFailure: () => setBlockedPath(null) };
}
