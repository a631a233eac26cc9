import type { ReactElement } from "react";

import { ProjectFormScreen } from "../../src/features/projects/ProjectFormScreen";

export default function NewProjectRoute(): ReactElement {
  return <ProjectFormScreen project={null} />;
}
