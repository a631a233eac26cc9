import type { Plan } from "@kerf/planning";
import { format } from "date-fns/format";
import ImageOff from "lucide-react-native/icons/image-off";
import Share from "lucide-react-native/icons/share";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { v4 as createUuid } from "uuid";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Notice } from "../../components/ui/Notice";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../services/ServicesContext";
import { EXPORTS_DIRECTORY, type Project } from "../../storage";
import { colors } from "../../theme";
import { buildCaption } from "./caption";
import { buildExportFileName } from "./exportFileName";
import { ExportView } from "./ExportView";
import { ScaleToFit } from "./ScaleToFit";
import { usePlanFigure } from "./usePlanFigure";

/** From the bottom safe area to the top of the footer's button. */
const BUTTON_TOP_OFFSET_PT = 62;

/** Each export has its own directory, since a recipient may still be reading an earlier one. */
function createExportPath(project: Project, phaseLabel: string, date: Date): string {
  const parts = [project.patientName ?? "", project.title, phaseLabel, format(date, "yyyy-MM-dd")];
  return `${EXPORTS_DIRECTORY}/${createUuid()}/${buildExportFileName(parts, "png")}`;
}

function RenderProgress(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" className="flex-1 items-center justify-center gap-3">
      <ActivityIndicator size="large" color={colors.dark.textSecondary} />
      <Text color="textSecondary">{t("export.preparing")}</Text>
    </View>
  );
}

function RenderFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={ImageOff}
        tone="warning"
        title={t("export.renderFailed.title")}
        message={t("export.renderFailed.message")}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

interface SharePanelProps {
  project: Project;
  plan: Plan;
  onRetry: () => void;
}

/** The preview of the exported picture, and the button that shares it. */
export function SharePanel({ project, plan, onRetry }: SharePanelProps): ReactElement {
  const { t } = useTranslation();
  const { fileSystem, shareSheet, viewCapture } = useServices();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const exportViewRef = useRef<View>(null);
  const [date] = useState(() => new Date());
  const [displayedPath, setDisplayedPath] = useState<string | null>(null);
  const [hasDisplayFailed, setHasDisplayFailed] = useState(false);
  const result = usePlanFigure(plan);

  const sharing = useAsyncAction(async () => {
    if (exportViewRef.current === null) throw new Error("exportViewRef.current is null");
    const path = createExportPath(project, t(`common.phase.${plan.image.phase}`), date);
    await fileSystem.writeBytes(path, await viewCapture.capturePng(exportViewRef.current));
    // The user may have left the screen during the capture.
    if (exportViewRef.current === null) return;
    const anchor = {
      x: windowSize.width / 2,
      y: windowSize.height - insets.bottom - BUTTON_TOP_OFFSET_PT,
    };
    await shareSheet.shareFile({ path, mimeType: "image/png", anchor });
  });

  if (result.status === "failed" || hasDisplayFailed) return <RenderFailure onRetry={onRetry} />;

  const figure = result.status === "ready" ? result.figure : null;
  return (
    <>
      <View className="flex-1 px-5 py-2">
        {figure === null ? (
          <RenderProgress />
        ) : (
          <ScaleToFit>
            <ExportView
              ref={exportViewRef}
              figure={figure}
              caption={buildCaption({
                project,
                plan,
                date,
                omittedLabels: figure.overlay.omittedLabels,
              })}
              onRadiographDisplay={() => setDisplayedPath(figure.radiographPath)}
              onRadiographError={() => setHasDisplayFailed(true)}
            />
          </ScaleToFit>
        )}
      </View>
      <ScreenFooter>
        {sharing.hasFailed && (
          <Notice
            tone="danger"
            title={t("export.shareFailed.title")}
            message={t("export.shareFailed.message")}
          />
        )}
        <Button
          label={t("export.sharePng")}
          icon={Share}
          isDisabled={figure?.radiographPath !== displayedPath}
          isLoading={sharing.isPending}
          onPress={sharing.run}
        />
      </ScreenFooter>
    </>
  );
}
