export interface ArchiveEntry {
  /** As the archive spells it. */
  path: string;
  /** The unpacked size that the archive declares. */
  sizeBytes: number;
  isDirectory: boolean;
}

/** Zip files. Paths are relative to the document directory. */
export interface Archiver {
  /** Archives the directory's contents. `targetPath` must not exist, and its parent must. */
  zipDirectory(directoryPath: string, targetPath: string): Promise<void>;
  /** Rejects if the file is not a whole zip archive. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractEntries(archivePath: string, entryPaths: string[], directoryPath: string): Promise<void>;
}
