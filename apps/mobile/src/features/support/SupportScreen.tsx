import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { FloatingAction } from "../../components/layout/FloatingAction";
import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Notice } from "../../components/ui/Notice";
import { DeleteRequestDialog } from "./DeleteRequestDialog";
import { RequestCard } from "./RequestCard";
import { useSupportOutbox } from "./SupportProvider";
import type { SupportRequest } from "./supportRequest";

const FLOATING_BUTTON_CLEARANCE_PT = 96;

function openDraft(draftId: string): void {
  router.navigate(`/support/compose?draftId=${draftId}`);
}

function openRequest({ id, status }: SupportRequest): void {
  if (status === "draft") openDraft(id);
  else router.navigate(`/support/${id}`);
}

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const { requests, unreadableCount } = useStore(useSupportOutbox().store);
  // The request outlives its dialog, so that the text stays during the closing animation.
  const [deletion, setDeletion] = useState<{ request: SupportRequest; isOpen: boolean } | null>(
    null,
  );

  function renderRow({ item: request }: { item: SupportRequest }): ReactElement {
    return (
      <View className="px-5 py-1.5">
        {/* The key stops a recycled cell from showing another request's error. */}
        <RequestCard
          key={request.id}
          request={request}
          onPress={() => openRequest(request)}
          onDeletePress={() => setDeletion({ request, isOpen: true })}
          onDraftCreated={openDraft}
        />
      </View>
    );
  }

  const newMessageButton = (
    <Button
      icon={Plus}
      label={t("support.form.newMessage")}
      onPress={() => router.navigate("/support/compose")}
    />
  );

  return (
    <Screen>
      <TabHeader title={t("support.title")} />
      {unreadableCount > 0 && (
        <View className="px-5 pt-4">
          <Notice tone="warning" message={t("support.unreadable", { count: unreadableCount })} />
        </View>
      )}
      {requests.length === 0 ? (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            icon={LifeBuoy}
            title={t("support.empty.title")}
            message={t("support.empty.message")}
          >
            {newMessageButton}
          </EmptyState>
        </ScrollView>
      ) : (
        <>
          <FlashList
            data={requests}
            keyExtractor={(request) => request.id}
            renderItem={renderRow}
            // By default the list keeps its first row in position and hides a row inserted above it.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingTop: 10, paddingBottom: FLOATING_BUTTON_CLEARANCE_PT }}
          />
          <FloatingAction>{newMessageButton}</FloatingAction>
        </>
      )}
      {deletion && (
        <DeleteRequestDialog
          {...deletion}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
        />
      )}
    </Screen>
  );
}
