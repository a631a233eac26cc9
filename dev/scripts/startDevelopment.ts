import concurrently, { type ConcurrentlyCommandInput, type ConcurrentlyResult } from "concurrently";
import { setTimeout } from "node:timers/promises";

import { MAIL_DIRECTORY, MOBILE_DIRECTORY, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from "./paths";

const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);
const SERVER_PORT = Number(process.env.PORT ?? 8083);
const PREVIEW_API_PORT = Number(process.env.PREVIEW_API_PORT ?? 8084);
const POLL_INTERVAL_MS = 500;

const hasDatabase = Boolean(process.env.DATABASE_URL);
const previewApiUrl = `http://127.0.0.1:${PREVIEW_API_PORT}`;
const childProcesses: ConcurrentlyResult[] = [];

/** Stops every process and exits as soon as one of them has ended. */
function stopDevelopment(exitCode: number): void {
  const commands = childProcesses.flatMap((childProcess) => childProcess.commands);
  for (const command of commands) command.kill();
  process.exitCode = exitCode;
}

async function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Resolves once `statusUrl` responds. */
async function startProcess(command: ConcurrentlyCommandInput, statusUrl: string): Promise<void> {
  const childProcess = concurrently([command]);
  childProcesses.push(childProcess);
  childProcess.result.then(
    () => stopDevelopment(0),
    () => stopDevelopment(1),
  );
  while (!(await isResponding(statusUrl))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function startMetro(name: string, cwd: string, port: number, flag: string): Promise<void> {
  const env = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    EXPO_PUBLIC_PREVIEW_API_URL: hasDatabase ? previewApiUrl : "",
  };
  const command = `expo start --port ${port} ${flag}`;
  await startProcess({ name, cwd, command, env }, `http://localhost:${port}/status`);
}

async function startApiServer(): Promise<void> {
  const command = "tsx dev/server/startDevelopmentServer.ts";
  const env = { PORT: SERVER_PORT, PREVIEW_API_PORT };
  await startProcess(
    { name: "server", cwd: ROOT_DIRECTORY, command, env },
    `${previewApiUrl}/health`,
  );
}

// Loading a Metro config truncates NativeWind's native style cache, so the phone's Metro is last.
async function startDevelopment(): Promise<void> {
  if (hasDatabase) await startApiServer();
  await startMetro("preview", PREVIEW_DIRECTORY, PREVIEW_PORT, "--localhost");
  await startMetro("phone", MOBILE_DIRECTORY, METRO_PORT, "--dev-client");
  const serverStatus = hasDatabase
    ? `On port ${SERVER_PORT}; the preview uses it. Mail is written to ${MAIL_DIRECTORY}.`
    : "Not started, since DATABASE_URL is not set. The preview uses a fake uploader.";
  console.log(`
Kerf is running. Press Ctrl+C to stop.

  Browser preview  Open http://localhost:${PREVIEW_PORT} at phone size. The first load takes a minute.
  Phone            Install the development build with "npm run ios" or "npm run android",
                   open it, and enter http://<this computer's address>:${METRO_PORT}.
  Server           ${serverStatus}
`);
}

void startDevelopment();
