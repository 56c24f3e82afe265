import { createHmac, timingSafeEqual } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { type Clock, MINUTE_MS, SECOND_MS } from "@pregao/core";
import pLimit from "p-limit";
import { HttpError } from "../http/http-error";
import type { Database } from "../storage/database";

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_FAILURES = { perCpfAndAddress: 8, perAddress: 100, perCpf: 50 };
const MAX_WAITING_CHECKS = 2000;
/** Longer than a check of a password, so that a refusal's timing does not tell whether one was made. */
const REFUSAL_MS = 1000;
/** Stands for the address of an attempt from a device that has signed in with this CPF before. */
const KNOWN_DEVICE = "known device";

export interface Attempt {
  cpf: string;
  address: string;
  deviceKey?: string;
}

/** `spared` is over a wider limit, but from an address where the user has a session. */
type Standing = "open" | "spared" | "blocked";

/**
 * Slows password guessing. Only failures count, and a trader's own device has a count and a queue apart
 * from everyone else's, so a stranger cannot lock them out.
 */
export class SignInLimit {
  /** Attempts take turns, or a burst of guesses would all pass before the first failure was counted. */
  private readonly queues = { strangers: pLimit(4), knownDevices: pLimit(2) };

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly digestKey: Buffer,
  ) {}

  /** Given to a device that has signed in. It opens nothing without the password. */
  deviceKeyOf(cpf: string): string {
    return this.digest(`device of ${cpf}`);
  }

  /** Runs `verify` if the limits allow, and counts an empty result as a failure. */
  async attempt<User>(attempt: Attempt, verify: () => Promise<User | undefined>): Promise<User | undefined> {
    const isKnown = this.isKnownDevice(attempt);
    const { cpf } = attempt;
    const address = isKnown ? KNOWN_DEVICE : attempt.address;
    const inTurn = isKnown ? this.queues.knownDevices : this.queues.strangers;
    if (inTurn.pendingCount >= MAX_WAITING_CHECKS) {
      throw new HttpError(503, "sign_in_unreachable", "Sign-in service unreachable, retry.", 5);
    }
    const refuseAtMs = performance.now() + REFUSAL_MS;
    const { standing, user } = await inTurn(async () => {
      const standing = await this.standingOf(cpf, address);
      if (standing === "blocked") return { standing };
      const user = await verify();
      if (!user) await this.recordFailure(cpf, address);
      return { standing, user };
    });
    if (user || standing === "open") return user;

    // A spared guess is refused like a blocked one, or the difference would show who has a session here.
    await sleep(Math.max(0, refuseAtMs - performance.now()));
    const message = "Too many failed sign-ins. Try again in 15 minutes.";
    throw new HttpError(429, "too_many_attempts", message, WINDOW_MS / SECOND_MS);
  }

  private digest(text: string): string {
    return createHmac("sha256", this.digestKey).update(text).digest("base64url");
  }

  private isKnownDevice({ cpf, deviceKey = "" }: Attempt): boolean {
    const [given, right] = [Buffer.from(deviceKey), Buffer.from(this.deviceKeyOf(cpf))];
    return given.length === right.length && timingSafeEqual(given, right);
  }

  private async standingOf(cpf: string, address: string): Promise<Standing> {
    const recent = this.db
      .selectFrom("signInFailures")
      .select("address")
      .where("atMs", ">", this.clock.nowMs() - WINDOW_MS);
    const forCpf = await recent.where("cpfDigest", "=", this.digest(cpf)).execute();
    const ownCount = forCpf.filter((failure) => failure.address === address).length;
    if (ownCount >= MAX_FAILURES.perCpfAndAddress) return "blocked";
    if (address === KNOWN_DEVICE) return "open";

    const fromHere = await recent.where("address", "=", address).limit(MAX_FAILURES.perAddress).execute();
    if (forCpf.length < MAX_FAILURES.perCpf && fromHere.length < MAX_FAILURES.perAddress) return "open";
    return (await this.hasSessionAt(cpf, address)) ? "spared" : "blocked";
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

  private recordFailure(cpf: string, address: string): Promise<void> {
    const atMs = this.clock.nowMs();
    return this.db.transaction().execute(async (trx) => {
      await trx
        .deleteFrom("signInFailures")
        .where("atMs", "<", atMs - WINDOW_MS)
        .execute();
      await trx
        .insertInto("signInFailures")
        .values({ cpfDigest: this.digest(cpf), address, atMs })
        .execute();
    });
  }
}
