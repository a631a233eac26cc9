import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { router } from "expo-router";

import type { IconComponent } from "../../components/icons/Icon";
import { Badge } from "../../components/ui/Badge";
import type { Tone } from "../../components/ui/tones";
import { usePreference } from "../../storage";
import { useBackupRecords } from "./BackupProvider";
import type { BackupStatus } from "./backupRecords";

const STATUS_STYLES: Record<BackupStatus, { tone: Tone; icon: IconComponent }> = {
  idle: { tone: "neutral", icon: CloudOff },
  queued: { tone: "neutral", icon: CloudUpload },
  uploading: { tone: "accent", icon: CloudUpload },
  ok: { tone: "success", icon: CloudCheck },
  failed: { tone: "danger", icon: CloudAlert },
};

/** The first status that any project has stands for all. */
const STATUS_PRECEDENCE: BackupStatus[] = ["failed", "uploading", "queued", "idle", "ok"];

function StatusBadge({ status }: { status: BackupStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`backup.status.${status}`)} />;
}

export function ProjectBackupBadge({ projectId }: { projectId: string }): ReactElement | null {
  const isEnabled = usePreference("isBackupEnabled");
  const status = useBackupRecords((records) => records.get(projectId)?.status ?? "idle");
  return isEnabled ? <StatusBadge status={status} /> : null;
}

/** The status of all projects together. Opens Settings, which gives the detail. */
export function OverallBackupBadge(): ReactElement | null {
  const { t } = useTranslation();
  const isEnabled = usePreference("isBackupEnabled");
  const status = useBackupRecords((records) =>
    STATUS_PRECEDENCE.find((candidate) => records.countByStatus(candidate) > 0),
  );
  if (!isEnabled || status === undefined) return null;
  return (
    <Pressable
      role="button"
      aria-label={t("backup.overallStatus", { status: t(`backup.status.${status}`) })}
      onPress={() => router.navigate("/settings")}
      className="min-h-11 max-w-[36%] justify-center active:opacity-60"
    >
      <StatusBadge status={status} />
    </Pressable>
  );
}
