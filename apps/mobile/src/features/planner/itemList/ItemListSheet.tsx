import { measureAnnotation, type Point } from "@kerf/planning";
import { FlashList } from "@shopify/flash-list";
import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useStore } from "zustand";

import { BottomSheet } from "../../../components/ui/BottomSheet";
import { Button } from "../../../components/ui/Button";
import { EmptyState } from "../../../components/ui/EmptyState";
import type { EditorStore } from "../../editor/editorStore";
import { ItemRow } from "./ItemRow";

interface ItemListProps {
  store: EditorStore;
  onClose: () => void;
}

function ItemList({ store, onClose }: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const plan = useStore(store, (state) => state.history.present);
  const selectedId = useStore(store, (state) => state.selection?.annotationId);

  function setHidden(annotationId: string, isHidden: boolean): void {
    store.dispatch({ type: "setHidden", annotationId, isHidden });
  }

  function selectItem(annotationId: string): void {
    setHidden(annotationId, false);
    store.dispatch({ type: "selectAnnotation", annotationId });
    onClose();
  }

  function nudgeItem(annotationId: string, offset: Point): void {
    store.dispatch({ type: "selectAnnotation", annotationId });
    // An item that a guide owns selects that guide instead.
    if (store.getState().selection?.annotationId !== annotationId) return;
    store.dispatch({ type: "nudgeSelection", offset });
  }

  if (plan.annotations.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon={Layers}
          title={t("image.items.emptyTitle")}
          message={t("image.items.emptyMessage")}
        >
          <Button label={t("image.items.emptyAction")} onPress={onClose} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={plan.annotations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ItemRow
          annotation={item}
          limbSide={plan.image.limbSide}
          measurements={measureAnnotation(plan, item)}
          isSelected={item.id === selectedId}
          onPress={() => selectItem(item.id)}
          onNudge={(offset) => nudgeItem(item.id, offset)}
          onVisibilityPress={() => setHidden(item.id, !item.isHidden)}
        />
      )}
    />
  );
}

/** Lists every annotation with its values. A closed sheet does not subscribe to the plan. */
export function ItemListSheet({
  store,
  isOpen,
  onClose,
}: ItemListProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("image.items.title")}
      appearance="dark"
      height="60%"
    >
      <ItemList store={store} onClose={onClose} />
    </BottomSheet>
  );
}
