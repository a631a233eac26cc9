import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../../components/ui/Text";
import { BoneDrawing, type BoneDrawingProps } from "../drawings/BoneDrawing";

interface LandmarkPromptProps {
  drawing: BoneDrawingProps;
  title: string;
  message: string;
}

/** One sentence, beside a drawing of where it applies. */
export function LandmarkPrompt({ drawing, title, message }: LandmarkPromptProps): ReactElement {
  return (
    <View aria-live="polite" className="flex-row items-center gap-3">
      <BoneDrawing {...drawing} />
      <View className="flex-1">
        <Text variant="title">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </View>
  );
}
