import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import pg from "pg";

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres@localhost:5432/postgres";

export interface TestEnvironment {
  databaseName: string;
  /** The server's environment variables, for `readSettings` or a child process. */
  variables: Record<
    "DATABASE_URL" | "STORAGE_DIRECTORY" | "SUPPORT_EMAIL" | "HOST" | "PORT" | "LOG_LEVEL",
    string
  >;
  remove(): Promise<void>;
}

export async function runSql(
  statement: string,
  databaseUrl = ADMIN_DATABASE_URL,
): Promise<unknown[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `The server tests need PostgreSQL at ${client.host}:${client.port}. Start it, or set DATABASE_URL to a role that may create databases.`,
      { cause },
    );
  });
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty temporary database and storage directory. */
export async function createTestEnvironment(): Promise<TestEnvironment> {
  const databaseName = `kerf_test_${randomUUID().replaceAll("-", "")}`;
  await runSql(`create database ${databaseName}`);
  const databaseUrl = new URL(ADMIN_DATABASE_URL);
  databaseUrl.pathname = databaseName;
  const storageDirectory = await mkdtemp(join(tmpdir(), "kerf-storage-"));
  return {
    databaseName,
    variables: {
      DATABASE_URL: databaseUrl.href,
      STORAGE_DIRECTORY: storageDirectory,
      SUPPORT_EMAIL: "support@kerf.example",
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "silent",
    },
    async remove() {
      await runSql(`drop database ${databaseName} with (force)`);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
