import { IMPLANT_SIZES, type ImplantType } from "@kerf/shared";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";

import { Chip } from "../../components/ui/Chip";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import type { ImplantFilter } from "./filterImplants";
import type { ImplantFilterState } from "./useImplantFilter";

/** Shows the end of the chip before the selected one, so that the row looks scrollable. */
const SCROLL_MARGIN_PT = 60;

interface ImplantFilterControlsProps {
  filterState: ImplantFilterState;
  availableTypes: ImplantType[];
}

export function ImplantFilterControls({
  filterState: { filter, updateFilter },
  availableTypes,
}: ImplantFilterControlsProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  // A chip is laid out once, so this scrolls only to a type that was selected at opening.
  function handleChipLayout(type: ImplantType, { nativeEvent }: LayoutChangeEvent): void {
    if (type !== filter.type) return;
    const x = Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN_PT);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View className="gap-1.5 pb-1.5">
      <View className="px-5">
        <SegmentedControl<ImplantFilter["size"]>
          label={t("implants.sizeFilter")}
          options={[
            { value: "all", label: t("implants.allSizes") },
            ...IMPLANT_SIZES.map((size) => ({ value: size, label: size })),
          ]}
          value={filter.size}
          onChange={(size) => updateFilter({ size })}
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="radiogroup"
          aria-label={t("implants.typeFilter")}
          className="flex-row gap-2 px-5"
        >
          <Chip
            label={t("implants.allTypes")}
            isSelected={filter.type === "all"}
            onPress={() => updateFilter({ type: "all" })}
          />
          {availableTypes.map((type) => (
            <View key={type} onLayout={(event) => handleChipLayout(type, event)}>
              <Chip
                label={t(`implants.types.${type}`)}
                isSelected={filter.type === type}
                onPress={() => updateFilter({ type })}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
