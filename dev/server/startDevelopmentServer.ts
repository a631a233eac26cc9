import path from "node:path";

import { reportFatalError } from "../../apps/server/src/reportFatalError";
import { readSettings } from "../../apps/server/src/settings";
import { startServer } from "../../apps/server/src/startServer";
import { MAIL_DIRECTORY, SERVER_DATA_DIRECTORY } from "../scripts/paths";
import { startCorsProxy } from "./corsProxy";
import { createDiskMailer } from "./diskMailer";

async function runDevelopmentServer(): Promise<void> {
  const settings = readSettings({
    STORAGE_DIRECTORY: path.join(SERVER_DATA_DIRECTORY, "storage"),
    SUPPORT_EMAIL: "support@kerf.example",
    ...process.env,
  });
  const server = await startServer({ settings, mailer: createDiskMailer(MAIL_DIRECTORY) });
  try {
    const proxy = await startCorsProxy(server.url, Number(process.env.PREVIEW_API_PORT ?? 0));
    await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
    proxy.close();
  } finally {
    await server.close();
  }
}

runDevelopmentServer().catch(reportFatalError);
