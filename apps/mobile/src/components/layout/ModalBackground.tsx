import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { create } from "zustand";

const useModalStore = create(() => ({ openCount: 0 }));

/** Hides the `ModalBackground` from screen readers while `isOpen` is true. */
export function useModalRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    useModalStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => useModalStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }, [isOpen]);
}

/** Holds the screens under dialogs and sheets. Android ignores `accessibilityViewIsModal`. */
export function ModalBackground({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useModalStore(({ openCount }) => openCount > 0);
  return (
    <View collapsable={false} aria-hidden={isCovered} className="flex-1">
      {children}
    </View>
  );
}
