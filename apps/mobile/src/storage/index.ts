export * from "./hooks";
export { openStorage } from "./openStorage";
export { createTemporaryPath, EXPORTS_DIRECTORY, getProjectFilePath } from "./paths";
export type { PendingCapture, PreferenceName, Preferences } from "./preferences";
export * from "./projectSchema";
export { StorageProvider, useStorage } from "./StorageProvider";
export type * from "./storageTypes";
