import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteDialog } from "../projects/DeleteDialog";
import { useSupportOutbox } from "./SupportProvider";
import type { SupportRequest } from "./supportRequest";

interface DeleteRequestDialogProps {
  request: SupportRequest;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRequestDialog({
  request,
  isOpen,
  onClose,
  onDeleted,
}: DeleteRequestDialogProps): ReactElement {
  const { t } = useTranslation();
  const outbox = useSupportOutbox();
  const isOutsideApp = request.status === "sent" || request.transport === "mail";

  async function deleteRequest(): Promise<void> {
    await outbox.deleteRequest(request.id);
    onDeleted?.();
  }

  return (
    <DeleteDialog
      isOpen={isOpen}
      title={t("support.delete.title")}
      message={t(isOutsideApp ? "support.delete.sentMessage" : "support.delete.unsentMessage")}
      failureMessage={t("support.actions.failed")}
      onDelete={deleteRequest}
      onClose={onClose}
    />
  );
}
