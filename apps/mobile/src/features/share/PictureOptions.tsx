import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Chip } from "../../components/ui/Chip";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import type { PictureSubject } from "./pictureSubjects";

interface SubjectChipsProps {
  subjects: readonly PictureSubject[];
  selectedId: string;
  onSelect: (id: string) => void;
}

export function SubjectChips({ subjects, selectedId, onSelect }: SubjectChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={t("export.imageLabel")}
      showsHorizontalScrollIndicator={false}
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {subjects.map(({ id, label }) => (
        <Chip key={id} label={label} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </ScrollView>
  );
}

interface AreaControlProps {
  isCloseUp: boolean;
  onChange: (isCloseUp: boolean) => void;
}

export function AreaControl({ isCloseUp, onChange }: AreaControlProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: false, label: t("export.area.whole") },
    { value: true, label: t("export.area.plan") },
  ];
  return (
    <SegmentedControl
      label={t("export.area.label")}
      options={options}
      value={isCloseUp}
      onChange={onChange}
    />
  );
}
