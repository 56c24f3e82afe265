import type { Clock, EpochMs } from "@pregao/core";
import type { Database } from "../storage/database";
import { auditEntry } from "./audit";

// The operator's switch is a row, so that it holds through restarts and on whichever node becomes the owner.

const ALL_USERS = "all";
const RESTORED = "restored";

export async function haltedSince(db: Database): Promise<EpochMs | undefined> {
  return (await db.selectFrom("halts").select("sinceMs").executeTakeFirst())?.sinceMs;
}

export function setHalted(db: Database, isHalted: boolean, clock: Clock): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const halt = trx.insertInto("halts").values({ id: ALL_USERS, sinceMs: clock.nowMs() });
    await (isHalted
      ? halt.onConflict((conflict) => conflict.doNothing())
      : trx.deleteFrom("halts")
    ).execute();
    await auditEntry(clock, "operator", isHalted ? "halt" : "resume")(trx);
  });
}

/**
 * Restored accounts may hold positions that have been closed since, for which a bracket or a limit would send real
 * orders unasked. So this halt also keeps the link down. Answers false if these accounts never had a broker.
 */
export async function keepOffTheBroker(db: Database, clock: Clock): Promise<boolean> {
  if (!(await db.selectFrom("fixSessions").select("id").executeTakeFirst())) return false;
  const halt = db.insertInto("halts").values({ id: RESTORED, sinceMs: clock.nowMs() });
  await halt.onConflict((conflict) => conflict.doNothing()).execute();
  await auditEntry(clock, "operator", "restore")(db);
  return true;
}

export async function isKeptOffTheBroker(db: Database): Promise<boolean> {
  return (await db.selectFrom("halts").select("id").where("id", "=", RESTORED).execute()).length > 0;
}
