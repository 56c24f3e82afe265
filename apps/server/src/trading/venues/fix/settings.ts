import { readFile } from "node:fs/promises";
import type { ConnectionOptions } from "node:tls";
import { urlToHttpOptions } from "node:url";
import { z } from "zod";
import { FIELD_TEXT } from "./message";
import { OrdType } from "./tags";

const name = z.string("is missing").max(50).regex(FIELD_TEXT, "must be printable Latin-1 text");

const querySchema = z.strictObject({
  sender: name,
  target: name,
  firm: name.optional(),
  trader: name.optional(),
  location: name.default("DMA1"),
  software: name.default("Pregao 0.1"),
  heartbeat: z.coerce.number().int().min(1).max(300).default(30),
  market: z.enum([OrdType.Market, OrdType.MarketWithLeftoverAsLimit]).default(OrdType.Market),
  /** Set for a broker that takes the password beside a user name, as plain FIX does, and not as B3's raw data. */
  username: name.optional(),
  /** Asks for the day's new numbering in the first Logon, for a broker that does not start it unasked. */
  reset: z.stringbool().default(false),
  tls: z.stringbool().optional(),
  ca: z.string().optional(),
  cert: z.string().optional(),
  key: z.string().optional(),
});

export interface FixSettings extends Omit<z.output<typeof querySchema>, "tls" | "ca" | "cert" | "key"> {
  host: string;
  port: number;
  password: string | undefined;
  tls: ConnectionOptions | undefined;
}

/** No error repeats the address, which may have been given a password by mistake. */
export async function readFixSettings(
  address: string,
  env: Record<string, string | undefined>,
): Promise<FixSettings> {
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (url?.protocol !== "fix:" || !url.port) {
    throw new Error("--broker must look like fix://HOST:PORT?sender=ID&target=ID.");
  }
  if (url.username || url.password || url.searchParams.has("password")) {
    throw new Error("--broker takes no password. Set PREGAO_BROKER_PASSWORD instead.");
  }
  const password = env.PREGAO_BROKER_PASSWORD || undefined;
  if (password && !FIELD_TEXT.test(password)) {
    throw new Error("PREGAO_BROKER_PASSWORD must be printable Latin-1 text.");
  }
  const { data, error } = querySchema.safeParse(Object.fromEntries(url.searchParams));
  if (error) {
    const [{ path = [], message = "" } = {}] = error.issues;
    throw new Error(`--broker: ${[...path, message].join(" ")}.`);
  }

  const { tls, ca: caFile, cert: certFile, key: keyFile, ...session } = data;
  const [ca, cert, key] = await Promise.all(
    [caFile, certFile, keyFile].map((file) => file && readFile(file)),
  );
  const isSecure = tls ?? Boolean(ca ?? cert);
  return {
    ...session,
    host: urlToHttpOptions(url).hostname ?? "",
    port: Number(url.port),
    password,
    tls: isSecure ? { ca, cert, key } : undefined,
  };
}
