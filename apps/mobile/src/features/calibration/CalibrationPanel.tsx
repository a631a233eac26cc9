import { getCalibrationLine, type Calibration, type Plan } from "@kerf/planning";
import type { SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { Text } from "../../components/ui/Text";
import { BottomPanel } from "../editor/BottomPanel";
import type { EditorStore } from "../editor/editorStore";
import { NudgeControls } from "../editor/NudgeControls";
import { BallPreview } from "./BallPreview";
import { CalibrationForm } from "./CalibrationForm";
import { MarkerPrompt } from "./MarkerPrompt";
import type { MarkerDetection } from "./useMarkerDetection";

interface CalibrationPanelProps {
  store: EditorStore;
  plan: Plan;
  image: SkImage | null;
  marker: MarkerDetection;
  lengthText: string;
  onLengthTextChange: (text: string) => void;
  onSave: (calibration: Calibration) => Promise<void>;
  onHeightChange: (heightPt: number) => void;
}

/** Asks for the marker, then for its real size. */
export function CalibrationPanel({
  store,
  plan,
  image,
  marker,
  ...formProps
}: CalibrationPanelProps): ReactElement {
  const { t } = useTranslation();
  const line = useStore(store, useShallow(getCalibrationLine));
  const drawing = useStore(store, (state) => state.drawing);
  const hasHandle = useStore(store, (state) => typeof state.selection?.handleId === "string");

  if (drawing !== null || line === null) {
    return (
      <BottomPanel onHeightChange={formProps.onHeightChange}>
        <MarkerPrompt marker={marker} hasLineStart={Boolean(drawing?.placedPoints.length)} />
      </BottomPanel>
    );
  }

  const method = marker.balls.length > 0 ? marker.method : "line";
  return (
    <CalibrationForm
      {...formProps}
      plan={plan}
      line={line}
      method={method}
      onRedraw={() => marker.restart(marker.method)}
    >
      {hasHandle && <NudgeControls store={store} />}
      {method !== "line" && image !== null && (
        <View aria-live="polite" className="flex-row flex-wrap items-center gap-2.5">
          {marker.balls.map((ball, index) => (
            <BallPreview key={index} ball={ball} image={image} planImage={plan.image} />
          ))}
          <View className="min-w-[100px] flex-1">
            <Text variant="title">{t(`calibration.fit.${method}.title`)}</Text>
            <Text variant="secondary" maxFontSizeMultiplier={1.5}>
              {t(`calibration.fit.${method}.message`)}
            </Text>
          </View>
        </View>
      )}
    </CalibrationForm>
  );
}
