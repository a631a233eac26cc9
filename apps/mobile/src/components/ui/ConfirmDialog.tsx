import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Dialog, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, useAppearance } from "../../theme";
import { AppearanceProvider } from "../../theme/AppearanceProvider";
import { useModalRegistration } from "../layout/ModalBackground";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Text } from "./Text";

const MAX_WIDTH_PT = 420;
const MARGIN_PT = 24;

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
  /**
   * Extra content below the message. Give a text field no `value`: the portal passes props on one
   * commit late, which would make the native field revert each keystroke.
   */
  children?: ReactNode;
}

/**
 * On iOS, Paper puts `maxWidth` and `maxHeight` on an inner view, where a percentage is relative to
 * the dialog itself. The bounds are therefore in points.
 */
function useDialogBounds(): ViewStyle {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return {
    width: Math.min(width - 2 * MARGIN_PT, MAX_WIDTH_PT),
    maxHeight: height - insets.top - insets.bottom - keyboardHeight - MARGIN_PT,
    marginBottom: keyboardHeight,
  };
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
  const bounds = useDialogBounds();
  useModalRegistration(isOpen);

  return (
    <Portal>
      <AppearanceProvider appearance={appearance}>
        <Dialog
          visible={isOpen}
          dismissable={!isPending}
          onDismiss={onCancel}
          style={[styles.dialog, bounds]}
        >
          <ScrollView
            role="alertdialog"
            accessibilityLabel={title}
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
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radii.card,
    flexShrink: 1,
  },
});
