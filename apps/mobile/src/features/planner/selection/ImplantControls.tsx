import { flipImplant, rotateImplant, type LimbSide, type PlacedImplant } from "@kerf/planning";
import Copy from "lucide-react-native/icons/copy";
import FlipHorizontal from "lucide-react-native/icons/triangles-centerline-dashed-vertical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/ui/Button";
import { Text } from "../../../components/ui/Text";
import { RotationControl } from "../../editor/RotationControl";
import type { SelectionProps } from "./selectionTypes";

export function ImplantControls({
  store,
  plan,
  annotation,
}: SelectionProps<PlacedImplant>): ReactElement {
  const { t } = useTranslation();

  function setLimbSide(limbSide: LimbSide): void {
    const { present } = store.getState().history;
    store.dispatch({
      type: "replacePlan",
      plan: { ...present, image: { ...present.image, limbSide } },
    });
  }

  return (
    <>
      {annotation.implant.isHanded && plan.image.limbSide === "none" && (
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
      )}
      <RotationControl
        rotationDeg={annotation.transform.rotDeg}
        onChange={(rotationDeg) =>
          store.dispatch({
            type: "editSelection",
            createEdit: () => rotateImplant(annotation, rotationDeg),
          })
        }
      />
      <View className="flex-row gap-3">
        <Button
          label={t("planner.flip")}
          icon={FlipHorizontal}
          variant="secondary"
          isCompact
          className="flex-1"
          onPress={() =>
            store.dispatch({ type: "editSelection", createEdit: () => flipImplant(annotation) })
          }
        />
        <Button
          label={t("planner.implant.duplicate")}
          icon={Copy}
          variant="secondary"
          isCompact
          className="flex-1"
          onPress={() => store.dispatch({ type: "duplicateImplant" })}
        />
      </View>
    </>
  );
}
