import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { usePreference, useStorage } from "../../storage";

const MAX_RECENT_IMPLANT_COUNT = 5;

interface RecentImplants {
  /** Newest first. */
  recentImplantIds: readonly string[];
  /** Never throws: a failed write only leaves the picker's order unchanged. */
  addRecentImplant: (implantId: string) => void;
}

export function useRecentImplants(): RecentImplants {
  const storage = useStorage();
  const recentImplantIds = usePreference("recentImplantIds");
  const addAction = useAsyncAction((implantId: string) => {
    const otherIds = recentImplantIds.filter((id) => id !== implantId);
    storage.setPreference(
      "recentImplantIds",
      [implantId, ...otherIds].slice(0, MAX_RECENT_IMPLANT_COUNT),
    );
  });
  return { recentImplantIds, addRecentImplant: addAction.run };
}
