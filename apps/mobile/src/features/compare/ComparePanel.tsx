import { findRegistration, findScaleMismatchPercent } from "@kerf/planning";
import Crosshair from "lucide-react-native/icons/crosshair";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsLargeText } from "../../components/hooks/useIsLargeText";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Slider } from "../../components/ui/Slider";
import { Text } from "../../components/ui/Text";
import { FigureRow } from "../guides/shell/FigureRow";
import { listTpaOutcomeFigures } from "../keyFigures/tpaOutcome";
import type { ComparisonPair } from "./comparisonPair";
import type { ComparisonOptions } from "./comparisonView";

const MODES = ["overlay", "sideBySide"] as const;
const PREOP_VIEWS = ["plan", "uncut"] as const;

interface OpacitySliderProps {
  percent: number;
  onChange: (percent: number) => void;
}

function OpacitySlider({ percent, onChange }: OpacitySliderProps): ReactElement {
  const { t } = useTranslation();
  const label = t("compare.opacity.label");
  const valueText = t("compare.opacity.value", { percent });
  return (
    <View className="flex-row items-center gap-2">
      <Text aria-hidden variant="label" maxFontSizeMultiplier={1.5} className="max-w-[35%]">
        {label}
      </Text>
      <View className="flex-1">
        <Slider
          label={label}
          value={percent}
          valueText={valueText}
          min={0}
          max={100}
          onChange={onChange}
        />
      </View>
      <Text
        aria-hidden
        variant="label"
        color="accentText"
        maxFontSizeMultiplier={1.5}
        className="min-w-10 text-right"
      >
        {valueText}
      </Text>
    </View>
  );
}

interface ComparePanelProps {
  pair: ComparisonPair;
  options: ComparisonOptions;
  onOptionsChange: (changes: Partial<ComparisonOptions>) => void;
  onAlignPress: () => void;
}

export function ComparePanel({
  pair: { preop, postop },
  options,
  onOptionsChange,
  onAlignPress,
}: ComparePanelProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isAligned = findRegistration(preop.image, postop.image) !== null;
  const mismatchPercent = findScaleMismatchPercent(preop.image, postop.image);
  const tpaFigures = listTpaOutcomeFigures(preop, postop);

  return (
    <>
      {tpaFigures.length > 0 && <FigureRow figures={tpaFigures} />}
      {mismatchPercent !== null && (
        <Notice
          tone="warning"
          title={t("compare.scaleMismatch.title", {
            percent: Math.abs(mismatchPercent).toFixed(1),
          })}
          message={t(`compare.scaleMismatch.${mismatchPercent > 0 ? "larger" : "smaller"}`)}
        />
      )}
      <SegmentedControl
        label={t("compare.mode.label")}
        options={MODES.map((value) => ({ value, label: t(`compare.mode.${value}`) }))}
        value={options.mode}
        onChange={(mode) => onOptionsChange({ mode })}
      />
      <View className="min-h-11 justify-center">
        {options.mode === "overlay" ? (
          <OpacitySlider
            percent={options.opacityPercent}
            onChange={(opacityPercent) => onOptionsChange({ opacityPercent })}
          />
        ) : (
          <Text variant="secondary" className="text-center">
            {t(isAligned ? "compare.linked" : "compare.unlinked")}
          </Text>
        )}
      </View>
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <SegmentedControl
            label={t("compare.preopView.label")}
            options={PREOP_VIEWS.map((value) => ({
              value,
              label: t(`compare.preopView.${value}`),
            }))}
            value={options.preopView}
            onChange={(preopView) => onOptionsChange({ preopView })}
          />
        </View>
        <View className="flex-1">
          <Button
            label={t(isAligned ? "compare.editAlignment" : "compare.align")}
            variant={isAligned ? "secondary" : "primary"}
            icon={isLargeText ? undefined : Crosshair}
            isCompact
            onPress={onAlignPress}
          />
        </View>
      </View>
    </>
  );
}
