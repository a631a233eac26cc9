import { phaseSchema, type PlanImage } from "@kerf/planning";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Card } from "../../components/ui/Card";
import { Field } from "../../components/ui/Field";
import { MenuRow } from "../../components/ui/MenuRow";
import { Notice } from "../../components/ui/Notice";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useStorage, type ImageChanges } from "../../storage";
import { LimbSideField } from "./LimbSideField";

interface ImageOptionsSheetProps {
  image: PlanImage;
  isOpen: boolean;
  onClose: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function ImageOptionsSheet({
  image,
  isOpen,
  onClose,
  onRename,
  onDelete,
}: ImageOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const update = useAsyncAction((changes: ImageChanges) => storage.updateImage(image.id, changes));
  const phaseOptions = phaseSchema.options.map((phase) => ({
    value: phase,
    label: t(`common.phase.${phase}`),
  }));

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={image.name}>
      <ScrollView contentContainerClassName="gap-4 px-5 pb-5">
        {update.hasFailed && <Notice tone="danger" message={t("projects.image.saveFailed")} />}
        <Field label={t("projects.image.phase")}>
          <SegmentedControl
            label={t("projects.image.phase")}
            options={phaseOptions}
            value={image.phase}
            onChange={(phase) => update.run({ phase })}
          />
        </Field>
        <LimbSideField value={image.limbSide} onChange={(limbSide) => update.run({ limbSide })} />
        <Card className="px-3.5 py-2">
          <MenuRow icon={Pencil} label={t("projects.image.rename")} onPress={onRename} />
          <MenuRow
            icon={Trash}
            label={t("projects.image.delete")}
            isDestructive
            onPress={onDelete}
          />
        </Card>
      </ScrollView>
    </BottomSheet>
  );
}
