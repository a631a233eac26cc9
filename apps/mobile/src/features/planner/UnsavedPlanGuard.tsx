import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import type { Autosaver } from "./autosaver";

/** Saves before the screen closes, and asks before closing it if that fails. */
export function UnsavedPlanGuard({ autosaver }: { autosaver: Autosaver }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedChanges = useStore(autosaver.statusStore, (status) => status !== "saved");
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    if (await autosaver.flush()) navigation.dispatch(action);
    else setBlockedAction(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void saveAndLeave(data.action));

  function handleDiscard(): void {
    autosaver.discard();
    setBlockedAction(null);
    if (blockedAction !== null) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t("planner.leave.title")}
      message={t("planner.leave.message")}
      confirmLabel={t("planner.leave.discard")}
      cancelLabel={t("planner.leave.stay")}
      isDestructive
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
