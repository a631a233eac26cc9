import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler } from "react-native";

import type { EditorStore } from "../editor/editorStore";

/** Android's back button leaves the tool or the selection before it leaves the screen. */
export function useHardwareBack(store: EditorStore): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        const { drawing, selection } = store.getState();
        if (drawing === null && selection === null) return false;
        store.dispatch({ type: "selectTool", tool: "select" });
        return true;
      });
      return () => subscription.remove();
    }, [store]),
  );
}
