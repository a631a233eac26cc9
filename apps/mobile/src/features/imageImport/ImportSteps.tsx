import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { UnavailableScreen } from "../../components/layout/UnavailableScreen";
import { Text } from "../../components/ui/Text";
import { useProject } from "../../storage";
import { colors } from "../../theme";
import { ImportEditor } from "./ImportEditor";
import { ImportFailure } from "./ImportFailure";
import type { ImportRequest } from "./importRequest";
import { useSourceImage } from "./useSourceImage";

/** Opens one picked image, then shows its editor or the reason that it failed. */
export function ImportSteps({ request }: { request: ImportRequest }): ReactElement {
  const { t } = useTranslation();
  const project = useProject(request.projectId);
  const sourceState = useSourceImage(request.pickedImage);

  if (project.status !== "ready") {
    return <UnavailableScreen subject="project" reason={project.status} />;
  }
  if (sourceState.status === "failed") {
    return <ImportFailure request={request} reason={sourceState.reason} />;
  }
  return (
    <Screen appearance="dark">
      {sourceState.status === "ready" ? (
        <ImportEditor project={project.value} request={request} original={sourceState.source} />
      ) : (
        <>
          <ScreenHeader title={t("imageImport.sheet.title")} />
          <View className="flex-1 items-center justify-center gap-3">
            <ActivityIndicator size="large" color={colors.dark.accentText} />
            <Text color="textSecondary">{t("imageImport.opening")}</Text>
          </View>
        </>
      )}
    </Screen>
  );
}
