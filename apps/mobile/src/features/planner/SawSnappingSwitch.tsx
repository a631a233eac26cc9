import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { usePreference, useStorage } from "../../storage";

interface SawSnappingSwitchProps {
  isCalibrated: boolean;
  /** The state of the selected cut. Without it, the switch shows the preference for new cuts. */
  isSnapped?: boolean;
  onChange?: (shouldSnap: boolean) => void;
}

export function SawSnappingSwitch({
  isCalibrated,
  isSnapped,
  onChange,
}: SawSnappingSwitchProps): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const isEnabled = usePreference("isSawSnappingEnabled");
  const saveAction = useAsyncAction((value: boolean) => {
    storage.setPreference("isSawSnappingEnabled", value);
    onChange?.(value);
  });

  function getDescription(): string | undefined {
    if (!isCalibrated) return t("planner.snapping.needsScale");
    return saveAction.hasFailed ? t("planner.snapping.failed") : undefined;
  }

  return (
    <SwitchRow
      label={t("planner.snapping.label")}
      description={getDescription()}
      value={(isSnapped ?? isEnabled) && isCalibrated}
      isDisabled={!isCalibrated}
      onChange={saveAction.run}
    />
  );
}
