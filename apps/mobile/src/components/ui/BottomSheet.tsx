import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Animated,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
} from "react-native";
import { Directions, Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palettes, radii, type Appearance } from "../../theme";
import { AppearanceProvider } from "../../theme/AppearanceProvider";
import { useHardwareBackPress } from "../hooks/useHardwareBackPress";
import { useSheetTransition } from "../hooks/useSheetTransition";
import { useModalRegistration } from "../layout/ModalBackground";
import { MAX_CONTENT_WIDTH_PT } from "../layout/useContentMargin";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Light by default, also above a dark screen. */
  appearance?: Appearance;
  /** Fixes the height, which a list needs. By default the sheet fits its content. */
  height?: DimensionValue;
  /**
   * Rendered in a portal without side padding. It sees the contexts above `PaperProvider`
   * (services, storage, i18n) but none that a screen provides.
   */
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  onClose,
  title,
  appearance = "light",
  height,
  children,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const { isMounted, progress } = useSheetTransition(isOpen);
  useHardwareBackPress(isOpen, onClose);
  useModalRegistration(isOpen);

  if (!isMounted) return null;

  const palette = palettes[appearance];
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [windowHeight, 0] });
  const closeGesture = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <Portal>
      <AppearanceProvider appearance={appearance}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? "auto" : "none" }]}
        >
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: palette.backdrop, opacity: progress },
            ]}
          />
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.container}
          >
            <Pressable
              aria-hidden
              onPress={() => onClose()}
              style={{ flexGrow: 1, minHeight: insets.top + 12 }}
            />
            <Animated.View
              role="dialog"
              aria-label={title}
              style={[
                styles.sheet,
                {
                  height,
                  backgroundColor: palette.page,
                  paddingBottom: insets.bottom,
                  transform: [{ translateY }],
                },
              ]}
            >
              <GestureDetector gesture={closeGesture}>
                <View collapsable={false} className="pb-1 pt-2">
                  <View
                    className="h-1 w-10 self-center rounded-full"
                    style={{ backgroundColor: palette.borderStrong }}
                  />
                  <View className="flex-row items-center pl-5 pr-2.5">
                    <Text role="heading" variant="header" numberOfLines={2} className="flex-1">
                      {title}
                    </Text>
                    <IconButton
                      icon={X}
                      label={t("common.close")}
                      color="textSecondary"
                      onPress={onClose}
                    />
                  </View>
                </View>
              </GestureDetector>
              {children}
            </Animated.View>
          </KeyboardAvoidingView>
        </View>
      </AppearanceProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sheet: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH_PT,
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
