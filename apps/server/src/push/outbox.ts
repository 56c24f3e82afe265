import { setImmediate as nextTurn } from "node:timers/promises";
import type { EpochMs } from "@pregao/core";
import type { AccountEvent } from "@pregao/protocol";
import type { Services } from "../services";
import { inChunks } from "../storage/in-chunks";
import type { StoreEvents } from "../trading/desk";
import { nextId } from "../trading/ids";
import { fillPush } from "./fills";
import { noticePush } from "./notices";
import { isPushOn, type Push, queuePush, signedInDevices } from "./queue";

const ROWS_PER_TRANSACTION = 200;

function pushOf(event: AccountEvent, atMs: EpochMs): Push | undefined {
  if (event.t === "notice") return noticePush(event, atMs);
  // A settlement at expiry is no trade, and has a notice of its own.
  const isTrade = event.t === "order" && event.fills.length > 0 && event.reasonCode !== "expired_contract";
  return isTrade ? fillPush(event, atMs) : undefined;
}

/**
 * Keeps what deserves a push in the transaction that makes it true, so that a crash loses none. It touches no
 * other row, so a fill never waits for push and cannot fail over it.
 */
export function intoOutbox({ options }: Pick<Services, "options">): StoreEvents | undefined {
  if (!isPushOn({ options })) return undefined;
  return (trx, events) => {
    const atMs = options.clock.nowMs();
    const rows = events
      .filter(({ event }) => pushOf(event, atMs))
      .map(({ userId, event }) => ({ id: nextId(), userId, atMs, json: JSON.stringify(event) }));
    return inChunks(rows, (chunk) => trx.insertInto("pushOutbox").values(chunk));
  };
}

/** Turns what the outbox holds into messages for its users' devices. */
export async function emptyOutbox({ db, options }: Services, stopping: AbortSignal): Promise<void> {
  const oldest = db.selectFrom("pushOutbox").selectAll().orderBy("id").limit(ROWS_PER_TRANSACTION);
  for (
    let rows = await oldest.execute();
    rows.length > 0 && !stopping.aborted;
    rows = await oldest.execute()
  ) {
    const [ids, userIds] = [rows.map(({ id }) => id), rows.map(({ userId }) => userId)];
    await db.transaction().execute(async (trx) => {
      const devices = signedInDevices(trx, options.clock.nowMs()).where("userId", "in", userIds);
      const reachable = new Set((await devices.select("userId").execute()).map(({ userId }) => userId));
      for (const { userId, json, atMs } of rows) {
        const push = reachable.has(userId) && pushOf(JSON.parse(json), atMs);
        if (push) await queuePush({ db: trx, options }, userId, push);
      }
      await trx.deleteFrom("pushOutbox").where("id", "in", ids).execute();
    });
    if (rows.length < ROWS_PER_TRANSACTION) return;
    await nextTurn();
  }
}
