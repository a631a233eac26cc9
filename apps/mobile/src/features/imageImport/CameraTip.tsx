import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";
import { BONE_PATHS } from "../guides/drawings/bonePaths";

const palette = colors.dark;
const highlightColor = colors.canvas.measurement;

/** The film and the phone, seen from the side. */
function ParallelDrawing(): ReactElement {
  return (
    <>
      <Path d="M107 55L31 18V114Z" fill={palette.accentTint} />
      <Rect x={22} y={18} width={9} height={96} rx={2} fill={palette.textSecondary} />
      <Rect x={107} y={44} width={9} height={48} rx={4} stroke={palette.heading} />
      <Path d="M104 52v6" stroke={palette.heading} />
      <Path
        d="M38 47h62M42 43l-4 4 4 4M96 43l4 4-4 4M38 89h62M42 85l-4 4 4 4M96 85l4 4-4 4"
        stroke={highlightColor}
      />
    </>
  );
}

/** The phone's screen, with the whole film in view. */
function CornersDrawing(): ReactElement {
  return (
    <>
      <Rect x={36} y={10} width={68} height={112} rx={11} stroke={palette.heading} />
      <Rect x={47} y={27} width={46} height={68} fill={colors.canvas.background} />
      <G transform="translate(40 31) scale(0.94)">
        <Path
          d={BONE_PATHS.longBone.outline}
          fill={palette.borderStrong}
          stroke={palette.textSecondary}
          strokeWidth={1.2}
        />
      </G>
      <Path d="M47 36v-9h9M84 27h9v9M93 86v9h-9M56 95h-9v-9" stroke={highlightColor} />
      <Circle cx={70} cy={109} r={5.5} fill={palette.heading} />
    </>
  );
}

const TOPICS = [
  { name: "parallel", Drawing: ParallelDrawing },
  { name: "corners", Drawing: CornersDrawing },
] as const;

interface CameraTipProps {
  onOpenCameraPress: () => void;
}

export function CameraTip({ onOpenCameraPress }: CameraTipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView alwaysBounceVertical={false}>
      <View className="gap-5 px-5 pb-6 pt-1">
        <View className="flex-row gap-3">
          {TOPICS.map(({ name, Drawing }) => (
            <View key={name} className="flex-1">
              <View aria-hidden className="mb-2.5 rounded-card bg-dark-page py-3">
                <Svg
                  width="100%"
                  height={132}
                  viewBox="0 0 140 132"
                  fill="none"
                  strokeWidth={1.8}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                >
                  <Drawing />
                </Svg>
              </View>
              <Text variant="title">{t(`imageImport.cameraTip.${name}.title`)}</Text>
              <Text variant="secondary">{t(`imageImport.cameraTip.${name}.message`)}</Text>
            </View>
          ))}
        </View>
        <Button
          label={t("imageImport.cameraTip.openCamera")}
          icon={Camera}
          onPress={onOpenCameraPress}
        />
      </View>
    </ScrollView>
  );
}
