import { flipImplant, rotateImplant, type PlacedImplant } from "@kerf/planning";
import Copy from "lucide-react-native/icons/copy";
import FlipHorizontal from "lucide-react-native/icons/triangles-centerline-dashed-vertical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/ui/Button";
import { RotationControl } from "../../editor/RotationControl";
import { LimbSideQuestion } from "./LimbSideQuestion";
import type { SelectionProps } from "./selectionTypes";

export function ImplantControls({
  store,
  plan,
  annotation,
}: SelectionProps<PlacedImplant>): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <LimbSideQuestion store={store} plan={plan} annotation={annotation} />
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
