import { expect, it } from "vitest";

import { readSettings, readSmtpSettings } from "./settings";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://localhost/kerf",
  STORAGE_DIRECTORY: "/var/lib/kerf",
  SUPPORT_EMAIL: "support@kerf.example",
};

it("names every missing variable", () => {
  expect(() => readSmtpSettings({ SUPPORT_EMAIL: "" })).toThrow(
    "DATABASE_URL is not set\nSTORAGE_DIRECTORY is not set\nSUPPORT_EMAIL is not set\nSMTP_URL is not set",
  );
});

it.each([
  ["PORT", "70000"],
  ["KEY_QUOTA_BYTES", "10 GB"],
  ["TRUSTED_PROXIES", "true"],
  ["DATABASE_URL", "mysql://localhost"],
])("names an invalid %s", (name, value) => {
  expect(() => readSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    `${name} is invalid`,
  );
});

it("listens on loopback and trusts no proxy by default", () => {
  expect(readSettings(REQUIRED_VARIABLES)).toMatchObject({ host: "127.0.0.1", trustedProxies: [] });
});
