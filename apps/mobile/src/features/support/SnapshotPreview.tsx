import { useState, type ReactElement } from "react";
import { View } from "react-native";

import type { Project } from "../../storage";
import { colors } from "../../theme";
import { AppearanceProvider } from "../../theme/AppearanceProvider";
import { PicturePreview } from "../share/PicturePreview";
import type { PictureSubject } from "../share/pictureSubjects";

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

  return (
    <AppearanceProvider appearance="dark">
      <View className="min-h-96 rounded-card p-3" style={{ backgroundColor: colors.dark.page }}>
        <PicturePreview
          source={{ project, isAnonymous, date }}
          subject={subject}
          onViewChange={onViewChange}
          onRetry={onRetry}
        />
      </View>
    </AppearanceProvider>
  );
}
