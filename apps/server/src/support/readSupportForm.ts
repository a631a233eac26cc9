import type { Multipart } from "@fastify/multipart";
import {
  MAX_SNAPSHOT_SIZE_BYTES,
  MAX_SUPPORT_MESSAGE_LENGTH,
  supportFieldsSchema,
  type SupportFields,
} from "@kerf/shared";
import type { FastifyRequest } from "fastify";

import { ApiError, assertNoNulCharacter, parseRequestInput } from "../apiError";
import type { FileStore, ReceivedFile } from "../files/fileStore";
import { assertPngFile } from "./assertPngFile";

const MAX_FIELD_SIZE_BYTES = 16_000;
/** Covers the text fields, part headers and boundaries. */
const MAX_FORM_OVERHEAD_BYTES = 64_000;
const MULTIPART_LIMITS = {
  fields: 8,
  files: 1,
  fieldSize: MAX_FIELD_SIZE_BYTES,
  // assertSnapshotSize refuses the extra byte at once; the parser would first read the whole body.
  fileSize: MAX_SNAPSHOT_SIZE_BYTES + 1,
};

export interface SupportForm {
  fields: SupportFields;
  snapshot?: ReceivedFile;
}

function assertSnapshotSize(sizeBytes: number): void {
  if (sizeBytes > MAX_SNAPSHOT_SIZE_BYTES) {
    throw new ApiError(
      "snapshotTooLarge",
      `snapshot must be at most ${MAX_SNAPSHOT_SIZE_BYTES} bytes`,
    );
  }
}

function parseTextField(name: string, value: unknown): string {
  if (typeof value !== "string") throw new ApiError("invalidRequest", `${name} must be plain text`);
  assertNoNulCharacter(name, value);
  // Multipart encoders turn each line break into CRLF, which must count as one character.
  const text = value.replaceAll("\r\n", "\n").trim();
  if (name === "message" && text.length > MAX_SUPPORT_MESSAGE_LENGTH) {
    throw new ApiError(
      "messageTooLong",
      `message must be at most ${MAX_SUPPORT_MESSAGE_LENGTH} characters`,
    );
  }
  return text;
}

async function* readParts(request: FastifyRequest): AsyncGenerator<Multipart> {
  try {
    yield* request.parts({ limits: MULTIPART_LIMITS });
  } catch (error) {
    throw createMalformedFormError(error);
  }
}

function createMalformedFormError(error: unknown): ApiError {
  return new ApiError(
    "invalidRequest",
    `The body must be valid multipart/form-data (${String(error)})`,
  );
}

/** The caller must release the returned snapshot. */
export async function readSupportForm(
  request: FastifyRequest,
  fileStore: FileStore,
): Promise<SupportForm> {
  assertSnapshotSize(Number(request.headers["content-length"] ?? 0) - MAX_FORM_OVERHEAD_BYTES);
  const textFields = new Map<string, string>();
  let snapshot: ReceivedFile | undefined;
  try {
    for await (const part of readParts(request)) {
      if (part.type === "field") {
        const text = parseTextField(part.fieldname, part.value);
        if (text) textFields.set(part.fieldname, text);
      } else if (part.fieldname === "snapshot") {
        snapshot = await fileStore
          .receiveFile({
            source: part.file,
            declaredSizeBytes: 0,
            assertSize: assertSnapshotSize,
            assertFormat: assertPngFile,
          })
          .catch((error: unknown) => {
            throw error === part.file.errored ? createMalformedFormError(error) : error;
          });
      } else {
        throw new ApiError(
          "invalidRequest",
          `The file part must be named snapshot, received ${part.fieldname}`,
        );
      }
    }
    if (textFields.has("snapshot"))
      throw new ApiError("snapshotNotPng", "snapshot must be a file part");
    return {
      fields: parseRequestInput(supportFieldsSchema, Object.fromEntries(textFields)),
      snapshot,
    };
  } catch (error) {
    if (snapshot) await fileStore.releaseFile(snapshot.fileName);
    throw error;
  }
}
