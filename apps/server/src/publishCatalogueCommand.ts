import { readFile } from "node:fs/promises";

import { parseCatalogueJson, publishCatalogue } from "./catalogue/catalogueRepository";
import { openDatabase } from "./database/openDatabase";
import { createLogger } from "./logger";
import { reportFatalError } from "./reportFatalError";
import { readDatabaseUrl } from "./settings";

try {
  const filePath = process.argv[2];
  if (!filePath) throw new Error("Usage: npm run catalogue:publish -- <file>");
  const catalogue = parseCatalogueJson(await readFile(filePath, "utf8"));
  const database = await openDatabase(readDatabaseUrl(process.env), createLogger("error"));
  await publishCatalogue(database, catalogue).finally(() => database.destroy());
  console.log(
    `Published catalogue ${catalogue.version} with ${catalogue.implants.length} implants.`,
  );
} catch (error) {
  reportFatalError(error);
}
