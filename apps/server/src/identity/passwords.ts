import { randomBytes, type ScryptOptions, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import pLimit from "p-limit";

/** One of OWASP's equivalent scrypt settings, at 32 MiB a hash. */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

const scryptAsync = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** Node has four worker threads. Were they all hashing, every call's token check would wait behind sign-ins. */
const inTurn = pLimit(2);

const derive = (password: string, salt: string, cost: typeof COST) =>
  inTurn(scryptAsync, password.normalize("NFKC"), salt, KEY_BYTES, {
    ...cost,
    maxmem: 256 * cost.N * cost.r,
  });

const format = (salt: string, key: Buffer) =>
  ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64url")].join("$");

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString("base64url");
  return format(salt, await derive(password, salt, COST));
}

const DECOY_HASH = format("decoy", randomBytes(KEY_BYTES));

/** Takes as long with no hash as with one, so that timing does not tell which users exist. */
export async function verifyPassword(password: string, hash: string | null | undefined): Promise<boolean> {
  const [, N, r, p, salt = "", key = ""] = (hash ?? DECOY_HASH).split("$");
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, "base64url"));
}
