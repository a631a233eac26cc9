import { useMemo } from "react";

import { useProject, useProjectPlans, type Project } from "../../storage";
import { listPictureSubjects, type PictureSubject } from "../share/pictureSubjects";
import { parseShareParameters } from "../share/shareParameters";

export interface SnapshotSource {
  project: Project;
  subjects: PictureSubject[];
  /** Undefined if no snapshot is attached, also when its image has been deleted. */
  selectedSubject: PictureSubject | undefined;
}

/** Returns the plans that can be attached, or null without a readable project. */
export function useSnapshotSource(
  projectId: string | null,
  snapshotImageId: string | null,
): SnapshotSource | null {
  const project = useProject(projectId ?? "");
  const projectPlans = useProjectPlans(projectId ?? "");
  const subjects = useMemo(
    () =>
      projectPlans.status === "ready"
        ? listPictureSubjects(projectPlans.value.plans, parseShareParameters({}))
        : [],
    [projectPlans],
  );

  if (project.status !== "ready") return null;
  const selectedSubject = subjects.find(({ id }) => id === snapshotImageId);
  return { project: project.value, subjects, selectedSubject };
}
