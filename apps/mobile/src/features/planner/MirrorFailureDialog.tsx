import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import type { MirrorAction } from "./useMirrorAction";

export function MirrorFailureDialog({ action }: { action: MirrorAction }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={action.hasFailed}
      title={t("image.mirror.failedTitle")}
      message={t("image.mirror.failedMessage")}
      confirmLabel={t("common.retry")}
      onConfirm={action.run}
      onCancel={action.reset}
    />
  );
}
