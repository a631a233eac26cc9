import RulerDimensionLine from "lucide-react-native/icons/ruler-dimension-line";
import Scan from "lucide-react-native/icons/scan";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../components/ui/IconButton";
import { colors } from "../../theme";

/** The column's width with its margins. */
export const CANVAS_BUTTONS_INSET_PT = 60;

interface CanvasButtonsProps {
  onFitPress: () => void;
  onCalibratePress: () => void;
}

export function CanvasButtons({ onFitPress, onCalibratePress }: CanvasButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="absolute right-2.5 top-3 rounded-2xl py-0.5"
      style={{ backgroundColor: colors.canvas.labelBackground }}
    >
      <IconButton icon={Scan} label={t("planner.fit")} onPress={onFitPress} />
      <IconButton
        icon={RulerDimensionLine}
        label={t("planner.calibrate")}
        onPress={onCalibratePress}
      />
    </View>
  );
}
