import { getDeformitySetup, setDeformitySetup } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import type { PlannerStore } from "../../editor/editorStore";
import { GuideFrame } from "../shell/GuideFrame";
import { LandmarkPrompt } from "../shell/LandmarkPrompt";

const PLANES = ["frontal", "sagittal"] as const;

export function ViewStep({ store }: { store: PlannerStore }): ReactElement {
  const { t } = useTranslation();
  const setup = useStore(store, (state) => getDeformitySetup(state.history.present));
  return (
    <GuideFrame store={store}>
      <LandmarkPrompt
        drawing={{ bone: "longBone" }}
        title={t("deformity.view.title")}
        message={t(`deformity.view.message.${setup.plane}`)}
      />
      <SegmentedControl
        label={t("deformity.view.title")}
        options={PLANES.map((value) => ({ value, label: t(`deformity.view.option.${value}`) }))}
        value={setup.plane}
        onChange={(plane) =>
          store.dispatch({
            type: "editPlan",
            editPlan: (plan) => setDeformitySetup(plan, { ...setup, plane }),
          })
        }
      />
    </GuideFrame>
  );
}
