import type { FastifyInstance } from "fastify";

import type { RouteDependencies } from "../http/routeDependencies";
import { loadLatestCatalogue } from "./catalogueRepository";

export async function registerCatalogueRoutes(
  app: FastifyInstance,
  { database }: RouteDependencies,
): Promise<void> {
  app.get("/catalogue/latest", async (request, reply) => {
    const { etag, json } = await loadLatestCatalogue(database);
    reply.header("ETag", etag).header("Cache-Control", "no-cache");
    // The header may list several tags, and a compressing proxy prefixes them with W/.
    if (request.headers["if-none-match"]?.includes(etag)) return reply.code(304).send();
    return reply.type("application/json").send(json);
  });
}
