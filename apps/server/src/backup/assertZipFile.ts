import { once } from "node:events";
import { promisify } from "node:util";

import yauzl from "yauzl";

import { ApiError } from "../apiError";

const MAX_ENTRY_COUNT = 10_000;

const openZipFile = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open);

async function readCentralDirectory(filePath: string): Promise<void> {
  const zipFile = await openZipFile(filePath, { lazyEntries: true, autoClose: false });
  try {
    if (zipFile.entryCount > MAX_ENTRY_COUNT)
      throw new Error(`it has more than ${MAX_ENTRY_COUNT} entries`);
    const completion = once(zipFile, "end");
    zipFile.on("entry", () => zipFile.readEntry()).readEntry();
    await completion;
  } finally {
    zipFile.close();
  }
}

/** Reads every record of the central directory, and decompresses nothing. */
export async function assertZipFile(filePath: string): Promise<void> {
  try {
    await readCentralDirectory(filePath);
  } catch (error) {
    // A failed system call is the server's fault, and the client should retry.
    if (!(error instanceof Error) || "syscall" in error) throw error;
    throw new ApiError("backupNotZip", `The backup is not a valid zip file: ${error.message}`);
  }
}
