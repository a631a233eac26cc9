import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { MessageScreen } from "./MessageScreen";

interface ErrorScreenProps {
  retry: () => Promise<void>;
  hasNavigator?: boolean;
}

export function ErrorScreen({ retry, hasNavigator = true }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={TriangleAlert}
      tone="danger"
      title={t("common.crash.title")}
      message={t("common.crash.message")}
    >
      <Button label={t("common.retry")} onPress={() => void retry()} />
      {hasNavigator && (
        <Button
          label={t("common.backToProjects")}
          variant="text"
          onPress={() => router.dismissTo("/")}
        />
      )}
    </MessageScreen>
  );
}
