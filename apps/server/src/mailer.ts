import { createTransport } from "nodemailer";

import type { SmtpSettings } from "./settings";

const SMTP_TIMEOUT_MS = 30_000;
const SMTP_MESSAGE_TOO_LARGE_CODE = 552;

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments: { filename: string; path: string; contentType: string }[];
}

export interface Mailer {
  /** Resolves once the mail is accepted for delivery. */
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, senderAddress }: SmtpSettings): Mailer {
  const url = new URL(smtpUrl);
  // Nodemailer reads its options from the URL and ignores any that are passed beside it.
  for (const option of ["connectionTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: senderAddress });
    },
  };
}

export function isMailTooLargeError(error: unknown): boolean {
  return (
    error instanceof Error &&
    "responseCode" in error &&
    error.responseCode === SMTP_MESSAGE_TOO_LARGE_CODE
  );
}
