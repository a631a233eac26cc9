import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components/ui/Notice";
import { DeleteDialog } from "./DeleteDialog";

interface UnreadableNoticeProps {
  subject: "project" | "image";
  ids: readonly string[];
  onDelete: (id: string) => Promise<void>;
}

/** Reports unreadable records and deletes them together, because they have no name to choose by. */
export function UnreadableNotice({ subject, ids, onDelete }: UnreadableNoticeProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const count = ids.length;

  async function deleteRecords(): Promise<void> {
    for (const id of ids) await onDelete(id);
  }

  return (
    <>
      <Notice
        tone="warning"
        message={t(`projects.unreadable.${subject}.notice`, { count })}
        action={{ label: t("projects.unreadable.delete"), onPress: () => setIsDialogOpen(true) }}
      />
      <DeleteDialog
        isOpen={isDialogOpen}
        title={t(`projects.unreadable.${subject}.deleteTitle`, { count })}
        message={t(`projects.unreadable.${subject}.deleteMessage`, { count })}
        failureMessage={t("projects.unreadable.deleteFailed")}
        onDelete={deleteRecords}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
