import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ParseKeys } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { colors } from "../../theme";
import { Icon, type IconComponent } from "../icons/Icon";
import { Text } from "../ui/Text";
import { useContentMargin } from "./useContentMargin";

export interface TabDefinition {
  routeName: string;
  labelKey: ParseKeys;
  icon: IconComponent;
}

interface TabBarProps extends BottomTabBarProps {
  tabs: readonly TabDefinition[];
}

/** Clears the bottom inset, so the screen of a tab must not add it again. */
export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const contentMargin = useContentMargin();
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-header"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left + contentMargin,
        paddingRight: insets.right + contentMargin,
      }}
    >
      {tabs.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const colorRole = isSelected ? "heading" : "textSecondary";
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="min-h-14 flex-1 items-center gap-0.5 py-1.5 active:opacity-60"
          >
            <View
              className="h-[30px] w-14 items-center justify-center rounded-full"
              style={{ backgroundColor: isSelected ? colors.accentTint : colors.header }}
            >
              <Icon icon={icon} size={22} color={colors[colorRole]} />
            </View>
            <Text variant="tab" color={colorRole} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
