import type { Mail } from "../src/mailer";
import { readSettings, type Settings } from "../src/settings";
import { startServer, type RunningServer } from "../src/startServer";
import { createTestEnvironment } from "./testEnvironment";

export interface TestServer extends RunningServer {
  settings: Settings;
  sentMails: Mail[];
}

/** Starts the real server on a temporary database and storage directory, which `close` removes. */
export async function startTestServer(overrides: Partial<Settings> = {}): Promise<TestServer> {
  const environment = await createTestEnvironment();
  const settings = { ...readSettings(environment.variables), ...overrides };
  const sentMails: Mail[] = [];
  const server = await startServer({
    settings,
    mailer: {
      async sendMail(mail) {
        sentMails.push(mail);
      },
    },
  });
  return {
    url: server.url,
    settings,
    sentMails,
    async close() {
      await server.close();
      await environment.remove();
    },
  };
}
