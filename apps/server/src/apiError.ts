import type { ErrorCode } from "@kerf/shared";
import type { z } from "zod";

/** The app treats a 4xx as final, so every temporary refusal is a 503. */
const STATUS_CODES: Record<ErrorCode, number> = {
  invalidRequest: 400,
  messageTooLong: 400,
  snapshotNotPng: 400,
  backupNotZip: 400,
  unauthorised: 401,
  notFound: 404,
  snapshotTooLarge: 413,
  backupTooLarge: 413,
  keyQuotaExceeded: 413,
  serverFull: 503,
  rateLimited: 503,
  unavailable: 503,
};

/** A refusal whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.statusCode = STATUS_CODES[code];
  }
}

export function parseRequestInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
  throw new ApiError("invalidRequest", problems.join("; "));
}

/** PostgreSQL cannot store U+0000 in a text column. */
export function assertNoNulCharacter(name: string, value: string): void {
  if (value.includes("\0"))
    throw new ApiError("invalidRequest", `${name} must not contain a NUL character`);
}
