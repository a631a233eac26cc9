import { z } from "zod";

export const MAX_SUPPORT_MESSAGE_LENGTH = 2000;
export const MAX_SNAPSHOT_SIZE_BYTES = 20_000_000;
export const MAX_BACKUP_SIZE_BYTES = 500_000_000;

/** 160 bits as 32 Crockford base32 characters, in upper case. */
export const backupKeySchema = z.string().regex(/^[0-9A-HJKMNP-TV-Z]{32}$/);

/** The text fields of `POST /support`. */
export const supportFieldsSchema = z.object({
  message: z.string().trim().min(1).max(MAX_SUPPORT_MESSAGE_LENGTH),
  projectId: z.uuid().optional(),
  replyTo: z.string().trim().pipe(z.email().max(254)).optional(),
});

export const supportResponseSchema = z.object({ remotePath: z.string() });

export const backupListSchema = z.object({
  backups: z.array(
    z.object({
      projectId: z.uuid(),
      title: z.string(),
      updatedAt: z.iso.datetime(),
      sizeBytes: z.int().min(0),
    }),
  ),
});

export const ERROR_CODES = [
  "invalidRequest",
  "messageTooLong",
  "snapshotTooLarge",
  "snapshotNotPng",
  "backupTooLarge",
  "backupNotZip",
  "keyQuotaExceeded",
  "unauthorised",
  "notFound",
  "serverFull",
  "rateLimited",
  "unavailable",
] as const;

/** The body of every response that is not a success. */
export const errorResponseSchema = z.object({ code: z.enum(ERROR_CODES), message: z.string() });

export type SupportFields = z.infer<typeof supportFieldsSchema>;
export type BackupList = z.infer<typeof backupListSchema>;
export type BackupSummary = BackupList["backups"][number];
export type ErrorCode = (typeof ERROR_CODES)[number];
