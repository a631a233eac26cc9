import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SwitchRow } from "../../components/ui/SwitchRow";
import { SubjectChips } from "../share/PictureOptions";
import { SnapshotPreview } from "./SnapshotPreview";
import type { SupportDraft } from "./supportRequest";
import type { SnapshotSource } from "./useSnapshotSource";

interface SnapshotFieldsProps {
  control: Control<SupportDraft>;
  source: SnapshotSource;
  onViewChange: (view: View | null) => void;
}

export function SnapshotFields({
  control,
  source: { project, subjects, selectedSubject },
  onViewChange,
}: SnapshotFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: imageIdField } = useController({ control, name: "snapshotImageId" });
  const { field: anonymityField } = useController({ control, name: "isAnonymous" });
  const [attemptCount, setAttemptCount] = useState(1);
  const [firstSubject] = subjects;

  return (
    <View className="gap-3">
      <SwitchRow
        label={t("support.snapshot.label")}
        description={t(
          firstSubject ? "support.snapshot.description" : "support.snapshot.needsImage",
        )}
        value={selectedSubject !== undefined}
        isDisabled={firstSubject === undefined}
        onChange={(isAttached) => imageIdField.onChange(isAttached ? firstSubject?.id : null)}
      />
      {selectedSubject && (
        <>
          {subjects.length > 1 && (
            <SubjectChips
              subjects={subjects}
              selectedId={selectedSubject.id}
              onSelect={imageIdField.onChange}
            />
          )}
          <SnapshotPreview
            key={attemptCount}
            project={project}
            subject={selectedSubject}
            isAnonymous={anonymityField.value}
            onViewChange={onViewChange}
            onRetry={() => setAttemptCount(attemptCount + 1)}
          />
          <SwitchRow
            label={t("export.anonymous.label")}
            description={t("export.anonymous.description")}
            value={anonymityField.value}
            onChange={anonymityField.onChange}
          />
        </>
      )}
    </View>
  );
}
