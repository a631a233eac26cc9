interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

/** Returns an RFC 6068 link, in which every line break is CRLF. */
export function buildMailtoUrl({ recipient, subject, body }: MailDraft): string {
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, "\r\n"));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
