import { useState, type ReactElement } from "react";
import { View } from "react-native";

import type { Project } from "../../storage";
import { colors } from "../../theme";
import { AppearanceProvider } from "../../theme/AppearanceProvider";
import { ExportView } from "../export/ExportView";
import { PictureFailure, PictureProgress } from "../share/PictureStatus";
import type { PictureSubject } from "../share/pictureSubjects";
import { ScaleToFit } from "../share/ScaleToFit";
import { usePicture } from "../share/usePicture";

interface SnapshotPreviewProps {
  project: Project;
  subject: PictureSubject;
  isAnonymous: boolean;
  /** Receives the view once it can be captured, and null when it no longer can. */
  onViewChange: (view: View | null) => void;
  onRetry: () => void;
}

export function SnapshotPreview({
  project,
  subject,
  isAnonymous,
  onViewChange,
  onRetry,
}: SnapshotPreviewProps): ReactElement {
  const [date] = useState(() => new Date());
  const [displayedPath, setDisplayedPath] = useState<string | null>(null);
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const picture = usePicture(subject, undefined, { project, isAnonymous, date });
  const radiographPath = picture.status === "ready" ? picture.figure.radiographPath : undefined;
  const hasFailed = picture.status === "failed" || radiographPath === failedPath;

  return (
    <AppearanceProvider appearance="dark">
      <View className="min-h-96 rounded-card p-3" style={{ backgroundColor: colors.dark.page }}>
        {hasFailed && <PictureFailure onRetry={onRetry} />}
        {picture.status === "loading" && <PictureProgress />}
        {picture.status === "ready" && !hasFailed && (
          <ScaleToFit>
            <ExportView
              ref={radiographPath === displayedPath ? onViewChange : null}
              figure={picture.figure}
              caption={picture.caption}
              onRadiographDisplay={() => setDisplayedPath(picture.figure.radiographPath)}
              onRadiographError={() => setFailedPath(picture.figure.radiographPath)}
            />
          </ScaleToFit>
        )}
      </View>
    </AppearanceProvider>
  );
}
