import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Dialog, Portal } from "react-native-paper";

import { radii, useAppearance } from "../../theme";
import { AppearanceProvider } from "../../theme/AppearanceProvider";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Text } from "./Text";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows progress on the confirm button and blocks dismissal. */
  isPending?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Extra content below the message, such as a text field. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  errorMessage,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const appearance = useAppearance();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  return (
    <Portal>
      <AppearanceProvider appearance={appearance}>
        <Dialog
          visible={isOpen}
          dismissable={!isPending}
          onDismiss={onCancel}
          style={[styles.dialog, { marginBottom: keyboardHeight }]}
        >
          <ScrollView
            role="alertdialog"
            aria-label={title}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            <View className="gap-3 px-5 pb-5">
              <Text role="heading" variant="header">
                {title}
              </Text>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
              {children}
              {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
              <View className="mt-2 flex-row flex-wrap gap-2.5">
                <Button
                  label={cancelLabel ?? t("common.cancel")}
                  variant="secondary"
                  isDisabled={isPending}
                  onPress={onCancel}
                  className="grow"
                />
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? "danger" : "primary"}
                  isLoading={isPending}
                  onPress={onConfirm}
                  className="grow"
                />
              </View>
            </View>
          </ScrollView>
        </Dialog>
      </AppearanceProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    width: "87%",
    maxWidth: 420,
    marginHorizontal: 0,
    borderRadius: radii.card,
    flexShrink: 1,
    maxHeight: "90%",
  },
});
