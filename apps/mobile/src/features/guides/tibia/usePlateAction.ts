import { findGuidePlate, placeGuidePlate } from "@kerf/planning";
import { useTranslation } from "react-i18next";

import { useProject } from "../../../storage";
import { useCatalogue } from "../../implants/useCatalogue";
import type { GuideAction } from "../shell/GuideFrame";
import { chooseDefaultPlate } from "./defaultPlate";
import type { TibialStepProps } from "./stepProps";

/** Goes on to the plate step, and places the default plate if the guide has none. */
export function usePlateAction(
  { store, plan, guide }: TibialStepProps,
  cutSizeMm: number,
): GuideAction {
  const { t } = useTranslation();
  const { implants } = useCatalogue();
  const project = useProject(plan.image.projectId);
  if (findGuidePlate(plan, guide)) return { label: t("guides.plate.adjustAction") };

  function handlePress(): void {
    const bodyWeightKg = project.status === "ready" ? project.value.bodyWeightKg : null;
    const type = guide.kind === "tploGuide" ? "tplo" : "ctwo";
    const implant = chooseDefaultPlate(implants, type, bodyWeightKg, cutSizeMm);
    store.dispatch({ type: "stepGuide", direction: 1 });
    if (implant === undefined) return;
    // Amending keeps the step and its plate in one undo step.
    const { present } = store.getState().history;
    store.dispatch({
      type: "amendPlan",
      plan: placeGuidePlate(present, guide, implant, store.getEnvironment()),
    });
  }

  return { label: t("guides.plate.action"), onPress: handlePress };
}
