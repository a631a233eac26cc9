import { z } from "zod";

import { uploadFailureSchema } from "../uploadQueue/uploadJob";

/** What the form edits. A draft keeps it as typed, so it need not be valid for sending. */
export const supportDraftSchema = z.object({
  projectId: z.uuid().nullable(),
  message: z.string(),
  /** Empty for none. */
  replyTo: z.string(),
  /** The image whose plan is attached, or null for no snapshot. */
  snapshotImageId: z.string().nullable(),
  isAnonymous: z.boolean(),
});

export const supportRequestSchema = supportDraftSchema.extend({
  /** Also the idempotency key of the upload. */
  id: z.uuid(),
  status: z.enum(["draft", "queued", "sent", "failed"]),
  /** A request with `mail` was handed to the mail app, and is never uploaded. */
  transport: z.enum(["upload", "mail"]),
  /** The snapshot, relative to the document directory. Null once the request is sent. */
  attachmentUri: z.string().nullable(),
  createdAt: z.iso.datetime(),
  remotePath: z.string().nullable(),
  /** Why the server refused a request whose status is `failed`. */
  failure: uploadFailureSchema.nullable(),
});

export type SupportDraft = z.infer<typeof supportDraftSchema>;
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export function createDraftRequest(id: string, draft: SupportDraft): SupportRequest {
  return {
    ...draft,
    id,
    status: "draft",
    transport: "upload",
    attachmentUri: null,
    createdAt: new Date().toISOString(),
    remotePath: null,
    failure: null,
  };
}

export function isAwaitingUpload({ status, transport }: SupportRequest): boolean {
  return status === "queued" && transport === "upload";
}
