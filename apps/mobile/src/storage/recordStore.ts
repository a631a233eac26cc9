import { z } from "zod";

import type { KeyValueStore } from "../services/keyValueStore";
import type { ReadResult } from "./storageTypes";

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.int().min(1), data: z.unknown().optional() });

export const MISSING: ReadResult<never> = { status: "missing" };
const CORRUPT: ReadResult<never> = { status: "unreadable", reason: "corrupt" };
const NEWER: ReadResult<never> = { status: "unreadable", reason: "newer" };

/** The records of one type, each under the key `<prefix>:<id>`. */
export interface RecordStore<Value> {
  getKey(id: string): string;
  /** Returns the ids among `keys` that belong to this store. */
  findIds(keys: string[]): string[];
  read(id: string): ReadResult<Value>;
  /** Throws if `value` does not match the schema. Returns the value as it will be read. */
  write(id: string, value: Value): Value;
  remove(id: string): void;
  /** Returns the text that `write` would store. */
  serialise(value: Value): string;
  /** Stores the text of a JSON copy without parsing it. */
  restore(id: string, text: string): void;
}

/** Returns null for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function parseRecord<Value>(text: string, schema: z.ZodType<Value>): ReadResult<Value> {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return CORRUPT;
  if (envelope.data.schemaVersion > SCHEMA_VERSION) return NEWER;
  const record = schema.safeParse(envelope.data.data);
  return record.success ? { status: "ready", value: record.data } : CORRUPT;
}

function serialiseRecord(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Parses each record at most once, so nothing else may write to the keys of `prefix`. */
export function createRecordStore<Value>(
  keyValueStore: KeyValueStore,
  prefix: string,
  schema: z.ZodType<Value>,
): RecordStore<Value> {
  const cachedResults = new Map<string, ReadResult<Value>>();
  const keyPrefix = `${prefix}:`;
  const getKey = (id: string) => keyPrefix + id;

  return {
    getKey,
    findIds: (keys) =>
      keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length)),
    read(id) {
      const cachedResult = cachedResults.get(id);
      if (cachedResult !== undefined) return cachedResult;
      const text = keyValueStore.getString(getKey(id));
      if (text === undefined) return MISSING;
      const result = parseRecord(text, schema);
      cachedResults.set(id, result);
      return result;
    },
    write(id, value) {
      const parsedValue = schema.parse(value);
      keyValueStore.setString(getKey(id), serialiseRecord(parsedValue));
      cachedResults.set(id, { status: "ready", value: parsedValue });
      return parsedValue;
    },
    remove(id) {
      keyValueStore.removeKey(getKey(id));
      cachedResults.delete(id);
    },
    serialise: (value) => serialiseRecord(schema.parse(value)),
    restore(id, text) {
      keyValueStore.setString(getKey(id), text);
      cachedResults.delete(id);
    },
  };
}
