import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import type { UploadProgress } from "../uploadQueue/useUploadProgress";
import { useSupportOutbox } from "./SupportProvider";
import type { SupportRequest } from "./supportRequest";

interface RequestActionsProps {
  request: SupportRequest;
  progress: UploadProgress | null;
  onDraftCreated: (draftId: string) => void;
}

/** The ways forward from a request that waits for the surgeon. Renders nothing for any other. */
export function RequestActions({
  request,
  progress,
  onDraftCreated,
}: RequestActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const outbox = useSupportOutbox();
  const action = useAsyncAction((operation: () => unknown) => operation());

  const isAwaitingConfirmation = request.status === "queued" && request.transport === "mail";
  const canRetry = request.status === "failed" || progress?.canRetry === true;
  if (!isAwaitingConfirmation && !canRetry) return null;

  const editRequest = async () => onDraftCreated(await outbox.convertToDraft(request));
  const completeRequest = () =>
    isAwaitingConfirmation ? outbox.confirmMailSent(request) : outbox.retryUpload(request);

  return (
    <View className="gap-2.5 px-4 pb-4">
      {action.hasFailed && <Notice tone="danger" message={t("support.actions.failed")} />}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          isCompact
          variant="secondary"
          label={t(isAwaitingConfirmation ? "support.actions.notSent" : "support.actions.edit")}
          onPress={() => action.run(editRequest)}
          className="grow basis-28"
        />
        <Button
          isCompact
          label={t(
            isAwaitingConfirmation ? "support.actions.confirmSent" : "support.actions.retry",
          )}
          onPress={() => action.run(completeRequest)}
          className="grow basis-28"
        />
      </View>
    </View>
  );
}
