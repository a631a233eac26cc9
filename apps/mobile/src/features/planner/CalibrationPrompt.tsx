import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/ui/ConfirmDialog";

interface CalibrationPromptProps {
  isOpen: boolean;
  /** Says what needs the scale. */
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function CalibrationPrompt(props: CalibrationPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t("planner.calibrationPrompt.title")}
      confirmLabel={t("planner.calibrationPrompt.confirm")}
    />
  );
}
