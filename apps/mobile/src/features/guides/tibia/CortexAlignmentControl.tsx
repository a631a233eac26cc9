import {
  applyAnnotationEdit,
  createEditContext,
  findAnnotation,
  updateWedge,
  type CtwoGuide,
  type Plan,
} from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import type { PlannerStore } from "../../editor/editorStore";

interface CortexAlignmentControlProps {
  store: PlannerStore;
  plan: Plan;
  guide: CtwoGuide;
}

export function CortexAlignmentControl({
  store,
  plan,
  guide,
}: CortexAlignmentControlProps): ReactElement | null {
  const { t } = useTranslation();
  const wedge = findAnnotation(plan, guide.cutId);
  if (wedge?.kind !== "wedgeCut") return null;

  return (
    <SegmentedControl
      label={t("guides.ctwo.alignment.label")}
      options={[
        { value: true, label: t("guides.ctwo.alignment.cranial") },
        { value: false, label: t("guides.ctwo.alignment.caudal") },
      ]}
      value={wedge.areEndsAligned}
      onChange={(areEndsAligned) =>
        store.dispatch({
          type: "editPlan",
          editPlan: (current, environment) =>
            applyAnnotationEdit(
              current,
              updateWedge(
                wedge,
                { areEndsAligned },
                createEditContext(store.getState(), environment),
              ),
            ),
        })
      }
    />
  );
}
