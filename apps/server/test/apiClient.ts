import { readdir, stat } from "node:fs/promises";
import { request, type ClientRequest } from "node:http";
import { join } from "node:path";

import { zipSync } from "fflate";

export const BACKUP_KEY = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const PROJECT_ID = "7b0f6f0e-3c1a-4d52-9a55-2f6f1c9e8a01";
export const PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);
export const POLL_OPTIONS = { timeout: 20_000 };

/** The size of a zip whose one stored entry is empty and has a one-character name. */
const ZIP_OVERHEAD_BYTES = 100;

export function createZip(sizeBytes = 1000): Buffer {
  return Buffer.from(zipSync({ a: new Uint8Array(sizeBytes - ZIP_OVERHEAD_BYTES) }, { level: 0 }));
}

interface BackupOptions {
  key?: string;
  projectId?: string;
  headers?: Record<string, string>;
  body?: Buffer;
}

function createHeaders({ key = BACKUP_KEY, headers }: BackupOptions): Record<string, string> {
  return { Authorization: `Bearer ${key}`, "Content-Type": "application/zip", ...headers };
}

export function requestBackup(
  url: string,
  method: string,
  options: BackupOptions = {},
): Promise<Response> {
  return fetch(`${url}/backup/${options.projectId ?? PROJECT_ID}`, {
    method,
    headers: createHeaders(options),
    body: options.body,
  });
}

export async function downloadBackup(url: string): Promise<Buffer> {
  return Buffer.from(await (await requestBackup(url, "GET")).arrayBuffer());
}

export async function fetchBackupList(url: string, key = BACKUP_KEY): Promise<unknown> {
  return (await fetch(`${url}/backup`, { headers: createHeaders({ key }) })).json();
}

/** Sends the headers and `body`, and leaves the request open. It is chunked unless it has a Content-Length. */
export function startUpload(
  url: string,
  options: BackupOptions,
): { request: ClientRequest; statusCode: Promise<number | undefined> } {
  const upload = request(`${url}/backup/${options.projectId ?? PROJECT_ID}`, {
    method: "PUT",
    headers: createHeaders(options),
  });
  const statusCode = new Promise<number | undefined>((resolve) => {
    upload.on("response", (response) => resolve(response.resume().statusCode));
    upload.on("error", () => resolve(undefined));
  });
  upload.flushHeaders();
  if (options.body) upload.write(options.body);
  return { request: upload, statusCode };
}

export function postSupport(
  url: string,
  fields: Record<string, string | Buffer>,
  idempotencyKey?: string,
): Promise<Response> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    body.append(name, typeof value === "string" ? value : new Blob([value]));
  }
  return fetch(`${url}/support`, {
    method: "POST",
    body,
    headers: idempotencyKey ? { "Idempotency-Key": idempotencyKey } : {},
  });
}

/** Returns the status and the error code, such as "404 notFound". */
export async function readRefusal(response: Response): Promise<string> {
  const { code } = (await response.json()) as { code: string };
  return `${response.status} ${code}`;
}

export async function listFileSizes(directory: string): Promise<number[]> {
  const fileNames = await readdir(directory);
  const files = await Promise.all(fileNames.map((name) => stat(join(directory, name))));
  return files.map((file) => file.size).sort((first, second) => first - second);
}
