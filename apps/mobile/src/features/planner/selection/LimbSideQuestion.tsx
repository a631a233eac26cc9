import type { LimbSide, PlacedImplant } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/ui/Button";
import { Text } from "../../../components/ui/Text";
import type { SelectionProps } from "./selectionTypes";

/** Shown while a handed plate lies on an image without a limb side. */
export function LimbSideQuestion({
  store,
  plan,
  annotation,
}: SelectionProps<PlacedImplant>): ReactElement | null {
  const { t } = useTranslation();
  if (!annotation.implant.isHanded || plan.image.limbSide !== "none") return null;

  function setLimbSide(limbSide: LimbSide): void {
    const { present } = store.getState().history;
    store.dispatch({
      type: "replacePlan",
      plan: { ...present, image: { ...present.image, limbSide } },
    });
  }

  return (
    <View className="flex-row items-center gap-2">
      <Text role="alert" variant="secondary" color="warning" className="flex-1">
        {t("planner.implant.askSide")}
      </Text>
      {(["left", "right"] as const).map((side) => (
        <Button
          key={side}
          label={t(`common.limbSide.${side}`)}
          isCompact
          onPress={() => setLimbSide(side)}
        />
      ))}
    </View>
  );
}
