/**
 * Files under the document directory. Every path is relative to it and separated by "/".
 * A write, copy, move or import creates the missing parents of its target and replaces an existing
 * file, not atomically.
 */
export interface FileSystem {
  /** Whether `path` is a file or a directory. */
  exists(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** Returns a URI that native libraries and expo-image can load. Never store it. */
  getUri(path: string): string;
  /** Returns the names of the direct children; none if the directory is missing. */
  listDirectory(path: string): Promise<string[]>;

  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeText(path: string, text: string): Promise<void>;

  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Moves in a temporary file that a picker, the manipulator or view-shot produced. */
  importFile(sourceUri: string, targetPath: string): Promise<void>;
  /** An atomic rename. `targetPath` must not exist. */
  moveDirectory(sourcePath: string, targetPath: string): Promise<void>;

  /** Does nothing if the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Recursive. Does nothing if the directory is missing. */
  deleteDirectory(path: string): Promise<void>;
}
