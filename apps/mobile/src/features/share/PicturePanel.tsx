import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { findPlanArea } from "../export/planArea";
import { AreaControl } from "./PictureOptions";
import { PicturePreview } from "./PicturePreview";
import type { PictureSubject } from "./pictureSubjects";
import { ShareBody } from "./ShareBody";
import { buildShareFileName, type ShareSource } from "./shareFileName";
import { ShareFooter } from "./ShareFooter";
import type { FileSharing } from "./useFileSharing";

interface PicturePanelProps {
  source: ShareSource;
  subject: PictureSubject;
  sharing: FileSharing;
  onRetry: () => void;
  /** The controls below the preview. */
  children: ReactNode;
}

/** The preview of the PNG, its options, and the button that shares it. */
export function PicturePanel({
  source,
  subject,
  sharing,
  onRetry,
  children,
}: PicturePanelProps): ReactElement {
  const { t } = useTranslation();
  const { fileSystem, viewCapture } = useServices();
  const [exportView, setExportView] = useState<View | null>(null);
  const [isCloseUp, setIsCloseUp] = useState(false);

  const planArea = useMemo(
    () => (subject.kind === "plan" ? findPlanArea(subject.plan) : null),
    [subject],
  );

  async function writeFile(targetPath: string): Promise<void> {
    if (exportView === null) throw new Error("exportView is null");
    await fileSystem.writeBytes(targetPath, await viewCapture.capturePng(exportView));
  }

  function handleSharePress(): void {
    const contentLabel =
      subject.kind === "plan" ? t(`common.phase.${subject.plan.image.phase}`) : subject.label;
    sharing.run({
      format: "png",
      fileName: buildShareFileName(source, contentLabel, "png"),
      writeFile,
    });
  }

  return (
    <>
      <ShareBody isLocked={sharing.isPending}>
        <View className="min-h-56 grow">
          <PicturePreview
            source={source}
            subject={subject}
            extent={isCloseUp && planArea ? planArea : undefined}
            onViewChange={setExportView}
            onRetry={onRetry}
          />
        </View>
        {planArea && <AreaControl isCloseUp={isCloseUp} onChange={setIsCloseUp} />}
        {children}
      </ShareBody>
      <ShareFooter
        format="png"
        sharing={sharing}
        isDisabled={exportView === null}
        onSharePress={handleSharePress}
      />
    </>
  );
}
