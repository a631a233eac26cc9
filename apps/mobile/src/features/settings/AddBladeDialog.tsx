import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { TextField } from "../../components/ui/TextField";
import { addBladeRadius, BLADE_RADIUS_RANGE_MM, type BladeInputError } from "./bladeList";

interface AddBladeDialogProps {
  bladeRadiiMm: readonly number[];
  /** The failure of the last `onConfirm`. */
  errorMessage?: string;
  onConfirm: (bladeRadiiMm: readonly number[]) => void;
  onCancel: () => void;
}

/** Mount it to open it. */
export function AddBladeDialog({
  bladeRadiiMm,
  errorMessage,
  onConfirm,
  onCancel,
}: AddBladeDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [inputError, setInputError] = useState<BladeInputError>();

  function handleTextChange(newText: string): void {
    setText(newText);
    setInputError(undefined);
  }

  function handleConfirm(): void {
    const result = addBladeRadius(bladeRadiiMm, text);
    if (result.status === "added") onConfirm(result.bladeRadiiMm);
    else setInputError(result.error);
  }

  return (
    <ConfirmDialog
      isOpen
      title={t("settings.saws.addTitle")}
      confirmLabel={t("settings.saws.addConfirm")}
      errorMessage={errorMessage}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    >
      <TextField
        label={t("settings.saws.radius")}
        unit={t("settings.saws.unit")}
        onChangeText={handleTextChange}
        onSubmitEditing={handleConfirm}
        autoFocus
        maxLength={16}
        keyboardType="decimal-pad"
        returnKeyType="done"
        errorMessage={inputError && t(`settings.saws.errors.${inputError}`, BLADE_RADIUS_RANGE_MM)}
      />
    </ConfirmDialog>
  );
}
