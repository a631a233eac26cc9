import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";

export function PictureProgress(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" className="flex-1 items-center justify-center gap-3">
      <ActivityIndicator size="large" color={colors.dark.textSecondary} />
      <Text color="textSecondary">{t("export.preparing")}</Text>
    </View>
  );
}

export function PictureFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ImageOff}
      tone="warning"
      title={t("export.renderFailed.title")}
      message={t("export.renderFailed.message")}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
