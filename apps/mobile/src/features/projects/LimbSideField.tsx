import { limbSideSchema, type LimbSide } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Field } from "../../components/ui/Field";
import { SegmentedControl } from "../../components/ui/SegmentedControl";

interface LimbSideFieldProps {
  value: LimbSide;
  onChange: (limbSide: LimbSide) => void;
}

export function LimbSideField({ value, onChange }: LimbSideFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t("projects.form.limbSide");
  const options = limbSideSchema.options.map((side) => ({
    value: side,
    label: t(`common.limbSide.${side}`),
  }));
  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
