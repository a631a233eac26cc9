import { createEditorState, reducePlanner, type Plan } from "@kerf/planning";
import { dequal } from "dequal/lite";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useStorage, type Storage } from "../../storage";
import { createEditorEnvironment } from "../editor/editorEnvironment";
import { createEditorStore, type PlannerStore } from "../editor/editorStore";
import { createAutosaver, type Autosaver } from "./autosaver";

export interface PlannerSession {
  store: PlannerStore;
  autosaver: Autosaver;
}

function createPlannerSession(storage: Storage, plan: Plan): PlannerSession {
  const getEnvironment = () => createEditorEnvironment(storage, plan.image.projectId);
  const store = createEditorStore(createEditorState(plan), reducePlanner, getEnvironment);
  const autosaver = createAutosaver((changedPlan) => storage.savePlan(changedPlan));
  store.subscribe(({ history }, previous) => {
    if (history.present !== previous.history.present) autosaver.scheduleSave(history.present);
  });
  return { store, autosaver };
}

/** A change that another screen stored, such as a calibration, becomes one undo step. */
function adoptStoredPlan({ store, autosaver }: PlannerSession, storage: Storage): void {
  if (autosaver.statusStore.getState() !== "saved") return;
  const plan = store.getState().history.present;
  const stored = storage.getPlan(plan.image.id);
  if (stored.status !== "ready" || dequal(stored.value, plan)) return;
  store.dispatch({ type: "replacePlan", plan: stored.value });
  autosaver.discard();
}

/** Holds the editor for the life of the screen, and keeps storage up to date with it. */
export function usePlannerSession(initialPlan: Plan): PlannerSession {
  const storage = useStorage();
  const [session] = useState(() => createPlannerSession(storage, initialPlan));
  const { autosaver } = session;

  useFocusEffect(
    useCallback(() => {
      adoptStoredPlan(session, storage);
      return () => void session.autosaver.flush();
    }, [session, storage]),
  );

  // Timers stop in the background, and the app may not come back.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") void autosaver.flush();
    });
    return () => subscription.remove();
  }, [autosaver]);

  return session;
}
