import type { BackupSummary } from "@kerf/shared";
import Cloud from "lucide-react-native/icons/cloud";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../services/ServicesContext";
import { colors } from "../../theme";
import { BackupList } from "./BackupList";
import { getRequestFailure, listRemoteBackups } from "./backupRequests";

type ListState =
  | { status: "loading" }
  | { status: "failed"; error: unknown }
  | { status: "loaded"; backups: BackupSummary[] };

interface RemoteBackupsProps {
  backupKey: string;
  /** Given for a typed code, which may hold a mistake. */
  onEditCode?: () => void;
}

/** Loads and lists the backups that the server holds under `backupKey`. */
export function RemoteBackups({ backupKey, onEditCode }: RemoteBackupsProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [state, setState] = useState<ListState>({ status: "loading" });

  useEffect(() => {
    if (state.status !== "loading") return;
    listRemoteBackups(services, backupKey).then(
      (backups) => setState({ status: "loaded", backups }),
      (error: unknown) => setState({ status: "failed", error }),
    );
  }, [services, backupKey, state.status]);

  if (state.status === "loading") {
    return (
      <View className="flex-1 items-center justify-center gap-3" aria-live="polite">
        <ActivityIndicator size="large" color={colors.accent} />
        <Text color="textSecondary">{t("backup.list.loading")}</Text>
      </View>
    );
  }
  if (state.status === "failed") {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t("backup.list.failed")}
          message={t(`backup.failure.${getRequestFailure(state.error)}`)}
        >
          <Button label={t("common.retry")} onPress={() => setState({ status: "loading" })} />
        </EmptyState>
      </ScrollView>
    );
  }
  if (state.backups.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon={Cloud}
          title={t("backup.list.empty")}
          message={t(onEditCode ? "backup.list.emptyTypedCode" : "backup.list.emptyOwnCode")}
        >
          {onEditCode && <Button label={t("backup.entry.edit")} onPress={onEditCode} />}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <BackupList
      backupKey={backupKey}
      backups={state.backups}
      onDeleted={(deletedId) => {
        const backups = state.backups.filter(({ projectId }) => projectId !== deletedId);
        setState({ status: "loaded", backups });
      }}
    />
  );
}
