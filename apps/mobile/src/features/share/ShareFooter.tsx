import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { ProgressBar } from "../../components/ui/ProgressBar";
import { BundleError, describeBundleError } from "../bundle/bundleError";
import type { ShareFormat } from "./shareParameters";
import type { FileSharing } from "./useFileSharing";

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
