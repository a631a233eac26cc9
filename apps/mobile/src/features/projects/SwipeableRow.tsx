import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon, type IconComponent } from "../../components/icons/Icon";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";

interface SwipeActionProps {
  icon: IconComponent;
  label: string;
  backgroundColor: string;
  onPress: () => void;
}

function SwipeAction({ icon, label, backgroundColor, onPress }: SwipeActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="w-[76px] items-center justify-center gap-1.5 rounded-card active:opacity-70"
      style={{ backgroundColor }}
    >
      <Icon icon={icon} size={22} color={colors.onPrimary} />
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}

interface SwipeableRowProps {
  onDuplicate: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** The actions are hidden from screen readers, which reach them through the row's options button. */
export function SwipeableRow({ onDuplicate, onDelete, children }: SwipeableRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={40}
      containerStyle={{ overflow: "visible" }}
      renderRightActions={(_progress, _translation, row) => (
        <View aria-hidden className="flex-row gap-2 pl-2">
          <SwipeAction
            icon={Copy}
            label={t("projects.actions.duplicate")}
            backgroundColor={colors.accentStrong}
            onPress={() => {
              row.close();
              onDuplicate();
            }}
          />
          <SwipeAction
            icon={Trash}
            label={t("common.delete")}
            backgroundColor={colors.dangerStrong}
            onPress={() => {
              row.close();
              onDelete();
            }}
          />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
