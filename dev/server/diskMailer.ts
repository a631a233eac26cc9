import { randomUUID } from "node:crypto";
import { copyFile, mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { Mailer } from "../../apps/server/src/mailer";

/** Writes each mail to a directory of its own: `mail.txt` and the attachments. */
export function createDiskMailer(outputDirectory: string): Mailer {
  return {
    async sendMail({ to, replyTo = "", subject, text, attachments }) {
      const mailDirectory = path.join(outputDirectory, `${Date.now()}-${randomUUID()}`);
      await mkdir(mailDirectory, { recursive: true });
      await writeFile(
        path.join(mailDirectory, "mail.txt"),
        `To: ${to}\nReply-To: ${replyTo}\nSubject: ${subject}\n\n${text}\n`,
      );
      for (const attachment of attachments) {
        await copyFile(attachment.path, path.join(mailDirectory, attachment.filename));
      }
    },
  };
}
