import { IMPLANT_SIZES, type ImplantType } from "@kerf/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "../../components/ui/Chip";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import type { ImplantFilter } from "./filterImplants";
import type { ImplantFilterState } from "./useImplantFilter";

interface ImplantFilterControlsProps {
  filterState: ImplantFilterState;
  availableTypes: ImplantType[];
}

export function ImplantFilterControls({
  filterState: { filter, updateFilter },
  availableTypes,
}: ImplantFilterControlsProps): ReactElement {
  const { t } = useTranslation();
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
            <Chip
              key={type}
              label={t(`implants.types.${type}`)}
              isSelected={filter.type === type}
              onPress={() => updateFilter({ type })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
