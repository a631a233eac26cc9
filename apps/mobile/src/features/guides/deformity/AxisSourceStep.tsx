import {
  findDeformity,
  getDeformitySetup,
  setDeformitySetup,
  type BoneEnd,
  type JointReference,
} from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { Text } from "../../../components/ui/Text";
import type { PlannerStore } from "../../editor/editorStore";
import { GuideFrame } from "../shell/GuideFrame";
import { LandmarkPrompt } from "../shell/LandmarkPrompt";
import { AXIS_DRAWINGS } from "./deformityDrawings";
import { JointReferenceControls } from "./JointReferenceControls";

const SOURCES = ["shaft", "joint"] as const;
const INITIAL_REFERENCE: JointReference = { angleDeg: 90, side: "lateral" };

interface AxisSourceStepProps {
  store: PlannerStore;
  end: BoneEnd;
}

/** Asks whether one axis comes from the shaft, or from the joint line and a reference angle. */
export function AxisSourceStep({ store, end }: AxisSourceStepProps): ReactElement {
  const { t } = useTranslation();
  const plan = useStore(store, (state) => state.history.present);
  const setup = getDeformitySetup(plan);
  const reference = setup.jointReferences[end];
  const source = reference ? "joint" : "shaft";

  function setReference(nextReference: JointReference | null): void {
    const jointReferences = { ...setup.jointReferences, [end]: nextReference };
    store.dispatch({
      type: "editPlan",
      editPlan: (currentPlan) => setDeformitySetup(currentPlan, { ...setup, jointReferences }),
    });
  }

  return (
    <GuideFrame store={store}>
      <LandmarkPrompt
        drawing={AXIS_DRAWINGS[end][source]}
        title={t(`deformity.source.title.${end}`)}
        message={t(`deformity.source.message.${source}`)}
      />
      <SegmentedControl
        label={t(`deformity.source.title.${end}`)}
        options={SOURCES.map((value) => ({ value, label: t(`deformity.source.option.${value}`) }))}
        value={source}
        onChange={(value) =>
          setReference(value === "joint" ? (reference ?? INITIAL_REFERENCE) : null)
        }
      />
      {reference && (
        <JointReferenceControls
          plane={setup.plane}
          end={end}
          reference={reference}
          onChange={setReference}
        />
      )}
      {findDeformity(plan) && <Text variant="caption">{t("deformity.source.resetHint")}</Text>}
    </GuideFrame>
  );
}
