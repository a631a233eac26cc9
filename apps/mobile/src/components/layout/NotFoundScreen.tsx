import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { MessageScreen } from "./MessageScreen";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={SearchX}
      title={t("common.notFound.title")}
      message={t("common.notFound.message")}
    >
      <Button label={t("common.backToProjects")} onPress={() => router.dismissTo("/")} />
    </MessageScreen>
  );
}
