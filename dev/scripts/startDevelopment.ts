import concurrently, { type ConcurrentlyResult } from "concurrently";
import { setTimeout } from "node:timers/promises";

import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from "./paths";

const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);
const POLL_INTERVAL_MS = 500;

const metroProcesses: ConcurrentlyResult[] = [];

/** Stops every Metro server and exits as soon as one of them has ended. */
function stopDevelopment(exitCode: number): void {
  const commands = metroProcesses.flatMap((metroProcess) => metroProcess.commands);
  for (const command of commands) command.kill();
  process.exitCode = exitCode;
}

async function isMetroListening(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

async function startMetro(name: string, cwd: string, port: number, flag: string): Promise<void> {
  const metroProcess = concurrently([
    {
      name,
      cwd,
      command: `expo start --port ${port} ${flag}`,
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    },
  ]);
  metroProcesses.push(metroProcess);
  metroProcess.result.then(
    () => stopDevelopment(0),
    () => stopDevelopment(1),
  );
  while (!(await isMetroListening(port))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

// Loading a Metro config truncates NativeWind's native style cache, so the phone's Metro is last.
async function startDevelopment(): Promise<void> {
  await startMetro("preview", PREVIEW_DIRECTORY, PREVIEW_PORT, "--localhost");
  await startMetro("phone", MOBILE_DIRECTORY, METRO_PORT, "--dev-client");
  console.log(`
Kerf is running. Press Ctrl+C to stop.

  Browser preview  Open http://localhost:${PREVIEW_PORT} at phone size. The first load takes a minute.
  Phone            Install the development build with "npm run ios" or "npm run android",
                   open it, and enter http://<this computer's address>:${METRO_PORT}.
`);
}

void startDevelopment();
