import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { colors } from "../../theme";

export function CanvasLoading({ bottomInset }: { bottomInset: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center" style={{ marginBottom: bottomInset }}>
      <ActivityIndicator
        aria-label={t("canvas.loading")}
        size="large"
        color={colors.dark.textSecondary}
      />
    </View>
  );
}

interface CanvasFailureProps {
  bottomInset: number;
  onRetry: () => void;
}

export function CanvasFailure({ bottomInset, onRetry }: CanvasFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow" style={{ marginBottom: bottomInset }}>
      <EmptyState
        icon={ImageOff}
        tone="warning"
        title={t("canvas.failedTitle")}
        message={t("canvas.failedMessage")}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
