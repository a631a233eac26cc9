import { MAX_IMAGE_NAME_LENGTH, type PlanImage } from "@kerf/planning";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { TextField } from "../../components/ui/TextField";
import { useStorage } from "../../storage";

interface RenameImageDialogProps {
  image: PlanImage;
  onClose: () => void;
}

/** Open while mounted, so that each use starts from the stored name. */
export function RenameImageDialog({ image, onClose }: RenameImageDialogProps): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const [nameText, setNameText] = useState(image.name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = nameText.trim();

  const submission = useAsyncAction(async () => {
    setWasSubmitted(true);
    if (name === "") return;
    await storage.updateImage(image.id, { name });
    onClose();
  });

  return (
    <ConfirmDialog
      isOpen
      title={t("projects.image.renameTitle")}
      confirmLabel={t("common.save")}
      isPending={submission.isPending}
      errorMessage={submission.hasFailed ? t("projects.image.saveFailed") : undefined}
      onConfirm={submission.run}
      onCancel={onClose}
    >
      <TextField
        label={t("projects.image.name")}
        defaultValue={image.name}
        onChangeText={setNameText}
        onSubmitEditing={() => submission.run()}
        errorMessage={wasSubmitted && name === "" ? t("projects.image.nameRequired") : undefined}
        maxLength={MAX_IMAGE_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </ConfirmDialog>
  );
}
