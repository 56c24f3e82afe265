import { addDays, brasilia } from "@pregao/core";
import { instantField, LICENCE_TYPES, textField } from "@pregao/protocol";
import type { Logger } from "pino";
import { z } from "zod";
import { HttpError } from "../http/http-error";
import type { Database } from "../storage/database";
import type { UserRow } from "./tables";
import { newUserRow } from "./users";

const TIMEOUT_MS = 5000;

/** A licence that runs until a date includes all of that day in Brasília. */
export const endOfDayField = z.iso.date().transform((date) => brasilia.instant(addDays(date, 1)) - 1);

export const brokerAccountField = z.coerce
  .string()
  .regex(/^\d{1,10}$/, "A broker account is up to 10 digits")
  // To a broker, 007 and 7 are one account, which two users must not share.
  .transform((digits) => String(Number(digits)));

const verdictSchema = z.object({
  name: textField(200),
  licenceType: z.enum(LICENCE_TYPES).nullish(),
  expiresAt: z.union([instantField, endOfDayField]).nullish(),
  brokerAccount: brokerAccountField.nullish(),
});

/** The operator's own customer database, which checks passwords and says who holds a licence. */
export class LicenceGateway {
  private readonly verifyUrl: URL;

  constructor(
    url: string,
    private readonly key: string | undefined,
    private readonly db: Database,
    private readonly log: Logger,
  ) {
    this.verifyUrl = new URL(`${url.replace(/\/+$/, "")}/verify`);
  }

  /** The user as the gateway now describes them, or nothing when it refuses the password. */
  async verify(cpf: string, password: string): Promise<UserRow | undefined> {
    const verdict = await this.ask(cpf, password).catch((error: Error) => {
      // Only the kind of failure is logged: a parser's message may quote the reply, and so the CPF.
      this.log.warn({ failure: error.name, cause: error.cause }, "The licence gateway did not answer");
      throw new HttpError(503, "sign_in_unreachable", "Sign-in service unreachable, retry.");
    });
    return verdict && this.store(cpf, verdict);
  }

  private async ask(cpf: string, password: string) {
    const response = await fetch(this.verifyUrl, {
      method: "POST",
      headers: {
        "content-type": "application/json",
        ...(this.key && { authorization: `Bearer ${this.key}` }),
      },
      body: JSON.stringify({ cpf, password }),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.status === 401) return undefined;
    if (!response.ok) throw new Error("Unexpected status", { cause: response.status });
    return verdictSchema.parse(JSON.parse(text));
  }

  private store(cpf: string, verdict: z.output<typeof verdictSchema>): Promise<UserRow> {
    const brokerAccount = verdict.brokerAccount ?? null;
    const facts = {
      displayName: verdict.name,
      origin: "gateway",
      licenceType: verdict.licenceType ?? null,
      licenceUntilMs: verdict.expiresAt ?? null,
      brokerAccount,
    } as const;
    return this.db.transaction().execute(async (trx) => {
      // An account that the gateway has given to this user is no longer anyone else's.
      await trx
        .updateTable("users")
        .set({ brokerAccount: null })
        .where("brokerAccount", "=", brokerAccount)
        .execute();
      return trx
        .insertInto("users")
        .values(newUserRow({ cpf, ...facts }))
        .onConflict((conflict) => conflict.column("cpf").doUpdateSet(facts))
        .returningAll()
        .executeTakeFirstOrThrow();
    });
  }
}
