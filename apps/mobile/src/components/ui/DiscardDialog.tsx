import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UnsavedChangesGuard } from "../hooks/useUnsavedChangesGuard";
import { ConfirmDialog } from "./ConfirmDialog";

interface DiscardDialogProps {
  guard: UnsavedChangesGuard;
  /** The translation key that holds the dialog's `discard` texts. */
  keyPrefix: "compare.alignment" | "imageImport" | "projects.form" | "support.form";
}

/** Asks whether to continue the navigation that `guard` has blocked. */
export function DiscardDialog({ guard, keyPrefix }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={guard.isConfirmationOpen}
      title={t(`${keyPrefix}.discard.title`)}
      message={t(`${keyPrefix}.discard.message`)}
      confirmLabel={t(`${keyPrefix}.discard.confirm`)}
      cancelLabel={t(`${keyPrefix}.discard.cancel`)}
      isDestructive
      onConfirm={guard.confirmNavigation}
      onCancel={guard.cancelNavigation}
    />
  );
}
