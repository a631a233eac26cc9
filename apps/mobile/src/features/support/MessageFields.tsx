import { MAX_SUPPORT_MESSAGE_LENGTH } from "@kerf/shared";
import type { ReactElement } from "react";
import { Controller, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "../../components/ui/TextField";
import type { SupportDraft } from "./supportRequest";

export function MessageFields({ control }: { control: Control<SupportDraft> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Controller
        control={control}
        name="message"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t("support.form.message")}
            hint={t("support.form.characterCount", {
              length: value.length,
              max: MAX_SUPPORT_MESSAGE_LENGTH,
            })}
            placeholder={t("support.form.messagePlaceholder")}
            multiline
            value={value}
            onChangeText={onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="replyTo"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t("support.form.replyTo")}
            hint={t("support.form.replyToHint")}
            placeholder={t("support.form.replyToPlaceholder")}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            value={value}
            onChangeText={onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
