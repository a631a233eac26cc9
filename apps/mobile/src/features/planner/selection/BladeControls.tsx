import {
  findAdjacentBladeRadiusMm,
  formatQuantity,
  measureLength,
  resizeCircularCut,
  type AnnotationOfKind,
} from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Stepper } from "../../../components/ui/Stepper";
import { usePreference } from "../../../storage";
import { SawSnappingSwitch } from "../SawSnappingSwitch";
import type { SelectionProps } from "./selectionTypes";

const RADIUS_RANGES = {
  mm: { min: 1, max: 100, step: 0.5 },
  px: { min: 5, max: 2000, step: 1 },
};

type BladeProps = SelectionProps<AnnotationOfKind<"circularCut">>;

function setRadiusPx(
  { store, annotation: cut }: BladeProps,
  radiusPx: number,
  shouldSnap?: boolean,
): void {
  store.dispatch({
    type: "editSelection",
    createEdit: (_annotation, context) => resizeCircularCut(cut, radiusPx, context, shouldSnap),
  });
}

export function BladeStepper(props: BladeProps): ReactElement {
  const { plan, annotation: cut } = props;
  const { t } = useTranslation();
  const bladeRadiiMm = usePreference("bladeRadiiMm");
  const { mmPerPx } = plan.image;
  const isSnapping = cut.bladeRadiusMm !== null;
  const radius = measureLength(cut.radiusPx, mmPerPx);

  /** `value` is in the unit of `radius`. */
  function setRadius(value: number): void {
    setRadiusPx(props, value / (mmPerPx ?? 1));
  }

  function stepBlade(direction: -1 | 1): void {
    const radiusMm = cut.bladeRadiusMm ?? radius.value;
    setRadius(findAdjacentBladeRadiusMm(bladeRadiiMm, radiusMm, direction));
  }

  return (
    <Stepper
      label={t("planner.measurement.radius")}
      value={radius.value}
      formatValue={(value) => formatQuantity({ ...radius, value })}
      {...RADIUS_RANGES[mmPerPx === null ? "px" : "mm"]}
      onChange={setRadius}
      onStep={isSnapping ? stepBlade : undefined}
    />
  );
}

export function BladeControls(props: BladeProps): ReactElement {
  const { plan, annotation: cut } = props;
  return (
    <>
      <BladeStepper {...props} />
      <SawSnappingSwitch
        isCalibrated={plan.image.mmPerPx !== null}
        isSnapped={cut.bladeRadiusMm !== null}
        onChange={(shouldSnap) => setRadiusPx(props, cut.radiusPx, shouldSnap)}
      />
    </>
  );
}
