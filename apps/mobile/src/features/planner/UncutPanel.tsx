import Eye from "lucide-react-native/icons/eye";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { Instruction } from "../editor/Instruction";

export function UncutPanel({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Instruction icon={Eye} title={t("image.uncut.title")} message={t("image.uncut.message")} />
      <Button label={t("image.uncut.close")} isCompact onPress={onClose} />
    </>
  );
}
