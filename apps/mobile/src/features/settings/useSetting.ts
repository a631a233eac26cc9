import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { usePreference, useStorage, type PreferenceName, type Preferences } from "../../storage";

interface Setting<Value> {
  value: Value;
  /** Never throws: a failed write keeps `value` and sets `errorMessage`. */
  saveValue: (value: Value) => void;
  errorMessage: string | undefined;
  clearError: () => void;
}

/** `onSaved` is called after each successful write. */
export function useSetting<Name extends PreferenceName>(
  name: Name,
  onSaved?: () => void,
): Setting<Preferences[Name]> {
  const { t } = useTranslation();
  const storage = useStorage();
  const value = usePreference(name);
  const saveAction = useAsyncAction((newValue: Preferences[Name]) => {
    storage.setPreference(name, newValue);
    onSaved?.();
  });

  return {
    value,
    saveValue: saveAction.run,
    errorMessage: saveAction.hasFailed ? t("settings.saveFailed") : undefined,
    clearError: saveAction.reset,
  };
}
