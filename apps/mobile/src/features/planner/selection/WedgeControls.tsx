import {
  computeWedgeAngleDeg,
  formatAngle,
  MAX_WEDGE_ANGLE_DEG,
  MIN_WEDGE_ANGLE_DEG,
  setWedgeAngle,
  swapWedgeSide,
  updateWedge,
  type AnnotationOfKind,
} from "@kerf/planning";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/ui/Button";
import { Stepper } from "../../../components/ui/Stepper";
import { SwitchRow } from "../../../components/ui/SwitchRow";
import { findGuideName } from "../../guides/guideNames";
import type { SelectionProps } from "./selectionTypes";

type WedgeProps = SelectionProps<AnnotationOfKind<"wedgeCut">>;

const ANGLE_STEP_DEG = 0.5;

export function WedgeControls(props: WedgeProps): ReactElement {
  const { t } = useTranslation();
  const { store, plan, annotation: wedge } = props;
  // A guide knows the distal side from its landmarks.
  const canSwapSide = findGuideName(plan, wedge) === null;
  // Steps start from the displayed value, so that 20.0° never stands for 20.04°.
  const angleDeg = Number(computeWedgeAngleDeg(wedge.points).toFixed(1));

  function handleAngleChange(nextAngleDeg: number): void {
    store.dispatch({
      type: "editSelection",
      createEdit: (_annotation, context) => setWedgeAngle(wedge, nextAngleDeg, context),
    });
  }

  function handleSwapPress(): void {
    store.dispatch({
      type: "editSelection",
      createEdit: (_annotation, context) => swapWedgeSide(wedge, context),
    });
  }

  return (
    <>
      <Stepper
        label={t("planner.measurement.wedgeAngle")}
        leading={
          canSwapSide ? (
            <Button
              label={t("planner.wedge.swapSide")}
              icon={ArrowUpDown}
              variant="secondary"
              isCompact
              onPress={handleSwapPress}
            />
          ) : undefined
        }
        value={angleDeg}
        formatValue={formatAngle}
        step={ANGLE_STEP_DEG}
        min={MIN_WEDGE_ANGLE_DEG}
        max={MAX_WEDGE_ANGLE_DEG}
        onChange={handleAngleChange}
      />
      <CorrectionControls {...props} />
    </>
  );
}

function CorrectionControls({ store, plan, annotation: wedge }: WedgeProps): ReactElement {
  const { t } = useTranslation();

  function applyChanges(changes: Parameters<typeof updateWedge>[1]): void {
    store.dispatch({
      type: "editSelection",
      createEdit: (_annotation, context) => updateWedge(wedge, changes, context),
    });
  }

  switch (wedge.correction) {
    case "none":
      return (
        <View className="flex-row gap-3">
          {findGuideName(plan, wedge) !== "ctwo" && (
            <Button
              label={t("planner.wedge.open")}
              variant="secondary"
              isCompact
              className="flex-1"
              onPress={() => applyChanges({ correction: "opening" })}
            />
          )}
          <Button
            label={t("planner.wedge.close")}
            isCompact
            className="flex-1"
            onPress={() => applyChanges({ correction: "closing" })}
          />
        </View>
      );
    case "closing":
      return (
        <View className="flex-row items-center gap-3">
          <Button
            label={t("planner.wedge.reopen")}
            variant="secondary"
            isCompact
            onPress={() => applyChanges({ correction: "none" })}
          />
          <View className="flex-1">
            <SwitchRow
              label={t("planner.wedge.alignEnds")}
              value={wedge.areEndsAligned}
              onChange={(areEndsAligned) => applyChanges({ areEndsAligned })}
            />
          </View>
        </View>
      );
    case "opening":
      return (
        <Button
          label={t("planner.wedge.closeGap")}
          variant="secondary"
          isCompact
          onPress={() => applyChanges({ correction: "none" })}
        />
      );
  }
}
