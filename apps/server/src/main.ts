import { createSmtpMailer } from "./mailer";
import { reportFatalError } from "./reportFatalError";
import { readSettings, readSmtpSettings } from "./settings";
import { startServer } from "./startServer";

try {
  const mailer = createSmtpMailer(readSmtpSettings(process.env));
  const server = await startServer({ settings: readSettings(process.env), mailer });
  await new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  await server.close();
} catch (error) {
  reportFatalError(error);
}
