import { sql } from "kysely";
import type { Database } from "../storage/database";

export const LEASE_MS = 4000;

/** The database's clock, so that the nodes' own need not agree. */
const nowMs = sql<number>`(extract(epoch from clock_timestamp()) * 1000)::bigint`;
const expiresAtMs = sql<number>`${nowMs} + ${LEASE_MS}`;

/** Takes the lease if it has run out, and answers the epoch of the new term. */
export async function takeLease(db: Database): Promise<number | undefined> {
  const taken = await db
    .updateTable("lease")
    .set((column) => ({ epoch: column("epoch", "+", 1), expiresAtMs }))
    .where("expiresAtMs", "<", nowMs)
    .returning("epoch")
    .executeTakeFirst();
  return taken?.epoch;
}

/** Answers false when another node has taken it. */
export async function renewLease(db: Database, epoch: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("lease")
    .set({ expiresAtMs })
    .where("epoch", "=", epoch)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function releaseLease(db: Database, epoch: number): Promise<void> {
  await db.updateTable("lease").set({ expiresAtMs: 0 }).where("epoch", "=", epoch).execute();
}

export async function currentEpoch(db: Database): Promise<number> {
  return (await db.selectFrom("lease").select("epoch").executeTakeFirstOrThrow()).epoch;
}
