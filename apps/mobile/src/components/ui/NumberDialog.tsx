import { parseDecimal } from "@kerf/planning";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ConfirmDialog } from "./ConfirmDialog";
import { TextField } from "./TextField";

// Neither platform's decimal pad has a minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
const UNIT_PATTERN = /°|deg(?:rees?)?|mm|px/;

interface NumberDialogProps {
  title: string;
  placeholder: string;
  formatValue: (value: number) => string;
  min: number;
  max: number;
  onConfirm: (value: number) => void;
  onCancel: () => void;
}

/** Asks for one number. Mount it to open it. */
export function NumberDialog({
  title,
  placeholder,
  formatValue,
  min,
  max,
  onConfirm,
  onCancel,
}: NumberDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [isRejected, setIsRejected] = useState(false);
  const range = { min: formatValue(min), max: formatValue(max) };

  function handleConfirm(): void {
    const value = parseDecimal(text, UNIT_PATTERN);
    if (value !== null && value >= min && value <= max) onConfirm(value);
    else setIsRejected(true);
  }

  return (
    <ConfirmDialog
      isOpen
      title={title}
      confirmLabel={t("common.numberDialog.confirm")}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    >
      <TextField
        label={t("common.numberDialog.label")}
        placeholder={placeholder}
        onChangeText={setText}
        onSubmitEditing={handleConfirm}
        autoFocus
        maxLength={16}
        keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : "decimal-pad"}
        returnKeyType="done"
        errorMessage={isRejected ? t("common.numberDialog.outOfRange", range) : undefined}
      />
    </ConfirmDialog>
  );
}
