import type { ArchiveEntry } from "../../services/archiver";
import { enqueueArchiveTask } from "./archiveQueue";
import { BundleError } from "./bundleError";
import { MANIFEST_PATH, PICTURES_DIRECTORY } from "./bundleFormat";
import { checkUnpackedSize } from "./bundleLimits";
import type { BundleServices } from "./writeBundle";

const UNSAFE_PATH_PATTERN = /^\/|^[A-Za-z]:|(^|\/)\.\.(\/|$)/;
/** What macOS and Windows add when they zip a directory. */
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

/** Some Windows tools write backslashes. */
function normalisePath({ path }: Pick<ArchiveEntry, "path">): string {
  return path.replaceAll("\\", "/");
}

/** Returns "" or the enclosing directory with its trailing slash. */
function findRootPrefix(entries: readonly ArchiveEntry[]): string {
  const [manifestPath] = entries
    .map(normalisePath)
    .filter((path) => path === MANIFEST_PATH || path.endsWith(`/${MANIFEST_PATH}`))
    .sort((first, second) => first.length - second.length);
  if (manifestPath === undefined)
    throw new BundleError("foreign", `The archive has no ${MANIFEST_PATH}`);
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

/** Checks the archive's listing, then unpacks it into `directory`. Returns the bundle's root. */
export async function extractBundle(
  { archiver, fileSystem }: BundleServices,
  archivePath: string,
  directory: string,
): Promise<string> {
  const allEntries = await enqueueArchiveTask(() => archiver.listEntries(archivePath)).catch(
    (cause: unknown) => {
      throw new BundleError("notZip", `${archivePath} is not a whole zip archive`, { cause });
    },
  );
  const unsafePath = allEntries.map(normalisePath).find((path) => UNSAFE_PATH_PATTERN.test(path));
  if (unsafePath !== undefined)
    throw new BundleError("unsafePath", `Entry ${unsafePath} leaves the archive's directory`);

  const fileEntries = allEntries.filter(
    (entry) => !entry.isDirectory && !SYSTEM_FILE_PATTERN.test(normalisePath(entry)),
  );
  const rootPrefix = findRootPrefix(fileEntries);
  const bundleEntries = fileEntries.filter((entry) => normalisePath(entry).startsWith(rootPrefix));
  checkUnpackedSize(bundleEntries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));

  const entryPaths = bundleEntries
    .filter((entry) => !normalisePath(entry).startsWith(`${rootPrefix}${PICTURES_DIRECTORY}/`))
    .map(({ path }) => path);
  await enqueueArchiveTask(() => archiver.extractEntries(archivePath, entryPaths, directory));
  // Android reads a backslash as a separator, but iOS keeps it in the file's name.
  for (const path of entryPaths.filter((entryPath) => entryPath.includes("\\"))) {
    if (!(await fileSystem.exists(`${directory}/${path}`))) continue;
    await fileSystem.moveFile(`${directory}/${path}`, `${directory}/${normalisePath({ path })}`);
  }
  return `${directory}/${rootPrefix}`.slice(0, -1);
}
