import { format } from "date-fns/format";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Paperclip from "lucide-react-native/icons/paperclip";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { IconComponent } from "../../components/icons/Icon";
import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import type { Tone } from "../../components/ui/tones";
import { useProject } from "../../storage";
import { formatRelativeDate } from "../projects/formatRelativeDate";
import { useUploadProgress } from "../uploadQueue/useUploadProgress";
import { describeRequest } from "./describeRequest";
import { RequestActions } from "./RequestActions";
import type { SupportRequest } from "./supportRequest";

const STATUS_BADGES: Record<SupportRequest["status"], { tone: Tone; icon: IconComponent }> = {
  draft: { tone: "neutral", icon: Pencil },
  queued: { tone: "accent", icon: Clock },
  sent: { tone: "success", icon: Check },
  failed: { tone: "danger", icon: CircleAlert },
};

interface RequestCardProps {
  request: SupportRequest;
  /** Makes the card a list row. Without it, the whole message follows the status and its actions. */
  onPress?: () => void;
  onDeletePress: () => void;
  onDraftCreated: (draftId: string) => void;
}

export function RequestCard({
  request,
  onPress,
  onDeletePress,
  onDraftCreated,
}: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const progress = useUploadProgress("support", request.id);
  const project = useProject(request.projectId ?? "");
  const { status, createdAt } = request;
  const dateText = `${formatRelativeDate(createdAt)}, ${format(createdAt, "HH:mm")}`;

  const content = (
    <View className="gap-2 px-4 pb-4">
      <Text variant="title">
        {project.status === "ready" ? project.value.title : t("support.generalQuestion")}
      </Text>
      {onPress && <Text numberOfLines={2}>{request.message}</Text>}
      <View aria-live="polite">
        <Text variant="secondary" color={status === "failed" ? "danger" : undefined}>
          {describeRequest(request, progress)}
        </Text>
      </View>
    </View>
  );

  return (
    <Card className="">
      <View className="flex-row items-center gap-2 pl-4 pr-1.5 pt-1.5">
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5 py-1">
          <Badge label={t(`support.status.${status}`)} {...STATUS_BADGES[status]} />
          {request.snapshotImageId !== null && (
            <Badge icon={Paperclip} label={t("support.snapshot.badge")} />
          )}
          <Text variant="caption" className="ml-0.5">
            {dateText}
          </Text>
        </View>
        <IconButton
          icon={Trash}
          label={t("support.actions.delete")}
          color="textSecondary"
          onPress={onDeletePress}
        />
      </View>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
          {content}
        </Pressable>
      ) : (
        content
      )}
      <RequestActions request={request} progress={progress} onDraftCreated={onDraftCreated} />
      {!onPress && (
        <View className="border-t border-border p-4">
          <Text selectable>{request.message}</Text>
        </View>
      )}
    </Card>
  );
}
