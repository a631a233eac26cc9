import ImageOff from "lucide-react-native/icons/image-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MessageScreen } from "../../components/layout/MessageScreen";
import { navigateBack } from "../../components/layout/navigateBack";
import { Button } from "../../components/ui/Button";
import { AddImageSheet } from "./AddImageSheet";
import type { ImportRequest } from "./importRequest";

interface ImportFailureProps {
  request: ImportRequest;
  reason: "unreadable" | "unsaved";
}

export function ImportFailure({ request, reason }: ImportFailureProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MessageScreen
        icon={ImageOff}
        tone="warning"
        title={t(`imageImport.${reason}.title`)}
        message={t(`imageImport.${reason}.message`)}
      >
        <Button
          label={t(reason === "unreadable" ? "imageImport.chooseAnother" : "common.retry")}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button label={t("common.back")} variant="text" onPress={navigateBack} />
      </MessageScreen>
      <AddImageSheet
        projectId={request.projectId}
        initialPhase={request.phase}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
