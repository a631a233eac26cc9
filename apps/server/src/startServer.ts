import { constants } from "node:fs";
import { access, mkdir } from "node:fs/promises";

import type { FastifyInstance } from "fastify";

import { openDatabase } from "./database/openDatabase";
import { createFileStore } from "./files/fileStore";
import { createInstanceLock } from "./files/instanceLock";
import { createApp } from "./http/createApp";
import { createLogger } from "./logger";
import type { Mailer } from "./mailer";
import type { Settings } from "./settings";
import { startPeriodicTask } from "./startPeriodicTask";
import { sendDueSupportMail } from "./support/sendDueSupportMail";

const MAIL_POLL_INTERVAL_MS = 1000;
const FILE_CLEANUP_INTERVAL_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Lets requests in progress finish within SHUTDOWN_TIMEOUT_MS, then disconnects them. */
async function closeApp(app: FastifyInstance): Promise<void> {
  // Node keeps a keep-alive connection open if it becomes idle after close() was called.
  const idleTimer = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_INTERVAL_MS,
  );
  const shutdownTimer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

export async function startServer({
  settings,
  mailer,
}: {
  settings: Settings;
  mailer: Mailer;
}): Promise<RunningServer> {
  await mkdir(settings.storageDirectory, { recursive: true, mode: 0o700 });
  await access(settings.storageDirectory, constants.W_OK);

  const logger = createLogger(settings.logLevel);
  const database = await openDatabase(settings.databaseUrl, logger);
  const instanceLock = createInstanceLock(settings.databaseUrl, logger);
  const fileStore = createFileStore({ database, instanceLock, settings, logger });
  const app = await createApp({ database, fileStore, settings, logger });

  const tasks = [
    startPeriodicTask({
      intervalMs: MAIL_POLL_INTERVAL_MS,
      run: (stopSignal) =>
        sendDueSupportMail({ database, fileStore, mailer, settings, logger }, stopSignal),
      onError: (error) => logger.error({ err: error }, "Reading the support mail queue failed"),
    }),
    startPeriodicTask({
      intervalMs: FILE_CLEANUP_INTERVAL_MS,
      run: fileStore.removeAbandonedFiles,
      onError: (error) => logger.error({ err: error }, "Removing abandoned files failed"),
    }),
  ];

  async function close(): Promise<void> {
    await Promise.all([closeApp(app), ...tasks.map((task) => task.stop())]);
    await instanceLock.release();
    await database.destroy();
  }

  try {
    return { url: await app.listen({ host: settings.host, port: settings.port }), close };
  } catch (error) {
    await close();
    throw error;
  }
}
