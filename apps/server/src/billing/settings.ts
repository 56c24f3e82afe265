import { readFileSync } from "node:fs";
import { z } from "zod";
import type { ServerOptions } from "../options";

const commonSchema = z.object({
  PREGAO_APP_ID: z.string().default("app.pregao.terminal"),
  PREGAO_PRODUCT_ID: z.string().default("pregao.mobile.yearly"),
  PREGAO_SANDBOX_PURCHASES: z.stringbool().default(false),
});

const appleSchema = z.object({
  PREGAO_APPLE_ROOT_CERTIFICATES: z
    .string()
    .transform((paths) => paths.split(",").map((path) => readFileSync(path))),
  PREGAO_APPLE_APP_ID: z.coerce.number().int().positive(),
  PREGAO_APPLE_KEY: z.string().transform((path) => readFileSync(path, "utf8")),
  PREGAO_APPLE_KEY_ID: z.string(),
  PREGAO_APPLE_ISSUER_ID: z.string(),
  PREGAO_APPLE_ONLINE_CHECKS: z.stringbool().default(true),
});

const googleSchema = z.object({
  PREGAO_GOOGLE_SERVICE_ACCOUNT: z
    .string()
    .transform((path): unknown => JSON.parse(readFileSync(path, "utf8")))
    .pipe(z.object({ client_email: z.string(), private_key: z.string() })),
  PREGAO_GOOGLE_PUSH_AUDIENCE: z.string(),
  PREGAO_GOOGLE_PUSH_ACCOUNT: z.email(),
  PREGAO_GOOGLE_API_URL: z.url().optional(),
  PREGAO_GOOGLE_KEYS_URL: z.url().default("https://www.googleapis.com/oauth2/v3/certs"),
});

type Env = ServerOptions["env"];
export type AppleSettings = z.output<typeof appleSchema>;
export type GoogleSettings = z.output<typeof googleSchema>;

function read<Schema extends z.ZodType>(schema: Schema, env: Env): z.output<Schema> {
  const parsed = schema.safeParse(env);
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("; "));
}

/** A store is on once any of its settings is given, so that half a set-up fails at start. */
const readIfGiven = <Schema extends z.ZodObject>(schema: Schema, env: Env) =>
  Object.keys(schema.shape).some((name) => env[name]) ? read(schema, env) : undefined;

export function readBillingSettings(env: Env) {
  const common = read(commonSchema, env);
  return {
    appId: common.PREGAO_APP_ID,
    productId: common.PREGAO_PRODUCT_ID,
    takesSandboxPurchases: common.PREGAO_SANDBOX_PURCHASES,
    apple: readIfGiven(appleSchema, env),
    google: readIfGiven(googleSchema, env),
  };
}
