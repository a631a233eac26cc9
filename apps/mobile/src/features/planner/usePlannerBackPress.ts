import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler } from "react-native";

import type { PlannerStore } from "../editor/editorStore";
import type { PlannerMode } from "./plannerMode";

/** Android's back button leaves the mode, then the guide, the tool or the selection, then the screen. */
export function usePlannerBackPress(
  store: PlannerStore,
  mode: PlannerMode,
  setMode: (mode: PlannerMode) => void,
): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        if (mode !== "edit") {
          store.dispatch({ type: "pointer", event: { type: "cancel" } });
          setMode("edit");
          return true;
        }
        const { drawing, selection, openGuide } = store.getState();
        if (drawing === null && selection === null && openGuide === null) return false;
        store.dispatch({ type: "selectTool", tool: "select" });
        return true;
      });
      return () => subscription.remove();
    }, [store, mode, setMode]),
  );
}
