import { type Clock, type EpochMs, type OrderRecord, Refusal } from "@pregao/core";
import type { Database } from "../storage/database";
import type { BrokerTables } from "./broker-tables";
import { nextId } from "./ids";
import type { Job } from "./input-queue";
import type { Write } from "./venues/venue";

type Entry = BrokerTables["audit"];

/** Adds to the audit trail, in the transaction of whatever the entry tells of. */
export function auditEntry(clock: Clock, kind: Entry["kind"], detail: string, userId?: string): Write {
  // PostgreSQL's text cannot hold a NUL, which a broker's message might.
  const text = detail.replaceAll("\0", "\\0");
  const entry = { id: nextId(), atMs: Math.floor(clock.nowMs()), userId: userId ?? null, kind, detail: text };
  return (trx) => trx.insertInto("audit").values(entry).execute();
}

const summaryOf = ({ id, status, reasonCode }: OrderRecord) => ({ id, status, reasonCode });

/** A user's command in real mode, with the orders that answered it or why it was refused. */
export function auditCommand({ key, input }: Job, outcome: unknown, clock: Clock): Write | undefined {
  if (key.mode !== "real" || input.type === "report" || input.type === "clock") return undefined;
  const refusal = outcome instanceof Refusal ? outcome.code : "failed";
  // A flood that the rate limit turns away must not fill the disk instead.
  if (refusal === "rate_limited") return undefined;
  const result = Array.isArray(outcome) ? { orders: outcome.map(summaryOf) } : { refusal };
  return auditEntry(clock, "command", JSON.stringify({ ...input, ...result }), key.userId);
}

export function readAudit(db: Database, filter: { fromMs: EpochMs; toMs: EpochMs; userId?: string }) {
  const { fromMs, toMs, userId } = filter;
  const period = db
    .selectFrom("audit")
    .select(["atMs", "userId", "kind", "detail"])
    .where("atMs", ">=", fromMs)
    .where("atMs", "<", toMs)
    .orderBy("atMs")
    .orderBy("id");
  return (userId ? period.where("userId", "=", userId) : period).stream();
}
