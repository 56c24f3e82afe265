import { randomBytes, randomUUID, webcrypto } from "node:crypto";
import { addDays, brasilia, type Clock } from "@pregao/core";
import type { User } from "@pregao/protocol";
import DataLoader from "dataloader";
import { jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import type { Database } from "../storage/database";
import { userTransaction } from "../storage/user-transaction";
import type { UserRow } from "./tables";
import { describeUser, findUserByCpf } from "./users";

const SESSION_DAYS = 30;
/** A session never runs out while the market is open. */
const SESSION_END_TIME = "04:00";
const MAX_VERIFIED_TOKENS = 20_000;
const MAX_SESSIONS_PER_QUERY = 500;

export interface Caller {
  user: User;
  sessionId: string;
}

/** Reads the key that signs tokens, making it at first start. */
export async function loadSigningKey(db: Database): Promise<Buffer> {
  const { value } = await db
    .insertInto("secrets")
    .values({ name: "tokenKey", value: randomBytes(32).toString("base64url") })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ name: "tokenKey" }))
    .returning("value")
    .executeTakeFirstOrThrow();
  return Buffer.from(value, "base64url");
}

/** Tokens are JWTs that also name a stored session, so that signing out ends them. */
export class Sessions {
  private readonly key: Promise<webcrypto.CryptoKey>;
  /** The session that each well-signed token names. Whether that session is still good is never remembered. */
  private readonly verified = new LRUCache<string, string>({ max: MAX_VERIFIED_TOKENS });
  /** Requests that arrive together share one query, made after they arrived, so a sign-out holds at once on every node. */
  private readonly lookups = new DataLoader<string, Caller | undefined>(
    async (sessionIds) => {
      const found = new Map(
        (await this.callers([...sessionIds])).map((caller) => [caller.sessionId, caller]),
      );
      return sessionIds.map((id) => found.get(id));
    },
    {
      cache: false,
      maxBatchSize: MAX_SESSIONS_PER_QUERY,
      batchScheduleFn: (dispatch) => setImmediate(dispatch),
    },
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    signingKey: Buffer,
    /** The kinds of user that this server's flags admit. */
    private readonly origins: UserRow["origin"][],
  ) {
    const algorithm = { name: "HMAC", hash: "SHA-256" };
    this.key = webcrypto.subtle.importKey("raw", signingKey, algorithm, false, ["sign", "verify"]);
  }

  /** Opens none if the password has changed since `user` was read, as it may while the old one is being checked. */
  async open(user: UserRow, address: string): Promise<string | undefined> {
    const nowMs = this.clock.nowMs();
    const expiresAtMs = brasilia.instant(addDays(brasilia.date(nowMs), SESSION_DAYS), SESSION_END_TIME);
    const id = randomUUID();
    const isOpen = await userTransaction(this.db, user.id, async (trx) => {
      if ((await findUserByCpf(trx, user.cpf))?.passwordHash !== user.passwordHash) return false;
      await trx
        .deleteFrom("sessions")
        .where("userId", "=", user.id)
        .where("expiresAtMs", "<", nowMs)
        .execute();
      await trx.insertInto("sessions").values({ id, userId: user.id, address, expiresAtMs }).execute();
      return true;
    });
    if (!isOpen) return undefined;
    return new SignJWT({ cpf: user.cpf })
      .setProtectedHeader({ alg: "HS256" })
      .setSubject(user.id)
      .setJti(id)
      .setIssuedAt(new Date(nowMs))
      .setExpirationTime(new Date(expiresAtMs))
      .sign(await this.key);
  }

  async authenticate(token: string): Promise<Caller | undefined> {
    const sessionId = this.verified.get(token) ?? (await this.verify(token));
    return sessionId ? this.lookups.load(sessionId) : undefined;
  }

  /** Those of these sessions that are still good, with their users as they stand now. */
  async callers(sessionIds: string[]): Promise<Caller[]> {
    const nowMs = this.clock.nowMs();
    const rows = await this.db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .selectAll("users")
      .select("sessions.id as sessionId")
      .where("sessions.id", "in", sessionIds)
      .where("expiresAtMs", ">", nowMs)
      .execute();
    return rows
      .filter(({ origin }) => this.origins.includes(origin))
      .map((row) => ({
        user: describeUser(row, nowMs),
        sessionId: row.sessionId,
      }));
  }

  async end(sessionId: string): Promise<void> {
    await this.db.deleteFrom("sessions").where("id", "=", sessionId).execute();
  }

  /** A token expires with its session, so its signature is all that needs checking, and only once. */
  private async verify(token: string): Promise<string | undefined> {
    const checks = { algorithms: ["HS256"], currentDate: new Date(this.clock.nowMs()) };
    const sessionId = (await jwtVerify(token, await this.key, checks).catch(() => undefined))?.payload.jti;
    if (sessionId) this.verified.set(token, sessionId);
    return sessionId;
  }
}
