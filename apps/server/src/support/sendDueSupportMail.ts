import type { FastifyBaseLogger } from "fastify";
import { sql, type Selectable } from "kysely";

import type { Database, SupportRequestTable } from "../database/schema";
import type { FileStore } from "../files/fileStore";
import { isMailTooLargeError, type Mail, type Mailer } from "../mailer";
import type { Settings } from "../settings";

const FIRST_RETRY_DELAY_SECONDS = 2;
const MAX_RETRY_DELAY_SECONDS = 600;

type SupportRequest = Selectable<SupportRequestTable>;

interface MailDependencies {
  database: Database;
  fileStore: FileStore;
  mailer: Mailer;
  settings: Settings;
  logger: FastifyBaseLogger;
}

/** The message goes only into the body; the one header from the client is the validated Reply-To. */
function composeMail(request: SupportRequest, { fileStore, settings }: MailDependencies): Mail {
  const snapshotFileName = request.snapshot_file_name;
  return {
    to: settings.supportEmail,
    replyTo: request.reply_to ?? undefined,
    subject: `Kerf support request ${request.id}`,
    text: [
      request.message,
      "",
      `Received: ${request.created_at.toISOString()}`,
      `Reply address: ${request.reply_to ?? "none"}`,
      `Project: ${request.project_id ?? "none"}`,
    ].join("\n"),
    attachments: snapshotFileName
      ? [
          {
            filename: "snapshot.png",
            path: fileStore.resolveFilePath(snapshotFileName),
            contentType: "image/png",
          },
        ]
      : [],
  };
}

async function mailRequest(request: SupportRequest, dependencies: MailDependencies): Promise<void> {
  const mail = composeMail(request, dependencies);
  try {
    await dependencies.mailer.sendMail(mail);
  } catch (error) {
    if (!request.snapshot_file_name || !isMailTooLargeError(error)) throw error;
    const text = `${mail.text}\nSnapshot: too large to attach. It is ${request.snapshot_file_name} in STORAGE_DIRECTORY.`;
    await dependencies.mailer.sendMail({ ...mail, text, attachments: [] });
  }
}

/** Returns false if no request is due. The row stays locked while it is mailed, so other instances skip it. */
async function mailNextRequest(
  transaction: Database,
  dependencies: MailDependencies,
): Promise<boolean> {
  const request = await transaction
    .selectFrom("support_requests")
    .selectAll()
    .where("mailed_at", "is", null)
    .where("next_mail_attempt_at", "<=", sql<Date>`now()`)
    .orderBy("next_mail_attempt_at")
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!request) return false;

  const update = transaction
    .updateTable("support_requests")
    .set({ mail_attempt_count: request.mail_attempt_count + 1 })
    .where("id", "=", request.id);
  try {
    await mailRequest(request, dependencies);
  } catch (error) {
    dependencies.logger.error(
      { err: error, supportRequestId: request.id },
      "Mailing a support request failed",
    );
    const delaySeconds = Math.min(
      FIRST_RETRY_DELAY_SECONDS * 2 ** request.mail_attempt_count,
      MAX_RETRY_DELAY_SECONDS,
    );
    await update
      .set({
        next_mail_attempt_at: sql`clock_timestamp() + make_interval(secs => ${delaySeconds})`,
      })
      .execute();
    return true;
  }
  await update.set({ mailed_at: sql`clock_timestamp()` }).execute();
  return true;
}

export async function sendDueSupportMail(
  dependencies: MailDependencies,
  stopSignal: AbortSignal,
): Promise<void> {
  let wasRequestDue = true;
  while (wasRequestDue && !stopSignal.aborted) {
    wasRequestDue = await dependencies.database
      .transaction()
      .execute((transaction) => mailNextRequest(transaction, dependencies));
  }
}
