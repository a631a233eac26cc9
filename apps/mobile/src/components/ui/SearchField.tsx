import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, useWindowDimensions, View } from "react-native";

import { useAppearance, usePalette } from "../../theme";
import { Icon } from "../icons/Icon";
import { IconButton } from "./IconButton";
import { getInputTextStyle } from "./inputStyle";

interface SearchFieldProps {
  /** Also the field's accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const appearance = useAppearance();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className="flex-row items-center gap-2.5 rounded-control border pl-3.5"
      style={{
        backgroundColor: palette.surface,
        borderColor: isFocused ? palette.accent : palette.border,
      }}
    >
      <Icon icon={Search} size={20} color={palette.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.textSecondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={appearance}
        className="min-h-[46px] min-w-0 flex-1 outline-none"
        style={[getInputTextStyle("body", fontScale), { color: palette.text }]}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          label={t("common.clearSearch")}
          color="textSecondary"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
