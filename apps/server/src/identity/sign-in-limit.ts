import { createHmac } from "node:crypto";
import { type Clock, MINUTE_MS, SECOND_MS } from "@pregao/core";
import pLimit from "p-limit";
import { HttpError } from "../http/http-error";
import type { Database } from "../storage/database";

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_FAILURES = { perCpfAndAddress: 8, perAddress: 100, perCpf: 50 };
const CONCURRENT_CHECKS = 4;
const MAX_WAITING_CHECKS = 2000;

/**
 * Slows password guessing. Only failures count, and the wider limits spare an address where the user
 * already has a session, so a stranger cannot lock a trader out.
 */
export class SignInLimit {
  /** Attempts take turns, or a burst of guesses would all pass before the first failure was counted. */
  private readonly inTurn = pLimit(CONCURRENT_CHECKS);

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly digestKey: Buffer,
  ) {}

  /** Runs `verify` if the limits allow, and counts an empty result as a failure. */
  async attempt<User>(cpf: string, address: string, verify: () => Promise<User | undefined>) {
    if (this.inTurn.pendingCount >= MAX_WAITING_CHECKS) {
      throw new HttpError(503, "sign_in_unreachable", "Sign-in service unreachable, retry.", 5);
    }
    const cpfDigest = createHmac("sha256", this.digestKey).update(cpf).digest("base64url");
    return this.inTurn(async () => {
      if (await this.isBlocked(cpf, cpfDigest, address)) {
        const message = "Too many failed sign-ins. Try again in 15 minutes.";
        throw new HttpError(429, "too_many_attempts", message, WINDOW_MS / SECOND_MS);
      }
      const user = await verify();
      if (!user) await this.recordFailure(cpfDigest, address);
      return user;
    });
  }

  private async isBlocked(cpf: string, cpfDigest: string, address: string): Promise<boolean> {
    const failures = await this.db
      .selectFrom("signInFailures")
      .selectAll()
      .where((row) => row.or([row("cpfDigest", "=", cpfDigest), row("address", "=", address)]))
      .where("atMs", ">", this.clock.nowMs() - WINDOW_MS)
      .execute();
    const forCpf = failures.filter((failure) => failure.cpfDigest === cpfDigest);
    const fromHere = (failure: { address: string }) => failure.address === address;
    if (forCpf.filter(fromHere).length >= MAX_FAILURES.perCpfAndAddress) return true;
    const isUnderAttack =
      forCpf.length >= MAX_FAILURES.perCpf || failures.filter(fromHere).length >= MAX_FAILURES.perAddress;
    return isUnderAttack && !(await this.hasSessionAt(cpf, address));
  }

  private async hasSessionAt(cpf: string, address: string): Promise<boolean> {
    const session = await this.db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .select("sessions.id")
      .where("cpf", "=", cpf)
      .where("address", "=", address)
      .executeTakeFirst();
    return session !== undefined;
  }

  private recordFailure(cpfDigest: string, address: string): Promise<void> {
    const atMs = this.clock.nowMs();
    return this.db.transaction().execute(async (trx) => {
      await trx
        .deleteFrom("signInFailures")
        .where("atMs", "<", atMs - WINDOW_MS)
        .execute();
      await trx.insertInto("signInFailures").values({ cpfDigest, address, atMs }).execute();
    });
  }
}
