import { router } from "expo-router";
import Bone from "lucide-react-native/icons/bone";
import Pencil from "lucide-react-native/icons/pencil";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { UnavailableScreen } from "../../components/layout/UnavailableScreen";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconButton } from "../../components/ui/IconButton";
import { SectionHeading } from "../../components/ui/SectionHeading";
import { Text } from "../../components/ui/Text";
import { useProjectPlans, useStorage, type Project } from "../../storage";
import { AddImageSheet } from "../imageImport/AddImageSheet";
import { ImageGrid } from "./ImageGrid";
import { ImplantSection } from "./ImplantSection";
import { PatientCard } from "./PatientCard";
import { PlanSection } from "./PlanSection";
import { ProjectActions } from "./ProjectActions";
import { UnreadableNotice } from "./UnreadableNotice";

export function ProjectDetailScreen({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const storage = useStorage();
  const projectPlans = useProjectPlans(project.id);
  const [isAddImageSheetOpen, setIsAddImageSheetOpen] = useState(false);

  if (projectPlans.status !== "ready")
    return <UnavailableScreen subject="project" reason="unreadable" />;

  const images = projectPlans.value.plans.map((plan) => plan.image);
  const { unreadableImageIds } = projectPlans.value;

  return (
    <Screen>
      <ScreenHeader
        title={project.title}
        actions={
          <IconButton
            icon={Pencil}
            label={t("projects.detail.edit")}
            onPress={() => router.navigate(`/projects/${project.id}/edit`)}
          />
        }
      />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View className="gap-3 px-5 pb-6 pt-4">
          <PatientCard project={project} />
          <ProjectActions
            projectId={project.id}
            plans={projectPlans.value.plans}
            onAddImagePress={() => setIsAddImageSheetOpen(true)}
          />

          <SectionHeading title={t("projects.detail.images")} />
          {unreadableImageIds.length > 0 && (
            <UnreadableNotice
              subject="image"
              ids={unreadableImageIds}
              onDelete={(imageId) => storage.deleteImage(project.id, imageId)}
            />
          )}
          {images.length > 0 && <ImageGrid images={images} />}
          {images.length + unreadableImageIds.length === 0 && (
            <Card className="">
              <EmptyState
                icon={Bone}
                title={t("projects.detail.noImages.title")}
                message={t("projects.detail.noImages.message")}
              />
            </Card>
          )}

          <PlanSection project={project} plans={projectPlans.value.plans} />
          <ImplantSection plans={projectPlans.value.plans} />

          {project.notes !== null && (
            <>
              <SectionHeading title={t("projects.detail.notes")} />
              <Card>
                <Text selectable>{project.notes}</Text>
              </Card>
            </>
          )}
        </View>
      </ScrollView>
      <AddImageSheet
        projectId={project.id}
        isOpen={isAddImageSheetOpen}
        onClose={() => setIsAddImageSheetOpen(false)}
      />
    </Screen>
  );
}
