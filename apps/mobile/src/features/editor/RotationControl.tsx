import { formatAngle } from "@kerf/planning";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { Stepper } from "../../components/ui/Stepper";

const ROTATION_STEP_DEG = 0.5;

interface RotationControlProps {
  /** Positive is clockwise on screen. */
  rotationDeg: number;
  onChange: (rotationDeg: number) => void;
}

/** Edits a rotation as surgeons state it: a size in degrees and a direction. */
export function RotationControl({ rotationDeg, onChange }: RotationControlProps): ReactElement {
  const { t } = useTranslation();
  const [signAtZero, setSignAtZero] = useState(1);
  const sign = Math.sign(rotationDeg) || signAtZero;

  function changeRotation(nextSign: number, magnitudeDeg: number): void {
    setSignAtZero(nextSign);
    onChange(nextSign * magnitudeDeg);
  }

  return (
    <Stepper
      label={t("planner.measurement.rotation")}
      leading={
        <Button
          label={t(sign > 0 ? "planner.rotation.clockwise" : "planner.rotation.anticlockwise")}
          icon={sign > 0 ? RotateCw : RotateCcw}
          variant="secondary"
          isCompact
          onPress={() => changeRotation(-sign, Math.abs(rotationDeg))}
        />
      }
      value={Math.abs(rotationDeg)}
      formatValue={formatAngle}
      step={ROTATION_STEP_DEG}
      // A negative size turns the other way.
      min={-180}
      max={180}
      onChange={(magnitudeDeg) => changeRotation(sign, magnitudeDeg)}
    />
  );
}
