import { resolve } from "node:path";

import { z } from "zod";

type Environment = Record<string, string | undefined>;

const positiveIntegerSchema = z.coerce.number().int().positive();

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  STORAGE_DIRECTORY: z.string(),
  SUPPORT_EMAIL: z.email(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          "must list IP addresses or CIDR ranges",
        ),
      ),
    )
    .default([]),
  KEY_QUOTA_BYTES: positiveIntegerSchema.default(10_000_000_000),
  SERVER_QUOTA_BYTES: positiveIntegerSchema.default(100_000_000_000),
  MAX_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(1200),
  LOG_LEVEL: z.enum(["error", "warn", "info", "silent"]).default("info"),
});

const productionEnvironmentSchema = serverEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.email().optional(),
});

export interface Settings {
  databaseUrl: string;
  storageDirectory: string;
  supportEmail: string;
  host: string;
  port: number;
  trustedProxies: string[];
  keyQuotaBytes: number;
  serverQuotaBytes: number;
  maxRequestsPerMinute: number;
  logLevel: z.infer<typeof serverEnvironmentSchema>["LOG_LEVEL"];
}

export interface SmtpSettings {
  smtpUrl: string;
  senderAddress: string;
}

/** Throws an error that names each missing or invalid variable. Values may be secret, so it omits them. */
function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(nonEmptyVariables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in nonEmptyVariables ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new Error(problems.join("\n"));
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

/** Reads what `startServer` needs. The SMTP variables belong to the production mailer. */
export function readSettings(environment: Environment): Settings {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    storageDirectory: resolve(variables.STORAGE_DIRECTORY),
    supportEmail: variables.SUPPORT_EMAIL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    keyQuotaBytes: variables.KEY_QUOTA_BYTES,
    serverQuotaBytes: variables.SERVER_QUOTA_BYTES,
    maxRequestsPerMinute: variables.MAX_REQUESTS_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}

/** Validates the server's variables too, so that one error names everything that is missing. */
export function readSmtpSettings(environment: Environment): SmtpSettings {
  const variables = parseEnvironment(productionEnvironmentSchema, environment);
  return {
    smtpUrl: variables.SMTP_URL,
    senderAddress: variables.MAIL_FROM ?? variables.SUPPORT_EMAIL,
  };
}
