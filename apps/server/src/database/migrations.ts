import { sql, type Kysely, type Migration } from "kysely";

async function createTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("backups")
    .addColumn("key_hash", "text")
    .addColumn("project_id", "uuid")
    .addColumn("title", "text", (column) => column.notNull())
    .addColumn("file_name", "text", (column) => column.notNull())
    .addColumn("size_bytes", "integer", (column) => column.notNull())
    .addColumn("updated_at", "timestamptz", (column) => column.notNull())
    .addPrimaryKeyConstraint("backups_pkey", ["key_hash", "project_id"])
    .execute();

  await schema
    .createTable("support_requests")
    .addColumn("id", "uuid", (column) => column.primaryKey().defaultTo(sql`gen_random_uuid()`))
    .addColumn("idempotency_key", "text", (column) => column.unique())
    .addColumn("message", "text", (column) => column.notNull())
    .addColumn("project_id", "uuid")
    .addColumn("reply_to", "text")
    .addColumn("snapshot_file_name", "text")
    .addColumn("snapshot_size_bytes", "integer")
    .addColumn("created_at", "timestamptz", (column) => column.notNull().defaultTo(sql`now()`))
    .addColumn("mail_attempt_count", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("next_mail_attempt_at", "timestamptz", (column) =>
      column.notNull().defaultTo(sql`now()`),
    )
    .addColumn("mailed_at", "timestamptz")
    .execute();
  await schema
    .createIndex("support_requests_unmailed_index")
    .on("support_requests")
    .column("next_mail_attempt_at")
    .where(sql.ref("mailed_at"), "is", null)
    .execute();

  await schema
    .createTable("pending_files")
    .addColumn("file_name", "text", (column) => column.primaryKey())
    .addColumn("instance_id", "bigint")
    .addColumn("key_hash", "text")
    .addColumn("reserved_bytes", "integer", (column) => column.notNull())
    .execute();

  await schema
    .createTable("catalogues")
    .addColumn("id", "serial", (column) => column.primaryKey())
    .addColumn("version", "text", (column) => column.notNull())
    .addColumn("etag", "text", (column) => column.notNull())
    .addColumn("json", "text", (column) => column.notNull())
    .execute();
}

/** Kysely runs these in name order, under an advisory lock. Never edit one that has been released. */
export const MIGRATIONS: Record<string, Migration> = {
  "0001_create_tables": { up: createTables },
};
