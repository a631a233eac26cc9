import type { Plan } from "@kerf/planning";
import { createStore, type StoreApi } from "zustand";

const AUTOSAVE_DELAY_MS = 2000;
const RETRY_DELAY_MS = 5000;

export type SaveStatus = "saved" | "pending" | "failed";

export interface Autosaver {
  statusStore: StoreApi<SaveStatus>;
  /** Saves `plan` once no newer one has arrived for 2 s. */
  scheduleSave: (plan: Plan) => void;
  /** Saves now, if anything is unsaved. Resolves to whether that succeeded; never rejects. */
  flush: () => Promise<boolean>;
  /** Stops saving the current changes. */
  discard: () => void;
}

export function createAutosaver(savePlan: (plan: Plan) => Promise<void>): Autosaver {
  const statusStore = createStore<SaveStatus>(() => "saved");
  let unsavedPlan: Plan | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void flush(), delayMs);
  }

  function markSaved(): void {
    clearTimeout(timer);
    unsavedPlan = null;
    statusStore.setState("saved");
  }

  async function flush(): Promise<boolean> {
    const plan = unsavedPlan;
    if (plan === null) return true;
    clearTimeout(timer);
    try {
      await savePlan(plan);
    } catch {
      if (unsavedPlan === plan) {
        statusStore.setState("failed");
        startTimer(RETRY_DELAY_MS);
      }
      return false;
    }
    // A newer plan that arrived during the write has its own timer.
    if (unsavedPlan === plan) markSaved();
    return true;
  }

  function scheduleSave(plan: Plan): void {
    unsavedPlan = plan;
    if (statusStore.getState() === "saved") statusStore.setState("pending");
    startTimer(AUTOSAVE_DELAY_MS);
  }

  return { statusStore, scheduleSave, flush, discard: markSaved };
}
