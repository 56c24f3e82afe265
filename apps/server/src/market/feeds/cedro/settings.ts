import { z } from "zod";
import type { ServerOptions } from "../../../options";

export interface Address {
  host: string;
  port: number;
}

const MISSING = "is needed by the Cedro feed";

/** Each is sent as one line of Latin-1. */
const secret = z.string(MISSING).regex(/^[ -~\xa0-\xff]*$/, "must be one line of Latin-1 text");

const listOf = (item: RegExp, problem: string, fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.string().regex(item, problem)));

const settingsSchema = z.object({
  PREGAO_CEDRO_USER: secret.min(1, MISSING),
  PREGAO_CEDRO_PASSWORD: secret.min(1, MISSING),
  PREGAO_CEDRO_KEY: secret.default(""),
  PREGAO_CEDRO_HOSTS: listOf(/^[\w.-]+(:[1-5]?\d{1,4})?$/, "must list HOST or HOST:PORT, with commas", ""),
  PREGAO_CEDRO_NEWS: listOf(/^[A-Za-z0-9]{1,20}$/, "must list agency codes, with commas", "BOV,BMF"),
});

export function readCedroSettings(address: Address, env: ServerOptions["env"]) {
  const { data, error } = settingsSchema.safeParse(env);
  if (error) throw new Error(`${String(error.issues[0]?.path[0])} ${error.issues[0]?.message}.`);
  const others = data.PREGAO_CEDRO_HOSTS.map((entry): Address => {
    const [host = "", port = address.port] = entry.split(":");
    return { host, port: Number(port) };
  });
  return {
    /** The only places that the password is ever sent to, in the order in which they are tried. */
    addresses: [address, ...others] as const,
    key: data.PREGAO_CEDRO_KEY,
    user: data.PREGAO_CEDRO_USER,
    password: data.PREGAO_CEDRO_PASSWORD,
    agencies: data.PREGAO_CEDRO_NEWS,
  };
}

export type CedroSettings = ReturnType<typeof readCedroSettings>;
