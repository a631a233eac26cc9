import { fromByteArray } from "base64-js";

import type { FileSystem } from "../../services/fileSystem";
import type { PlanFigure } from "./renderFigure";

/** Returns a figure's JPEG as a data URI, and deletes its temporary file. */
export async function consumeAsDataUri(
  { radiographPath }: PlanFigure,
  fileSystem: FileSystem,
): Promise<string> {
  try {
    return `data:image/jpeg;base64,${fromByteArray(await fileSystem.readBytes(radiographPath))}`;
  } finally {
    await fileSystem.deleteFile(radiographPath);
  }
}
