import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { Text } from "../../components/ui/Text";
import { BundleError, describeBundleError } from "../bundle/bundleError";
import type { ShareFormat } from "./shareParameters";
import type { FileSharing } from "./useFileSharing";

function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        <Text variant="secondary">{t("export.progress", { percent })}</Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-dark-surfaceMuted">
        <View className="h-full rounded-full bg-dark-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

interface ShareFooterProps {
  format: ShareFormat;
  sharing: FileSharing;
  isDisabled?: boolean;
  onSharePress: () => void;
}

export function ShareFooter({
  format,
  sharing,
  isDisabled,
  onSharePress,
}: ShareFooterProps): ReactElement {
  const { t } = useTranslation();
  const { error, progress } = sharing;
  return (
    <ScreenFooter>
      {sharing.hasFailed && (
        <Notice
          tone="danger"
          title={t(`export.format.${format}.failed`)}
          message={
            error instanceof BundleError ? describeBundleError(error, t) : t("export.shareFailed")
          }
        />
      )}
      {format !== "png" && progress !== null && (
        <ProgressBar label={t(`export.format.${format}.working`)} fraction={progress} />
      )}
      <Button
        label={t(`export.format.${format}.share`)}
        icon={Share}
        isDisabled={isDisabled}
        isLoading={sharing.isPending}
        onPress={onSharePress}
      />
    </ScreenFooter>
  );
}
