import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { KerfMarkIcon } from "../../components/icons/KerfMarkIcon";
import { colors, computeBaselineOffset, typography, type TextVariant } from "../../theme";
import type { Caption, CaptionBadge } from "./caption";
import { FIGURE_MARGIN_PT } from "./figureLayout";

const palette = colors.dark;

interface ScaledProps {
  /** Layout points per point of the export's design. */
  scale: number;
}

interface CaptionTextProps extends ScaledProps {
  variant: TextVariant;
  color: string;
  children: string;
}

/** Unlike the app's `Text`, this ignores the system font scale: it is part of a picture. */
function CaptionText({ variant, color, scale, children }: CaptionTextProps): ReactElement {
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const style = {
    color,
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    top: computeBaselineOffset(fontSize * scale, 1),
  };
  return (
    <Text allowFontScaling={false} style={style}>
      {children}
    </Text>
  );
}

function BadgeView({ label, isWarning, scale }: CaptionBadge & ScaledProps): ReactElement {
  const style = {
    backgroundColor: isWarning ? palette.warningTint : palette.surfaceMuted,
    paddingHorizontal: 11 * scale,
    paddingVertical: 3 * scale,
  };
  return (
    <View className="rounded-full" style={style}>
      <CaptionText variant="label" color={isWarning ? palette.warning : palette.text} scale={scale}>
        {label}
      </CaptionText>
    </View>
  );
}

function Wordmark({ scale }: ScaledProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center" style={{ gap: 5 * scale, height: 28 * scale }}>
      <Icon icon={KerfMarkIcon} size={20 * scale} color={palette.accentText} />
      <CaptionText variant="title" color={palette.heading} scale={scale}>
        {t("export.caption.appName")}
      </CaptionText>
    </View>
  );
}

export function CaptionView({ caption, scale }: { caption: Caption } & ScaledProps): ReactElement {
  const style = {
    backgroundColor: palette.surface,
    paddingHorizontal: FIGURE_MARGIN_PT * scale,
    paddingVertical: 15 * scale,
    gap: 9 * scale,
  };
  return (
    <View style={style}>
      <View className="flex-row" style={{ gap: 16 * scale }}>
        <View className="flex-1">
          <CaptionText variant="figure" color={palette.heading} scale={scale}>
            {caption.heading}
          </CaptionText>
          <CaptionText variant="body" color={palette.textSecondary} scale={scale}>
            {caption.subheading}
          </CaptionText>
        </View>
        <View className="items-end">
          <Wordmark scale={scale} />
          <CaptionText variant="body" color={palette.textSecondary} scale={scale}>
            {caption.date}
          </CaptionText>
        </View>
      </View>
      <View className="flex-row flex-wrap" style={{ gap: 6 * scale }}>
        {caption.badges.map((badge) => (
          <BadgeView key={badge.label} {...badge} scale={scale} />
        ))}
      </View>
      {caption.notes.map((note) => (
        <CaptionText key={note} variant="secondary" color={palette.text} scale={scale}>
          {note}
        </CaptionText>
      ))}
    </View>
  );
}
