import { MIN_CALIBRATION_LINE_PX } from "@kerf/planning";
import CircleDot from "lucide-react-native/icons/circle-dot";
import RulerDimensionLine from "lucide-react-native/icons/ruler-dimension-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components/ui/Notice";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Instruction } from "../editor/Instruction";
import { CALIBRATION_METHODS } from "./markerSelection";
import type { MarkerDetection } from "./useMarkerDetection";

interface MarkerPromptProps {
  marker: MarkerDetection;
  hasLineStart: boolean;
}

/** Offers the methods, and says what to touch next or why the last tap found nothing. */
export function MarkerPrompt({ marker, hasLineStart }: MarkerPromptProps): ReactElement {
  const { t } = useTranslation();
  const { method, balls, rejection } = marker;
  const secondStep = method === "line" ? "lineEnd" : "secondBall";
  const step = hasLineStart || balls.length > 0 ? secondStep : method;
  return (
    <>
      <Instruction
        icon={method === "line" ? RulerDimensionLine : CircleDot}
        title={t(`calibration.instruction.${step}.title`)}
        message={t(`calibration.instruction.${step}.message`)}
      />
      {rejection === null ? (
        <Notice message={t("calibration.markerLevel")} />
      ) : (
        <Notice
          tone="warning"
          title={t(`calibration.rejection.${rejection}.title`)}
          message={t(`calibration.rejection.${rejection}.message`, {
            minDiameterPx: MIN_CALIBRATION_LINE_PX,
          })}
        />
      )}
      <SegmentedControl
        label={t("calibration.method.label")}
        options={CALIBRATION_METHODS.map((value) => ({
          value,
          label: t(`calibration.method.${value}`),
        }))}
        value={method}
        onChange={marker.restart}
      />
    </>
  );
}
