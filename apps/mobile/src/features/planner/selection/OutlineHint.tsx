import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../../../components/ui/Text";

export function OutlineHint(): ReactElement {
  const { t } = useTranslation();
  return <Text variant="secondary">{t("planner.fragment.outlineHint")}</Text>;
}
