import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import Send from "lucide-react-native/icons/send";
import { useEffect, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { useUnsavedChangesGuard } from "../../components/hooks/useUnsavedChangesGuard";
import { Screen } from "../../components/layout/Screen";
import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Button } from "../../components/ui/Button";
import { DiscardDialog } from "../../components/ui/DiscardDialog";
import { Notice } from "../../components/ui/Notice";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../services/ServicesContext";
import { useStorage } from "../../storage";
import { useCatalogue } from "../implants/useCatalogue";
import { MessageFields } from "./MessageFields";
import { ProjectField } from "./ProjectField";
import { SnapshotFields } from "./SnapshotFields";
import { useSupportOutbox } from "./SupportProvider";
import type { SupportDraft, SupportRequest } from "./supportRequest";
import { useSnapshotSource } from "./useSnapshotSource";
import { useSupportForm, type ComposeParameters } from "./useSupportForm";

/** The footer above the keyboard, plus a field's error line. */
const KEYBOARD_CLEARANCE_PT = 120;

type Transport = SupportRequest["transport"];

export function ComposeScreen(parameters: ComposeParameters): ReactElement {
  const { t } = useTranslation();
  const { viewCapture } = useServices();
  const catalogue = useCatalogue();
  const supportChannel = useServices().supportChannel ?? catalogue.supportChannel;
  const storage = useStorage();
  const outbox = useSupportOutbox();
  const { requestId, form, hasDraftSaveFailed } = useSupportForm(parameters);
  const { control } = form;
  const [projectId, snapshotImageId, message] = useWatch({
    control,
    name: ["projectId", "snapshotImageId", "message"],
  });
  const snapshotSource = useSnapshotSource(projectId, snapshotImageId);
  const [snapshotView, setSnapshotView] = useState<View | null>(null);
  const [transport, setTransport] = useState<Transport>("upload");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const guard = useUnsavedChangesGuard(hasDraftSaveFailed && !isSubmitted);

  async function queueUpload(draft: SupportDraft): Promise<void> {
    const snapshotBytes = snapshotView && (await viewCapture.capturePng(snapshotView));
    storage.setPreference("supportReplyAddress", draft.replyTo);
    await outbox.queueUpload(requestId, draft, snapshotBytes);
  }

  const submission = useAsyncAction((chosenTransport: Transport) =>
    form.handleSubmit(async (draft) => {
      Keyboard.dismiss();
      setTransport(chosenTransport);
      if (chosenTransport === "upload") await queueUpload(draft);
      else await outbox.openInMailApp(requestId, draft, supportChannel);
      setIsSubmitted(true);
    })(),
  );

  // Navigates after the render that disables the guard.
  useEffect(() => {
    if (isSubmitted) router.replace(`/support/${requestId}`);
  }, [isSubmitted, requestId]);

  function handleProjectChange(nextProjectId: string | null): void {
    form.setValue("snapshotImageId", null);
    form.setValue("projectId", nextProjectId);
  }

  const isBusy = submission.isPending || isSubmitted;
  const isSnapshotPending = snapshotSource?.selectedSubject !== undefined && snapshotView === null;
  const isDraftSaved = message.trim() !== "" && !hasDraftSaveFailed;

  return (
    <Screen>
      <ScreenHeader
        title={t("support.contact")}
        subtitle={t(isDraftSaved ? "support.form.draftSaved" : "support.form.newMessage")}
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE_PT}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="gap-4 p-5" style={{ pointerEvents: isBusy ? "none" : "auto" }}>
          <MessageFields control={control} />
          <ProjectField projectId={projectId} onChange={handleProjectChange} />
          {snapshotSource && (
            <SnapshotFields
              control={control}
              source={snapshotSource}
              onViewChange={setSnapshotView}
            />
          )}
          <View className="gap-2 border-t border-border pt-4">
            <Button
              variant="secondary"
              icon={Mail}
              label={t("support.mail.open")}
              isDisabled={isBusy}
              onPress={() => submission.run("mail")}
            />
            <Text variant="caption" className="text-center">
              {t("support.mail.description", { supportChannel })}
            </Text>
          </View>
        </View>
      </KeyboardAwareScrollView>
      <ScreenFooter>
        {submission.hasFailed && (
          <Notice
            tone="danger"
            message={t(`support.form.submitFailed.${transport}`, { supportChannel })}
          />
        )}
        {hasDraftSaveFailed && !submission.hasFailed && (
          <Notice tone="warning" message={t("support.form.draftSaveFailed")} />
        )}
        <Button
          icon={Send}
          label={t("support.form.send")}
          isDisabled={isSnapshotPending}
          isLoading={isBusy}
          onPress={() => submission.run("upload")}
        />
      </ScreenFooter>
      <DiscardDialog guard={guard} keyPrefix="support.form" />
    </Screen>
  );
}
