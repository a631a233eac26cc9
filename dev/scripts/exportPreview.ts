import path from "node:path";

import { PREVIEW_DIRECTORY, PREVIEW_EXPORT_DIRECTORY } from "./paths";
import { runExpo } from "./runExpo";

const outputDirectory = path.resolve(process.argv[2] ?? PREVIEW_EXPORT_DIRECTORY);

runExpo(PREVIEW_DIRECTORY, ["export", "--platform", "web", "--output-dir", outputDirectory]);
