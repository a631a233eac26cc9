import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { UnavailableScreen } from "../../../src/components/layout/UnavailableScreen";
import { ProjectFormScreen } from "../../../src/features/projects/ProjectFormScreen";
import { useProject } from "../../../src/storage";

export default function EditProjectRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  if (project.status !== "ready")
    return <UnavailableScreen subject="project" reason={project.status} />;
  return <ProjectFormScreen project={project.value} />;
}
