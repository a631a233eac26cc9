import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { ApiError } from "../apiError";

const RETRY_AFTER_SECONDS = 30;

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode && error.statusCode < 500)
    return new ApiError("invalidRequest", error.message);
  if (error === request.raw.errored)
    return new ApiError("invalidRequest", "The upload was interrupted");
  request.log.error({ err: error }, "The request failed");
  if (error.code === "ENOSPC") return new ApiError("serverFull", "The server's disk is full");
  return new ApiError("unavailable", "The server cannot handle the request at present");
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToApiError(error, request);
  request.log.info({ code }, "The request was refused");
  // Phones read the response only after sending the whole body, so the remainder is discarded.
  request.raw.unpipe().resume();
  if (statusCode === 401) reply.header("WWW-Authenticate", "Bearer");
  if (statusCode === 503 && !reply.hasHeader("Retry-After"))
    reply.header("Retry-After", RETRY_AFTER_SECONDS);
  reply.code(statusCode).send({ code, message });
}
