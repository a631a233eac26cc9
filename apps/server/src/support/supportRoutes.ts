import multipart from "@fastify/multipart";
import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { parseRequestInput } from "../apiError";
import type { Database } from "../database/schema";
import { commitFile } from "../files/pendingFileRepository";
import type { RouteDependencies } from "../http/routeDependencies";
import { readSupportForm, type SupportForm } from "./readSupportForm";

const headersSchema = z.object({ "idempotency-key": z.string().min(1).max(255).optional() });

async function findRequestId(
  database: Database,
  idempotencyKey: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom("support_requests")
    .select("id")
    .where("idempotency_key", "=", idempotencyKey)
    .executeTakeFirst();
  return row?.id;
}

/** Returns the id of the new request, or of the one that a concurrent call stored under `idempotencyKey`. */
function saveRequest(
  database: Database,
  { fields, snapshot }: SupportForm,
  idempotencyKey?: string,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto("support_requests")
      .values({
        idempotency_key: idempotencyKey,
        message: fields.message,
        project_id: fields.projectId,
        reply_to: fields.replyTo,
        snapshot_file_name: snapshot?.fileName,
        snapshot_size_bytes: snapshot?.sizeBytes,
      })
      // The update changes nothing, but makes RETURNING yield the existing row.
      .onConflict((conflict) =>
        conflict.column("idempotency_key").doUpdateSet({ idempotency_key: idempotencyKey ?? null }),
      )
      .returning(["id", "snapshot_file_name"])
      .executeTakeFirstOrThrow();
    if (snapshot && row.snapshot_file_name === snapshot.fileName)
      await commitFile(transaction, snapshot.fileName);
    return row.id;
  });
}

export async function registerSupportRoutes(
  app: FastifyInstance,
  { database, fileStore }: RouteDependencies,
): Promise<void> {
  await app.register(multipart);

  app.post("/support", async (request) => {
    const idempotencyKey = parseRequestInput(headersSchema, request.headers)["idempotency-key"];
    const existingId = idempotencyKey && (await findRequestId(database, idempotencyKey));
    if (existingId) return { remotePath: `support/${existingId}` };

    const form = await readSupportForm(request, fileStore);
    try {
      return { remotePath: `support/${await saveRequest(database, form, idempotencyKey)}` };
    } finally {
      if (form.snapshot) await fileStore.releaseFile(form.snapshot.fileName);
    }
  });
}
