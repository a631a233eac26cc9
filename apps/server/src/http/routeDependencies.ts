import type { Database } from "../database/schema";
import type { FileStore } from "../files/fileStore";

export interface RouteDependencies {
  database: Database;
  fileStore: FileStore;
}
