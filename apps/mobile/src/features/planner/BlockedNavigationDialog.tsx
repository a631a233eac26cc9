import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import type { SavedNavigation } from "./useSavedNavigation";

export function BlockedNavigationDialog({
  navigation: { navigate, blockedPath, dismissFailure },
}: {
  navigation: SavedNavigation;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={blockedPath !== null}
      title={t("planner.blocked.title")}
      message={t("planner.blocked.message")}
      confirmLabel={t("common.retry")}
      onConfirm={() => blockedPath !== null && navigate(blockedPath)}
      onCancel={dismissFailure}
    />
  );
}
