export * from "./hooks";
export { createKeyedQueue } from "./keyedQueue";
export { openStorage } from "./openStorage";
export {
  createTemporaryPath,
  EXPORTS_DIRECTORY,
  getImageFileUris,
  getProjectFilePath,
} from "./paths";
export type { PendingCapture, PreferenceName, Preferences } from "./preferences";
export * from "./projectSchema";
export { parseJson } from "./recordStore";
export { StorageProvider, useStorage } from "./StorageProvider";
export type * from "./storageTypes";
