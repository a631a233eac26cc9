import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Notice } from "../../components/ui/Notice";
import { usePreference, useStorage } from "../../storage";

/** The key stays on its phone, so projects that move to another one are backed up under a new key. */
export function NewCodeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const storage = useStorage();
  const isRecoveryCodeUnseen = usePreference("isRecoveryCodeUnseen");
  const showAction = useAsyncAction(() => {
    router.navigate("/settings");
    storage.setPreference("isRecoveryCodeUnseen", false);
  });
  if (!isRecoveryCodeUnseen) return null;
  return (
    <View className="px-5 pt-4">
      <Notice
        tone="warning"
        message={t("uploads.newCode.message")}
        action={{ label: t("uploads.newCode.show"), onPress: showAction.run }}
      />
    </View>
  );
}
