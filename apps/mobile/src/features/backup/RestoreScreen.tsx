import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Screen } from "../../components/layout/Screen";
import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { KEY_CHARACTER_COUNT, parseRecoveryCode } from "./backupKey";
import { RemoteBackups } from "./RemoteBackups";

/** The typed code stays in this screen's state: it is neither stored nor put in a route. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const [codeText, setCodeText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const code = parseRecoveryCode(codeText);

  function getErrorMessage(): string | undefined {
    if (!isSubmitted || code.status === "valid") return undefined;
    if (code.status === "invalidCharacter") return t("backup.entry.invalidCharacter");
    return t("backup.entry.wrongLength", {
      expectedCount: KEY_CHARACTER_COUNT,
      characterCount: code.characterCount,
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t("backup.entry.title")} />
      {isSubmitted && code.status === "valid" ? (
        <RemoteBackups backupKey={code.backupKey} onEditCode={() => setIsSubmitted(false)} />
      ) : (
        <>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-5">
            <TextField
              label={t("backup.code.label")}
              value={codeText}
              onChangeText={(text) => {
                setCodeText(text);
                setIsSubmitted(false);
              }}
              errorMessage={getErrorMessage()}
              multiline
              submitBehavior="blurAndSubmit"
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              returnKeyType="go"
              onSubmitEditing={() => setIsSubmitted(true)}
            />
            <Text color="textSecondary">{t("backup.entry.introduction")}</Text>
          </ScrollView>
          <ScreenFooter>
            <Button label={t("backup.entry.submit")} onPress={() => setIsSubmitted(true)} />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
