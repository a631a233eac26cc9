import type { BackupSummary } from "@kerf/shared";
import { format } from "date-fns/format";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsLargeText } from "../../components/hooks/useIsLargeText";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { IconButton } from "../../components/ui/IconButton";
import { Notice } from "../../components/ui/Notice";
import { Text } from "../../components/ui/Text";
import { formatRelativeDate } from "../projects/formatRelativeDate";
import type { Restore } from "./useRestore";

const BYTES_PER_MB = 1_000_000;
const MIN_DISPLAYED_SIZE_MB = 0.1;

interface BackupRowProps {
  backup: BackupSummary;
  restore: Restore;
  onDelete: () => void;
}

export function BackupRow({ backup, restore, onDelete }: BackupRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const result = restore.results[backup.projectId];
  const isAnyRestoring = restore.progress !== null;
  const isRestoring = restore.progress?.projectId === backup.projectId;
  const title = backup.title || t("backup.list.untitled");

  return (
    <Card className="gap-2 py-3 pl-4 pr-1">
      <View className="flex-row flex-wrap items-center justify-end gap-1">
        <View className="grow pr-1" style={{ flexBasis: isLargeText ? "100%" : 0 }}>
          <Text variant="title">{title}</Text>
          <Text variant="secondary">
            {t("backup.list.details", {
              date: formatRelativeDate(backup.updatedAt),
              time: format(backup.updatedAt, "HH:mm"),
              sizeMb: Math.max(backup.sizeBytes / BYTES_PER_MB, MIN_DISPLAYED_SIZE_MB).toFixed(1),
            })}
          </Text>
        </View>
        {(result === undefined || result.status === "failed") && (
          <Button
            variant="secondary"
            isCompact
            label={t("backup.restore.one")}
            isLoading={isRestoring}
            isDisabled={isAnyRestoring && !isRestoring}
            onPress={() => restore.start([backup])}
          />
        )}
        <IconButton
          icon={Trash}
          label={t("backup.delete.open", { title })}
          color="textSecondary"
          isDisabled={isAnyRestoring}
          onPress={onDelete}
        />
      </View>
      {result !== undefined && !isRestoring && (
        <View className="pr-3">
          {result.status === "failed" ? (
            <Notice tone="danger" message={t(`backup.failure.${result.failure}`)} />
          ) : (
            <Notice tone="success" message={t(`backup.restore.${result.status}`)} />
          )}
        </View>
      )}
    </Card>
  );
}
