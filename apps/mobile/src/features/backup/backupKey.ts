import { backupKeySchema } from "@kerf/shared";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { base32crockford } from "@scure/base";

const KEY_SIZE_BYTES = 20;
export const KEY_CHARACTER_COUNT = 32;
/** White space, the hyphen, and the dashes that keyboards and notes apps substitute for it. */
const SEPARATOR_PATTERN = /[\s\u200b\u2010-\u2015\u2212-]/g;

export type ParsedRecoveryCode =
  | { status: "valid"; backupKey: string }
  | { status: "wrongLength"; characterCount: number }
  | { status: "invalidCharacter" };

export function createBackupKey(): string {
  return base32crockford.encode(randomBytes(KEY_SIZE_BYTES));
}

export function hashBackupKey(backupKey: string): string {
  return bytesToHex(sha256(utf8ToBytes(backupKey)));
}

/** Returns the key in groups of four characters. */
export function formatRecoveryCode(backupKey: string): string {
  return backupKey.replace(/.{4}(?!$)/g, "$&-");
}

/** Accepts any case and separators, and reads O as 0 and I or L as 1, as Crockford base32 does. */
export function parseRecoveryCode(text: string): ParsedRecoveryCode {
  const backupKey = text
    .replace(SEPARATOR_PATTERN, "")
    .toUpperCase()
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  if (backupKey.length !== KEY_CHARACTER_COUNT) {
    return { status: "wrongLength", characterCount: backupKey.length };
  }
  return backupKeySchema.safeParse(backupKey).success
    ? { status: "valid", backupKey }
    : { status: "invalidCharacter" };
}
