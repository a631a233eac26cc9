import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { useStore } from "zustand";

import { useStorage } from "../../storage";
import type { EditorStore } from "../editor/editorStore";

interface CalibratedAction<Value> {
  run: (value: Value) => void;
  /** The props of a `CalibrationPrompt`. */
  prompt: { isOpen: boolean; onConfirm: () => void; onCancel: () => void };
}

/**
 * Runs `action` at once on a calibrated image. Otherwise it asks for a calibration, and runs
 * `action` when the planner regains focus with one.
 */
export function useCalibratedAction<Value>(
  store: EditorStore,
  action: (value: Value) => void,
  openCalibration: () => void,
): CalibratedAction<Value> {
  const storage = useStorage();
  const imageId = store.getState().history.present.image.id;
  const isCalibrated = useStore(store, ({ history }) => history.present.image.mmPerPx !== null);
  const [promptedValue, setPromptedValue] = useState<Value | null>(null);
  const pendingValueRef = useRef<Value | null>(null);

  const runPendingAction = useEffectEvent(() => {
    if (pendingValueRef.current !== null) action(pendingValueRef.current);
    pendingValueRef.current = null;
  });

  useEffect(() => {
    if (isCalibrated) runPendingAction();
  }, [isCalibrated]);

  // Detects a cancelled calibration. Reads storage, because `store` may not have adopted it yet.
  useFocusEffect(
    useCallback(() => {
      const plan = storage.getPlan(imageId);
      if (plan.status !== "ready" || plan.value.image.mmPerPx === null) {
        pendingValueRef.current = null;
      }
    }, [storage, imageId]),
  );

  function handleConfirm(): void {
    // The button stays mounted during the dialog's closing animation.
    if (promptedValue === null) return;
    pendingValueRef.current = promptedValue;
    setPromptedValue(null);
    openCalibration();
  }

  return {
    run: isCalibrated ? action : setPromptedValue,
    prompt: {
      isOpen: promptedValue !== null,
      onConfirm: handleConfirm,
      onCancel: () => setPromptedValue(null),
    },
  };
}
