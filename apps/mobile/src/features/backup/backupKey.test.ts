import { createBackupKey, formatRecoveryCode, hashBackupKey, parseRecoveryCode } from "./backupKey";

const KEY = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

it("creates 32 Crockford base32 characters", () => {
  expect(createBackupKey()).toMatch(/^[0-9A-HJKMNP-TV-Z]{32}$/);
});

it("creates a different key each time", () => {
  expect(createBackupKey()).not.toBe(createBackupKey());
});

it("hashes with SHA-256", () => {
  expect(hashBackupKey("abc")).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

it("shows the key in groups of four", () => {
  expect(formatRecoveryCode(KEY)).toBe("0123-4567-89AB-CDEF-GHJK-MNPQ-RSTV-WXYZ");
});

it.each([
  ["hyphens", "0123-4567-89AB-CDEF-GHJK-MNPQ-RSTV-WXYZ"],
  ["lower case and white space", " 0123 4567 89ab cdef\nghjk mnpq rstv wxyz "],
  ["typographic dashes", "0123–4567—89ABCDEFGHJKMNPQRSTVWXYZ"],
  ["O for 0 and I for 1", "OI23456789ABCDEFGHJKMNPQRSTVWXYZ"],
  ["o for 0 and l for 1", "ol23456789ABCDEFGHJKMNPQRSTVWXYZ"],
])("accepts a code with %s", (_description, text) => {
  expect(parseRecoveryCode(text)).toEqual({ status: "valid", backupKey: KEY });
});

it("counts the characters of a short code without its separators", () => {
  expect(parseRecoveryCode("0123-45")).toEqual({ status: "wrongLength", characterCount: 6 });
});

it("rejects a character outside the alphabet", () => {
  expect(parseRecoveryCode(KEY.replace("V", "U"))).toEqual({ status: "invalidCharacter" });
});
