import { loadBundledCatalogue } from "@kerf/catalogue";
import { IMPLANT_TYPES, type Implant } from "@kerf/shared";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { SearchField } from "../../components/ui/SearchField";
import { Text } from "../../components/ui/Text";
import { EMPTY_IMPLANT_FILTER, filterImplants, type ImplantFilter } from "./filterImplants";
import { ImplantFilterControls } from "./ImplantFilterControls";
import { ImplantRow } from "./ImplantRow";

interface ImplantBrowserProps {
  filter: ImplantFilter;
  onFilterChange: (filter: ImplantFilter) => void;
  onSelect: (implant: Implant) => void;
}

export function ImplantBrowser({
  filter,
  onFilterChange,
  onSelect,
}: ImplantBrowserProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Implant>>(null);
  const { implants } = loadBundledCatalogue();
  const availableTypes = IMPLANT_TYPES.filter((type) =>
    implants.some((implant) => implant.type === type),
  );
  const matchingImplants = filterImplants(implants, filter);

  function handleQueryChange(query: string): void {
    onFilterChange({ ...filter, query });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View className="flex-1">
      <View className="px-5 pb-2.5">
        <SearchField
          placeholder={t("implants.searchPlaceholder")}
          value={filter.query}
          onChangeText={handleQueryChange}
        />
      </View>
      <FlashList
        ref={listRef}
        data={matchingImplants}
        keyExtractor={(implant) => implant.id}
        renderItem={({ item }) => (
          <View className="px-5 pb-2.5">
            <ImplantRow implant={item} onPress={() => onSelect(item)} />
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // FlashList would otherwise scroll to follow a row when the filter changes.
        maintainVisibleContentPosition={{ disabled: true }}
        // The controls scroll with the rows, which leaves room for results above the keyboard.
        ListHeaderComponent={
          <ImplantFilterControls
            filter={filter}
            availableTypes={availableTypes}
            onFilterChange={onFilterChange}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t("implants.noResults.title")}
            message={t("implants.noResults.message")}
          >
            <Button
              variant="secondary"
              label={t("implants.noResults.action")}
              onPress={() => onFilterChange(EMPTY_IMPLANT_FILTER)}
            />
          </EmptyState>
        }
        ListFooterComponent={
          matchingImplants.length > 0 ? (
            <Text variant="secondary" className="px-8 pb-6 pt-2 text-center">
              {t("implants.genericNotice")}
            </Text>
          ) : null
        }
      />
    </View>
  );
}
