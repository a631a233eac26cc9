import { useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { ExportView } from "../export/ExportView";
import { findPlanArea } from "../export/planArea";
import { AreaControl } from "./PictureOptions";
import { PictureFailure, PictureProgress } from "./PictureStatus";
import type { PictureSubject } from "./pictureSubjects";
import { ScaleToFit } from "./ScaleToFit";
import { ShareBody } from "./ShareBody";
import { buildShareFileName, type ShareSource } from "./shareFileName";
import { ShareFooter } from "./ShareFooter";
import type { FileSharing } from "./useFileSharing";
import { usePicture } from "./usePicture";

interface PicturePanelProps {
  source: ShareSource;
  subject: PictureSubject;
  sharing: FileSharing;
  onRetry: () => void;
  /** The controls below the preview. */
  children: ReactNode;
}

/** The preview of the PNG, which is also the view that is captured, and the button that shares it. */
export function PicturePanel({
  source,
  subject,
  sharing,
  onRetry,
  children,
}: PicturePanelProps): ReactElement {
  const { t } = useTranslation();
  const { fileSystem, viewCapture } = useServices();
  const exportViewRef = useRef<View>(null);
  const [isCloseUp, setIsCloseUp] = useState(false);
  const [displayedPath, setDisplayedPath] = useState<string | null>(null);
  const [failedPath, setFailedPath] = useState<string | null>(null);

  const planArea = useMemo(
    () => (subject.kind === "plan" ? findPlanArea(subject.plan) : null),
    [subject],
  );
  const picture = usePicture(subject, isCloseUp && planArea ? planArea : undefined, source);
  const radiographPath = picture.status === "ready" ? picture.figure.radiographPath : undefined;
  const hasFailed = picture.status === "failed" || radiographPath === failedPath;

  async function writeFile(targetPath: string): Promise<void> {
    if (exportViewRef.current === null) throw new Error("exportViewRef.current is null");
    await fileSystem.writeBytes(targetPath, await viewCapture.capturePng(exportViewRef.current));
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
          {hasFailed && <PictureFailure onRetry={onRetry} />}
          {picture.status === "loading" && <PictureProgress />}
          {picture.status === "ready" && !hasFailed && (
            <ScaleToFit>
              <ExportView
                ref={exportViewRef}
                figure={picture.figure}
                caption={picture.caption}
                onRadiographDisplay={() => setDisplayedPath(picture.figure.radiographPath)}
                onRadiographError={() => setFailedPath(picture.figure.radiographPath)}
              />
            </ScaleToFit>
          )}
        </View>
        {planArea && <AreaControl isCloseUp={isCloseUp} onChange={setIsCloseUp} />}
        {children}
      </ShareBody>
      <ShareFooter
        format="png"
        sharing={sharing}
        isDisabled={radiographPath !== displayedPath}
        onSharePress={handleSharePress}
      />
    </>
  );
}
