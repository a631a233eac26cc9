import { sql } from "kysely";

import type { Database } from "./schema";

const ADVISORY_LOCK_IDS = { storage: 1, catalogue: 2 };

/** Runs a transaction that waits for every other one with the same `lockName`, on any instance. */
export function runExclusiveTransaction<Result>(
  database: Database,
  lockName: keyof typeof ADVISORY_LOCK_IDS,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_IDS[lockName]})`.execute(transaction);
    return run(transaction);
  });
}
