import {
  formatAngle,
  FRONTAL_JOINT_PRESETS,
  MAX_JOINT_ANGLE_DEG,
  MIN_JOINT_ANGLE_DEG,
  type BoneEnd,
  type DeformitySetup,
  type JointReference,
} from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "../../../components/ui/Chip";
import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { Stepper } from "../../../components/ui/Stepper";

const SIDES = ["lateral", "medial"] as const;
const ANGLE_STEP_DEG = 0.5;

interface JointReferenceControlsProps {
  plane: DeformitySetup["plane"];
  end: BoneEnd;
  reference: JointReference;
  onChange: (reference: JointReference) => void;
}

export function JointReferenceControls({
  plane,
  end,
  reference,
  onChange,
}: JointReferenceControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Stepper
        label={t("deformity.reference.angle")}
        leading={
          <SegmentedControl
            label={t("deformity.reference.side")}
            options={SIDES.map((value) => ({
              value,
              label: t(`deformity.reference.sideOption.${plane}.${value}`),
            }))}
            value={reference.side}
            onChange={(side) => onChange({ ...reference, side })}
          />
        }
        value={reference.angleDeg}
        formatValue={formatAngle}
        step={ANGLE_STEP_DEG}
        min={MIN_JOINT_ANGLE_DEG}
        max={MAX_JOINT_ANGLE_DEG}
        onChange={(angleDeg) => onChange({ ...reference, angleDeg })}
      />
      {plane === "frontal" && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
          <View
            role="radiogroup"
            aria-label={t("deformity.reference.presets")}
            className="flex-row gap-2 px-5"
          >
            {FRONTAL_JOINT_PRESETS[end].map(({ name, population, side, angleDeg }) => (
              <Chip
                key={`${name}-${population}`}
                label={t(`deformity.reference.preset.${population}`, {
                  name,
                  angle: formatAngle(angleDeg),
                })}
                isSelected={side === reference.side && angleDeg === reference.angleDeg}
                onPress={() => onChange({ side, angleDeg })}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </>
  );
}
