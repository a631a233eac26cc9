import type { Implant } from "@kerf/shared";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SearchField } from "../../components/ui/SearchField";
import { Text } from "../../components/ui/Text";
import type { Project } from "../../storage";
import { hasUsualSize, listUsualSizes } from "./bodyWeightBands";
import { createSearchIndex, filterImplants } from "./filterImplants";
import { ImplantFilterControls } from "./ImplantFilterControls";
import { listTypesForProcedure, sortImplants } from "./implantOrder";
import { ImplantRow } from "./ImplantRow";
import { NoImplantsState } from "./NoImplantsState";
import { useCatalogue } from "./useCatalogue";
import { useImplantFilter, type ImplantFilterOptions } from "./useImplantFilter";
import { useRecentImplants } from "./useRecentImplants";

interface ImplantBrowserProps extends ImplantFilterOptions {
  /** Its procedure and body weight order the list. */
  project?: Project;
  /** Shown between the filters and the rows. */
  notice?: ReactElement;
  /** Whether a row opens a screen. */
  hasChevrons: boolean;
  onSelect: (implant: Implant) => void;
}

export function ImplantBrowser({
  project,
  notice,
  hasChevrons,
  onSelect,
  ...filterOptions
}: ImplantBrowserProps): ReactElement {
  const { t } = useTranslation();
  const filterState = useImplantFilter(filterOptions);
  const listRef = useRef<FlashListRef<Implant>>(null);
  const { implants } = useCatalogue();
  const { recentImplantIds } = useRecentImplants();
  const procedure = project?.procedure ?? "other";
  const bodyWeightKg = project?.bodyWeightKg ?? null;

  const usualSizes = useMemo(() => listUsualSizes(bodyWeightKg), [bodyWeightKg]);
  const types = useMemo(() => {
    const availableTypes = new Set(implants.map(({ type }) => type));
    return listTypesForProcedure(procedure).filter((type) => availableTypes.has(type));
  }, [implants, procedure]);
  const searchIndex = useMemo(
    () => createSearchIndex(sortImplants(implants, { recentImplantIds, types, usualSizes })),
    [implants, recentImplantIds, types, usualSizes],
  );
  const matchingImplants = filterImplants(searchIndex, filterState.filter);

  function handleQueryChange(query: string): void {
    filterState.updateFilter({ query });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View className="flex-1">
      <View className="px-5 pb-2.5">
        <SearchField
          placeholder={t("implants.searchPlaceholder")}
          value={filterState.filter.query}
          onChangeText={handleQueryChange}
        />
      </View>
      <FlashList
        ref={listRef}
        data={matchingImplants}
        keyExtractor={(implant) => implant.id}
        renderItem={({ item }) => (
          <View className="px-5 pb-2.5">
            <ImplantRow
              implant={item}
              isRecent={recentImplantIds.includes(item.id)}
              isUsualSize={hasUsualSize(item, usualSizes)}
              hasChevron={hasChevrons}
              onPress={() => onSelect(item)}
            />
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // FlashList would otherwise scroll to follow a row when the filter changes.
        maintainVisibleContentPosition={{ disabled: true }}
        // The controls scroll with the rows, which leaves room for results above the keyboard.
        ListHeaderComponent={
          <>
            <ImplantFilterControls filterState={filterState} availableTypes={types} />
            {matchingImplants.length > 0 && (
              <View className="px-5 pb-2.5">
                {notice}
                <Text variant="secondary">{t("implants.genericSummary")}</Text>
              </View>
            )}
          </>
        }
        ListEmptyComponent={<NoImplantsState searchIndex={searchIndex} filterState={filterState} />}
        contentContainerStyle={{ paddingBottom: 12 }}
      />
    </View>
  );
}
