import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "../../components/ui/Notice";
import type { BundleImport } from "./useBundleImport";

export function BundleImportNotice({
  bundleImport,
}: {
  bundleImport: BundleImport;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isPending, errorMessage, dismissError } = bundleImport;
  if (!isPending && errorMessage === null) return null;
  return (
    <View className="px-5 pt-4">
      {errorMessage === null ? (
        <Notice isLoading message={t("bundle.importing")} />
      ) : (
        <Notice
          tone="danger"
          title={t("bundle.importFailed")}
          message={errorMessage}
          action={{ label: t("common.close"), onPress: dismissError }}
        />
      )}
    </View>
  );
}
