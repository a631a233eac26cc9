import type { Bounds } from "@kerf/planning";
import { useState, type ReactElement } from "react";
import type { View } from "react-native";

import { ExportView } from "../export/ExportView";
import { PictureFailure, PictureProgress } from "./PictureStatus";
import type { PictureSubject } from "./pictureSubjects";
import { ScaleToFit } from "./ScaleToFit";
import type { ShareSource } from "./shareFileName";
import { usePicture } from "./usePicture";

interface PicturePreviewProps {
  source: ShareSource;
  subject: PictureSubject;
  /** The part of `subject` to show. By default, all of it. */
  extent?: Bounds;
  /** Receives the view once it can be captured, and null when it no longer can. */
  onViewChange: (view: View | null) => void;
  onRetry: () => void;
}

/** The preview of a PNG, which is also the view that is captured. */
export function PicturePreview({
  source,
  subject,
  extent,
  onViewChange,
  onRetry,
}: PicturePreviewProps): ReactElement {
  const [displayedPath, setDisplayedPath] = useState<string | null>(null);
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const picture = usePicture(subject, extent, source);
  if (picture.status === "loading") return <PictureProgress />;
  if (picture.status !== "ready" || picture.figure.radiographPath === failedPath) {
    return <PictureFailure onRetry={onRetry} />;
  }

  const { radiographPath } = picture.figure;
  return (
    <ScaleToFit>
      <ExportView
        ref={radiographPath === displayedPath ? onViewChange : null}
        figure={picture.figure}
        caption={picture.caption}
        onRadiographDisplay={() => setDisplayedPath(radiographPath)}
        onRadiographError={() => setFailedPath(radiographPath)}
      />
    </ScaleToFit>
  );
}
