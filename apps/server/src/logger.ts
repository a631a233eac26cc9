import type { FastifyBaseLogger, FastifyRequest } from "fastify";
import { pino } from "pino";

import type { Settings } from "./settings";

/** Omits the message: PostgreSQL and SMTP errors quote row values and mail addresses. */
function serialiseError(error: NodeJS.ErrnoException & { responseCode?: number }): object {
  const stackFrames = error.stack?.replace(error.message, "").split("\n").slice(1);
  return { type: error.name, code: error.code, smtpCode: error.responseCode, stackFrames };
}

/** Omits the URL, the headers and the client's address. */
function serialiseRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: Settings["logLevel"]): FastifyBaseLogger {
  return pino({ level, serializers: { err: serialiseError, req: serialiseRequest } });
}
