import { randomInt } from "node:crypto";

import type { FastifyBaseLogger } from "fastify";
import pg from "pg";

import { CONNECTION_OPTIONS } from "../database/openDatabase";

/**
 * A session-level advisory lock on `instanceId`. PostgreSQL releases it when the process dies,
 * which is how other instances distinguish an abandoned upload from one in progress.
 */
export interface InstanceLock {
  instanceId: string;
  /** Takes the lock unless it is held already. Reconnects after a lost connection. */
  acquire(): Promise<void>;
  release(): Promise<void>;
}

export function createInstanceLock(databaseUrl: string, logger: FastifyBaseLogger): InstanceLock {
  // The range excludes the ids that runExclusiveTransaction uses.
  const instanceId = String(randomInt(2 ** 32, 2 ** 48));
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    ...CONNECTION_OPTIONS,
    max: 1,
    idleTimeoutMillis: 0,
  });
  pool.on("error", (error) => logger.warn({ err: error }, "The instance lock was lost"));

  return {
    instanceId,
    async acquire() {
      await pool.query("select pg_advisory_lock($1)", [instanceId]);
    },
    release: () => pool.end(),
  };
}
