import { formatAngle, type ImageSize } from "@kerf/planning";
import FlipHorizontal from "lucide-react-native/icons/triangles-centerline-dashed-vertical";
import RotateCcw from "lucide-react-native/icons/rotate-ccw-square";
import RotateCw from "lucide-react-native/icons/rotate-cw-square";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Slider } from "../../components/ui/Slider";
import { Stepper } from "../../components/ui/Stepper";
import { ToolButton } from "../../components/ui/ToolButton";
import { isDefaultOrientation } from "./cropOrientation";
import type { CropEditorState } from "./useCropEditor";

const MAX_ROTATION_DEG = 180;

interface CropControlsProps {
  editor: CropEditorState;
  sourceSize: ImageSize;
}

export function CropControls({ editor, sourceSize }: CropControlsProps): ReactElement {
  const { t } = useTranslation();
  const { orientation } = editor;
  return (
    <View>
      <Stepper
        label={t("imageImport.crop.rotation")}
        value={orientation.rotationDeg}
        formatValue={formatAngle}
        step={1}
        min={-MAX_ROTATION_DEG}
        max={MAX_ROTATION_DEG}
        onChange={editor.setRotation}
      />
      <Slider
        label={t("imageImport.crop.freeRotation")}
        value={orientation.rotationDeg}
        valueText={formatAngle(orientation.rotationDeg)}
        min={-MAX_ROTATION_DEG}
        max={MAX_ROTATION_DEG}
        onChange={editor.slideRotation}
      />
      <View className="flex-row gap-1">
        <ToolButton
          icon={RotateCcw}
          label={t("imageImport.crop.turnLeft")}
          onPress={() => editor.rotateByQuarterTurn(-90)}
        />
        <ToolButton
          icon={RotateCw}
          label={t("imageImport.crop.turnRight")}
          onPress={() => editor.rotateByQuarterTurn(90)}
        />
        <ToolButton
          icon={FlipHorizontal}
          label={t("imageImport.crop.mirror")}
          isSelected={orientation.mirrored}
          onPress={editor.mirrorImage}
        />
        <ToolButton
          icon={Undo}
          label={t("imageImport.crop.reset")}
          isDisabled={isDefaultOrientation(sourceSize, orientation)}
          onPress={editor.resetOrientation}
        />
      </View>
    </View>
  );
}
