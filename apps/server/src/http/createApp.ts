import rateLimit from "@fastify/rate-limit";
import fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { sql } from "kysely";

import { ApiError } from "../apiError";
import { registerBackupRoutes } from "../backup/backupRoutes";
import { registerCatalogueRoutes } from "../catalogue/catalogueRoutes";
import type { Settings } from "../settings";
import { registerSupportRoutes } from "../support/supportRoutes";
import type { RouteDependencies } from "./routeDependencies";
import { sendErrorResponse } from "./sendErrorResponse";

/** Ends a stalled upload, which would otherwise keep its quota reservation. */
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
/** Long enough for 500 MB at 0.6 Mbit/s. */
const REQUEST_TIMEOUT_MS = 2 * 60 * 60_000;

interface AppDependencies extends RouteDependencies {
  settings: Settings;
  logger: FastifyBaseLogger;
}

export async function createApp({
  settings,
  logger,
  ...dependencies
}: AppDependencies): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    trustProxy: settings.trustedProxies,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendErrorResponse,
    // Fastify's own 503 has no Retry-After. A request on an open connection is served instead.
    return503OnClosing: false,
  });
  // No route takes JSON or text, and the default parsers would buffer such a body.
  app.removeAllContentTypeParsers();
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(() => {
    throw new ApiError("notFound", "No route matches the method and path");
  });
  await app.register(rateLimit, {
    max: settings.maxRequestsPerMinute,
    timeWindow: "1 minute",
    errorResponseBuilder: (_request, { max }) =>
      new ApiError("rateLimited", `An address may send at most ${max} requests a minute`),
  });

  app.get("/health", { config: { rateLimit: false } }, async () => {
    await sql`select 1`.execute(dependencies.database);
    return { status: "ok" };
  });
  await app.register(registerBackupRoutes, dependencies);
  await app.register(registerCatalogueRoutes, dependencies);
  await app.register(registerSupportRoutes, dependencies);
  return app;
}
