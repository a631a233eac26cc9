import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

import { beforeEach, expect, it, onTestFinished, vi } from "vitest";

import {
  BACKUP_KEY,
  createZip,
  downloadBackup,
  listFileSizes,
  POLL_OPTIONS,
  postSupport,
  PROJECT_ID,
  requestBackup,
  startUpload,
} from "./apiClient";
import { startSmtpServer } from "./startSmtpServer";
import { createTestEnvironment, runSql, type TestEnvironment } from "./testEnvironment";

const MAIN_PATH = join(import.meta.dirname, "../src/main.ts");
const ZIP = createZip(1000);

let environment: TestEnvironment;
let smtpUrl: string;

beforeEach(async () => {
  environment = await createTestEnvironment();
  onTestFinished(environment.remove);
  smtpUrl = (await startSmtpServer(() => 550)).url;
});

/** Runs the production entry in a child process. */
async function spawnServer() {
  const child = spawn(process.execPath, ["--import", "tsx", MAIN_PATH], {
    env: { ...process.env, ...environment.variables, SMTP_URL: smtpUrl, LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  let log = "";
  child.stdout.on("data", (chunk) => (log += chunk));
  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }
  onTestFinished(() => stop("SIGKILL"));
  const url = await vi.waitUntil(() => log.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0], POLL_OPTIONS);
  return { url, stop, readLog: () => log };
}

function listSizes() {
  return listFileSizes(environment.variables.STORAGE_DIRECTORY);
}

async function startPartialUpload(url: string, sentBytes: number) {
  const upload = startUpload(url, {
    headers: { "Content-Length": "1000" },
    body: ZIP.subarray(0, sentBytes),
  });
  await expect.poll(listSizes, POLL_OPTIONS).toContain(sentBytes);
  return {
    finish() {
      upload.request.end(ZIP.subarray(sentBytes));
      return upload.statusCode;
    },
  };
}

it("keeps the old backup after being killed mid-upload", async () => {
  const killed = await spawnServer();
  await requestBackup(killed.url, "PUT", { body: ZIP });
  await startPartialUpload(killed.url, 10);
  await killed.stop("SIGKILL");
  const restarted = await spawnServer();
  expect(await downloadBackup(restarted.url)).toEqual(ZIP);
});

it("removes a killed instance's partial file but not a running instance's", async () => {
  const [killed, running] = await Promise.all([spawnServer(), spawnServer()]);
  const upload = await startPartialUpload(running.url, 20);
  await startPartialUpload(killed.url, 10);
  await killed.stop("SIGKILL");
  await spawnServer();
  await expect.poll(listSizes, POLL_OPTIONS).toEqual([20]);
  expect(await upload.finish()).toBe(200);
});

it("recovers after losing its database connections", async () => {
  const { url } = await spawnServer();
  const fetchHealthStatus = async () => (await fetch(`${url}/health`)).status;
  await requestBackup(url, "PUT", { body: ZIP });
  await runSql(`alter database ${environment.databaseName} allow_connections false`);
  await runSql(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${environment.databaseName}'`,
  );
  await expect.poll(fetchHealthStatus, POLL_OPTIONS).toBe(503);
  await runSql(`alter database ${environment.databaseName} allow_connections true`);
  await expect.poll(fetchHealthStatus, POLL_OPTIONS).toBe(200);
  expect((await requestBackup(url, "PUT", { body: ZIP })).status).toBe(200);
});

it("finishes an upload in progress before exiting on SIGTERM", async () => {
  const server = await spawnServer();
  const upload = await startPartialUpload(server.url, 10);
  const exitCode = server.stop("SIGTERM");
  await expect
    .poll(() => fetch(`${server.url}/health`).catch(() => "refused"), POLL_OPTIONS)
    .toBe("refused");
  expect(await upload.finish()).toBe(200);
  expect(await exitCode).toBe(0);
});

it("logs no key, project id, title, message or address", async () => {
  const { url, readLog } = await spawnServer();
  await requestBackup(url, "PUT", { body: ZIP, headers: { "X-Project-Title": "Bramble" } });
  await fetch(`${url}/unknown/${BACKUP_KEY}`);
  await postSupport(url, { message: "Bramble is lame", replyTo: "vet@kerf.example" });
  await expect.poll(readLog, POLL_OPTIONS).toContain("Mailing a support request failed");
  expect(readLog()).not.toMatch(
    new RegExp(`${BACKUP_KEY}|${PROJECT_ID}|Bramble|vet@|remoteAddress`),
  );
});
