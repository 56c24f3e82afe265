import type { Clock, EpochMs } from "@pregao/core";
import type { Database } from "../storage/database";
import { auditEntry } from "./audit";

// The operator's switch is a row, so that it holds through restarts and on whichever node becomes the owner.

const ALL_USERS = "all";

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
