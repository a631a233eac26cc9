import { MAX_LABEL_LENGTH } from "@kerf/planning";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ui/ConfirmDialog";
import { TextField } from "../../../components/ui/TextField";

interface LabelDialogProps {
  initialLabel: string | null;
  /** Receives null for blank text. */
  onConfirm: (label: string | null) => void;
  onCancel: () => void;
}

/** Asks for an annotation's label. Mount it to open it. */
export function LabelDialog({ initialLabel, onConfirm, onCancel }: LabelDialogProps): ReactElement {
  const { t } = useTranslation();
  const initialText = initialLabel ?? "";
  const [text, setText] = useState(initialText);

  function handleConfirm(): void {
    const label = text.trim();
    onConfirm(label === "" ? null : label);
  }

  return (
    <ConfirmDialog
      isOpen
      title={t("planner.style.labelTitle")}
      message={t("planner.style.labelHint")}
      confirmLabel={t("common.save")}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    >
      <TextField
        label={t("planner.style.labelField")}
        defaultValue={initialText}
        onChangeText={setText}
        onSubmitEditing={handleConfirm}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </ConfirmDialog>
  );
}
