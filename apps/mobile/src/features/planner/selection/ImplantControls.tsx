import { flipImplant, rotateImplant, type AnnotationOfKind } from "@kerf/planning";
import FlipHorizontal from "lucide-react-native/icons/triangles-centerline-dashed-vertical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/ui/Button";
import { RotationControl } from "./RotationControl";
import type { SelectionProps } from "./selectionTypes";

export function ImplantControls({
  store,
  annotation,
}: SelectionProps<AnnotationOfKind<"implant">>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RotationControl
        rotationDeg={annotation.transform.rotDeg}
        onChange={(rotationDeg) =>
          store.dispatch({
            type: "editSelection",
            createEdit: () => rotateImplant(annotation, rotationDeg),
          })
        }
      />
      <Button
        label={t("planner.flip")}
        icon={FlipHorizontal}
        variant="secondary"
        isCompact
        onPress={() =>
          store.dispatch({ type: "editSelection", createEdit: () => flipImplant(annotation) })
        }
      />
    </>
  );
}
