import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { MessageScreen } from "./MessageScreen";
import { navigateBack } from "./navigateBack";

interface UnavailableScreenProps {
  subject: "project" | "image";
  reason: "missing" | "unreadable";
}

export function UnavailableScreen({ subject, reason }: UnavailableScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={FileX}
      tone="warning"
      title={t(`common.unavailable.${subject}.${reason}.title`)}
      message={t(`common.unavailable.${subject}.${reason}.message`)}
    >
      <Button label={t("common.back")} onPress={navigateBack} />
    </MessageScreen>
  );
}
