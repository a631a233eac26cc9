import type { Plan } from "@kerf/planning";

import type { FileSystem } from "../../services/fileSystem";
import type { Project } from "../../storage";
import { buildCaption } from "./caption";
import { buildPictureSvg } from "./pictureSvg";
import { renderPlanFigure } from "./renderPlanFigure";
import { consumeAsDataUri } from "./radiographDataUri";

/** Writes a self-contained SVG file of `plan`. Unlike a PNG, it needs no mounted view. */
export async function writePlanPicture(
  plan: Plan,
  project: Project,
  fileSystem: FileSystem,
  targetPath: string,
): Promise<void> {
  const figure = await renderPlanFigure(plan, fileSystem, { format: "jpeg" });
  const radiographUri = await consumeAsDataUri(figure, fileSystem);

  const { omittedLabels } = figure.overlay;
  const caption = buildCaption({
    project,
    plan,
    omittedLabels,
    isAnonymous: false,
    date: new Date(),
  });
  await fileSystem.writeText(targetPath, buildPictureSvg(figure, radiographUri, caption));
}
