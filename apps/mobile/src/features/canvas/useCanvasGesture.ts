import { useCallback, useLayoutEffect, useMemo, useState } from "react";
import { Gesture, type GestureTouchEvent, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createPointerDispatcher, type PointerEventHandler } from "./pointerDispatcher";
import {
  type FingerEvent,
  reduceTouchInput,
  type TouchInput,
  type TouchState,
} from "./touchTracking";
import type { ViewportController } from "./useViewport";
import type { CanvasLayout } from "./viewport";

interface CanvasGestureOptions {
  viewport: ViewportController;
  layout: CanvasLayout;
  canDoubleTapFit: boolean;
  onPointerEvent: PointerEventHandler | undefined;
}

export function useCanvasGesture({
  viewport: { sharedViewport, fitImage },
  layout,
  canDoubleTapFit,
  onPointerEvent,
}: CanvasGestureOptions): PanGesture {
  const touchState = useSharedValue<TouchState>({ kind: "idle" });
  // Each one-finger stroke has an id, so that a late decision to pan cannot apply to the next one.
  const strokeId = useSharedValue(0);
  const panningStrokeId = useSharedValue<number | null>(null);
  const [{ setHandlers, dispatchEvent }] = useState(createPointerDispatcher);

  // The handlers are kept out of the gesture, which then survives the renders of an edit.
  useLayoutEffect(() => {
    setHandlers({ onPointerEvent, onDoubleTap: canDoubleTapFit ? fitImage : undefined });
  }, [canDoubleTapFit, fitImage, onPointerEvent, setHandlers]);

  const handleFingerEvent = useCallback(
    (event: FingerEvent, eventStrokeId: number) =>
      dispatchEvent(event, () => panningStrokeId.set(eventStrokeId)),
    [dispatchEvent, panningStrokeId],
  );

  return useMemo(() => {
    const createTouchHandler =
      (type: TouchInput["type"]) =>
      ({ allTouches, changedTouches }: GestureTouchEvent) => {
        "worklet";
        const isPanning = panningStrokeId.get() === strokeId.get();
        const { state, viewport, event } = reduceTouchInput(
          touchState.get(),
          { type, allTouches, changedTouches },
          { viewport: sharedViewport.get(), layout, isPanning },
        );
        touchState.set(state);
        if (viewport) sharedViewport.set(viewport);
        if (event?.type === "down") strokeId.set(strokeId.get() + 1);
        if (event) scheduleOnRN(handleFingerEvent, event, strokeId.get());
      };

    // Only raw touches are read: they arrive from touch down, with no activation distance.
    return Gesture.Pan()
      .withTestId("canvas-gesture")
      .averageTouches(true)
      .onTouchesDown(createTouchHandler("down"))
      .onTouchesMove(createTouchHandler("move"))
      .onTouchesUp(createTouchHandler("up"))
      .onTouchesCancelled(createTouchHandler("cancel"));
  }, [handleFingerEvent, layout, panningStrokeId, sharedViewport, strokeId, touchState]);
}
