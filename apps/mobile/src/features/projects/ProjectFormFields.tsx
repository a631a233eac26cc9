import type { ComponentProps, ReactElement } from "react";
import { Controller, useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../../components/ui/Chip";
import { Field } from "../../components/ui/Field";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { TextField } from "../../components/ui/TextField";
import { procedureSchema, speciesSchema, type ProjectFields } from "../../storage";
import { LimbSideField } from "./LimbSideField";
import type { ProjectFormValues } from "./projectFormSchema";

type ProjectFormControl = Control<ProjectFormValues, unknown, ProjectFields>;

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  control: ProjectFormControl;
  name: "title" | "patientName" | "bodyWeightKg" | "notes";
}

function FormTextField({ control, name, ...textFieldProps }: FormTextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

export function ProjectFormFields({ control }: { control: ProjectFormControl }): ReactElement {
  const { t } = useTranslation();
  const optionalHint = t("projects.form.optional");
  const speciesOptions = speciesSchema.options.map((species) => ({
    value: species,
    label: t(`common.species.${species}`),
  }));

  return (
    <View className="gap-4 p-5">
      <FormTextField
        control={control}
        name="title"
        label={t("projects.form.title")}
        placeholder={t("projects.form.titlePlaceholder")}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="patientName"
        label={t("projects.form.patientName")}
        hint={optionalHint}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field label={t("projects.form.species")}>
        <Controller
          control={control}
          name="species"
          render={({ field }) => (
            <SegmentedControl
              label={t("projects.form.species")}
              options={speciesOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <FormTextField
        control={control}
        name="bodyWeightKg"
        label={t("projects.form.bodyWeight")}
        hint={optionalHint}
        unit={t("projects.form.weightUnit")}
        keyboardType="decimal-pad"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="limbSide"
        render={({ field }) => <LimbSideField value={field.value} onChange={field.onChange} />}
      />
      <Field label={t("projects.form.procedure")}>
        <Controller
          control={control}
          name="procedure"
          render={({ field }) => (
            <View
              role="radiogroup"
              aria-label={t("projects.form.procedure")}
              className="-my-1 flex-row flex-wrap gap-x-2"
            >
              {procedureSchema.options.map((procedure) => (
                <Chip
                  key={procedure}
                  label={t(`common.procedure.${procedure}`)}
                  isSelected={field.value === procedure}
                  onPress={() => field.onChange(procedure)}
                />
              ))}
            </View>
          )}
        />
      </Field>
      <FormTextField
        control={control}
        name="notes"
        label={t("projects.form.notes")}
        hint={optionalHint}
        multiline
      />
    </View>
  );
}
