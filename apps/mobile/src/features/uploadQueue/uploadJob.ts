import { ERROR_CODES } from "@kerf/shared";
import { z } from "zod";

import type { ServerResponse } from "../../services/uploader";

/** Why an attempt failed: the server's error code, or what happened instead of an answer. */
export const uploadFailureSchema = z.enum([...ERROR_CODES, "noResponse", "timeout"]);

export const uploadJobSchema = z.object({
  kind: z.enum(["support", "backup"]),
  /** The id of the support request or of the project. */
  subjectId: z.string(),
  /** The attempts that failed while the phone was online. */
  failedAttemptCount: z.int().min(0),
  /** Milliseconds since the epoch. Null once the retries are used up: only `enqueue` sends it. */
  nextAttemptAtMs: z.number().nullable(),
  lastFailure: uploadFailureSchema.nullable(),
});

export type UploadFailure = z.infer<typeof uploadFailureSchema>;
export type UploadJob = z.infer<typeof uploadJobSchema>;
export type UploadKind = UploadJob["kind"];

/** What one feature does for its jobs. */
export interface UploadHandler {
  timeoutMs: number;
  /** A rejection counts as an attempt with no response. Null ends the job without a callback. */
  send(subjectId: string, signal: AbortSignal): Promise<ServerResponse | null>;
  /** The server answered 2xx. */
  handleSuccess(subjectId: string, response: ServerResponse): void | Promise<void>;
  /** The server answered 4xx, which is final. */
  handleRefusal(subjectId: string, failure: UploadFailure): void | Promise<void>;
}
