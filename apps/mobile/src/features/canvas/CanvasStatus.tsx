import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Notice } from "../../components/ui/Notice";
import { colors } from "../../theme";
import type { Radiograph } from "./useRadiograph";

/** Clears the scale bar. */
const OVERLAY_STATUS_MARGIN_PT = 48;

export function CanvasLoading({ bottomInset }: { bottomInset: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center" style={{ marginBottom: bottomInset }}>
      <ActivityIndicator
        accessibilityLabel={t("canvas.loading")}
        size="large"
        color={colors.dark.textSecondary}
      />
    </View>
  );
}

interface OverlayStatusProps {
  radiograph: Radiograph;
  bottomInset: number;
}

/** Reports an overlay that is not drawn, and leaves the image below it usable. */
export function OverlayStatus({
  radiograph,
  bottomInset,
}: OverlayStatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (radiograph.status === "ready") return null;
  return (
    <View className="absolute inset-x-3" style={{ bottom: bottomInset + OVERLAY_STATUS_MARGIN_PT }}>
      {radiograph.status === "loading" ? (
        <ActivityIndicator
          accessibilityLabel={t("canvas.loading")}
          color={colors.dark.textSecondary}
        />
      ) : (
        <Notice
          tone="warning"
          message={t("canvas.overlayFailed")}
          action={{ label: t("common.retry"), onPress: radiograph.retry }}
        />
      )}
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
