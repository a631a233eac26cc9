import type { Implant } from "@kerf/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";
import { ImplantBrowser } from "./ImplantBrowser";
import type { FilterChoices } from "./useImplantFilter";

function openImplant({ id }: Implant): void {
  Keyboard.dismiss();
  router.navigate({ pathname: "/implants/[implantId]", params: { implantId: id } });
}

export function ImplantCatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<FilterChoices>({});
  return (
    <Screen>
      <TabHeader title={t("implants.title")} />
      <View className="flex-1 pt-4">
        <ImplantBrowser
          defaultType="all"
          choices={choices}
          onChoicesChange={setChoices}
          hasChevrons
          onSelect={openImplant}
        />
      </View>
    </Screen>
  );
}
