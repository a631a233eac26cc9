import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

interface TestSmtpServer {
  url: string;
  acceptedMails: ParsedMail[];
}

/** Runs until the test ends. `selectRefusalCode` returns an SMTP error code, or undefined to accept. */
export async function startSmtpServer(
  selectRefusalCode?: (mail: ParsedMail) => number | undefined,
): Promise<TestSmtpServer> {
  const acceptedMails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream);
      const responseCode = selectRefusalCode?.(mail);
      if (responseCode)
        return done(Object.assign(new Error(`Refused: ${mail.replyTo?.text}`), { responseCode }));
      acceptedMails.push(mail);
      done();
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return { url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, acceptedMails };
}
