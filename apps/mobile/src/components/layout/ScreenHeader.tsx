import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAppearance } from "../../theme";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { HeaderBar } from "./HeaderBar";
import { navigateBack } from "./navigateBack";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Keep 1 for a subtitle that changes, because a second line moves the content below. */
  maxSubtitleLineCount?: number;
  onBack?: () => void;
  /** Trailing `IconButton`s. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  maxSubtitleLineCount = 1,
  onBack = navigateBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isDark = useAppearance() === "dark";
  const alignmentClassName = isDark ? "text-left" : "text-center";

  return (
    <HeaderBar>
      <IconButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />
      <View className="flex-1 px-1">
        <Text
          role="heading"
          variant={isDark ? "title" : "header"}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className={alignmentClassName}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="secondary"
            numberOfLines={maxSubtitleLineCount}
            maxFontSizeMultiplier={1.4}
            className={alignmentClassName}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row items-center justify-end">{actions}</View>
    </HeaderBar>
  );
}
