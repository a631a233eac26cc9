import type { Database } from "./database";
import { RECORDS_DIRECTORY_NAME } from "./paths";
import type { RecordStore } from "./recordStore";

const PLAN_COPY_NAME_PATTERN = /^image-(.+)\.json(?:\.tmp)?$/;

/** The JSON copy of one record. */
export interface RecordCopy<Value> {
  /** At every moment the previous or the new text is on disk in full. */
  write(value: Value): Promise<void>;
  /** Copies the stored record. An unreadable record leaves the last good copy in place. */
  update(): Promise<void>;
  restoreIfKeyMissing(): Promise<void>;
  remove(): Promise<void>;
}

/** `projectDirectory` is the project's directory, whether in position, in staging or in the trash. */
export function getRecordCopy<Value>(
  { fileSystem, keyValueStore }: Database,
  projectDirectory: string,
  store: RecordStore<Value>,
  id: string,
): RecordCopy<Value> {
  const key = store.getKey(id);
  const path = `${projectDirectory}/${RECORDS_DIRECTORY_NAME}/${key.replace(":", "-")}.json`;
  const temporaryPath = `${path}.tmp`;

  // A move deletes its target and then renames. Stopped in between, it leaves the temporary file.
  async function finishInterruptedMove(): Promise<void> {
    if (!(await fileSystem.exists(path)) && (await fileSystem.exists(temporaryPath))) {
      await fileSystem.moveFile(temporaryPath, path);
    }
  }

  async function writeText(text: string): Promise<void> {
    await finishInterruptedMove();
    await fileSystem.writeText(temporaryPath, text);
    await fileSystem.moveFile(temporaryPath, path);
  }

  return {
    write: async (value) => writeText(store.serialise(value)),
    async update() {
      const text = keyValueStore.getString(key);
      if (text !== undefined && store.read(id).status === "ready") await writeText(text);
    },
    async restoreIfKeyMissing() {
      if (keyValueStore.getString(key) !== undefined) return;
      await finishInterruptedMove();
      if (await fileSystem.exists(path)) store.restore(id, await fileSystem.readText(path));
    },
    async remove() {
      await fileSystem.deleteFile(temporaryPath);
      await fileSystem.deleteFile(path);
    },
  };
}

/**
 * Returns the ids of the images that have a copy. A plan's copy is written before its key and
 * removed after it, so this includes the keys that an interrupted write left unlisted.
 */
export async function listCopiedImageIds(
  { fileSystem }: Database,
  projectDirectory: string,
): Promise<string[]> {
  const names = await fileSystem.listDirectory(`${projectDirectory}/${RECORDS_DIRECTORY_NAME}`);
  return [...new Set(names.flatMap((name) => PLAN_COPY_NAME_PATTERN.exec(name)?.[1] ?? []))];
}
