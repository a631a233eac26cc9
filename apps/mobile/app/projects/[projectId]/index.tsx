import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { UnavailableScreen } from "../../../src/components/layout/UnavailableScreen";
import { ProjectDetailScreen } from "../../../src/features/projects/ProjectDetailScreen";
import { useProject } from "../../../src/storage";

export default function ProjectRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  if (project.status !== "ready")
    return <UnavailableScreen subject="project" reason={project.status} />;
  return <ProjectDetailScreen project={project.value} />;
}
