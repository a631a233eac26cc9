import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog";

interface DeleteDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** Replaces the default error, which says that nothing was deleted. */
  failureMessage?: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** Closes once `onDelete` resolves, and stays open with an error if it rejects. */
export function DeleteDialog({
  isOpen,
  title,
  message,
  failureMessage,
  onDelete,
  onClose,
  children,
}: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useAsyncAction(async () => {
    await onDelete();
    onClose();
  });

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={title}
      message={message}
      confirmLabel={t("common.delete")}
      isDestructive
      isPending={deletion.isPending}
      errorMessage={deletion.hasFailed ? (failureMessage ?? t("projects.deleteFailed")) : undefined}
      onConfirm={deletion.run}
      onCancel={() => {
        deletion.reset();
        onClose();
      }}
    >
      {children}
    </ConfirmDialog>
  );
}
