import ImageOff from "lucide-react-native/icons/image-off";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MessageScreen } from "../../components/layout/MessageScreen";
import { navigateBack } from "../../components/layout/navigateBack";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { UnavailableScreen } from "../../components/layout/UnavailableScreen";
import { Button } from "../../components/ui/Button";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { useProject, useProjectPlans, type Project, type ProjectPlans } from "../../storage";
import { DocumentPanel } from "./DocumentPanel";
import { SubjectChips } from "./PictureOptions";
import { PicturePanel } from "./PicturePanel";
import { listPictureSubjects } from "./pictureSubjects";
import { SHARE_FORMATS, type ShareFormat, type ShareParameters } from "./shareParameters";
import { useFileSharing } from "./useFileSharing";

function NoImagesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={ImageOff}
      tone="warning"
      title={t("export.noImages.title")}
      message={t("export.noImages.message")}
    >
      <Button label={t("common.back")} onPress={navigateBack} />
    </MessageScreen>
  );
}

interface ProjectShareScreenProps {
  project: Project;
  projectPlans: ProjectPlans;
  parameters: ShareParameters;
}

function ProjectShareScreen({
  project,
  projectPlans,
  parameters,
}: ProjectShareScreenProps): ReactElement {
  const { t } = useTranslation();
  const sharing = useFileSharing();
  const [date] = useState(() => new Date());
  const [format, setFormat] = useState(parameters.format);
  const [isAnonymous, setIsAnonymous] = useState(false);
  const [subjectId, setSubjectId] = useState<string | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  const { plans } = projectPlans;
  const subjects = useMemo(() => listPictureSubjects(plans, parameters), [plans, parameters]);
  const subject = subjects.find(({ id }) => id === subjectId) ?? subjects[0];
  if (subject === undefined) return <NoImagesScreen />;

  function handleFormatChange(nextFormat: ShareFormat): void {
    if (sharing.isPending) return;
    sharing.reset();
    setFormat(nextFormat);
  }

  const isBundle = format === "bundle";
  const source = { project, date, isAnonymous: isAnonymous && !isBundle };
  const anonymitySwitch = (
    <SwitchRow
      label={t("export.anonymous.label")}
      description={t(isBundle ? "export.anonymous.bundleReason" : "export.anonymous.description")}
      value={source.isAnonymous}
      isDisabled={isBundle || sharing.isPending}
      onChange={setIsAnonymous}
    />
  );

  return (
    <Screen appearance="dark">
      <ScreenHeader title={t("export.title")} subtitle={t(`export.format.${format}.subtitle`)} />
      <View className="px-5 pt-1">
        <SegmentedControl
          label={t("export.formatLabel")}
          options={SHARE_FORMATS.map((value) => ({
            value,
            label: t(`export.format.${value}.name`),
          }))}
          value={format}
          onChange={handleFormatChange}
        />
      </View>
      {format === "png" ? (
        <PicturePanel
          key={attemptCount}
          source={source}
          subject={subject}
          sharing={sharing}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        >
          {subjects.length > 1 && (
            <SubjectChips subjects={subjects} selectedId={subject.id} onSelect={setSubjectId} />
          )}
          {anonymitySwitch}
        </PicturePanel>
      ) : (
        <DocumentPanel
          format={format}
          source={source}
          projectPlans={projectPlans}
          sharing={sharing}
        >
          {anonymitySwitch}
        </DocumentPanel>
      )}
    </Screen>
  );
}

interface ShareScreenProps {
  projectId: string;
  parameters: ShareParameters;
}

export function ShareScreen({ projectId, parameters }: ShareScreenProps): ReactElement {
  const project = useProject(projectId);
  const projectPlans = useProjectPlans(projectId);
  // The route parses its parameters on each render, and a new object would render the picture again.
  const [initialParameters] = useState(parameters);

  if (project.status !== "ready")
    return <UnavailableScreen subject="project" reason={project.status} />;
  if (projectPlans.status !== "ready")
    return <UnavailableScreen subject="project" reason={projectPlans.status} />;

  const { plans, unreadableImageIds } = projectPlans.value;
  const { imageId, preopId, postopId } = initialParameters;
  const unavailableId = [imageId, preopId, postopId].find(
    (id) => id !== undefined && !plans.some(({ image }) => image.id === id),
  );
  if (unavailableId !== undefined) {
    const reason = unreadableImageIds.includes(unavailableId) ? "unreadable" : "missing";
    return <UnavailableScreen subject="image" reason={reason} />;
  }
  return (
    <ProjectShareScreen
      project={project.value}
      projectPlans={projectPlans.value}
      parameters={initialParameters}
    />
  );
}
