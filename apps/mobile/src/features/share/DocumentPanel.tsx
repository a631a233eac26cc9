import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "../../components/ui/Notice";
import { useServices } from "../../services/ServicesContext";
import type { ProjectPlans } from "../../storage";
import { writeBundle } from "../bundle/writeBundle";
import { writePlanPicture } from "../export/writePlanPicture";
import { writeReport } from "../report/writeReport";
import { listDocumentContents, type DocumentFormat } from "./documentContents";
import { DocumentSummary } from "./DocumentSummary";
import { ShareBody } from "./ShareBody";
import { buildShareFileName, type ShareSource } from "./shareFileName";
import { ShareFooter } from "./ShareFooter";
import type { FileSharing } from "./useFileSharing";

interface DocumentPanelProps {
  format: DocumentFormat;
  source: ShareSource;
  projectPlans: ProjectPlans;
  sharing: FileSharing;
  /** The controls below the summary. */
  children: ReactNode;
}

/** The summary of a PDF or a bundle, and the button that shares it. */
export function DocumentPanel({
  format,
  source,
  projectPlans,
  sharing,
  children,
}: DocumentPanelProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { project, isAnonymous } = source;
  const { plans, unreadableImageIds } = projectPlans;
  const fileName = buildShareFileName(source, t(`export.format.${format}.fileLabel`), format);

  async function writeFile(
    targetPath: string,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const request = { project, plans, services, targetPath, onProgress };
    if (format === "pdf") {
      await writeReport({ ...request, isAnonymous });
    } else {
      await writeBundle({
        ...request,
        writePicture: (plan, path) => writePlanPicture(plan, project, services.fileSystem, path),
      });
    }
  }

  return (
    <>
      <ShareBody isLocked={sharing.isPending}>
        <View className="grow gap-3">
          {unreadableImageIds.length > 0 && (
            <Notice
              tone="warning"
              message={t("export.unreadable", { count: unreadableImageIds.length })}
            />
          )}
          <DocumentSummary
            format={format}
            fileName={fileName}
            plans={plans}
            contentKeys={listDocumentContents(format, source, plans)}
          />
        </View>
        {children}
      </ShareBody>
      <ShareFooter
        format={format}
        sharing={sharing}
        onSharePress={() => sharing.run({ format, fileName, writeFile })}
      />
    </>
  );
}
