import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState } from "react";
import { Keyboard } from "react-native";

export interface UnsavedChangesGuard {
  isConfirmationOpen: boolean;
  confirmNavigation: () => void;
  cancelNavigation: () => void;
}

/** Holds back the header's back button, Android's back button and iOS's back swipe. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    isConfirmationOpen: blockedAction !== null,
    confirmNavigation: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelNavigation: () => setBlockedAction(null),
  };
}
