import {
  computeTemplateRotationDeg,
  flipTemplate,
  removeLimbTemplate,
  setLimbTemplate,
  setTemplateRotation,
  translateTemplate,
  type TemplatePlacement,
} from "@kerf/planning";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import type { EditorStore } from "../editor/editorStore";
import { NudgePad } from "../editor/NudgePad";
import { PlanSlider } from "../editor/PlanSlider";
import { RotationControl } from "../editor/RotationControl";
import { commitTemplate } from "./commitTemplate";

interface TemplateControlsProps {
  store: EditorStore;
  placement: TemplatePlacement;
  onChangeImagePress: () => void;
  onClose: () => void;
}

export function TemplateControls({
  store,
  placement,
  onChangeImagePress,
  onClose,
}: TemplateControlsProps): ReactElement {
  const { t } = useTranslation();
  const { template } = placement;
  const rotationDeg = computeTemplateRotationDeg(placement);

  function handleRemovePress(): void {
    const plan = removeLimbTemplate(store.getState().history.present);
    store.dispatch({ type: "replacePlan", plan });
    onClose();
  }

  function handleRotationChange(nextRotationDeg: number): void {
    if (nextRotationDeg === rotationDeg) return;
    commitTemplate(store, setTemplateRotation(placement, nextRotationDeg));
  }

  return (
    <View className="gap-1.5">
      <View>
        <View className="flex-row items-center gap-1">
          <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
            {t("limbTemplate.title")}
          </Text>
          <IconButton icon={Images} label={t("limbTemplate.change")} onPress={onChangeImagePress} />
          <IconButton
            icon={Trash}
            label={t("limbTemplate.remove")}
            color="danger"
            onPress={handleRemovePress}
          />
          <Button label={t("common.done")} isCompact onPress={onClose} />
        </View>
        <Text variant="caption" className="mt-1">
          {t("limbTemplate.hint")}
        </Text>
      </View>
      <PlanSlider
        store={store}
        label={t("limbTemplate.opacity")}
        valueText={t("limbTemplate.opacityValue", { percent: template.opacityPercent })}
        min={0}
        max={100}
        getPosition={(plan) => (plan.limbTemplate ?? template).opacityPercent}
        applyPosition={(plan, opacityPercent) =>
          setLimbTemplate(plan, { ...template, opacityPercent })
        }
      />
      <RotationControl rotationDeg={rotationDeg} onChange={handleRotationChange} />
      <View className="flex-row items-center gap-3">
        <Button
          label={t("limbTemplate.mirror")}
          variant="secondary"
          isCompact
          className="flex-1"
          onPress={() => commitTemplate(store, flipTemplate(placement))}
        />
        <NudgePad
          onNudge={(offset) => commitTemplate(store, translateTemplate(placement, offset))}
        />
      </View>
    </View>
  );
}
