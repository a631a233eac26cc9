import type { FastifyBaseLogger } from "fastify";
import { Kysely, Migrator, PostgresDialect } from "kysely";
import pg from "pg";

import { MIGRATIONS } from "./migrations";
import type { Database } from "./schema";

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5000,
  query_timeout: 30_000,
  keepAlive: true,
};

function createPool(databaseUrl: string, logger: FastifyBaseLogger): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, ...CONNECTION_OPTIONS });
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, "A database connection was lost");
  // An unhandled "error" event ends the process, and the pool listens only to its idle clients.
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

/** Connects and applies the outstanding migrations. */
export async function openDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<Database> {
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl, logger) }),
  });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await database.destroy();
    // Node reports a host with several addresses as an AggregateError with no message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    throw new Error(`Cannot open the database at DATABASE_URL: ${String(cause)}`, { cause });
  }
  return database;
}
