import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";

const TRANSITION_DURATION_MS = 220;

interface SheetTransition {
  /** Stays true after `isOpen` turns false, until the closing animation ends. */
  isMounted: boolean;
  /** 0 when closed, 1 when open. */
  progress: Animated.Value;
}

export function useSheetTransition(isOpen: boolean): SheetTransition {
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isOpen) setIsMounted(false);
    });
    return () => animation.stop();
  }, [isOpen, isMounted, progress]);

  return { isMounted, progress };
}
