import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "../../components/ui/Chip";
import { SearchField } from "../../components/ui/SearchField";
import { procedureSchema } from "../../storage";
import type { ProjectFilter } from "./filterProjects";

interface ProjectFilterBarProps {
  filter: ProjectFilter;
  onChange: (filter: ProjectFilter) => void;
}

export function ProjectFilterBar({ filter, onChange }: ProjectFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pb-1 pt-4">
      <View className="px-5">
        <SearchField
          placeholder={t("projects.list.search")}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        accessibilityLabel={t("projects.list.procedureFilter")}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {[null, ...procedureSchema.options].map((procedure) => (
          <Chip
            key={procedure ?? "all"}
            label={
              procedure ? t(`common.procedure.${procedure}`) : t("projects.list.allProcedures")
            }
            isSelected={filter.procedure === procedure}
            onPress={() => onChange({ ...filter, procedure })}
          />
        ))}
      </ScrollView>
    </View>
  );
}
