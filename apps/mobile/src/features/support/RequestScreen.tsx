import { Redirect, router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useStore } from "zustand";

import { navigateBack } from "../../components/layout/navigateBack";
import { Screen } from "../../components/layout/Screen";
import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { DeleteRequestDialog } from "./DeleteRequestDialog";
import { RequestCard } from "./RequestCard";
import { useSupportOutbox } from "./SupportProvider";

/** One request with its whole message and its current status. */
export function RequestScreen({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSupportOutbox();
  const storedRequest = useStore(store, ({ requests }) =>
    requests.find(({ id }) => id === requestId),
  );
  // Stays on screen between the request's deletion and the navigation that follows it.
  const [initialRequest] = useState(storedRequest);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const request = storedRequest ?? initialRequest;
  if (request === undefined) return <Redirect href="/support" />;

  return (
    <Screen>
      <ScreenHeader title={t("support.request.title")} />
      <ScrollView contentContainerClassName="gap-3 p-5">
        <RequestCard
          request={request}
          onDeletePress={() => setIsDeleteDialogOpen(true)}
          onDraftCreated={(draftId) => router.replace(`/support/compose?draftId=${draftId}`)}
        />
        <Text variant="caption" className="text-center">
          {t("support.request.hint")}
        </Text>
      </ScrollView>
      <ScreenFooter>
        <Button label={t("common.done")} onPress={navigateBack} />
      </ScreenFooter>
      <DeleteRequestDialog
        request={request}
        isOpen={isDeleteDialogOpen}
        onClose={() => setIsDeleteDialogOpen(false)}
        onDeleted={navigateBack}
      />
    </Screen>
  );
}
